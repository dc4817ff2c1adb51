import { runInSlices } from './runInSlices'

const STEP_DURATION_MS = 3

let elapsedMs

function* generateSteps(stepCount) {
  for (let index = 0; index < stepCount; index++) {
    elapsedMs += STEP_DURATION_MS
    yield
  }
  return 'result'
}

beforeEach(() => {
  elapsedMs = 0
  jest.useFakeTimers()
  jest.spyOn(performance, 'now').mockImplementation(() => elapsedMs)
})

afterEach(() => jest.useRealTimers())

test('does no work before its first timer', () => {
  runInSlices(generateSteps(10), jest.fn())

  expect(elapsedMs).toBe(0)
})

test('ends a slice at the first step past its deadline', () => {
  runInSlices(generateSteps(10), jest.fn())

  jest.runOnlyPendingTimers()

  expect(elapsedMs).toBe(3 * STEP_DURATION_MS)
})

test('passes on the return value of the generator', () => {
  const onResult = jest.fn()
  runInSlices(generateSteps(10), onResult)

  jest.runAllTimers()

  expect(onResult.mock.calls).toEqual([['result']])
})

test('gives no result once it is cancelled', () => {
  const onResult = jest.fn()
  const cancel = runInSlices(generateSteps(10), onResult)
  jest.runOnlyPendingTimers()

  cancel()
  jest.runAllTimers()

  expect(onResult).not.toHaveBeenCalled()
})
