import { runInSlices, SEARCH_TIMEOUT_MS } from '../runner'

/** A task whose every step takes 1 ms on a manual clock. */
function createTimedTask(stepCount) {
  const clock = { nowMs: 0, pausesAtMs: [] }
  function* takeSteps() {
    while (++clock.nowMs < stepCount) yield
  }
  return {
    clock,
    task: { steps: takeSteps(), getResult: () => clock.nowMs, getProgress: () => 0 },
    scheduler: {
      now: () => clock.nowMs,
      yieldToHost: async () => void clock.pausesAtMs.push(clock.nowMs),
    },
  }
}

const signal = { aborted: false }

test('a task that fits in one slice completes without a pause', async () => {
  const { task, scheduler, clock } = createTimedTask(3)
  expect(await runInSlices(task, { scheduler, signal })).toBe('complete')
  expect(clock.pausesAtMs).toEqual([])
})

test('no slice is longer than 8 ms', async () => {
  const { task, scheduler, clock } = createTimedTask(100)
  await runInSlices(task, { scheduler, signal })
  const slicesMs = [...clock.pausesAtMs, 100].map(
    (endMs, index) => endMs - (clock.pausesAtMs[index - 1] ?? 0),
  )
  expect(Math.max(...slicesMs)).toBeLessThanOrEqual(8)
})

test('no step runs after a cancellation', async () => {
  const { task, scheduler, clock } = createTimedTask(Infinity)
  const controller = new AbortController()
  const outcome = await runInSlices(task, {
    scheduler,
    signal: controller.signal,
    onPause: () => controller.abort(),
  })
  expect(outcome).toBe('canceled')
  expect(clock.pausesAtMs).toEqual([clock.nowMs])
})

test('an endless task times out after 10 s', async () => {
  const { task, scheduler, clock } = createTimedTask(Infinity)
  expect(await runInSlices(task, { scheduler, signal })).toBe('timeout')
  expect(clock.nowMs).toBe(SEARCH_TIMEOUT_MS)
})
