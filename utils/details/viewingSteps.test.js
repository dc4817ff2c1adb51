import { Body, Equator, Horizon, Observer } from 'astronomy-engine'
import * as fc from 'fast-check'
import { buildPlace, CAPE_TOWN, LONDON, MAKKAH, REYKJAVIK } from '../../tests/records'
import { addDays, MIN_DATE } from '../dates'
import { computeEvening } from '../evening'
import { getLocalTime } from '../localTime'
import { computeViewingSteps } from './viewingSteps'

const KATHMANDU = buildPlace({ lat: 27.7, lon: 85.32, timeZone: 'Asia/Kathmandu' })

function computeViewing(place, date) {
  return computeViewingSteps(place, computeEvening(place, date))
}

function listEvents(place, date) {
  return computeViewing(place, date)
    .steps.map(({ event }) => event)
    .filter(Boolean)
}

function computeReferenceAzimuthDeg(body, { lat, lon }, timeMs) {
  const observer = new Observer(lat, lon, 0)
  const { ra, dec } = Equator(body, new Date(timeMs), observer, true, true)
  return Horizon(new Date(timeMs), observer, ra, dec).azimuth
}

test('runs from sunset through best time to moonset', () => {
  expect(listEvents(MAKKAH, '2027-02-07')).toEqual(['sunset', 'bestTime', 'moonset'])
})

test('measures each step from the sunset point, as astronomy-engine does', () => {
  const { steps } = computeViewing(CAPE_TOWN, '2027-02-08')
  const sunsetAzimuthDeg = computeReferenceAzimuthDeg(Body.Sun, CAPE_TOWN, steps[0].timeMs)

  const expectedOffsetsDeg = steps.map(({ timeMs }) =>
    expect.closeTo(computeReferenceAzimuthDeg(Body.Moon, CAPE_TOWN, timeMs) - sunsetAzimuthDeg, 1)
  )

  expect(steps.map(({ sunsetOffsetDeg }) => sunsetOffsetDeg)).toEqual(expectedOffsetsDeg)
})

test('takes its other steps at round times of a zone with a 45 minute offset', () => {
  const roundSteps = computeViewing(KATHMANDU, '2027-02-08').steps.filter(({ event }) => !event)

  const remainders = roundSteps.map(
    ({ timeMs }) => getLocalTime(timeMs, KATHMANDU.timeZone).minute % 20
  )

  expect(new Set(remainders)).toEqual(new Set([0]))
})

test.each([
  ['the Moon does not set', '2027-01-18'],
  ['best time and moonset follow sunrise', '2027-07-26'],
])('ends at sunrise when %s', (_, date) => {
  expect(listEvents(REYKJAVIK, date)).toEqual(['sunset', 'sunrise'])
})

test.each([
  ['sets before the Sun', '2027-02-06'],
  ['is still the old one', '2026-06-14'],
])('is null when the Moon %s', (_, date) => {
  expect(computeViewing(LONDON, date)).toBeNull()
})

test('gives a few steps in order, none below the horizon, at any latitude and date', () => {
  const latArbitrary = fc.integer({ min: -90, max: 90 })
  fc.assert(
    fc.property(latArbitrary, fc.nat(73_000), (lat, dayCount) => {
      const viewing = computeViewing({ ...LONDON, lat }, addDays(MIN_DATE, dayCount))
      fc.pre(viewing !== null)
      const timesMs = viewing.steps.map(({ timeMs }) => timeMs)

      expect(timesMs.length).toBeLessThanOrEqual(9)
      expect(timesMs).toEqual([...timesMs].sort((a, b) => a - b))
      expect(Math.min(...viewing.steps.map(({ altitudeDeg }) => altitudeDeg))).toBeGreaterThan(-0.5)
    }),
    { seed: 1, numRuns: 150 }
  )
})
