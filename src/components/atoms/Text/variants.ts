/** Android selects a bundled font's weight by family name, so weights are families. */
export const FONT_FAMILIES = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const

export const TEXT_VARIANTS = {
  micro: { fontSize: 11, lineHeight: 14, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  subtitle: { fontSize: 16, lineHeight: 22, weight: 'semibold' },
  title: { fontSize: 18, lineHeight: 24, weight: 'semibold' },
  heading: { fontSize: 22, lineHeight: 28, weight: 'bold' },
  display: { fontSize: 32, lineHeight: 38, weight: 'bold' },
} as const

/** Maps each foreground tone to its color role. */
export const TONE_ROLES = {
  default: 'text',
  muted: 'muted',
  brand: 'brandText',
  highlight: 'highlightText',
  accent: 'accentText',
  danger: 'dangerText',
  info: 'infoText',
  increase: 'increaseText',
  decrease: 'decreaseText',
  onBrand: 'onBrand',
  onHighlight: 'onHighlight',
  onAccent: 'onAccent',
  onDanger: 'onDanger',
} as const

export const MAX_FONT_SCALE = 1.3

export type TextVariant = keyof typeof TEXT_VARIANTS
export type TextWeight = keyof typeof FONT_FAMILIES
export type Tone = keyof typeof TONE_ROLES
