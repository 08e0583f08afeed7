import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'

import { MarksGlyph } from '../../../components/art'

const DURATION_MS = 900
const GRAVITY = 420
/** Initial velocities, in dp per animation. */
const VELOCITIES = [
  { x: -84, y: -120 },
  { x: -54, y: -175 },
  { x: -26, y: -140 },
  { x: 2, y: -195 },
  { x: 28, y: -150 },
  { x: 54, y: -170 },
  { x: 78, y: -115 },
]

function FlyingMark({
  x,
  y,
  progress,
}: {
  x: number
  y: number
  progress: SharedValue<number>
}): ReactElement {
  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get()
    return {
      opacity: Math.min(1, (1 - time) * 3),
      transform: [
        { translateX: x * time },
        { translateY: y * time + (GRAVITY * time * time) / 2 },
        { rotate: `${x * time * 4}deg` },
      ],
    }
  })
  return (
    <Animated.View style={[{ position: 'absolute' }, flightStyle]}>
      <View className="rounded-full bg-highlight">
        <MarksGlyph size={20} />
      </View>
    </Animated.View>
  )
}

/** Animates mark symbols upward from the bottom of its parent, once, on mount. */
export function MarksBurst(): ReactElement {
  const progress = useSharedValue(0)
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }))
  }, [progress])
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 items-center justify-end">
      {VELOCITIES.map((velocity) => (
        <FlyingMark key={velocity.x} {...velocity} progress={progress} />
      ))}
    </View>
  )
}
