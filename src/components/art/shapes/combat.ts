import type { DamageType } from '../../../../core/catalog'
import type { ElementOrStatus } from '../colors'
import { createCirclePath, type GlyphShape } from './glyph-shape'

export const ELEMENT_SHAPES: Record<ElementOrStatus, GlyphShape> = {
  fire: {
    body: 'M12.4 2Q13 6 16.4 8.8 19.4 11.4 19.4 14.8A7.4 7 0 0 1 4.6 14.8Q4.6 11.4 7 8.6 7.6 10.6 9.2 11 8.2 5.6 12.4 2Z',
    solid: 'M12.2 12.4Q15.6 15.6 15.4 18.4A3.4 3.2 0 0 1 8.6 18.4Q8.6 15.6 12.2 12.4Z',
  },
  water: {
    body: 'M12 2.2Q19.2 10.6 19.2 14.6A7.2 7.2 0 0 1 4.8 14.6Q4.8 10.6 12 2.2Z',
    solid: 'M4.8 14.8Q8.4 12 12 14.8T19.2 14.8A7.2 7 0 0 1 4.8 14.8Z',
  },
  thunder: {
    body: 'M14.6 2 4.6 13.6h6L9.2 22 19.4 9.8h-6.2Z',
    solid: 'M13.2 9.8h6.2L9.2 22l1.4-8.4Z',
  },
  ice: {
    body: 'M12 8l3.5 2v4L12 16l-3.5-2v-4Z',
    line: 'M12 2v6m0 8v6M3.3 7l5.2 3m7 4 5.2 3M3.3 17l5.2-3m7-4 5.2-3M9.6 3.4 12 5.4l2.4-2M9.6 20.6l2.4-2 2.4 2M3.4 9.8 6.3 8.7 5.8 5.6M20.6 14.2l-2.9 1.1.5 3.1M3.4 14.2l2.9 1.1-.5 3.1M20.6 9.8 17.7 8.7l.5-3.1',
  },
  dragon: {
    body: 'M2.2 12.2 7.6 7.4 11 6.4 17.6 2.2 15.6 7 21.6 6.2 18 10.4Q21.6 15.4 19 21.6H11.4Q14 18 11.8 15.4L6 17.6 8.6 13.6 3.6 14.4Z',
    solid: 'M8.8 10.6 13 8.6 12 11.4Z',
  },
  poison: {
    body: `${createCirclePath(10, 15, 6.6)}${createCirclePath(18, 6.6, 3.2)}`,
    solid: `${createCirclePath(9.6, 3.8, 1.9)}${createCirclePath(7.6, 14.2, 1.5)}${createCirclePath(12.4, 14.2, 1.5)}M10 16.2l1.2 2.4H8.8Z`,
  },
  paralysis: {
    line: 'M6.6 4 3 9.6l4 4.2L3.6 20M13.8 2 9.6 9l4.8 5.6L10.2 22M20.4 4 17 10.2l4 4.2L17.4 20',
  },
  sleep: {
    body: 'M9.6 4A8.8 8.8 0 1 0 20 15 8 8 0 0 1 9.6 4Z',
    line: 'M15.4 3.4h5.2L15.4 9.4h5.2',
  },
  blast: {
    body: 'M12 2 14.4 7.4 20 4.8 17.8 10.2 22 13.4 16.8 15 17.4 21 12.4 17.6 8 21.8 7.6 16 2 14.6 6.4 11 3.8 5.4 9.6 7.4Z',
    solid: createCirclePath(12, 12.4, 2.6),
  },
  stun: {
    body: 'M12 2.6l2.1 4.3 4.7.7-3.4 3.3.8 4.7-4.2-2.2-4.2 2.2.8-4.7L5.2 7.6l4.7-.7Z',
    solid: createCirclePath(20.4, 14.6, 1.8),
    line: 'M4.4 13.4Q0 17 5.4 19.6 12 22.2 19.4 18.8',
  },
  exhaust: {
    body: 'M3.6 3.4h16.8v6H3.6Z',
    solid: 'M3.6 3.4h5.6v6H3.6Z',
    line: 'M6.6 12.8 12 16.4l5.4-3.6M6.6 17.6 12 21.2l5.4-3.6',
  },
  flash: {
    body: createCirclePath(12, 12, 4),
    solid:
      'M12 .8 13.4 6h-2.8ZM12 23.2 10.6 18h2.8ZM.8 12 6 10.6v2.8ZM23.2 12 18 13.4v-2.8ZM4.6 4.6 8.6 6.8 6.8 8.6ZM19.4 4.6 17.2 8.6 15.4 6.8ZM4.6 19.4l2.2-4 1.8 1.8ZM19.4 19.4l-4-2.2 1.8-1.8Z',
  },
  sonic: {
    solid: createCirclePath(5, 12, 2.8),
    line: 'M9.6 8q2.8 4 0 8M13.6 5.4q4.8 6.6 0 13.2M17.6 2.8q6.8 9.2 0 18.4',
  },
}

export const DAMAGE_TYPE_SHAPES: Record<DamageType, GlyphShape> = {
  sever: {
    rotationDeg: 45,
    body: 'M12-1.6 14.6 2.6V17H9.4V2.6Z',
    solid: 'M6.6 16.4h10.8v2.2H6.6ZM10.8 18h2.4v7h-2.4Z',
  },
  blunt: {
    rotationDeg: 45,
    body: 'M5.4 3.6h13.2v7.8H5.4Z',
    solid: 'M10.8 11.4h2.4V25h-2.4Z',
  },
  shot: {
    rotationDeg: 45,
    body: 'M12-.4Q16 3.6 16 9V21.6H8V9Q8 3.6 12-.4Z',
    solid: 'M12-.4Q16 3.6 16 9H8Q8 3.6 12-.4Z',
    line: 'M8 18.2h8',
  },
}
