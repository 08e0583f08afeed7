import type { FastifyBaseLogger } from 'fastify'

/** Runs work that no request awaits, logging failures so that none can end the process. */
export interface TaskRunner {
  run: (task: () => unknown) => void
  /** Runs `task` every `intervalMs`, skipping a turn while the previous run is unfinished. */
  repeat(task: () => unknown, intervalMs: number): void
  /** Resolves when no task is running. */
  waitUntilIdle(): Promise<void>
  stopTimers(): void
}

export function createTaskRunner(log: FastifyBaseLogger): TaskRunner {
  const runningTasks = new Set<Promise<unknown>>()
  const timers: NodeJS.Timeout[] = []
  const logFailure = (error: unknown): void => log.error({ err: error }, 'Background task failed')

  function run(task: () => unknown): void {
    try {
      const result = task()
      if (result === undefined) return
      const settled: Promise<unknown> = Promise.resolve(result)
        .catch(logFailure)
        .then(() => runningTasks.delete(settled))
      runningTasks.add(settled)
    } catch (error) {
      logFailure(error)
    }
  }

  return {
    run,
    repeat(task, intervalMs) {
      let isRunning = false
      const runExclusively = async (): Promise<void> => {
        if (isRunning) return
        isRunning = true
        try {
          await task()
        } finally {
          isRunning = false
        }
      }
      timers.push(setInterval(() => run(runExclusively), intervalMs))
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) await Promise.all(runningTasks)
    },
    stopTimers() {
      for (const timer of timers) clearInterval(timer)
    },
  }
}
