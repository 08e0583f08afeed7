import type { ArmorPart } from '../../../../core/catalog'
import { createCirclePath, type GlyphShape } from './glyph-shape'

export const ARMOR_SHAPES: Record<ArmorPart, GlyphShape> = {
  head: {
    body: 'M12 4.4Q18.8 5.4 18.8 12.6V18L14 21.6H10L5.2 18V12.6Q5.2 5.4 12 4.4Z',
    solid:
      'M7.2 11.4 12 13l4.8-1.6V14l-3.6 1.6v6h-2.4v-6L7.2 14ZM12 1l1.6 3.6L12 10.4 10.4 4.6ZM5.4 11Q.6 8.6 2 2.4 3.4 6.4 7 7ZM18.6 11Q23.4 8.6 22 2.4 20.6 6.4 17 7Z',
  },
  chest: {
    body: 'M8.4 3.4Q12 7 15.6 3.4L17.8 10.6 16.4 16 17.4 20 12 21.8 6.6 20 7.6 16 6.2 10.6Z',
    solid: 'M8.4 2.8Q1.6 3.4 1 11L6.4 9.8ZM15.6 2.8Q22.4 3.4 23 11L17.6 9.8Z',
    line: 'M12 5.6V11M7 13l5-2 5 2M7.6 16.4l4.4 1.2 4.4-1.2',
  },
  arms: {
    body: 'M8.4 13.6 4.6 9.8Q4 7.8 6 7.8L8 9.4V4.4Q12.6.8 17.8 4.6V10.6L16.4 13.6 18.6 21.4H6.4Z',
    solid: 'M8 12.6h8.8l.6 3H7.4ZM12.5 16.6l1.6 1.8-1.6 1.8-1.6-1.8Z',
    line: 'M11.3 3.2v4.6M14.6 3.2v4.6',
  },
  waist: {
    body: 'M5.4 8H9.6L8 19.4 2 17.4ZM18.6 8H14.4L16 19.4 22 17.4ZM9.6 8h4.8v10.4L12 21.4 9.6 18.4Z',
    solid: 'M4.6 4.4h14.8v4H4.6ZM12 2.4l3.4 4L12 11 8.6 6.4Z',
    line: 'M3.8 12.8 8.6 14M20.2 12.8 15.4 14',
  },
  legs: {
    body: 'M6.4 4.6h8L13.2 14.4Q15.4 16.8 19 17.6 21 18.6 21 21.4H6.2L7.2 14.6Q5.6 9.6 6.4 4.6Z',
    solid: 'M5.6 3.2h5.6L14.6 1 16.4 5.4 13.8 9.4 10.6 6.4h-5ZM6 19.8h15V22H6Z',
    line: 'M7.2 14.4h6M16.2 16.8q-2 1-2.2 3',
  },
}

export const TALISMAN_SHAPE: GlyphShape = {
  body: 'M12 8.4 17.8 13 12 22.2 6.2 13Z',
  solid: `M12 11.6 14.2 13.6 12 17.6 9.8 13.6Z${createCirclePath(12, 7.4, 1.7)}${createCirclePath(7.2, 5.4, 1.3)}${createCirclePath(16.8, 5.4, 1.3)}`,
  line: 'M4.6 1.8Q6.4 6.6 12 7.4 17.6 6.6 19.4 1.8',
}

export const DECORATION_SHAPE: GlyphShape = {
  body: 'M12 2.4 20.4 7.2v9.6L12 21.6 3.6 16.8V7.2Z',
  solid: 'M12 6.8 16.6 14.8H7.4Z',
  line: 'M12 2.6V7M16.4 14.6l3.8 2.1M7.6 14.6 3.8 16.7',
}

export const MARKS_SHAPE: GlyphShape = {
  body: 'M8.1 2.6h7.8l5.5 5.5v7.8l-5.5 5.5H8.1L2.6 15.9V8.1Z',
  solid:
    'M11.4 6Q10.8 11.4 6 14.4 6.8 9 11.4 6ZM15.8 6.2Q14.4 13.4 8.2 17.8 9.6 10.6 15.8 6.2ZM18 9.6Q17.2 15 12.6 18 13.2 12.6 18 9.6Z',
}
