import * as fc from 'fast-check'
import { createInstantArbitrary, observerArbitrary, readFixture } from '../tests/astronomyReference'
import { getLocalNoonMs } from '../utils/localTime'
import { computeMeanNoon, HOUR_MS, MINUTE_MS, SECOND_MS } from './time'
import { computeVisibility } from './visibility'

function computeOnDate({ lat, lon }, date) {
  return computeVisibility({ lat, lon, elevationM: 0 }, computeMeanNoon(Date.parse(date), lon))
}

describe.each(readFixture('edge-evenings.csv'))('$name', (row) => {
  const result = computeVisibility(row, getLocalNoonMs(row.date, row.timeZone))

  test('has the expected status and category', () => {
    expect(result).toMatchObject({ visibilityStatus: row.visibilityStatus, category: row.category })
  })

  test('has the expected instants', () => {
    // At the pole the Sun sinks only 1″ in a minute.
    const toleranceMs = row.lat === 90 ? 2 * MINUTE_MS : 5 * SECOND_MS

    for (const field of ['sunset', 'moonset', 'moonrise', 'bestTime']) {
      if (row[field] === null) expect(result[field]).toBeNull()
      else expect(Math.abs(result[field] - row[field])).toBeLessThan(toleranceMs)
    }
  })

  test('has the expected age and illumination', () => {
    expect(result.ageHours).toBeCloseTo(row.ageHours, 1)
    expect(result.illumPct).toBeCloseTo(row.illumPct, 1)
  })

  test('has the expected q', () => {
    if (row.q === null) expect(result.q).toBeNull()
    else expect(Math.abs(result.q - row.q)).toBeLessThan(0.003 * Math.max(1, row.q))
  })
})

// Expected values: B. D. Yallop, NAO Technical Note 69, table 4; records compiled by B. Schaefer.
test.each([
  ['1900-05-29', 38.7, -0.7, 0.316, 'A'],
  ['1913-11-28', -33.9, 18.5, -0.001, 'B'],
  ['1921-02-08', 36.5, -6.2, -0.155, 'C'],
  ['1921-10-31', -33.9, 18.5, -0.213, 'D'],
  ['1985-04-20', 37.2, -84.1, -0.287, 'E'],
  ['1922-04-27', -33.9, 18.5, -0.576, 'F'],
])("Yallop's record of %s at %p, %p has q %p and category %s", (date, lat, lon, q, category) => {
  const result = computeOnDate({ lat, lon }, date)

  expect(result.q).toBeCloseTo(q, 2)
  expect(result.category).toBe(category)
})

test("the inputs of q are those of Yallop's record of 1900-05-29", () => {
  const result = computeOnDate({ lat: 38.7, lon: -0.7 }, '1900-05-29')

  expect(result).toMatchObject({
    arclDeg: expect.closeTo(15.3, 1),
    arcvDeg: expect.closeTo(11.7, 1),
    dazDeg: expect.closeTo(10, 1),
    widthArcmin: expect.closeTo(0.56, 2),
    lagMin: expect.closeTo(63.8, 0),
  })
})

// Widths from JPL DE421.
test.each([
  [2.988, 'new_crescent', { lat: 30.25, lon: 120.17 }, '2014-09-27'],
  [3.014, 'waxing_moon', { lat: 36.675, lon: 116.995 }, '2010-04-17'],
])('a width of %p′ gives the status %s', (_, expectedStatus, observer, date) => {
  expect(computeOnDate(observer, date).visibilityStatus).toBe(expectedStatus)
})

test('an evening before conjunction gives the coming new moon', () => {
  const { nextConjunction } = computeOnDate({ lat: 29, lon: -81 }, '2020-12-13')

  // US Naval Observatory.
  expect(Math.abs(nextConjunction - Date.parse('2020-12-14T16:16Z'))).toBeLessThan(MINUTE_MS)
})

test('sunrise is the one that ends the night', () => {
  const { sunrise } = computeOnDate({ lat: 60, lon: 0 }, '2019-06-20')

  // US Naval Observatory.
  expect(Math.abs(sunrise - Date.parse('2019-06-21T02:36Z'))).toBeLessThan(MINUTE_MS)
})

test('elevation does not lower the horizon', () => {
  const localNoonMs = Date.parse('2027-02-07T09:00Z')

  const [seaLevel, summit] = [0, 4000].map((elevationM) =>
    computeVisibility({ lat: 21.4, lon: 39.8, elevationM }, localNoonMs)
  )

  expect(Math.abs(summit.sunset - seaLevel.sunset)).toBeLessThan(SECOND_MS)
  expect(Math.abs(summit.moonset - seaLevel.moonset)).toBeLessThan(SECOND_MS)
})

describe('for any observer and any supported date', () => {
  function assertForAnyEvening(assertion) {
    const property = fc.property(
      observerArbitrary,
      createInstantArbitrary(),
      (observer, noonMs) => {
        assertion(computeVisibility(observer, noonMs), noonMs)
      }
    )
    const poles = [90, -90].map((lat) => [{ lat, lon: 180, elevationM: 0 }, Date.UTC(2027, 2, 22)])
    fc.assert(property, { seed: 1, numRuns: 1000, unbiased: true, examples: poles })
  }

  test('every field is a finite number, a string or null', () => {
    assertForAnyEvening((result) => {
      const isValid = (value) =>
        value === null || typeof value === 'string' || Number.isFinite(value)
      expect(Object.entries(result).filter(([, value]) => !isValid(value))).toEqual([])
    })
  })

  test('the transit is the one nearest to localNoonMs', () => {
    assertForAnyEvening(({ transit }, noonMs) => {
      expect(Math.abs(transit - noonMs)).toBeLessThan(12 * HOUR_MS + MINUTE_MS)
    })
  })

  test('there is a best time exactly when there is a category', () => {
    assertForAnyEvening(({ bestTime, category }) => {
      expect(bestTime === null).toBe(category === 'none')
    })
  })
})
