import { wcagContrast } from 'culori'

import { BANNER_STYLES, BANNER_TEXT_COLOR } from '../styles'

test.each(Object.entries(BANNER_STYLES))(
  'a name reaches 4.5:1 on the %s banner',
  (_id, { fill }) => {
    for (const color of fill)
      expect(wcagContrast(BANNER_TEXT_COLOR, color)).toBeGreaterThanOrEqual(4.5)
  },
)
