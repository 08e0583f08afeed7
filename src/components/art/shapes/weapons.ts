import type { WeaponType } from '../../../../core/catalog'
import { createCirclePath, type GlyphShape } from './glyph-shape'

export const WEAPON_SHAPES: Record<WeaponType, GlyphShape> = {
  'great-sword': {
    rotationDeg: 45,
    body: 'M8.8-.2Q14 1 16.2 5V12l-1.7 1.2 1.2 1.3V18H8.8Z',
    solid: `M8.8 0l2.6 3.6V18H8.8ZM6.6 17h11.2l-1.4 2.6H8Z${createCirclePath(12, 25.2, 1.4)}M11 19h2v6h-2Z`,
  },
  'long-sword': {
    rotationDeg: 45,
    body: 'M11.2-2.8Q13.9-.8 14.2 3 14.6 10 13.4 17.4H10.8Q12 7 11.2-2.8Z',
    solid: 'M8.4 17h7.4v1.8H8.4ZM10.9 18.6h2.3l-.5 8.6h-2.3Z',
    line: 'M12.2 24.4q2.8-.4 3.4-2.8',
  },
  'sword-shield': {
    body: `${createCirclePath(15.8, 15.8, 6)}M6.6 1.8 8.8 5v10H4.4V5Z`,
    solid: `${createCirclePath(15.8, 15.8, 2.3)}M1.8 14.6h8.4v2H1.8ZM5.6 16h2v4.6h-2Z${createCirclePath(6.6, 21.2, 1.4)}`,
    line: 'M15.8 10v1.2m0 9.2v1.2m5.8-5.8h-1.2',
  },
  'dual-blades': {
    body: 'M2.4 2.2Q8 3.4 11.4 7.6L17.6 15 15.4 17.2 7.4 10.8Q3.6 7.6 2.4 2.2ZM21.6 2.2Q16 3.4 12.6 7.6L12 8.3 14.9 11.9 16.6 10.8Q20.4 7.6 21.6 2.2ZM9 12.1 6.4 15 8.6 17.2 12 14.5Z',
    solid: `${createCirclePath(3, 20.8, 1.5)}${createCirclePath(21, 20.8, 1.5)}`,
    line: 'M4.6 13.4l5.6 5.6M19.4 13.4 13.8 19M7.4 16.2 3 20.8M16.6 16.2 21 20.8',
  },
  hammer: {
    rotationDeg: 45,
    body: 'M6 3h12l1.2 1.4v6.2L18 12H6L4.8 10.6V4.4Z',
    solid: `M10 3 12-.6 14 3v10.8h-4ZM11 13h2v11h-2Z${createCirclePath(12, 24.6, 1.6)}`,
    line: 'M7.5 3.4v8.2M16.5 3.4v8.2',
  },
  'hunting-horn': {
    body: 'M13.4 2.2 21.8 10.6Q15.4 10.6 10.8 15.6L8.4 13.2Q13.4 8.6 13.4 2.2Z',
    solid: `M13.4 2.2Q20.6 3.4 21.8 10.6ZM8.8 13.8l1.4 1.4-7 7-1.4-1.4Z${createCirclePath(16.6, 20.2, 1.9)}`,
    line: 'M12 8l4 4M17.9 20v-5.6q.8 1.8 3 2.2M9.8 10.6 7.6 8.4M11.4 7.4 9.6 5.6',
  },
  lance: {
    rotationDeg: 45,
    body: 'M12-3 14.2 13.4 15.8 17H8.2L9.8 13.4ZM18.4 8.4 22.4 6.6 23.8 8.4Q26.6 12.4 23.6 16.2 19.4 17.6 17 14.2L16.6 12.8Z',
    solid: `M9.8 13h4.4l2.6 5H7.2ZM11 17h2v9.6h-2Z${createCirclePath(21, 12.2, 1.4)}`,
  },
  gunlance: {
    rotationDeg: 45,
    body: 'M9.4 2.4h4V12h-4ZM8 12h7.4v6.2H8Z',
    solid: 'M13.4 10.6V-3Q17.6 2.4 16.4 8ZM8.4 1.2h5.4v2.2H8.4ZM10.7 18h2v8.4h-2Z',
    line: 'M10.5 12.4v5.4M12.9 12.4v5.4M12.6 22q2.8 0 2.4-3.6',
  },
  'switch-axe': {
    rotationDeg: 45,
    body: 'M13 5Q15 3.4 14.6-.4 21.8 6.4 18.6 15.4 16.6 11.4 13 11ZM11 2 7.6 5.6V12L11 15Z',
    solid: `M11 0h2v26.4h-2Z${createCirclePath(12, 16.4, 2.3)}`,
  },
  'charge-blade': {
    body: 'M9.8 8.6 4.6 5.4Q1 12 4.2 19.4L6.6 17 9.8 18.2ZM14.2 8.6 19.4 5.4Q23 12 19.8 19.4L17.4 17 14.2 18.2Z',
    solid: `M9.8 7h4.4v12.4L12 23.4 9.8 19.4ZM8.4 5h7.2v1.8H8.4ZM11.1 2h1.8v4h-1.8Z${createCirclePath(12, 1.9, 1.3)}${createCirclePath(6.3, 12.4, 1.3)}${createCirclePath(17.7, 12.4, 1.3)}`,
  },
  'insect-glaive': {
    rotationDeg: 45,
    body: 'M12-3Q16.6 1.6 14.8 7.4L12 6ZM12 27Q8.4 23.6 9.6 19.4L12 20.4ZM4.6 11.4Q-.2 11.6-.6 15.2 3.4 15.6 4.6 11.4 5.8 15.6 9.4 15 9.2 11.6 4.6 11.4Z',
    solid: 'M4.6 7.8q2 .6 1.6 3.6L4.6 17.6 3 11.4q-.4-3 1.6-3.6ZM11.1 5h1.8v16h-1.8Z',
    line: 'M3.8 8.4 2.8 6.6M5.4 8.4l1-1.8',
  },
  'light-bowgun': {
    rotationDeg: 45,
    body: 'M10.4 5h3.2v12l1 6.6H9.4l1-6.6Z',
    solid: 'M11 -1.6h2V5h-2ZM2.6 10.4Q12-.8 21.4 10.4 12 4.2 2.6 10.4Z',
    line: 'M3.6 10.2 10.2 15M20.4 10.2 13.8 15',
  },
  'heavy-bowgun': {
    rotationDeg: -24,
    body: `M5 7.6h9.4v6H6L1.4 15.8V9.8ZM14.4 8.8h6.8v3.6h-6.8Z${createCirclePath(11, 16.6, 3)}`,
    solid: `M20.4 7.4h2.8v6.4h-2.8ZM6.4 3.6h6.4v2.2h-2.2V8h-2V5.8H6.4Z${createCirclePath(11, 16.6, 1)}`,
    line: 'M16.6 5q1.8 5.6 0 11.6',
  },
  bow: {
    rotationDeg: 45,
    body: 'M-.8 13Q2.4 12.6 4 9 7 4.6 12 5.4 17 4.6 20 9 21.6 12.6 24.8 13 19.6 14 17.6 10.4 15.8 7.6 12 8 8.2 7.6 6.4 10.4 4.4 14-.8 13Z',
    solid: 'M12-2.8 14.6 2.6H9.4ZM12 19l2.2 2v3.6L12 22.8 9.8 24.6V21Z',
    line: 'M12 2v20M2 13.6 12 17.4 22 13.6',
  },
}
