// Everything that Sky shows for one instant. It is computed when the time changes, never per frame.
import { normalizeSignedDeg } from '../../astronomy/angles'
import { computeMoonAppearance } from '../../astronomy/moonAppearance'
import { findVisiblePlanets } from '../../astronomy/planets'
import { computeMoonPosition, computeSunPosition } from '../../astronomy/positions'
import { computeMoonTrack } from '../../astronomy/track'
import { MINUTE_MS } from '../dates'

/** The airless altitude of the centre of the Sun or the Moon as its upper limb sets. */
const SETTING_ALTITUDE_DEG = -0.833

/** The dip of the sea horizon is 1.76′ times the square root of the elevation in metres. */
const DIP_DEG_PER_ROOT_METRE = 1.76 / 60

const TRACK_STEP_MS = 15 * MINUTE_MS
const TRACK_STEP_COUNT = 72

function findHorizonCrossing(above, below) {
  const fraction = above.altitudeDeg / (above.altitudeDeg - below.altitudeDeg)
  const turnDeg = normalizeSignedDeg(below.azimuthDeg - above.azimuthDeg)
  return { azimuthDeg: above.azimuthDeg + fraction * turnDeg, altitudeDeg: 0 }
}

/** From one step before `timeMs` to the horizon, for at most 18 hours. Empty if the Moon is down. */
function computeTrackToMoonset(place, timeMs) {
  const startMs = timeMs - TRACK_STEP_MS
  const endMs = startMs + TRACK_STEP_COUNT * TRACK_STEP_MS
  const track = computeMoonTrack(place, startMs, endMs, TRACK_STEP_COUNT)
  const setIndex = track.findIndex(({ altitudeDeg }, index) => index > 0 && altitudeDeg < 0)
  if (setIndex === -1) return track
  if (setIndex === 1) return []
  return [...track.slice(0, setIndex), findHorizonCrossing(track[setIndex - 1], track[setIndex])]
}

/** True while any part of the Sun can be seen, which from a height is past the almanac's sunset. */
export function isSunInSight(place, timeMs) {
  const dipDeg = DIP_DEG_PER_ROOT_METRE * Math.sqrt(Math.max(place.elevationM, 0))
  return computeSunPosition(place, timeMs).airlessAltitudeDeg > SETTING_ALTITUDE_DEG - dipDeg
}

/** `sunsetPoint` is null on an evening without a sunset. */
export function computeSkyScene(place, { sunset }, timeMs) {
  const moon = computeMoonPosition(place, timeMs)
  const sun = computeSunPosition(place, timeMs)
  const { illumPct, brightLimbDeg } = computeMoonAppearance(place, timeMs)
  return {
    timeMs,
    moon: {
      ...moon,
      isUp: moon.airlessAltitudeDeg > SETTING_ALTITUDE_DEG,
      illumPct,
      brightLimbDeg,
    },
    sun: { ...sun, isUp: sun.airlessAltitudeDeg > SETTING_ALTITUDE_DEG },
    sunsetPoint:
      sunset === null
        ? null
        : { azimuthDeg: computeSunPosition(place, sunset).azimuthDeg, altitudeDeg: 0 },
    planets: findVisiblePlanets(place, timeMs),
    track: computeTrackToMoonset(place, timeMs),
  }
}
