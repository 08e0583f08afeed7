/** Path data on a 24 by 24 grid. Each layer is one native node, which keeps long lists cheap. */
export interface GlyphShape {
  /** Stroked, and filled with a translucent tint. */
  body?: string
  /** Filled with the full color. */
  solid?: string
  /** Stroked only. */
  line?: string
  /** Clockwise rotation about the center. Long objects are defined upright, then rotated. */
  rotationDeg?: number
}

/** Clockwise, like the other subpaths: opposite windings cancel where they overlap. */
export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`
}
