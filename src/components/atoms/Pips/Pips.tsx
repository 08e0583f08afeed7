import type { ReactElement } from 'react'
import Svg, { Path } from 'react-native-svg'

import { useTheme } from '../../../theme'

const PIP_PITCH = 15
const PIP_HEIGHT = 9

interface PipsProps {
  level: number
  maxLevel: number
}

/** Builds one path of slanted pips, from `startIndex` up to but excluding `endIndex`. */
function buildPipPath(startIndex: number, endIndex: number): string {
  let path = 'M0 0'
  for (let index = startIndex; index < endIndex; index++) {
    path += `M${index * PIP_PITCH + 3.5} 1h10l-2.5 7h-10z`
  }
  return path
}

/** A skill level. Levels past `maxLevel` are drawn in the accent color. */
export function Pips({ level, maxLevel }: PipsProps): ReactElement {
  const { colors } = useTheme()
  const filledCount = Math.min(level, maxLevel)
  const segments = [
    { path: buildPipPath(0, filledCount), color: colors.brand },
    level > maxLevel
      ? { path: buildPipPath(maxLevel, level), color: colors.accent }
      : { path: buildPipPath(filledCount, maxLevel), color: colors.track },
  ]
  return (
    <Svg aria-hidden width={Math.max(level, maxLevel) * PIP_PITCH} height={PIP_HEIGHT}>
      {segments.map(({ path, color }, index) => (
        <Path
          key={index}
          d={path}
          fill={color}
          stroke={color}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      ))}
    </Svg>
  )
}
