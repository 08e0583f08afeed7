import type { CosmeticId } from '../../core/progression'

export interface ThemeSeeds {
  brand: string
  highlight: string
  accent: string
  /** The page color in light mode; its hue tints every light neutral. */
  paper: string
  /** Tints every dark neutral. Defaults to a trace of `brand`. */
  night?: string
}

export const THEME_SEEDS: Record<'whetstone' | CosmeticId<'theme'>, ThemeSeeds> = {
  whetstone: { brand: '#0F6E66', highlight: '#F2B441', accent: '#B4530A', paper: '#F3F0E6' },
  'windward-plains': {
    brand: '#8C5A00',
    highlight: '#FFC45A',
    accent: '#2F5FA8',
    paper: '#FBEFD6',
    night: '#2A1E12',
  },
  'scarlet-forest': {
    brand: '#286B35',
    highlight: '#CFD94E',
    accent: '#B01E45',
    paper: '#EAF4E2',
    night: '#0C2415',
  },
  'oilwell-basin': {
    brand: '#A84A00',
    highlight: '#FFB03A',
    accent: '#22628C',
    paper: '#F6EDE8',
    night: '#2A1412',
  },
  'iceshard-cliffs': {
    brand: '#1A62A8',
    highlight: '#7FD8F2',
    accent: '#A84E1C',
    paper: '#E8F2FB',
    night: '#112235',
  },
  'blossom-festival': {
    brand: '#AD2F6B',
    highlight: '#FFBF6B',
    accent: '#3F7030',
    paper: '#FDECF0',
    night: '#2E1423',
  },
  'sunken-reef': {
    brand: '#006B85',
    highlight: '#FFD06E',
    accent: '#BD4633',
    paper: '#E0F5F4',
    night: '#00252F',
  },
  'rimechain-peak': {
    brand: '#00754F',
    highlight: '#B9A6FF',
    accent: '#8A3FA8',
    paper: '#EDF0F9',
    night: '#141A3A',
  },
  'ruins-of-wyveria': {
    brand: '#4E5B70',
    highlight: '#E3CB8F',
    accent: '#00727D',
    paper: '#F0EFF9',
    night: '#211E2A',
  },
  'forgotten-machineworks': {
    brand: '#8E4E2A',
    highlight: '#5FDCCB',
    accent: '#35667A',
    paper: '#E7F2F2',
    night: '#172327',
  },
  'dragontorch-shrine': {
    brand: '#7D6200',
    highlight: '#FFD84F',
    accent: '#7B45A3',
    paper: '#F6F1DE',
    night: '#21132B',
  },
}
