// Venus and Mercury, which lead the eye to the crescent and are also mistaken for it.
import { asinDeg, atan2Deg, computeSeparationDeg } from './angles'
import { computeEarthOrientation, convertEclipticToEquatorial } from './earthOrientation'
import { computeHeliocentricVector } from './orbit'
import { computeMoonPosition, computeSunPosition, convertToPosition } from './positions'
import { createSite } from './site'
import { ASTRONOMICAL_UNIT_KM } from './sun'
import { PLANET_ELEMENTS } from './tables/planetElements'
import { computeJulianCenturies, JULIAN_CENTURY_MS } from './time'
import { computeLength, subtract } from './vectors'

const LIGHT_TIME_CENTURIES_PER_AU = 499_005 / JULIAN_CENTURY_MS
const PRECESSION_DEG_PER_CENTURY = 1.39697

/** Nearer to the Sun than this, a planet is not shown. Venus is far the brighter of the two. */
const MIN_ELONGATIONS_DEG = { venus: 3, mercury: 10 }

function computeGeocentricVector(planet, centuries) {
  return subtract(
    computeHeliocentricVector(PLANET_ELEMENTS[planet], centuries),
    computeHeliocentricVector(PLANET_ELEMENTS.earth, centuries)
  )
}

/** Antedating both bodies by the light time also accounts for aberration (Meeus, chapter 33). */
function computePlanetEcliptic(planet, centuries) {
  const distanceAu = computeLength(computeGeocentricVector(planet, centuries))
  const vector = computeGeocentricVector(
    planet,
    centuries - distanceAu * LIGHT_TIME_CENTURIES_PER_AU
  )
  return {
    longitudeDeg: atan2Deg(vector.y, vector.x) + PRECESSION_DEG_PER_CENTURY * centuries,
    latitudeDeg: asinDeg(vector.z / distanceAu),
    distanceKm: distanceAu * ASTRONOMICAL_UNIT_KM,
  }
}

/** The position of 'venus' or 'mercury', within 0.05° from 1900 to 2100. */
export function computePlanetPosition(planet, observer, timeMs) {
  const orientation = computeEarthOrientation(timeMs)
  const ecliptic = computePlanetEcliptic(planet, computeJulianCenturies(timeMs))
  const vector = convertEclipticToEquatorial(ecliptic, orientation)
  return convertToPosition(vector, createSite(observer), orientation.siderealDeg)
}

/** The true angle between two positions, which refraction shortens near the horizon. */
function computeAirlessSeparationDeg(positionA, positionB) {
  return computeSeparationDeg(
    { ...positionA, altitudeDeg: positionA.airlessAltitudeDeg },
    { ...positionB, altitudeDeg: positionB.airlessAltitudeDeg }
  )
}

/** The planet's position with its `sunSeparationDeg` and `moonSeparationDeg`. */
export function computePlanetGeometry(planet, observer, timeMs) {
  const position = computePlanetPosition(planet, observer, timeMs)
  return {
    planet,
    ...position,
    sunSeparationDeg: computeAirlessSeparationDeg(position, computeSunPosition(observer, timeMs)),
    moonSeparationDeg: computeAirlessSeparationDeg(position, computeMoonPosition(observer, timeMs)),
  }
}

/** The geometry of each planet that is above the horizon and clear of the Sun, Venus first. */
export function findVisiblePlanets(observer, timeMs) {
  return Object.keys(MIN_ELONGATIONS_DEG)
    .map((planet) => computePlanetGeometry(planet, observer, timeMs))
    .filter(
      ({ planet, altitudeDeg, sunSeparationDeg }) =>
        altitudeDeg > 0 && sunSeparationDeg >= MIN_ELONGATIONS_DEG[planet]
    )
}
