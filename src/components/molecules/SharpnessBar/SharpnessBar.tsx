import type { ReactElement } from 'react'
import { View } from 'react-native'

import { SHARPNESS_COLORS, type SharpnessColor } from '../../../../core/catalog'

/** The longest bar in the game without Artian reinforcements. */
const FULL_BAR_POINTS = 400

/** The game's colors mean the same in every theme, and white needs a dark track to show. */
const TRACK_COLOR = '#252d2c'
const SEGMENT_COLORS: Record<SharpnessColor, string> = {
  red: '#d9463e',
  orange: '#e8833a',
  yellow: '#ecc94b',
  green: '#6cbf4b',
  blue: '#4a86e8',
  white: '#e6eef5',
  purple: '#b36be8',
}

/** `points` holds the length of each color of `SHARPNESS_COLORS`. */
export function SharpnessBar({ points }: { points: readonly number[] }): ReactElement {
  const segments = SHARPNESS_COLORS.map((color, index) => ({
    color,
    length: points[index] ?? 0,
  })).filter(({ length }) => length > 0)
  const totalPoints = points.reduce((sum, length) => sum + length, 0)
  return (
    <View
      accessible
      role="img"
      aria-label={`Sharpness: ${segments.map(({ color, length }) => `${length} ${color}`).join(', ')}`}
      className="h-4 flex-row rounded-md p-1"
      style={{ backgroundColor: TRACK_COLOR }}
    >
      {segments.map(({ color, length }) => (
        <View key={color} style={{ flex: length, backgroundColor: SEGMENT_COLORS[color] }} />
      ))}
      <View style={{ flexGrow: Math.max(0, FULL_BAR_POINTS - totalPoints) }} />
    </View>
  )
}
