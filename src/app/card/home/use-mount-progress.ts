import { useEffect, useState } from 'react'
import { useReducedMotion } from 'react-native-reanimated'

const STEP_COUNT = 20
const STEP_INTERVAL_MS = 30

/** A fraction that rises from 0 to 1 after mounting, or is 1 at once under reduced motion. */
export function useMountProgress(): number {
  const [step, setStep] = useState(useReducedMotion() ? STEP_COUNT : 0)
  useEffect(() => {
    if (step === STEP_COUNT) return
    const timer = setTimeout(() => setStep(step + 1), STEP_INTERVAL_MS)
    return () => clearTimeout(timer)
  }, [step])
  return step / STEP_COUNT
}
