import { clampChroma, formatHex, interpolate, oklch, wcagContrast, type Oklch } from 'culori'

import type { ColorMode, Palette } from '../../src/theme/palette'
import type { ThemeSeeds } from './seeds'

/** Slightly above WCAG's 4.5, so rounding to hex cannot drop a pair below it. */
const TEXT_CONTRAST = 4.7
const LIGHTNESS_STEP = 0.005
const MIN_DARK_FILL_LIGHTNESS = 0.74
const FIXED_SEEDS = { danger: '#B3261E', info: '#1B6C9C', increase: '#2E7D32' }

const NEUTRAL_LIGHTNESS = {
  light: {
    page: 0.955,
    surface: 0.992,
    raised: 0.925,
    backdrop: 0.915,
    track: 0.87,
    border: 0.86,
    borderStrong: 0.62,
    text: 0.22,
    muted: 0.46,
  },
  dark: {
    page: 0.18,
    surface: 0.235,
    raised: 0.29,
    backdrop: 0.29,
    track: 0.37,
    border: 0.34,
    borderStrong: 0.56,
    text: 0.95,
    muted: 0.77,
  },
}

function parseColor(hex: string): Oklch {
  const color = oklch(hex)
  if (!color) throw new Error(`Seed color "${hex}" is not a CSS color`)
  return color
}

function formatColor(color: Oklch): string {
  return formatHex(clampChroma(color, 'oklch'))
}

/** Shifts lightness away from the backgrounds, holding hue, until the text contrast is met. */
function deriveTextColor(seed: string, backgrounds: string[], mode: ColorMode): string {
  const color = parseColor(seed)
  while (
    backgrounds.some((background) => wcagContrast(formatColor(color), background) < TEXT_CONTRAST)
  ) {
    color.l += mode === 'light' ? -LIGHTNESS_STEP : LIGHTNESS_STEP
    if (color.l < 0 || color.l > 1) {
      throw new Error(
        `Seed color "${seed}" cannot reach ${TEXT_CONTRAST}:1 on ${backgrounds.join(', ')}`,
      )
    }
  }
  return formatColor(color)
}

function deriveNeutrals(seeds: ThemeSeeds, mode: ColorMode) {
  const darkTint = seeds.night ? parseColor(seeds.night) : { ...parseColor(seeds.brand), c: 0.012 }
  const tint = mode === 'light' ? parseColor(seeds.paper) : darkTint
  const lightness = NEUTRAL_LIGHTNESS[mode]
  const deriveShade = (l: number, chromaScale: number) =>
    formatColor({ ...tint, l, c: tint.c * chromaScale })
  return {
    page: deriveShade(mode === 'light' ? tint.l : lightness.page, 1),
    surface: deriveShade(lightness.surface, mode === 'light' ? 0.5 : 1.2),
    raised: deriveShade(lightness.raised, 1.4),
    backdrop: deriveShade(lightness.backdrop, mode === 'light' ? 2.6 : 1.6),
    track: deriveShade(lightness.track, 1.7),
    border: deriveShade(lightness.border, 1.7),
    borderStrong: deriveShade(lightness.borderStrong, 1.7),
    text: deriveShade(lightness.text, 0.8),
    muted: deriveShade(lightness.muted, 1.2),
  }
}

function derivePalette(seeds: ThemeSeeds, mode: ColorMode): Palette {
  const neutrals = deriveNeutrals(seeds, mode)

  function deriveAccent(seed: string) {
    const color = parseColor(seed)
    const fill = formatColor(
      mode === 'dark' ? { ...color, l: Math.max(color.l, MIN_DARK_FILL_LIGHTNESS) } : color,
    )
    // A pale seed needs a larger share to be visible on a light surface.
    const washShare = mode === 'light' && color.l > 0.7 ? 0.36 : 0.16
    const wash = formatHex(interpolate([neutrals.surface, fill], 'rgb')(washShare))
    const onFill =
      wcagContrast('#ffffff', fill) >= TEXT_CONTRAST
        ? '#ffffff'
        : deriveTextColor(formatColor({ ...color, l: 0.22, c: 0.04 }), [fill], 'light')
    const text = deriveTextColor(
      fill,
      [neutrals.page, neutrals.surface, neutrals.raised, neutrals.backdrop, wash],
      mode,
    )
    return { fill, onFill, wash, text }
  }

  const brand = deriveAccent(seeds.brand)
  const highlight = deriveAccent(seeds.highlight)
  const accent = deriveAccent(seeds.accent)
  const danger = deriveAccent(FIXED_SEEDS.danger)
  const info = deriveAccent(FIXED_SEEDS.info)
  const increase = deriveAccent(FIXED_SEEDS.increase)
  return {
    ...neutrals,
    scrim: mode === 'light' ? '#0000008c' : '#000000b3',
    shadow: mode === 'light' ? '#00000024' : '#00000080',
    brand: brand.fill,
    onBrand: brand.onFill,
    brandWash: brand.wash,
    brandText: brand.text,
    highlight: highlight.fill,
    onHighlight: highlight.onFill,
    highlightWash: highlight.wash,
    highlightText: highlight.text,
    accent: accent.fill,
    onAccent: accent.onFill,
    accentWash: accent.wash,
    accentText: accent.text,
    danger: danger.fill,
    onDanger: danger.onFill,
    dangerWash: danger.wash,
    dangerText: danger.text,
    infoWash: info.wash,
    infoText: info.text,
    increaseWash: increase.wash,
    increaseText: increase.text,
    decreaseWash: danger.wash,
    decreaseText: danger.text,
  }
}

export function derivePalettes(
  seedsByTheme: Record<string, ThemeSeeds>,
): Record<string, Record<ColorMode, Palette>> {
  return Object.fromEntries(
    Object.entries(seedsByTheme).map(([themeId, seeds]) => [
      themeId,
      { light: derivePalette(seeds, 'light'), dark: derivePalette(seeds, 'dark') },
    ]),
  )
}
