import { SHARPNESS_COLORS } from './enums'
import type { SharpnessColor, Weapon } from './types'

const POINTS_PER_HANDICRAFT_LEVEL = 10

/** Returns the points per color of `SHARPNESS_COLORS`, or null for a ranged weapon. */
export function getSharpness(
  { sharpness }: Pick<Weapon, 'sharpness'>,
  handicraftLevel: number,
): number[] | null {
  if (!sharpness) return null
  let remainingPoints = handicraftLevel * POINTS_PER_HANDICRAFT_LEVEL
  return sharpness.base.map((points, index) => {
    const addedPoints = Math.min(remainingPoints, (sharpness.max[index] ?? points) - points)
    remainingPoints -= addedPoints
    return points + addedPoints
  })
}

export function getTopSharpnessColor(bar: readonly number[]): SharpnessColor {
  return SHARPNESS_COLORS.reduce((top, color, index) => (bar[index] ? color : top))
}
