// Rise, set and transit on a level horizon, as the almanacs define them.
import { RADIANS_PER_DEGREE, sinDeg } from './angles'
import { SIDEREAL_RATE_DEG_PER_MS } from './earthOrientation'
import { createInterpolant } from './interpolant'
import { MOON_RADIUS_KM } from './moon'
import { createSite } from './site'
import { DAY_MS } from './time'
import { findNextTransit } from './transit'
import { computeLength, dot } from './vectors'
import { ASCENDING, DESCENDING, findZeroCrossing } from './zeroCrossing'

// The Sun sets when its centre is at −50′, and the Moon when its upper limb is at −34′.
const SUN_HORIZON = { sinAltitude: sinDeg(-50 / 60), limbOffsetKm: 0 }
const MOON_HORIZON = { sinAltitude: sinDeg(-34 / 60), limbOffsetKm: MOON_RADIUS_KM }

const EARTH_RATE_RAD_PER_MS = SIDEREAL_RATE_DEG_PER_MS * RADIANS_PER_DEGREE

/** Above the Moon's angular speed at perigee, 0.27 rad a day. */
const MAX_ORBIT_RATE_RAD_PER_MS = 0.3 / DAY_MS

/** Bounds the second derivative of the sine of a body's altitude. */
function computeMaxCurvature(cosLat) {
  const rotationTerm =
    EARTH_RATE_RAD_PER_MS * (EARTH_RATE_RAD_PER_MS + 2 * MAX_ORBIT_RATE_RAD_PER_MS)
  return cosLat * rotationTerm + MAX_ORBIT_RATE_RAD_PER_MS * MAX_ORBIT_RATE_RAD_PER_MS
}

/** A curve whose value is the sine of the body's altitude, minus that at which it sets. */
function createHorizonCurve(trajectory, site, { sinAltitude, limbOffsetKm }) {
  const { lon, sinLat, cosLat } = site
  const horizonHeightKm = site.offset.z - limbOffsetKm

  function sample(timeMs) {
    const localSiderealRad = (trajectory.getSiderealDeg(timeMs) + lon) * RADIANS_PER_DEGREE
    const zenith = {
      x: cosLat * Math.cos(localSiderealRad),
      y: cosLat * Math.sin(localSiderealRad),
      z: sinLat,
    }
    const position = trajectory.getPosition(timeMs)
    const velocity = trajectory.getVelocity(timeMs)
    const distanceKm = computeLength(position)
    const distanceRate = dot(position, velocity) / distanceKm
    const sinLimbAltitude = (dot(position, zenith) - horizonHeightKm) / distanceKm
    const heightRate =
      dot(velocity, zenith) +
      EARTH_RATE_RAD_PER_MS * (zenith.x * position.y - zenith.y * position.x)
    return {
      value: sinLimbAltitude - sinAltitude,
      slope: (heightRate - sinLimbAltitude * distanceRate) / distanceKm,
    }
  }

  return { sample, maxCurvature: computeMaxCurvature(cosLat) }
}

export function createSunCurve(interpolant, site) {
  return createHorizonCurve(interpolant.sun, site, SUN_HORIZON)
}

export function createMoonCurve(interpolant, site) {
  return createHorizonCurve(interpolant.moon, site, MOON_HORIZON)
}

export function isAboveHorizon(curve, timeMs) {
  return curve.sample(timeMs).value > 0
}

/** The first rise from `startMs` toward `limitMs`, or null if there is none between them. */
export function findRise(curve, startMs, limitMs) {
  return findZeroCrossing(curve, ASCENDING, startMs, limitMs)
}

/** The first set from `startMs` toward `limitMs`, or null if there is none between them. */
export function findSet(curve, startMs, limitMs) {
  return findZeroCrossing(curve, DESCENDING, startMs, limitMs)
}

/**
 * The first moonrise, upper transit and moonset from `startMs` up to `endMs`, each null if it does
 * not occur in that interval. A transit below the horizon counts. Valid for up to 36 hours.
 */
export function findMoonEvents(observer, startMs, endMs) {
  const interpolant = createInterpolant((startMs + endMs) / 2)
  const moonCurve = createMoonCurve(interpolant, createSite(observer))
  const transit = findNextTransit(interpolant.moon, observer.lon, startMs)
  return {
    moonrise: findRise(moonCurve, startMs, endMs),
    transit: transit < endMs ? transit : null,
    moonset: findSet(moonCurve, startMs, endMs),
  }
}
