import { createTaskStore } from '../task-store'

/** A store whose task lasts `durationMs` on a manual clock and has found `name` from the start. */
function createTimedStore() {
  let nowMs = 0
  const scheduler = { now: () => nowMs, yieldToHost: async () => {} }
  function* takeSteps({ durationMs, error }) {
    for (let spentMs = 0; spentMs < durationMs; spentMs++, nowMs++) yield
    if (error) throw error
  }
  const store = createTaskStore(
    (input) => ({ steps: takeSteps(input), getResult: () => [input.name], getProgress: () => 0.5 }),
    scheduler,
  )
  const history = []
  store.subscribe(({ status, items }) => history.push([status, ...items].join(' ')))
  return { ...store.getState(), history }
}

test('a short run publishes only its result', async () => {
  const { startTask, history } = createTimedStore()
  expect(await startTask({ name: 'short', durationMs: 100 })).toBe(true)
  expect(history).toEqual(['complete short'])
})

test('a long run publishes what it has found while it runs', async () => {
  const { startTask, history } = createTimedStore()
  await startTask({ name: 'long', durationMs: 200 })
  expect(history).toEqual(['running long', 'complete long'])
})

test('a timed-out run keeps what it found', async () => {
  const { startTask, history } = createTimedStore()
  expect(await startTask({ name: 'endless', durationMs: Infinity })).toBe(false)
  expect(history.at(-1)).toBe('timeout endless')
})

test('a canceled run keeps what it found', async () => {
  const { startTask, cancelTask, history } = createTimedStore()
  const run = startTask({ name: 'endless', durationMs: Infinity })
  cancelTask()
  expect(await run).toBe(false)
  expect(history).toEqual(['canceled endless'])
})

test('a replaced run publishes nothing', async () => {
  const { startTask, history } = createTimedStore()
  await Promise.all([
    startTask({ name: 'old', durationMs: 50 }),
    startTask({ name: 'new', durationMs: 1 }),
  ])
  expect(history).toEqual(['complete new'])
})

test('a run that throws is published as failed', async () => {
  const { startTask, history } = createTimedStore()
  const error = new Error('Broken task')
  await expect(startTask({ name: 'broken', durationMs: 1, error })).rejects.toBe(error)
  expect(history).toEqual(['failed'])
})
