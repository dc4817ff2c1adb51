// A position is topocentric: `{ azimuthDeg, altitudeDeg, airlessAltitudeDeg }`, where
// `altitudeDeg` includes refraction.
import { computeEphemeris } from './ephemeris'
import { computeRefractionDeg } from './refraction'
import { computeAltitudeDeg, computeAzimuthDeg, createSite, rotateToLocal } from './site'
import { subtract } from './vectors'

/** The position, as seen from `site`, of a body at the geocentric equatorial `vector`. */
export function convertToPosition(vector, site, siderealDeg) {
  const topocentric = subtract(rotateToLocal(vector, site, siderealDeg), site.offset)
  const airlessAltitudeDeg = computeAltitudeDeg(topocentric)
  return {
    azimuthDeg: computeAzimuthDeg(topocentric),
    altitudeDeg: airlessAltitudeDeg + computeRefractionDeg(airlessAltitudeDeg),
    airlessAltitudeDeg,
  }
}

export function computeSunPosition(observer, timeMs) {
  const { sun, siderealDeg } = computeEphemeris(timeMs)
  return convertToPosition(sun, createSite(observer), siderealDeg)
}

export function computeMoonPosition(observer, timeMs) {
  const { moon, siderealDeg } = computeEphemeris(timeMs)
  return convertToPosition(moon, createSite(observer), siderealDeg)
}
