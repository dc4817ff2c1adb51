// Where the Moon is at steps through the time that it spends in the dark sky after sunset.
import { normalizeSignedDeg } from '../../astronomy/angles'
import { computeMoonPosition, computeSunPosition } from '../../astronomy/positions'
import { computeMoonTrack } from '../../astronomy/track'
import { HOUR_MS, MINUTE_MS } from '../dates'
import { getVisibleBestTime } from '../evening'
import { getUtcOffsetMinutes } from '../localTime'

const STEP_CHOICES_MIN = [5, 10, 15, 20, 30, 60, 120, 180, 240]
const MAX_INTERVAL_COUNT = 6
const TRACK_STEP_COUNT = 96

/** The span of the steps when neither a moonset nor a sunrise ends it. */
const OPEN_ENDED_DURATION_MS = 3 * HOUR_MS

function findEndEvent({ sunset, moonset, sunrise }) {
  if (sunrise !== null && (moonset === null || sunrise < moonset)) {
    return { event: 'sunrise', timeMs: sunrise }
  }
  if (moonset !== null) return { event: 'moonset', timeMs: moonset }
  return { event: null, timeMs: sunset + OPEN_ENDED_DURATION_MS }
}

/** Round readings of the clock in `timeZone` between `events`, at least half a step from each. */
function listRoundTimes(events, timeZone) {
  const startMs = events[0].timeMs
  const endMs = events.at(-1).timeMs
  const stepMs = STEP_CHOICES_MIN.map((stepMin) => stepMin * MINUTE_MS).find(
    (choiceMs) => choiceMs * MAX_INTERVAL_COUNT >= endMs - startMs
  )
  const offsetMs = getUtcOffsetMinutes(startMs, timeZone) * MINUTE_MS
  const firstMs = Math.ceil((startMs + offsetMs) / stepMs) * stepMs - offsetMs
  return Array.from({ length: MAX_INTERVAL_COUNT }, (_, index) => firstMs + index * stepMs).filter(
    (timeMs) =>
      timeMs < endMs && events.every((event) => Math.abs(event.timeMs - timeMs) >= stepMs / 2)
  )
}

/**
 * Adds `sunsetOffsetDeg`, positive to the right of the sunset point. It is within ±180° at the end
 * of `track` and continuous before that, so that a picture of the path has no break.
 */
function addSunsetOffsets(track, sunsetAzimuthDeg) {
  let sunsetOffsetDeg = 0
  const points = [...track].reverse().map((point) => {
    sunsetOffsetDeg += normalizeSignedDeg(point.azimuthDeg - sunsetAzimuthDeg - sunsetOffsetDeg)
    return { ...point, sunsetOffsetDeg }
  })
  return points.reverse()
}

/**
 * Returns `{ steps, track, sunsetAzimuthDeg }`, or null unless the Moon is up at sunset and past
 * conjunction. A step is the Moon's position with its `sunsetOffsetDeg`, `timeMs` and `event`:
 * 'sunset', 'bestTime', 'moonset', 'sunrise' or null. `track` is the same path in finer steps.
 */
export function computeViewingSteps(place, evening) {
  if (evening.category === 'none' && evening.visibilityStatus !== 'moon_circumpolar') return null

  const endEvent = findEndEvent(evening)
  const events = [
    { event: 'sunset', timeMs: evening.sunset },
    { event: 'bestTime', timeMs: getVisibleBestTime(evening) },
    endEvent,
  ].filter(({ timeMs }) => timeMs !== null)
  const roundSteps = listRoundTimes(events, place.timeZone).map((timeMs) => ({
    event: null,
    timeMs,
  }))
  const steps = [...events, ...roundSteps]
    .sort((a, b) => a.timeMs - b.timeMs)
    .map((step) => ({ ...step, ...computeMoonPosition(place, step.timeMs) }))

  const sunsetAzimuthDeg = computeSunPosition(place, evening.sunset).azimuthDeg
  const track = computeMoonTrack(place, evening.sunset, endEvent.timeMs, TRACK_STEP_COUNT)
  return {
    steps: addSunsetOffsets(steps, sunsetAzimuthDeg),
    track: addSunsetOffsets(track, sunsetAzimuthDeg),
    sunsetAzimuthDeg,
  }
}
