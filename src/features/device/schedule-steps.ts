/** A step still runs if animations or a search never leave the app idle. */
const STEP_TIMEOUT_MS = 1000

/** Runs one of `steps` each time nothing is left to render. Returns a function that cancels. */
export function scheduleSteps(steps: readonly (() => unknown)[]): () => void {
  let isCanceled = false

  function scheduleStep(index: number): void {
    const runStep = steps[index]
    if (!runStep) return
    requestIdleCallback(
      () => {
        if (isCanceled) return
        scheduleStep(index + 1)
        runStep()
      },
      { timeout: STEP_TIMEOUT_MS },
    )
  }

  scheduleStep(0)
  return () => {
    isCanceled = true
  }
}
