// What Plan's picture of the horizon shows, in sky coordinates.
import { computeMoonAppearance } from '../../astronomy/moonAppearance'
import { findVisiblePlanets } from '../../astronomy/planets'
import { computeSunPosition } from '../../astronomy/positions'
import { computeMoonTrack } from '../../astronomy/track'
import { HOUR_MS } from '../dates'
import { computeMoonDirection, getMoonsetAfterSunset, getViewingTime } from '../evening'

const TRACK_STEP_COUNT = 48
const OPEN_TRACK_DURATION_MS = 3 * HOUR_MS

/** The Moon's path from sunset to moonset, or for three hours when either is missing. */
function computeEveningTrack(place, evening, timeMs) {
  const startMs = evening.sunset ?? timeMs
  const endMs = getMoonsetAfterSunset(evening) ?? startMs + OPEN_TRACK_DURATION_MS
  return computeMoonTrack(place, startMs, endMs, TRACK_STEP_COUNT)
}

/** The sky over `place` at the viewing time of `evening`. */
export function computeHorizonScene(place, evening) {
  const timeMs = getViewingTime(evening)
  const direction = computeMoonDirection(place, evening, timeMs)
  // An evening with a category has its Moon up, even when only the upper limb clears the horizon.
  const isMoonUp = evening.category !== 'none' || direction.altitudeDeg >= 0
  return {
    timeMs,
    sun: computeSunPosition(place, timeMs),
    sunsetAzimuthDeg: direction.sunsetAzimuthDeg,
    moon: { ...direction, ...computeMoonAppearance(place, timeMs) },
    isMoonUp,
    isOldMoon: evening.visibilityStatus === 'before_conjunction',
    track: isMoonUp ? computeEveningTrack(place, evening, timeMs) : [],
    planets: findVisiblePlanets(place, timeMs),
  }
}
