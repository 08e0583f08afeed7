interface StepTiming {
  /** The pause before each step, which keeps a slow phone free for the hunter's own work. */
  delayMs?: number
  /** A step runs after this long even if the app has not become idle. */
  timeoutMs?: number
}

/** Runs one of `steps` each time nothing is left to render. Returns a function that cancels. */
export function scheduleSteps(
  steps: readonly (() => unknown)[],
  { delayMs = 50, timeoutMs }: StepTiming = {},
): () => void {
  let isCanceled = false

  function scheduleStep(index: number): void {
    const step = steps[index]
    if (!step) return
    const runStep = (): void => {
      if (isCanceled) return
      scheduleStep(index + 1)
      step()
    }
    setTimeout(() => requestIdleCallback(runStep, { timeout: timeoutMs }), delayMs)
  }

  scheduleStep(0)
  return () => {
    isCanceled = true
  }
}
