import { wcagContrast } from 'culori'

import { ELEMENTS, ICON_COLORS } from '../../../../core/catalog'
import palettes from '../../../theme/palettes.json'
import { getElementColor, getIconColor, getRarityColor, getSocketColors } from '../colors'

const MIN_TEXT_CONTRAST = 4.5
const RARITIES = [1, 2, 3, 4, 5, 6, 7, 8]

describe.each(['light', 'dark'] as const)('%s mode', (mode) => {
  test.each(Object.entries(palettes))('every tint is readable in the %s theme', (_id, theme) => {
    const { page, surface, raised } = theme[mode]
    const lowContrastColors = ICON_COLORS.filter((color) =>
      [page, surface, raised].some(
        (background) => wcagContrast(getIconColor(color, mode), background) < MIN_TEXT_CONTRAST,
      ),
    )
    expect(lowContrastColors).toEqual([])
  })

  test('a socket numeral is readable on every decoration color', () => {
    const lowContrastColors = ICON_COLORS.filter((color) => {
      const { fill, numeral } = getSocketColors(color, mode)
      return wcagContrast(fill, numeral) < MIN_TEXT_CONTRAST
    })
    expect(lowContrastColors).toEqual([])
  })

  test('each rarity has its own color', () => {
    const colors = RARITIES.map((rarity) => getRarityColor(rarity, mode))
    expect(new Set(colors).size).toBe(RARITIES.length)
  })

  test('each element has its own color', () => {
    const colors = ELEMENTS.map((element) => getElementColor(element, mode))
    expect(new Set(colors).size).toBe(ELEMENTS.length)
  })
})
