// Conversions between instants (Unix milliseconds) and wall-clock time in an IANA zone.
import { DateTime, IANAZone } from 'luxon'
import { addDays, MINUTE_MS, splitDate } from './dates'

// Added before the wall clock is truncated. Rounding the instant instead would be wrong in a zone
// whose historical offset has seconds.
export const ROUNDING_OFFSET_MS = MINUTE_MS / 2

export function getUtcOffsetMinutes(timeMs, timeZone) {
  return IANAZone.create(timeZone).offset(timeMs)
}

/** Returns the wall-clock `{ date, hour, minute }` of `timeMs`, with seconds truncated. */
export function getLocalTime(timeMs, timeZone) {
  const localTime = DateTime.fromMillis(timeMs, { zone: timeZone })
  return { date: localTime.toISODate(), hour: localTime.hour, minute: localTime.minute }
}

export function getLocalDate(timeMs, timeZone) {
  return getLocalTime(timeMs, timeZone).date
}

/** The date of an event shown to the nearest minute: 23:59:45 is 00:00 of the next date. */
export function getEventDate(timeMs, timeZone) {
  return getLocalDate(timeMs + ROUNDING_OFFSET_MS, timeZone)
}

/** Inverse of `getLocalTime`. A time that a clock change skips moves forward by the gap. */
export function convertLocalTimeToInstant({ date, hour = 0, minute = 0 }, timeZone) {
  return DateTime.fromObject({ ...splitDate(date), hour, minute }, { zone: timeZone }).toMillis()
}

export function getLocalNoonMs(date, timeZone) {
  return convertLocalTimeToInstant({ date, hour: 12 }, timeZone)
}

/**
 * The half-open interval of a civil day, which lasts 23 or 25 hours when the clocks change. A date
 * that the zone skipped (2011-12-30 in Samoa) gives the following day, as in `getLocalNoonMs`.
 */
export function getDayBounds(date, timeZone) {
  const startMs = convertLocalTimeToInstant({ date }, timeZone)
  const nextDate = addDays(getLocalDate(startMs, timeZone), 1)
  return { startMs, endMs: convertLocalTimeToInstant({ date: nextDate }, timeZone) }
}

/** The evening that `timeMs` belongs to: before local noon, that of the previous date. */
export function getEveningDate(timeMs, timeZone) {
  const { date, hour } = getLocalTime(timeMs, timeZone)
  return hour < 12 ? addDays(date, -1) : date
}

export function roundToMinute(timeMs) {
  return Math.round(timeMs / MINUTE_MS) * MINUTE_MS
}
