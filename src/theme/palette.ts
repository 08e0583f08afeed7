export type ColorMode = 'light' | 'dark'

/** Each has a solid fill, text on that fill, a pale wash and a text color. */
type AccentName = 'brand' | 'highlight' | 'accent' | 'danger'

/** Each has a pale wash and a text color. */
type StatusName = 'info' | 'increase' | 'decrease'

export type ColorRole =
  | 'page'
  | 'surface'
  | 'raised'
  | 'backdrop'
  | 'track'
  | 'border'
  | 'borderStrong'
  | 'text'
  | 'muted'
  | 'scrim'
  | 'shadow'
  | AccentName
  | `on${Capitalize<AccentName>}`
  | `${AccentName | StatusName}${'Wash' | 'Text'}`

export type Palette = Record<ColorRole, string>
