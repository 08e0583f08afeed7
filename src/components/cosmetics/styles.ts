import type { CosmeticId } from '../../../core/progression'

type Gradient = readonly [string, string]

export const HALO_STYLES: Record<CosmeticId<'halo'>, { ring: Gradient; rotationMs?: number }> = {
  'fang-necklace': { ring: ['#e8d3a4', '#a8663a'] },
  'herb-wreath': { ring: ['#c4ea86', '#3f8a3c'] },
  'palico-ears': { ring: ['#f0a24a', '#fff0d6'] },
  'frost-shards': { ring: ['#d9f4ff', '#3d8fd1'] },
  clockwork: { ring: ['#6c808c', '#35d0c0'], rotationMs: 24_000 },
  'ring-of-fire': { ring: ['#ffec8a', '#ff7a1e'], rotationMs: 14_000 },
  'wyvern-wings': { ring: ['#ef6a3e', '#8f2420'] },
  'guild-laurel': { ring: ['#5fd0c0', '#0f6e66'] },
  'tyrant-horns': { ring: ['#e2c592', '#7d5b40'] },
  'gold-crown': { ring: ['#e0334a', '#7c1226'] },
  'storm-charge': { ring: ['#8fe9ff', '#1d4fc4'], rotationMs: 7_000 },
}

export const BANNER_TEXT_COLOR = '#fffaf0'

export const BANNER_STYLES: Record<CosmeticId<'banner'>, { fill: Gradient; rim: string }> = {
  'well-done': { fill: ['#8a3d12', '#3d1a0c'], rim: '#e0904a' },
  'paw-prints': { fill: ['#6b4630', '#96562a'], rim: '#e8c08f' },
  'honey-hoard': { fill: ['#4d3008', '#86520a'], rim: '#f7ae1e' },
  'claw-marks': { fill: ['#221618', '#5c1216'], rim: '#c23a2e' },
  'barrel-bomb': { fill: ['#35302e', '#932e14'], rim: '#ec8a2f' },
  'tail-cut': { fill: ['#28602f', '#10281a'], rim: '#7cc25e' },
  'great-wave': { fill: ['#14578c', '#0f2550'], rim: '#6cbcec' },
  'moonlit-flight': { fill: ['#11162f', '#34447e'], rim: '#8d9cd0' },
  'signal-flare': { fill: ['#241c36', '#7a2a40'], rim: '#e0786a' },
  'razor-edge': { fill: ['#3c4852', '#171d23'], rim: '#b4c3cd' },
  'elders-gaze': { fill: ['#0f0a0e', '#2e1c22'], rim: '#e8b45a' },
}
