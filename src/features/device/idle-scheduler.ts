import type { Scheduler } from '../../../core/optimizer'

const IDLE_TIMEOUT_MS = 1

export const idleScheduler: Scheduler = {
  now: () => performance.now(),
  // On a phone even a 0 ms timer waits for the next frame, which would allow one slice a frame.
  yieldToHost: () =>
    new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: IDLE_TIMEOUT_MS })),
}
