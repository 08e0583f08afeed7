import { scheduleSteps } from '../schedule-steps'

const idleCallbacks = []

function enterIdlePeriod() {
  jest.runAllTimers()
  for (const callback of idleCallbacks.splice(0)) callback()
}

beforeEach(() => {
  jest.useFakeTimers()
  idleCallbacks.length = 0
  globalThis.requestIdleCallback = (callback) => idleCallbacks.push(callback)
})

afterEach(() => jest.useRealTimers())

test('each idle period runs one step', () => {
  const [firstStep, secondStep] = [jest.fn(), jest.fn()]
  scheduleSteps([firstStep, secondStep])
  enterIdlePeriod()
  expect([firstStep.mock.calls.length, secondStep.mock.calls.length]).toEqual([1, 0])
  enterIdlePeriod()
  expect(secondStep).toHaveBeenCalledTimes(1)
})

test('canceling skips the remaining steps', () => {
  const secondStep = jest.fn()
  const cancelSteps = scheduleSteps([jest.fn(), secondStep])
  enterIdlePeriod()
  cancelSteps()
  enterIdlePeriod()
  expect(secondStep).not.toHaveBeenCalled()
})

test('a step that throws does not stop the next one', () => {
  const secondStep = jest.fn()
  scheduleSteps([() => JSON.parse('{'), secondStep])
  expect(enterIdlePeriod).toThrow()
  enterIdlePeriod()
  expect(secondStep).toHaveBeenCalledTimes(1)
})
