// An observer on the WGS 84 ellipsoid. A local vector has x east, y north and z up.
import {
  atan2Deg,
  cosDeg,
  normalizeDeg,
  normalizeSignedDeg,
  RADIANS_PER_DEGREE,
  sinDeg,
} from './angles'
import { METRES_PER_KM } from './units'

export const EARTH_RADIUS_KM = 6378.137

const FLATTENING = 1 / 298.257223563
const ECCENTRICITY_SQUARED = FLATTENING * (2 - FLATTENING)

/** What the calculations need of `observer`. `offset` is its local vector from the geocentre. */
export function createSite({ lat, lon, elevationM = 0 }) {
  const sinLat = sinDeg(lat)
  const cosLat = cosDeg(lat)
  const radiusRatio = Math.sqrt(1 - ECCENTRICITY_SQUARED * sinLat * sinLat)
  const offset = {
    x: 0,
    y: (-EARTH_RADIUS_KM * ECCENTRICITY_SQUARED * sinLat * cosLat) / radiusRatio,
    z: EARTH_RADIUS_KM * radiusRatio + elevationM / METRES_PER_KM,
  }
  return { lon, sinLat, cosLat, offset }
}

/** Rotates an equatorial vector to the local axes of `site`. Its origin does not move. */
export function rotateToLocal({ x, y, z }, { lon, sinLat, cosLat }, siderealDeg) {
  const localSiderealRad = (siderealDeg + lon) * RADIANS_PER_DEGREE
  const sinSidereal = Math.sin(localSiderealRad)
  const cosSidereal = Math.cos(localSiderealRad)
  const towardMeridian = x * cosSidereal + y * sinSidereal
  return {
    x: y * cosSidereal - x * sinSidereal,
    y: z * cosLat - towardMeridian * sinLat,
    z: z * sinLat + towardMeridian * cosLat,
  }
}

/** Returns the `{ sun, moon }` of `ephemeris` as geocentric local vectors. */
export function rotateEphemerisToLocal({ sun, moon, siderealDeg }, site) {
  return {
    sun: rotateToLocal(sun, site, siderealDeg),
    moon: rotateToLocal(moon, site, siderealDeg),
  }
}

export function computeAltitudeDeg({ x, y, z }) {
  return atan2Deg(z, Math.sqrt(x * x + y * y))
}

/** Clockwise from true north. */
export function computeAzimuthDeg({ x, y }) {
  return normalizeDeg(atan2Deg(x, y))
}

/** DAZ: the Sun's azimuth minus the Moon's, so positive when the Moon is left of the Sun. */
export function computeDazDeg({ sun, moon }) {
  return normalizeSignedDeg(computeAzimuthDeg(sun) - computeAzimuthDeg(moon))
}
