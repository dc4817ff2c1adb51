// What the Moon tab shows: the Moon's path through one civil day, and its state at one instant.
import { computeMoonAppearance } from '../astronomy/moonAppearance'
import { computeMoonAgeHours, findNextFullMoon, findNextNewMoon } from '../astronomy/phases'
import { computeMoonPosition } from '../astronomy/positions'
import { findMoonEvents } from '../astronomy/riseSet'
import { computeMoonTrack } from '../astronomy/track'
import { MINUTE_MS } from './dates'
import { computeEvening, getViewingTime } from './evening'
import { getDayBounds, getLocalDate, ROUNDING_OFFSET_MS } from './localTime'

const EVENT_CYCLE = ['moonrise', 'transit', 'moonset']
const TRACK_STEP_COUNT = 96

/** An event can occur twice on a 25-hour day, or at a high latitude. */
function listEvents(place, startMs, endMs) {
  const firstTimes = findMoonEvents(place, startMs, endMs)
  return EVENT_CYCLE.map((name) => {
    const firstMs = firstTimes[name]
    if (firstMs === null) return { name, timesMs: [] }
    const resumeMs = Math.min(firstMs + MINUTE_MS, endMs)
    const secondMs = findMoonEvents(place, resumeMs, endMs)[name]
    return { name, timesMs: secondMs === null ? [firstMs] : [firstMs, secondMs] }
  })
}

/** Starts the cycle at the earliest event, so that the events follow the altitude curve. */
function rotateToEarliest(events) {
  const firstTimesMs = events.map(({ timesMs }) => timesMs[0] ?? Infinity)
  const firstIndex = firstTimesMs.indexOf(Math.min(...firstTimesMs))
  return [...events.slice(firstIndex), ...events.slice(0, firstIndex)]
}

function getHorizonStatus(events, track) {
  const hasCrossing = events.some(({ name, timesMs }) => name !== 'transit' && timesMs.length > 0)
  if (hasCrossing) return 'crosses_horizon'
  return track.some(({ altitudeDeg }) => altitudeDeg > 0) ? 'always_up' : 'always_down'
}

/**
 * `events` holds a `{ name, timesMs }` for moonrise, transit and moonset. `timesMs` has the instants
 * that fall on `date` once rounded to the minute, if any. `track` runs from midnight to midnight.
 */
export function computeMoonDay(place, date) {
  const { startMs, endMs } = getDayBounds(date, place.timeZone)
  const cycle = listEvents(place, startMs - ROUNDING_OFFSET_MS, endMs - ROUNDING_OFFSET_MS)
  const track = computeMoonTrack(place, startMs, endMs, TRACK_STEP_COUNT)
  const horizonStatus = getHorizonStatus(cycle, track)
  const events = horizonStatus === 'crosses_horizon' ? rotateToEarliest(cycle) : cycle
  return { date, startMs, endMs, track, events, horizonStatus }
}

/** The instant that represents `date`. `timeSource` is 'now', 'sunset' or 'no_sunset'. */
export function selectMoonInstant(place, date, nowMs) {
  if (getLocalDate(nowMs, place.timeZone) === date) return { timeSource: 'now', timeMs: nowMs }
  const evening = computeEvening(place, date)
  return evening.sunset === null
    ? { timeSource: 'no_sunset', timeMs: getViewingTime(evening) }
    : { timeSource: 'sunset', timeMs: evening.sunset }
}

/** The fields of `computeMoonAppearance`, with the altitude, the age and the next phases. */
export function computeMoonState(place, timeMs) {
  const nextPhases = [
    { phaseName: 'new_moon', timeMs: findNextNewMoon(timeMs) },
    { phaseName: 'full_moon', timeMs: findNextFullMoon(timeMs) },
  ]
  return {
    ...computeMoonAppearance(place, timeMs),
    timeMs,
    altitudeDeg: computeMoonPosition(place, timeMs).altitudeDeg,
    ageHours: computeMoonAgeHours(timeMs),
    nextPhases: nextPhases.sort((first, second) => first.timeMs - second.timeMs),
  }
}
