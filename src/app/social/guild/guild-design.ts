import { str as computeCrc } from 'crc-32'

import { LOCALE_IDS, type LocaleId } from '../../../../core/catalog/enums'

/** The outline of the cloth and the patterns on it, on a 64 by 80 canvas. */
export const CLOTH_PATH = 'M8 6H56V78L32 66 8 78Z'
const PATTERN_PATHS = [
  'M8 64 32 52 56 64V72L32 60 8 72Z',
  'M11 6H15V74.5L11 76.5ZM49 6H53V76.5L49 74.5Z',
  'M8 6H56V12L48 17 40 12 32 17 24 12 16 17 8 12ZM8 73 32 61 56 73V78L32 66 8 78Z',
  'M8 6H26L8 24ZM38 6H56V24ZM8 52 24 70 8 78ZM56 52V78L40 70Z',
  'M8 52H56V55H8ZM8 58H56V61H8ZM8 11H56V14H8Z',
] as const
const COLOR_PAIRS = [
  { clothColor: '#0f6e66', patternColor: '#f2b441' },
  { clothColor: '#9c2f26', patternColor: '#f2b441' },
  { clothColor: '#24508f', patternColor: '#cfe3f5' },
  { clothColor: '#a3490a', patternColor: '#ffe2a0' },
  { clothColor: '#3f6a25', patternColor: '#e6dc9a' },
  { clothColor: '#6b2f5c', patternColor: '#f0b9a0' },
  { clothColor: '#39434d', patternColor: '#f38c51' },
] as const
const ELEMENTS = ['fire', 'water', 'thunder', 'ice', 'dragon', 'blast'] as const

export interface GuildDesign {
  clothColor: string
  patternColor: string
  patternPath: string
  element: (typeof ELEMENTS)[number]
  localeId: LocaleId
}

/** A guild's banner and landscape follow from its tag, so every phone draws the same ones. */
export function deriveGuildDesign(tag: string): GuildDesign {
  const checksum = computeCrc(tag)
  function pickByByte<Option>(options: readonly [Option, ...Option[]], byteIndex: number): Option {
    return options[((checksum >>> (8 * byteIndex)) & 0xff) % options.length] ?? options[0]
  }
  return {
    ...pickByByte<(typeof COLOR_PAIRS)[number]>(COLOR_PAIRS, 0),
    patternPath: pickByByte(PATTERN_PATHS, 1),
    element: pickByByte(ELEMENTS, 2),
    localeId: pickByByte(LOCALE_IDS, 3),
  }
}
