import { create, type StoreApi, type UseBoundStore } from 'zustand'

import { runInSlices, type RunOutcome, type Task } from '../../../core/optimizer'
import { idleScheduler } from '../device/idle-scheduler'

/** A run shorter than this shows only its final result. */
const PUBLISH_INTERVAL_MS = 150

export type TaskStatus = 'idle' | 'running' | 'failed' | RunOutcome

interface TaskState<Input, Item> {
  /** These four describe one run. They change to the next run when it first has something to show. */
  status: TaskStatus
  input: Input | null
  items: readonly Item[]
  progress: number
  /** Replaces the current run. Resolves to whether this run completed. */
  startTask: (input: Input) => Promise<boolean>
  /** Stops the run and keeps what it found. */
  cancelTask: () => void
  /** Stops the run and discards what it found. */
  resetTask: () => void
}

export function createTaskStore<Input, Item>(
  createTask: (input: Input) => Task<Item[]>,
  scheduler = idleScheduler,
): UseBoundStore<StoreApi<TaskState<Input, Item>>> {
  let currentRun: AbortController | null = null

  return create<TaskState<Input, Item>>((set, _get, store) => ({
    status: 'idle',
    input: null,
    items: [],
    progress: 0,

    async startTask(input) {
      currentRun?.abort()
      const run = (currentRun = new AbortController())
      const task = createTask(input)
      function publishState(status: TaskStatus): void {
        if (run === currentRun)
          set({ status, input, items: task.getResult(), progress: task.getProgress() })
      }

      let publishedAtMs = 0
      function publishProgress(elapsedMs: number): void {
        if (elapsedMs - publishedAtMs < PUBLISH_INTERVAL_MS) return
        publishedAtMs = elapsedMs
        publishState('running')
      }

      try {
        const outcome = await runInSlices(task, {
          scheduler,
          signal: run.signal,
          onPause: publishProgress,
        })
        publishState(outcome)
        return outcome === 'complete' && !run.signal.aborted
      } catch (error) {
        if (run === currentRun) set({ status: 'failed', input, items: [] })
        throw error
      }
    },

    cancelTask: () => currentRun?.abort(),

    resetTask() {
      currentRun?.abort()
      currentRun = null
      set(store.getInitialState())
    },
  }))
}

export function isPending(status: TaskStatus): boolean {
  return status === 'idle' || status === 'running'
}
