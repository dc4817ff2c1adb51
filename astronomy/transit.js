// Upper meridian transit: the instant at which a body's local hour angle is zero.
import { atan2Deg, normalizeDeg, normalizeSignedDeg } from './angles'
import { computeEarthOrientation, convertEclipticToEquatorial } from './earthOrientation'
import { computeSunEcliptic } from './sun'
import { computeJulianCenturies, SOLAR_RATE_DEG_PER_MS } from './time'

/** The Moon's hour angle runs within 5% of the solar rate, so each pass divides the error by 20. */
const LUNAR_ITERATION_COUNT = 4

function computeHourAngleDeg({ x, y }, siderealDeg, lon) {
  return siderealDeg + lon - atan2Deg(y, x)
}

function interpolateHourAngleDeg(trajectory, lon, timeMs) {
  return computeHourAngleDeg(trajectory.getPosition(timeMs), trajectory.getSiderealDeg(timeMs), lon)
}

/** One step from `timeMs` toward the nearest transit, at the solar rate. */
function stepToTransit(timeMs, hourAngleDeg) {
  return timeMs - normalizeSignedDeg(hourAngleDeg) / SOLAR_RATE_DEG_PER_MS
}

/** The solar transit nearest to `timeMs`, within 15 s, for when there is no interpolant yet. */
export function estimateSolarTransit(lon, timeMs) {
  const orientation = computeEarthOrientation(timeMs)
  const ecliptic = computeSunEcliptic(computeJulianCenturies(timeMs))
  const sun = convertEclipticToEquatorial(ecliptic, orientation)
  return stepToTransit(timeMs, computeHourAngleDeg(sun, orientation.siderealDeg, lon))
}

/** Improves `estimateMs`. One call is enough for the Sun, whose rate is constant to 0.04%. */
export function refineTransit(trajectory, lon, estimateMs) {
  return Math.round(stepToTransit(estimateMs, interpolateHourAngleDeg(trajectory, lon, estimateMs)))
}

/** The first transit at or after `startMs`. */
export function findNextTransit(trajectory, lon, startMs) {
  const remainingDeg = normalizeDeg(-interpolateHourAngleDeg(trajectory, lon, startMs))
  let transitMs = startMs + remainingDeg / SOLAR_RATE_DEG_PER_MS
  for (let iteration = 0; iteration < LUNAR_ITERATION_COUNT; iteration++) {
    transitMs = refineTransit(trajectory, lon, transitMs)
  }
  return transitMs
}
