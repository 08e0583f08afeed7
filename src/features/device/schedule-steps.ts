const STEP_INTERVAL_MS = 50

/** Runs `steps` one at a time, with room for input between them. Returns a function that cancels. */
export function scheduleSteps(steps: readonly (() => unknown)[], startDelayMs = 0): () => void {
  const timers = steps.map((runStep, index) =>
    setTimeout(runStep, startDelayMs + (index + 1) * STEP_INTERVAL_MS),
  )
  return () => timers.forEach((timer) => clearTimeout(timer))
}
