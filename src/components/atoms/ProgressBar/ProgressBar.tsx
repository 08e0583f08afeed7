import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { useTheme } from '../../../theme'

const FILL_DURATION_MS = 150

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number
  label: string
}

export function ProgressBar({ fraction, label }: ProgressBarProps): ReactElement {
  const { colors } = useTheme()
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100)
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: FILL_DURATION_MS }),
  }))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-track"
    >
      <Animated.View
        style={[{ height: '100%', borderRadius: 3, backgroundColor: colors.brand }, fillStyle]}
      />
    </View>
  )
}
