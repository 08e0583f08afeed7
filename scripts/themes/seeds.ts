export interface ThemeSeeds {
  brand: string
  highlight: string
  accent: string
  /** The page color in light mode; its hue tints every light neutral. */
  paper: string
}

export const THEME_SEEDS: Record<string, ThemeSeeds> = {
  whetstone: { brand: '#0F6E66', highlight: '#F2B441', accent: '#B4530A', paper: '#F3F0E6' },
}
