import type { ReactElement } from 'react'
import { ActivityIndicator } from 'react-native'

import { useTheme } from '../../../theme'
import { TONE_ROLES, type Tone } from '../Text/variants'

interface SpinnerProps {
  size?: 'small' | 'large'
  tone?: Tone
}

/** Decorative: the enclosing control or state view announces that it is busy. */
export function Spinner({ size = 'small', tone = 'brand' }: SpinnerProps): ReactElement {
  const { colors } = useTheme()
  return <ActivityIndicator aria-hidden size={size} color={colors[TONE_ROLES[tone]]} />
}
