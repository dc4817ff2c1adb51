// The figures that accompany a report of an observation.
import { computeEphemeris } from './ephemeris'
import { computeIlluminationPct } from './illumination'
import { convertToPosition } from './positions'
import { createSite } from './site'
import { computeAngleBetweenDeg } from './vectors'

/**
 * The topocentric `sun` and `moon` positions at `timeMs`, with the geocentric `elongationDeg` and
 * `illumPct`, from one evaluation of the series.
 */
export function computeObservation(observer, timeMs) {
  const site = createSite(observer)
  const ephemeris = computeEphemeris(timeMs)
  return {
    sun: convertToPosition(ephemeris.sun, site, ephemeris.siderealDeg),
    moon: convertToPosition(ephemeris.moon, site, ephemeris.siderealDeg),
    elongationDeg: computeAngleBetweenDeg(ephemeris.sun, ephemeris.moon),
    illumPct: computeIlluminationPct(ephemeris),
  }
}
