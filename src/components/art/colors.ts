import type { IconColor, MonsterEffect, SkillCategory, WeaponElement } from '../../../core/catalog'
import type { ColorMode } from '../../theme'

export type ElementOrStatus = WeaponElement | MonsterEffect

/** Every tint reaches 4.5:1 on the surfaces of its mode, so it can also color text. */
const TINTS: Record<IconColor, Record<ColorMode, string>> = {
  white: { light: '#556270', dark: '#eef2f5' },
  gray: { light: '#63615c', dark: '#aab0b3' },
  ivory: { light: '#74603a', dark: '#ecdcb4' },
  brown: { light: '#7d4e29', dark: '#cf9f73' },
  red: { light: '#b02a25', dark: '#ff7d72' },
  vermilion: { light: '#ad3810', dark: '#ff8d5e' },
  orange: { light: '#a04700', dark: '#ffa14f' },
  yellow: { light: '#7f5c00', dark: '#f7cb45' },
  lemon: { light: '#6b6400', dark: '#eeea70' },
  green: { light: '#1c7030', dark: '#69d07c' },
  'moss-green': { light: '#526b0c', dark: '#b0cf55' },
  'sage-green': { light: '#486a50', dark: '#a3c9a5' },
  emerald: { light: '#006e5a', dark: '#4fd6b4' },
  sky: { light: '#066985', dark: '#7dd8f2' },
  blue: { light: '#255bb5', dark: '#78adff' },
  ultramarine: { light: '#3844b8', dark: '#939fff' },
  'blue-purple': { light: '#5b48b8', dark: '#b0a2ff' },
  purple: { light: '#7743a8', dark: '#c99bf7' },
  'dark-purple': { light: '#622a78', dark: '#c487dc' },
  pink: { light: '#a53478', dark: '#ffa3d1' },
  rose: { light: '#ad2853', dark: '#ff82a6' },
}

const RARITY_TINTS: readonly IconColor[] = [
  'gray',
  'white',
  'moss-green',
  'green',
  'sky',
  'blue',
  'purple',
  'orange',
]

const ELEMENT_TINTS: Record<ElementOrStatus, IconColor> = {
  fire: 'vermilion',
  water: 'blue',
  thunder: 'yellow',
  ice: 'sky',
  dragon: 'rose',
  poison: 'purple',
  paralysis: 'lemon',
  sleep: 'ultramarine',
  blast: 'orange',
  stun: 'yellow',
  exhaust: 'emerald',
  flash: 'ivory',
  sonic: 'gray',
}

const SKILL_TINTS: Record<SkillCategory, IconColor> = {
  attack: 'red',
  affinity: 'purple',
  element: 'vermilion',
  sharpness: 'sky',
  ranged: 'emerald',
  offense: 'rose',
  defense: 'blue',
  health: 'green',
  stamina: 'yellow',
  item: 'moss-green',
  gathering: 'sage-green',
  utility: 'brown',
  set: 'orange',
  group: 'blue-purple',
}

export function getIconColor(color: IconColor, mode: ColorMode): string {
  return TINTS[color][mode]
}

/** `rarity` runs from 1 to 8; any other value is gray. */
export function getRarityColor(rarity: number, mode: ColorMode): string {
  return getIconColor(RARITY_TINTS[rarity - 1] ?? 'gray', mode)
}

export function getElementColor(element: ElementOrStatus, mode: ColorMode): string {
  return getIconColor(ELEMENT_TINTS[element], mode)
}

export function getSkillColor(category: SkillCategory, mode: ColorMode): string {
  return getIconColor(SKILL_TINTS[category], mode)
}

/** Darkened, these read as brown or slate, so a socket keeps their bright tint in both modes. */
const PALE_COLORS: readonly IconColor[] = ['white', 'ivory', 'yellow', 'lemon']

interface SocketColors {
  fill: string
  outline: string
  numeral: string
}

export function getSocketColors(color: IconColor, mode: ColorMode): SocketColors {
  const outline = TINTS[color][mode]
  return mode === 'dark' || PALE_COLORS.includes(color)
    ? { fill: TINTS[color].dark, outline, numeral: '#14201e' }
    : { fill: outline, outline, numeral: '#ffffff' }
}
