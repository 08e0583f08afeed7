import type { Task } from './types'

export const SEARCH_TIMEOUT_MS = 10_000

/** A slice ends at the first pause after this long, which leaves its last step room under 8 ms. */
const SLICE_BUDGET_MS = 5

export interface Scheduler {
  now: () => number
  /** Resolves once pending input and rendering have had a turn. */
  yieldToHost: () => Promise<void>
}

interface RunOptions {
  scheduler: Scheduler
  signal: { readonly aborted: boolean }
  /** Called after each slice that leaves work undone. */
  onPause?: (elapsedMs: number) => void
}

export type RunOutcome = 'complete' | 'timeout' | 'canceled'

/** Runs `task` in slices. Whatever the outcome, `task.getResult()` holds what it found. */
export async function runInSlices(
  task: Pick<Task<unknown>, 'steps'>,
  { scheduler, signal, onPause }: RunOptions,
): Promise<RunOutcome> {
  const startedAt = scheduler.now()
  while (!signal.aborted) {
    const sliceDeadline = scheduler.now() + SLICE_BUDGET_MS
    do {
      if (task.steps.next().done) return 'complete'
    } while (scheduler.now() < sliceDeadline)

    const elapsedMs = scheduler.now() - startedAt
    if (elapsedMs >= SEARCH_TIMEOUT_MS) return 'timeout'
    onPause?.(elapsedMs)
    await scheduler.yieldToHost()
  }
  return 'canceled'
}
