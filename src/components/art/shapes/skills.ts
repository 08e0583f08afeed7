import type { SkillCategory } from '../../../../core/catalog'
import { DAMAGE_TYPE_SHAPES, ELEMENT_SHAPES } from './combat'
import { createCirclePath, type GlyphShape } from './glyph-shape'
import { MATERIAL_SHAPES } from './materials'

export const SKILL_SHAPES: Record<SkillCategory, GlyphShape> = {
  attack: DAMAGE_TYPE_SHAPES.sever,
  element: ELEMENT_SHAPES.fire,
  gathering: MATERIAL_SHAPES.plant,
  sharpness: {
    body: 'M2.4 14.6 14.6 9.4 21.6 11.8V16L9.4 21.4 2.4 18.8Z',
    solid:
      'M9.4 17 21.6 11.8V16L9.4 21.4ZM7 1.6Q7.6 5.4 11.4 6 7.6 6.6 7 10.4 6.4 6.6 2.6 6 6.4 5.4 7 1.6Z',
    line: 'M2.6 14.6 9.4 17',
  },
  item: {
    body: 'M9.6 4.6h4.8v5l5.2 9.2q.8 2.6-1.8 2.6H6.2q-2.6 0-1.8-2.6l5.2-9.2Z',
    solid: 'M6.6 15h10.8l2.6 5-1.6 1.4H5.6L4 20ZM8.6 1.8h6.8v3H8.6Z',
  },
  affinity: {
    body: 'M11 3.4Q12.4 11.6 20.2 13 12.4 14.4 11 22 9.6 14.4 2 13 9.6 11.6 11 3.4Z',
    solid: 'M18.6 1.4Q19.2 4.8 22.6 5.4 19.2 6 18.6 9.4 18 6 14.6 5.4 18 4.8 18.6 1.4Z',
  },
  offense: {
    body: 'M19.6 2.6Q16.4 15 4.4 21.4 10 10.4 19.6 2.6Z',
    solid: 'M12.6 2Q9.4 11 1.6 15.6 5 7.4 12.6 2ZM22.4 9Q20 18 11.4 22 16 14.6 22.4 9Z',
  },
  defense: {
    body: 'M12 2.4Q15.6 5 20 5.2V12Q20 18.4 12 21.8 4 18.4 4 12V5.2Q8.4 5 12 2.4Z',
    solid: 'M12 2.4Q15.6 5 20 5.2V12H12ZM4 12h8v9.8Q4 18.4 4 12Z',
  },
  ranged: {
    body: createCirclePath(12, 12, 7.6),
    solid: createCirclePath(12, 12, 2.2),
    line: 'M12 1.8V7m0 10v5.2M1.8 12H7m10 0h5.2',
  },
  health: {
    body: 'M12 21Q2.4 14.4 2.4 8.8A5 5 0 0 1 12 6.6 5 5 0 0 1 21.6 8.8Q21.6 14.4 12 21Z',
    line: 'M12 10v6M9 13h6',
  },
  stamina: {
    body: 'M11 4.4h4.4L21.6 12 15.4 19.6H11L17 12Z',
    solid: 'M2.4 3.8h5L14 12 7.4 20.2h-5L9 12Z',
  },
  utility: {
    body: createCirclePath(12, 12, 9.4),
    solid: 'M17 7 14 14 7 17 10 10Z',
  },
  set: {
    body: 'M12 2.2 16 6.2 12 10.2 8 6.2ZM12 13.8l4 4-4 4-4-4Z',
    solid: 'M6 7.2 10.8 12 6 16.8 1.2 12ZM18 7.2 22.8 12 18 16.8 13.2 12Z',
  },
  group: {
    body: `${createCirclePath(6.4, 16.6, 4)}${createCirclePath(17.6, 16.6, 4)}`,
    solid: createCirclePath(12, 6.8, 4.6),
  },
}
