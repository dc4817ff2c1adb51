// The quantities that visibility criteria are written in. ARCL is the elongation, ARCV the Moon's
// altitude minus the Sun's, and DAZ the Sun's azimuth minus the Moon's. All three are airless.
import { ARCMINUTES_PER_DEGREE, asinDeg, cosDeg } from './angles'
import { computeEphemeris } from './ephemeris'
import { MOON_RADIUS_KM } from './moon'
import { convertToPosition } from './positions'
import { computeAltitudeDeg, computeDazDeg, createSite, rotateEphemerisToLocal } from './site'
import { computeAngleBetweenDeg, computeLength, subtract } from './vectors'

/** `sun` and `moon` are local vectors from one origin, the geocentre or the observer. */
function computeArcs({ sun, moon }) {
  return {
    arclDeg: computeAngleBetweenDeg(sun, moon),
    arcvDeg: computeAltitudeDeg(moon) - computeAltitudeDeg(sun),
    dazDeg: computeDazDeg({ sun, moon }),
  }
}

function computeTopocentricGeometry(geocentricVectors, site) {
  const sun = subtract(geocentricVectors.sun, site.offset)
  const moon = subtract(geocentricVectors.moon, site.offset)
  const arcs = computeArcs({ sun, moon })
  const semidiameterArcmin = asinDeg(MOON_RADIUS_KM / computeLength(moon)) * ARCMINUTES_PER_DEGREE
  return { ...arcs, widthArcmin: semidiameterArcmin * (1 - cosDeg(arcs.arclDeg)) }
}

function computeGeometry(site, timeMs) {
  const ephemeris = computeEphemeris(timeMs)
  const geocentricVectors = rotateEphemerisToLocal(ephemeris, site)
  return {
    timeMs,
    sun: convertToPosition(ephemeris.sun, site, ephemeris.siderealDeg),
    moon: convertToPosition(ephemeris.moon, site, ephemeris.siderealDeg),
    geocentric: computeArcs(geocentricVectors),
    topocentric: computeTopocentricGeometry(geocentricVectors, site),
  }
}

/**
 * Returns `{ atSunset, atBestTime }` for a result of `computeVisibility`, each null if the evening
 * lacks that instant. Each has the `sun` and `moon` positions, the `geocentric` arcs, and the
 * `topocentric` arcs with the crescent's width.
 */
export function computeEveningGeometry(observer, { sunset, bestTime }) {
  const site = createSite(observer)
  return {
    atSunset: sunset === null ? null : computeGeometry(site, sunset),
    atBestTime: bestTime === null ? null : computeGeometry(site, bestTime),
  }
}
