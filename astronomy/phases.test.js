import { createInstantArbitrary, sampleValues } from '../tests/astronomyReference'
import { findNextFullMoon, findNextNewMoon, findPreviousNewMoon } from './phases'
import { DAY_MS, MINUTE_MS } from './time'

// Expected values: US Naval Observatory, rounded to the minute.
test.each([
  ['new', findNextNewMoon, '1900-01-01T13:52Z'],
  ['new', findNextNewMoon, '1950-06-15T15:53Z'],
  ['new', findNextNewMoon, '2020-12-14T16:16Z'],
  ['full', findNextFullMoon, '1900-01-15T19:07Z'],
  ['full', findNextFullMoon, '2000-01-21T04:40Z'],
  ['full', findNextFullMoon, '2020-12-30T03:28Z'],
])('the %s moon agrees with the US Naval Observatory (%#)', (_, findNextPhase, time) => {
  const expectedMs = Date.parse(time)

  expect(Math.abs(findNextPhase(expectedMs - 20 * DAY_MS) - expectedMs)).toBeLessThan(MINUTE_MS)
})

test('the previous and next new moon enclose any instant, one lunation apart', () => {
  for (const timeMs of sampleValues(createInstantArbitrary(), 1000)) {
    const [previousMs, nextMs] = [findPreviousNewMoon(timeMs), findNextNewMoon(timeMs)]

    expect(previousMs).toBeLessThanOrEqual(timeMs)
    expect(nextMs).toBeGreaterThan(timeMs)
    expect(Math.abs((nextMs - previousMs) / DAY_MS - 29.55)).toBeLessThan(0.3)
  }
})

test('a lunation starts at the exact instant of its new moon', () => {
  for (const timeMs of sampleValues(createInstantArbitrary(), 300)) {
    const newMoonMs = findNextNewMoon(timeMs)

    expect(findPreviousNewMoon(newMoonMs)).toBe(newMoonMs)
    expect(findNextNewMoon(newMoonMs - 1)).toBe(newMoonMs)
    expect(findNextNewMoon(newMoonMs)).toBeGreaterThan(newMoonMs)
  }
})
