import { MAKKAH } from '../../tests/records'
import { computePlan } from './plan'

// Refracted altitudes from astronomy-engine.
test.each([
  [1.96, true, '2032-02-11'],
  [2.11, false, '2024-10-03'],
])('for a Moon at %p° at best time, isMoonVeryLow is %s', (_, expected, date) => {
  expect(computePlan(MAKKAH, date, 0).isMoonVeryLow).toBe(expected)
})
