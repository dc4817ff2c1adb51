import { computeDeltaTSeconds, computeMeanNoon } from './time'

test.each([
  ['1900-01-01', -2.7],
  ['2000-01-01', 63.8],
])('ΔT on %s is the observed %p s', (date, expectedSeconds) => {
  expect(computeDeltaTSeconds(Date.parse(date))).toBeCloseTo(expectedSeconds, 1)
})

test.each([
  ['1899-12-01', -2.7],
  ['2100-12-31', 69.1],
])('ΔT on %s, outside the observations, holds at %p s', (date, expectedSeconds) => {
  expect(computeDeltaTSeconds(Date.parse(date))).toBe(expectedSeconds)
})

test('mean noon at 45° east is 09:00 UTC', () => {
  expect(computeMeanNoon(Date.parse('2027-02-07'), 45)).toBe(Date.parse('2027-02-07T09:00Z'))
})
