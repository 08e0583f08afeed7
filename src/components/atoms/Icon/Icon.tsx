import { memo, type ComponentType, type ReactElement } from 'react'

import { useTheme } from '../../../theme'
import { TONE_ROLES, type Tone } from '../Text/variants'

export type IconSource = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>

interface IconProps {
  source: IconSource
  size?: number
  tone?: Tone
  strokeWidth?: number
}

export const Icon = memo(function Icon({
  source: Source,
  size = 20,
  tone = 'default',
  strokeWidth = 2,
}: IconProps): ReactElement {
  const { colors } = useTheme()
  return <Source color={colors[TONE_ROLES[tone]]} size={size} strokeWidth={strokeWidth} />
})
