// The sighting that a log claims, and its conflicts with the computed Moon.
import { findNextNewMoon, findPreviousNewMoon } from '../../astronomy/phases'
import { computeMoonPosition } from '../../astronomy/positions'
import { BEFORE_CONJUNCTION_WINDOW_MS } from '../../astronomy/visibility'
import { DAY_MS, HOUR_MS } from '../dates'
import { getEveningDate, roundToMinute } from '../localTime'

/** The optional instants of a log, in the order in which they usually occur. */
export const SIGHTING_TIME_FIELDS = ['firstSeenOpticsAt', 'firstSeenEyeAt', 'lastSeenAt']

/** The Moon's centre when its upper limb is at −34′, for its largest semidiameter of 17′. */
const MOONSET_AIRLESS_ALTITUDE_DEG = -51 / 60

const MIN_LUNATION_MS = 29.2 * DAY_MS

/** Instants of one evening date lie within 24 hours of each other, plus 26 between zones. */
const MAX_SAME_EVENING_INTERVAL_MS = 50 * HOUR_MS

export function isSighting({ result }) {
  return result === 'naked_eye' || result === 'optics'
}

/** The earliest instant at which a sighting `log` saw the Moon. */
export function getFirstSeenTime({ observedAt, firstSeenOpticsAt, firstSeenEyeAt }) {
  return Math.min(observedAt, firstSeenOpticsAt ?? Infinity, firstSeenEyeAt ?? Infinity)
}

/**
 * Why no new crescent could be seen from `place` at `timeMs`, or null if one could:
 * `{ reason: 'before_conjunction', timeMs, conjunctionMs }` or `{ reason: 'below_horizon', timeMs }`.
 */
export function findConflictAtTime(place, timeMs) {
  const conjunctionMs = findNextNewMoon(timeMs)
  if (conjunctionMs - timeMs <= BEFORE_CONJUNCTION_WINDOW_MS) {
    return { reason: 'before_conjunction', timeMs, conjunctionMs }
  }
  if (computeMoonPosition(place, timeMs).airlessAltitudeDeg < MOONSET_AIRLESS_ALTITUDE_DEG) {
    return { reason: 'below_horizon', timeMs }
  }
  return null
}

/** The first conflict among the instants at which `log` claims a sighting, or null. */
export function findSightingConflict(log, place) {
  if (!isSighting(log) || place.isMissing) return null
  const conflicts = ['observedAt', ...SIGHTING_TIME_FIELDS]
    .filter((field) => Number.isFinite(log[field]))
    .map((field) => findConflictAtTime(place, log[field]))
  return conflicts.find(Boolean) ?? null
}

/**
 * Returns `computeAgeHours(timeMs)`, the Moon's age. It keeps the last conjunction, so that a
 * sorted series of instants costs one search for each lunation.
 */
export function createAgeCalculator() {
  let conjunctionMs = Infinity
  return function computeAgeHours(timeMs) {
    if (timeMs < conjunctionMs || timeMs - conjunctionMs > MIN_LUNATION_MS) {
      conjunctionMs = findPreviousNewMoon(timeMs)
    }
    return (timeMs - conjunctionMs) / HOUR_MS
  }
}

/** The time in the caption of `capture`: a preview shows a computed event, which is rounded. */
export function getCaptionTime({ isPreview, timeMs }) {
  return isPreview ? roundToMinute(timeMs) : timeMs
}

/** The `logs` whose evening, each in the zone of its own place, is that of `capture`. */
export function findLogsOfCaptureEvening(logs, places, capture) {
  const eveningDate = getEveningDate(capture.timeMs, places[capture.placeId].timeZone)
  return logs.filter(
    ({ observedAt, placeId }) =>
      Math.abs(observedAt - capture.timeMs) < MAX_SAME_EVENING_INTERVAL_MS &&
      getEveningDate(observedAt, places[placeId].timeZone) === eveningDate
  )
}
