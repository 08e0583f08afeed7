import { useEffect } from 'react'
import {
  cancelAnimation,
  Easing,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'

/**
 * A UI-thread value that advances by 1 every `durationMs`; only its fractional part is continuous.
 * It stands still while `isPlaying` is false, and under reduced motion.
 */
export function useLoopProgress(durationMs: number, isPlaying: boolean): SharedValue<number> {
  const progress = useSharedValue(0)
  const isRunning = !useReducedMotion() && isPlaying

  useEffect(() => {
    if (!isRunning) return
    const timing = withTiming(progress.get() + 1, { duration: durationMs, easing: Easing.linear })
    progress.set(withRepeat(timing, -1))
    return () => cancelAnimation(progress)
  }, [durationMs, isRunning, progress])

  return progress
}
