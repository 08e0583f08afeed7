import Crown from 'lucide-react-native/icons/crown'
import User from 'lucide-react-native/icons/user'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { Icon, Text } from '../../../components/atoms'
import { useLoopProgress } from '../../../components/cosmetics/use-loop-progress'
import type { Occupant } from '../../../features/hunt/occupants'
import { ThemeScope, useTheme } from '../../../theme'
import { HunterAvatar } from '../../card/HunterAvatar'
import { PopIn } from './PopIn'

const RIPPLE_DURATION_MS = 2_400
const RIPPLE_PHASE_STEP = 0.18

function Ripple({ seatIndex, size }: { seatIndex: number; size: number }): ReactElement {
  const { colors } = useTheme()
  const progress = useLoopProgress(RIPPLE_DURATION_MS, true)
  const style = useAnimatedStyle(() => {
    const phase = (progress.get() + 1 - seatIndex * RIPPLE_PHASE_STEP) % 1
    return { opacity: 0.8 * (1 - phase) ** 2, transform: [{ scale: 1 + 0.3 * phase }] }
  })
  const ringStyle = { borderRadius: size / 2, borderWidth: 2, borderColor: colors.brand }
  return <Animated.View style={[StyleSheet.absoluteFill, ringStyle, style]} />
}

interface SeatsProps {
  occupants: readonly Occupant[]
  capacity: number
  /** Makes the open seats ripple. */
  isFilling?: boolean
  size?: number
}

export function Seats({
  occupants,
  capacity,
  isFilling = false,
  size = 52,
}: SeatsProps): ReactElement {
  return (
    <View className="flex-row">
      {Array.from({ length: capacity }, (_, seatIndex) => {
        const occupant = occupants[seatIndex]
        return (
          <View key={occupant?.key ?? seatIndex} className="w-1/4 items-center px-0.5">
            {occupant ? (
              <PopIn>
                <ThemeScope mode="light">
                  <HunterAvatar hunter={occupant} size={size} />
                </ThemeScope>
                {occupant.isLeader && (
                  <View className="absolute -right-1.5 -top-1 size-5 items-center justify-center rounded-full bg-highlight">
                    <Icon source={Crown} size={12} strokeWidth={2.5} tone="onHighlight" />
                  </View>
                )}
              </PopIn>
            ) : (
              <View style={{ width: size, height: size }}>
                {isFilling && <Ripple seatIndex={seatIndex} size={size} />}
                <View className="flex-1 items-center justify-center rounded-full border-[1.5px] border-dashed border-muted bg-surface opacity-80">
                  <Icon source={User} size={20} strokeWidth={1.5} tone="muted" />
                </View>
              </View>
            )}
            <Text
              variant="caption"
              weight={occupant ? 'semibold' : 'regular'}
              numberOfLines={1}
              className="mt-2 max-w-full"
            >
              {occupant?.label ?? 'Open'}
            </Text>
            {occupant?.detail ? <Text variant="micro">{occupant.detail}</Text> : null}
          </View>
        )
      })}
    </View>
  )
}
