// Apparent geocentric vectors of the Sun and the Moon, in km, on the true equator of date.
import { computeEarthOrientation, convertEclipticToEquatorial } from './earthOrientation'
import { computeMoonEcliptic } from './moon'
import { computeSunEcliptic } from './sun'
import { computeJulianCenturies } from './time'

/** Returns `{ sun, moon, siderealDeg }` from the series. */
export function computeEphemeris(timeMs) {
  const centuries = computeJulianCenturies(timeMs)
  const orientation = computeEarthOrientation(timeMs)
  return {
    sun: convertEclipticToEquatorial(computeSunEcliptic(centuries), orientation),
    moon: convertEclipticToEquatorial(computeMoonEcliptic(centuries), orientation),
    siderealDeg: orientation.siderealDeg,
  }
}
