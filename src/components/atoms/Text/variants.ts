export const WEIGHT_CLASSES = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
} as const

export const TEXT_VARIANTS = {
  micro: { sizeClass: 'text-micro', weight: 'regular' },
  caption: { sizeClass: 'text-caption', weight: 'regular' },
  body: { sizeClass: 'text-body', weight: 'regular' },
  label: { sizeClass: 'text-body', weight: 'semibold' },
  subtitle: { sizeClass: 'text-subtitle', weight: 'semibold' },
  title: { sizeClass: 'text-title', weight: 'semibold' },
  heading: { sizeClass: 'text-heading', weight: 'bold' },
  display: { sizeClass: 'text-display', weight: 'bold' },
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
export type TextWeight = keyof typeof WEIGHT_CLASSES
export type Tone = keyof typeof TONE_ROLES
