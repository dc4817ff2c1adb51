// Ages count from the new moon of 2027-02-06 at 15:57 UTC, by astronomy-engine.
import * as fc from 'fast-check'
import { DateTime } from 'luxon'
import { buildLog, JAKARTA, LONDON, MAKKAH, NEW_YORK } from '../../tests/records'
import { summarizeLogs } from './logSummary'

const PLACES = Object.fromEntries(
  [MAKKAH, LONDON, NEW_YORK, JAKARTA].map((place) => [place.id, place])
)

function buildMakkahLog(localTime, overrides) {
  return buildLog({ observedAt: Date.parse(`${localTime}:00+03:00`), ...overrides })
}

test('summarizeLogs counts an evening once, however many logs it has', () => {
  const logs = [
    buildMakkahLog('2027-02-08T18:40', { result: 'clouded' }),
    buildMakkahLog('2027-02-08T00:30', { result: 'not_seen' }),
    buildMakkahLog('2027-02-07T18:40', { result: 'naked_eye' }),
    buildMakkahLog('2027-02-07T18:30', { result: 'optics' }),
  ]

  expect(summarizeLogs(logs, PLACES)).toMatchObject({ eveningCount: 2, sightingCount: 1 })
})

test('summarizeLogs counts the evenings that a zone lookup for every log gives', () => {
  const logArbitrary = fc.record({
    placeId: fc.constantFrom(...Object.keys(PLACES)),
    // Five days around the end of summer time in London.
    observedAt: fc.integer({ min: Date.parse('2026-10-23'), max: Date.parse('2026-10-28') }),
    result: fc.constant('not_seen'),
  })
  const getExpectedEvening = ({ observedAt, placeId }) =>
    DateTime.fromMillis(observedAt, { zone: PLACES[placeId].timeZone })
      .setZone('utc', { keepLocalTime: true })
      .minus({ hours: 12 })
      .toISODate()

  fc.assert(
    fc.property(fc.array(logArbitrary, { maxLength: 5 }), (logs) => {
      const expectedCount = new Set(logs.map(getExpectedEvening)).size
      expect(summarizeLogs(logs, PLACES).eveningCount).toBe(expectedCount)
    }),
    { seed: 1448, numRuns: 1000, unbiased: true }
  )
})

test('the youngest crescent is the least age among the sightings', () => {
  const logs = [
    buildMakkahLog('2027-02-08T18:35'),
    buildMakkahLog('2027-02-07T18:35'),
    buildMakkahLog('2027-02-07T18:15', { result: 'not_seen' }),
  ]

  expect(summarizeLogs(logs, PLACES).youngestAgeHours).toBeCloseTo(23.64, 1)
})

test('the youngest crescent is aged at the time when it was first seen', () => {
  const firstSeenOpticsAt = Date.parse('2027-02-07T18:17:00+03:00')
  const logs = [buildMakkahLog('2027-02-07T18:35', { firstSeenOpticsAt })]

  expect(summarizeLogs(logs, PLACES).youngestAgeHours).toBeCloseTo(23.34, 1)
})

test.each([
  ['below the horizon', '2027-02-06T21:00'],
  ['before conjunction', '2027-02-06T18:00'],
])('the youngest crescent leaves out a sighting %s', (description, localTime) => {
  expect(summarizeLogs([buildMakkahLog(localTime)], PLACES).youngestAgeHours).toBeNull()
})
