// The lit part of the Moon, from the geocentric `{ sun, moon }` of an ephemeris.
import { cosDeg, sinDeg } from './angles'
import { computeAngleBetweenDeg, cross, dot, subtract } from './vectors'

/** The obliquity stays within 0.02° of this from 1900 to 2100. */
const OBLIQUITY_DEG = 23.44
const ECLIPTIC_POLE = { x: 0, y: -sinDeg(OBLIQUITY_DEG), z: cosDeg(OBLIQUITY_DEG) }

/** The angle between Sun and Earth as seen from the Moon: 180° at new moon, 0° at full moon. */
export function computePhaseAngleDeg({ sun, moon }) {
  return computeAngleBetweenDeg(subtract(moon, sun), moon)
}

export function computeIlluminationPct(ephemeris) {
  return 50 * (1 + cosDeg(computePhaseAngleDeg(ephemeris)))
}

/** True from new moon to full moon, while the Moon is east of the Sun. */
export function isMoonWaxing({ sun, moon }) {
  return dot(cross(sun, moon), ECLIPTIC_POLE) > 0
}
