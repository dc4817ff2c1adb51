import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from './time'
import { ASCENDING, DESCENDING, findZeroCrossing } from './zeroCrossing'

const RATE = (2 * Math.PI) / DAY_MS

/** A daily cosine, with its maximum at 0, that is positive for `positiveMs` around it. */
function createCosineCurve(positiveMs) {
  const level = Math.cos((RATE * positiveMs) / 2)
  return {
    sample: (timeMs) => ({
      value: Math.cos(RATE * timeMs) - level,
      slope: -RATE * Math.sin(RATE * timeMs),
    }),
    maxCurvature: 1.1 * RATE * RATE,
  }
}

const halfDayCurve = createCosineCurve(12 * HOUR_MS)

test.each([
  ['the next zero', DESCENDING, DAY_MS, 6],
  ['past a zero of the other direction', ASCENDING, DAY_MS, 18],
  ['backward', ASCENDING, -DAY_MS, -6],
  ['backward past a zero of the other direction', DESCENDING, -DAY_MS, -18],
])('the search finds %s', (_, direction, limitMs, expectedHours) => {
  const timeMs = findZeroCrossing(halfDayCurve, direction, 0, limitMs)

  expect(Math.abs(timeMs - expectedHours * HOUR_MS)).toBeLessThan(SECOND_MS)
})

test('the search finds an excursion of four minutes', () => {
  const timeMs = findZeroCrossing(
    createCosineCurve(4 * MINUTE_MS),
    DESCENDING,
    -12 * HOUR_MS,
    DAY_MS
  )

  expect(Math.abs(timeMs - 2 * MINUTE_MS)).toBeLessThan(10 * SECOND_MS)
})

test('a zero just beyond limitMs gives null', () => {
  expect(findZeroCrossing(halfDayCurve, DESCENDING, 0, 6 * HOUR_MS - SECOND_MS)).toBeNull()
})
