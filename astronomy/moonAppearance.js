// How the Moon's disc looks to an observer.
import {
  asinDeg,
  atan2Deg,
  cosDeg,
  normalizeDeg,
  normalizeSignedDeg,
  RADIANS_PER_DEGREE,
  sinDeg,
} from './angles'
import { computeEarthOrientation, convertEclipticToEquatorial } from './earthOrientation'
import { computeEphemeris } from './ephemeris'
import { computeIlluminationPct, computePhaseAngleDeg } from './illumination'
import { computeLunarArguments, computeMoonEcliptic } from './moon'
import { computePhaseDeg } from './phases'
import {
  computeAltitudeDeg,
  computeAzimuthDeg,
  createSite,
  rotateEphemerisToLocal,
  rotateToLocal,
} from './site'
import { computeJulianCenturies } from './time'
import { computeLength, subtract } from './vectors'

/** Of the lunar equator to the ecliptic. */
const INCLINATION_DEG = 1.54242

/**
 * The phase advances about 0.5° an hour. A quarter or a full moon keeps its name for 12 hours on
 * each side. The new moon keeps it for half an hour, since a crescent's age matters by the hour.
 */
const PHASE_NAMES = [
  { phaseName: 'new_moon', endDeg: 0.25 },
  { phaseName: 'waxing_crescent', endDeg: 84 },
  { phaseName: 'first_quarter', endDeg: 96 },
  { phaseName: 'waxing_gibbous', endDeg: 174 },
  { phaseName: 'full_moon', endDeg: 186 },
  { phaseName: 'waning_gibbous', endDeg: 264 },
  { phaseName: 'last_quarter', endDeg: 276 },
  { phaseName: 'waning_crescent', endDeg: 359.75 },
  { phaseName: 'new_moon', endDeg: 360 },
]

/** The direction of the local vector `target` on the disc at `moon`, clockwise from the zenith. */
function computeDiscAngleDeg(moon, target) {
  const moonAltitudeDeg = computeAltitudeDeg(moon)
  const targetAltitudeDeg = computeAltitudeDeg(target)
  const azimuthOffsetDeg = computeAzimuthDeg(target) - computeAzimuthDeg(moon)
  const right = cosDeg(targetAltitudeDeg) * sinDeg(azimuthOffsetDeg)
  const up =
    sinDeg(targetAltitudeDeg) * cosDeg(moonAltitudeDeg) -
    cosDeg(targetAltitudeDeg) * sinDeg(moonAltitudeDeg) * cosDeg(azimuthOffsetDeg)
  return normalizeDeg(atan2Deg(right, up))
}

/**
 * The Moon's north pole as an equatorial vector, by Cassini's laws, and its geocentric optical
 * libration (Meeus, equation 53.1). The physical libration, under 0.1°, is neglected.
 */
function computeMoonOrientation(timeMs) {
  const centuries = computeJulianCenturies(timeMs)
  const { lPrime, f } = computeLunarArguments(centuries)
  const { longitudeDeg, latitudeDeg } = computeMoonEcliptic(centuries)
  const nodeDeg = (lPrime - f) / RADIANS_PER_DEGREE
  const x = cosDeg(latitudeDeg) * cosDeg(longitudeDeg - nodeDeg)
  const y = cosDeg(latitudeDeg) * sinDeg(longitudeDeg - nodeDeg)
  const z = sinDeg(latitudeDeg)
  const equatorAngleDeg = atan2Deg(y * cosDeg(INCLINATION_DEG) - z * sinDeg(INCLINATION_DEG), x)
  const pole = { longitudeDeg: nodeDeg + 90, latitudeDeg: 90 - INCLINATION_DEG, distanceKm: 1 }
  return {
    northPole: convertEclipticToEquatorial(pole, computeEarthOrientation(timeMs)),
    librationLonDeg: normalizeSignedDeg(equatorAngleDeg - f / RADIANS_PER_DEGREE),
    librationLatDeg: asinDeg(-y * sinDeg(INCLINATION_DEG) - z * cosDeg(INCLINATION_DEG)),
  }
}

/**
 * `brightLimbDeg` and `northPoleDeg` run clockwise from the top of the disc as `observer` sees it
 * (90° is 3 o'clock). The other fields are geocentric. The libration is the selenographic
 * position of the disc's centre, east and north positive.
 */
export function computeMoonAppearance(observer, timeMs) {
  const site = createSite(observer)
  const ephemeris = computeEphemeris(timeMs)
  const { sun, moon } = rotateEphemerisToLocal(ephemeris, site)
  const topocentricMoon = subtract(moon, site.offset)
  const { northPole, librationLonDeg, librationLatDeg } = computeMoonOrientation(timeMs)
  const localNorthPole = rotateToLocal(northPole, site, ephemeris.siderealDeg)
  const phaseDeg = computePhaseDeg(timeMs)
  return {
    illumPct: computeIlluminationPct(ephemeris),
    phaseAngleDeg: computePhaseAngleDeg(ephemeris),
    isWaxing: phaseDeg < 180,
    phaseName: PHASE_NAMES.find(({ endDeg }) => phaseDeg < endDeg).phaseName,
    distanceKm: computeLength(moon),
    brightLimbDeg: computeDiscAngleDeg(topocentricMoon, subtract(sun, moon)),
    northPoleDeg: computeDiscAngleDeg(topocentricMoon, localNorthPole),
    librationLonDeg,
    librationLatDeg,
  }
}
