import { wcagContrast } from 'culori'

import palettes from '../../../src/theme/palettes.json'
import { derivePalettes } from '../derive-palette'
import { THEME_SEEDS } from '../seeds'

const SURFACES = ['page', 'surface', 'raised', 'backdrop']
const TONES = ['brand', 'highlight', 'accent', 'danger', 'info', 'increase', 'decrease']
const TEXT_PAIRS = [
  ...['text', 'muted'].flatMap((role) =>
    [...SURFACES, ...TONES.map((tone) => `${tone}Wash`)].map((background) => [role, background]),
  ),
  ...TONES.flatMap((tone) =>
    [...SURFACES, `${tone}Wash`].map((background) => [`${tone}Text`, background]),
  ),
  ['onBrand', 'brand'],
  ['onHighlight', 'highlight'],
  ['onAccent', 'accent'],
  ['onDanger', 'danger'],
]

test('the committed palettes match their seeds', () => {
  expect(palettes).toEqual(derivePalettes(THEME_SEEDS))
})

describe.each(Object.keys(palettes))('theme %s', (themeId) => {
  test.each(['light', 'dark'])('every text pair reaches 4.5:1 in %s mode', (mode) => {
    const palette = palettes[themeId][mode]
    const failingPairs = TEXT_PAIRS.filter(
      ([text, background]) => wcagContrast(palette[text], palette[background]) < 4.5,
    )
    expect(failingPairs).toEqual([])
  })
})
