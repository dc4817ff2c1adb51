// Nutation, obliquity and sidereal time: Meeus, Astronomical Algorithms, chapters 12, 13 and 22.
import { ARCSECONDS_PER_DEGREE, cosDeg, sinDeg } from './angles'
import { computeJulianCenturies, DAY_MS, J2000_MS } from './time'

export const SIDEREAL_RATE_DEG_PER_MS = 360.98564736629 / DAY_MS

/** The four largest terms of the IAU 1980 theory: within 0.5″ of the whole. */
function computeNutation(centuries) {
  const nodeDeg = 125.04452 - 1934.136261 * centuries
  const sunDeg = 280.4665 + 36000.7698 * centuries
  const moonDeg = 218.3165 + 481267.8813 * centuries
  return {
    longitudeArcsec:
      -17.2 * sinDeg(nodeDeg) -
      1.32 * sinDeg(2 * sunDeg) -
      0.23 * sinDeg(2 * moonDeg) +
      0.21 * sinDeg(2 * nodeDeg),
    obliquityArcsec:
      9.2 * cosDeg(nodeDeg) +
      0.57 * cosDeg(2 * sunDeg) +
      0.1 * cosDeg(2 * moonDeg) -
      0.09 * cosDeg(2 * nodeDeg),
  }
}

function computeMeanSiderealDeg(timeMs, centuries) {
  return (
    280.46061837 + SIDEREAL_RATE_DEG_PER_MS * (timeMs - J2000_MS) + 0.000387933 * centuries ** 2
  )
}

/** The true equator and equinox of `timeMs`. `siderealDeg` is apparent, at Greenwich. */
export function computeEarthOrientation(timeMs) {
  const centuries = computeJulianCenturies(timeMs)
  const nutation = computeNutation(centuries)
  const nutationDeg = nutation.longitudeArcsec / ARCSECONDS_PER_DEGREE
  const obliquityArcsec = 84381.448 - 46.815 * centuries + nutation.obliquityArcsec
  const obliquityDeg = obliquityArcsec / ARCSECONDS_PER_DEGREE
  const cosObliquity = cosDeg(obliquityDeg)
  return {
    nutationDeg,
    cosObliquity,
    sinObliquity: sinDeg(obliquityDeg),
    siderealDeg: (computeMeanSiderealDeg(timeMs, centuries) + nutationDeg * cosObliquity) % 360,
  }
}

/** From ecliptic coordinates of the mean equinox of date to a true equatorial vector, in km. */
export function convertEclipticToEquatorial(
  { longitudeDeg, latitudeDeg, distanceKm },
  orientation
) {
  const { nutationDeg, cosObliquity, sinObliquity } = orientation
  const inPlaneKm = distanceKm * cosDeg(latitudeDeg)
  const x = inPlaneKm * cosDeg(longitudeDeg + nutationDeg)
  const y = inPlaneKm * sinDeg(longitudeDeg + nutationDeg)
  const z = distanceKm * sinDeg(latitudeDeg)
  return { x, y: y * cosObliquity - z * sinObliquity, z: y * sinObliquity + z * cosObliquity }
}
