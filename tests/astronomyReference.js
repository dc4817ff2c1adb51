// Outside values for the astronomy tests and the accuracy report: the CSV fixtures, and
// astronomy-engine as an independent implementation.
import { readFileSync } from 'node:fs'
import * as Astronomy from 'astronomy-engine'
import * as fc from 'fast-check'
import { parse } from 'papaparse'
import { computeSeparationDeg } from '../astronomy/angles'
import { MAX_DATE, MIN_DATE } from '../utils/dates'

const SEED = 1448

export const observerArbitrary = fc.record({
  lat: fc.integer({ min: -9000, max: 9000 }).map((hundredths) => hundredths / 100),
  lon: fc.integer({ min: -18000, max: 18000 }).map((hundredths) => hundredths / 100),
  elevationM: fc.integer({ min: -400, max: 8800 }),
})

export function createInstantArbitrary(startDate = MIN_DATE, endDate = MAX_DATE) {
  return fc.integer({ min: Date.parse(startDate), max: Date.parse(endDate) })
}

/** The same `count` uniformly distributed values of `arbitrary` on every run. */
export function sampleValues(arbitrary, count) {
  return fc.sample(arbitrary, { seed: SEED, numRuns: count, unbiased: true })
}

/** Rows of a file of tests/fixtures. Instants become milliseconds, and empty cells null. */
export function readFixture(fileName) {
  const text = readFileSync(`tests/fixtures/${fileName}`, 'utf8')
  const transform = (cell) => (/T[\d:]+Z$/.test(cell) ? String(Date.parse(cell)) : cell)
  return parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true, transform }).data
}

/** The airless topocentric position of 'Sun', 'Moon', 'Venus' or 'Mercury'. */
export function computeReferencePosition(body, { lat, lon, elevationM }, timeMs) {
  const observer = new Astronomy.Observer(lat, lon, elevationM)
  const { ra, dec } = Astronomy.Equator(body, new Date(timeMs), observer, true, true)
  const { azimuth, altitude } = Astronomy.Horizon(new Date(timeMs), observer, ra, dec)
  return { azimuthDeg: azimuth, altitudeDeg: altitude }
}

/** The angle between `position`, without its refraction, and the airless `expectedPosition`. */
export function computePositionErrorDeg({ azimuthDeg, airlessAltitudeDeg }, expectedPosition) {
  return computeSeparationDeg({ azimuthDeg, altitudeDeg: airlessAltitudeDeg }, expectedPosition)
}
