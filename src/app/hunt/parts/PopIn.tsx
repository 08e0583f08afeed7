import { useEffect, type ReactElement, type ReactNode } from 'react'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated'

const DURATION_MS = 350

/** Scales `children` in on mount. A new `key` plays it again. */
export function PopIn({
  initialScale = 0.4,
  children,
}: {
  initialScale?: number
  children: ReactNode
}): ReactElement {
  const scale = useSharedValue(initialScale)
  useEffect(() => {
    scale.set(withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.back(2)) }))
  }, [scale])
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  return <Animated.View style={style}>{children}</Animated.View>
}
