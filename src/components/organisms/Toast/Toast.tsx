import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import X from 'lucide-react-native/icons/x'
import { useEffect, useEffectEvent, type ReactElement } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import { Icon, IconButton, Text, Touchable, useAnnouncement, WASH_CLASSES } from '../../atoms'

const FADE_IN = { duration: 200, easing: Easing.out(Easing.cubic) }
const SWIPE_DISMISS_DISTANCE = 70
const ACTION_EXTRA_DURATION_MS = 3000
const TOAST_STYLES = {
  success: { washTone: 'increase', icon: CircleCheck, durationMs: 2000 },
  info: { washTone: 'info', icon: Info, durationMs: 3000 },
  refusal: { washTone: 'danger', icon: TriangleAlert, durationMs: 7000 },
  error: { washTone: 'danger', icon: TriangleAlert, durationMs: null },
} as const

interface ToastProps {
  tone: keyof typeof TOAST_STYLES
  message: string
  action?: { label: string; onPress: () => void }
  onDismiss: () => void
}

export function Toast({ tone, message, action, onDismiss }: ToastProps): ReactElement {
  const { washTone, icon, durationMs } = TOAST_STYLES[tone]
  const hasAction = action !== undefined
  const handleTimeout = useEffectEvent(onDismiss)
  const offsetX = useSharedValue(0)
  const opacity = useSharedValue(0)
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateX: offsetX.get() }],
  }))
  const swipe = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .onUpdate((event) => offsetX.set(event.translationX))
    .onEnd((event) => {
      if (Math.abs(event.translationX) > SWIPE_DISMISS_DISTANCE) scheduleOnRN(onDismiss)
      else offsetX.set(withTiming(0))
    })

  useAnnouncement(message)
  // A layout animation would make the first toast load every one of Reanimated's presets.
  useEffect(() => opacity.set(withTiming(1, FADE_IN)), [opacity])
  useEffect(() => {
    if (durationMs === null) return
    const timer = setTimeout(
      () => handleTimeout(),
      durationMs + (hasAction ? ACTION_EXTRA_DURATION_MS : 0),
    )
    return () => clearTimeout(timer)
  }, [message, durationMs, hasAction])

  return (
    <GestureDetector gesture={swipe}>
      <Animated.View style={animatedStyle}>
        <View
          role={washTone === 'danger' ? 'alert' : 'status'}
          className={`flex-row items-center gap-2 rounded-card border border-border pl-3 ${WASH_CLASSES[washTone]}`}
        >
          <Icon source={icon} size={18} tone={washTone} />
          <Text variant="label" tone={washTone} className="flex-1 py-2">
            {message}
          </Text>
          {action && (
            <Touchable
              className="items-center justify-center"
              onPress={() => {
                onDismiss()
                action.onPress()
              }}
            >
              <Text variant="label" className="underline">
                {action.label}
              </Text>
            </Touchable>
          )}
          <IconButton icon={X} label="Dismiss" size={16} tone={washTone} onPress={onDismiss} />
        </View>
      </Animated.View>
    </GestureDetector>
  )
}
