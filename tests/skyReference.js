// Expected values for the tests of Sky, from astronomy-engine and the World Magnetic Model.
import { Refraction } from 'astronomy-engine'
import { computeReferencePosition } from './astronomyReference'

/** The evening of 2027-02-07 at Makkah, rounded to the minute. */
export const MAKKAH_BEST_TIME_MS = Date.parse('2027-02-07T18:34:00+03:00')
export const MAKKAH_DECLINATION_DEG = 3.5

/** The refracted position of `body`, such as 'Moon' or 'Sun'. */
export function computeApparentPosition(body, observer, timeMs) {
  const { azimuthDeg, altitudeDeg } = computeReferencePosition(body, observer, timeMs)
  return { azimuthDeg, altitudeDeg: altitudeDeg + Refraction('normal', altitudeDeg) }
}
