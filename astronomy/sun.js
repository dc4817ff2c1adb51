import { ARCSECONDS_PER_DEGREE, RADIANS_PER_DEGREE } from './angles'
import { DISTANCE_ROWS, LONGITUDE_ROWS } from './tables/earthTerms'

export const ASTRONOMICAL_UNIT_KM = 149_597_870.7

const AMPLITUDE_UNIT = 1e-8
const ABERRATION_AT_1_AU_DEG = 20.4898 / ARCSECONDS_PER_DEGREE

function parseTerm([power, amplitude, phase, frequency]) {
  return { power, amplitude: amplitude * AMPLITUDE_UNIT, phase, frequency }
}

const LONGITUDE_TERMS = LONGITUDE_ROWS.map(parseTerm)
const DISTANCE_TERMS = DISTANCE_ROWS.map(parseTerm)

function sumSeries(terms, millennia) {
  const powers = [1, millennia, millennia * millennia]
  let sum = 0
  for (let index = 0; index < terms.length; index++) {
    const { power, amplitude, phase, frequency } = terms[index]
    sum += amplitude * powers[power] * Math.cos(phase + frequency * millennia)
  }
  return sum
}

/**
 * Geocentric Sun on the mean ecliptic and equinox of date, with aberration (Meeus, chapter 25).
 * Within 3″ from 1900 to 2100. Its latitude, at most 1.2″, is neglected.
 */
export function computeSunEcliptic(centuries) {
  const millennia = centuries / 10
  const earthLongitudeDeg = sumSeries(LONGITUDE_TERMS, millennia) / RADIANS_PER_DEGREE
  const distanceAu = sumSeries(DISTANCE_TERMS, millennia)
  return {
    longitudeDeg: earthLongitudeDeg + 180 - ABERRATION_AT_1_AU_DEG / distanceAu,
    latitudeDeg: 0,
    distanceKm: distanceAu * ASTRONOMICAL_UNIT_KM,
  }
}
