import { CAPE_TOWN, LONDON, MAKKAH, TROMSO } from '../tests/records'
import { HOUR_MS } from './dates'
import {
  computeEvening,
  computeMoonDirection,
  findVenusNearMoon,
  getViewingTime,
  getVisibleBestTime,
  isVisibleCategory,
} from './evening'
import { getLocalTime, roundToMinute } from './localTime'

test('the evening of 2027-02-07 near Makkah is in category B, with its local times', () => {
  const place = { ...MAKKAH, lat: 21.4, lon: 39.8 }

  const { date, category, sunset, bestTime, moonset } = computeEvening(place, '2027-02-07')

  expect({ date, category }).toEqual({ date: '2027-02-07', category: 'B' })
  expect(
    [sunset, bestTime, moonset].map((timeMs) => getLocalTime(roundToMinute(timeMs), place.timeZone))
  ).toEqual([14, 34, 59].map((minute) => ({ date, hour: 18, minute })))
})

test('the sunset falls on the requested date in a zone a day ahead of its longitude', () => {
  const place = { lat: 1.87, lon: -157.4, elevationM: 0, timeZone: 'Pacific/Kiritimati' }

  const { sunset } = computeEvening(place, '2027-02-08')

  expect(getLocalTime(sunset, place.timeZone)).toMatchObject({ date: '2027-02-08', hour: 18 })
})

test('categories A to C are visible', () => {
  expect(['A', 'B', 'C', 'D', 'E', 'F', 'none'].filter(isVisibleCategory)).toEqual(['A', 'B', 'C'])
})

test.each([
  ['before sunrise is kept', { bestTime: 10, sunrise: 20 }, 10],
  ['without a sunrise is kept', { bestTime: 10, sunrise: null }, 10],
  ['after sunrise is null', { bestTime: 30, sunrise: 20 }, null],
  ['that is null stays null', { bestTime: null, sunrise: 20 }, null],
])('a best time %s', (_, evening, expectedMs) => {
  expect(getVisibleBestTime(evening)).toBe(expectedMs)
})

test.each([
  ['the best time', { sunset: 5, bestTime: 10, sunrise: 20 }, 10],
  ['sunset when the best time is after sunrise', { sunset: 5, bestTime: 30, sunrise: 20 }, 5],
  [
    '6 hours after transit without a sunset',
    { sunset: null, bestTime: null, sunrise: null },
    6 * HOUR_MS,
  ],
])('the viewing time is %s', (_, fields, expectedMs) => {
  expect(getViewingTime({ transit: 0, ...fields })).toBe(expectedMs)
})

describe('computeMoonDirection', () => {
  function computeAtViewingTime(place, date) {
    const evening = computeEvening(place, date)
    return computeMoonDirection(place, evening, getViewingTime(evening))
  }

  test('an autumn crescent is left of the sunset point in the north', () => {
    expect(computeAtViewingTime(LONDON, '2026-10-13').sunsetOffsetDeg).toBeLessThan(-20)
  })

  test('an autumn crescent is right of the sunset point in the south', () => {
    expect(computeAtViewingTime(CAPE_TOWN, '2027-04-09').sunsetOffsetDeg).toBeGreaterThan(20)
  })

  test('the sunset fields are null on a polar day', () => {
    expect(computeAtViewingTime(TROMSO, '2027-06-21')).toEqual({
      altitudeDeg: expect.any(Number),
      azimuthDeg: expect.any(Number),
      sunsetAzimuthDeg: null,
      sunsetOffsetDeg: null,
    })
  })
})

describe('findVenusNearMoon', () => {
  const findOnDate = (place, date) => findVenusNearMoon(place, computeEvening(place, date))

  test('Venus is 5.6° from the Moon at Makkah on 2026-01-19', () => {
    expect(findOnDate(MAKKAH, '2026-01-19').moonSeparationDeg).toBeCloseTo(5.6, 1)
  })

  test.each([
    ['the Moon has moved on', MAKKAH, '2026-01-20'],
    ['Venus is a morning star', MAKKAH, '2027-02-07'],
    ['there is no sunset', TROMSO, '2026-06-17'],
  ])('the result is null when %s', (_, place, date) => {
    expect(findOnDate(place, date)).toBeNull()
  })
})
