// The figures above the list of logs. A zone lookup or a Moon position for every log would delay
// the screen, so each is made only where it can change the result.
import { convertDateToDayNumber, DAY_MS, HOUR_MS, MINUTE_MS } from '../dates'
import { getEveningDate, getUtcOffsetMinutes } from '../localTime'
import { createAgeCalculator, findConflictAtTime, getFirstSeenTime, isSighting } from './logs'

const NOON_MS = 12 * HOUR_MS

/** A zone's offset varies by less than this, short of a move across the date line. */
const MAX_OFFSET_CHANGE_MS = 3 * HOUR_MS

/**
 * Returns `getEveningNumber(timeMs, timeZone)`, the day number of `getEveningDate`. Evenings change
 * at local noon, so one offset for each zone decides every instant that is not near noon.
 */
function createEveningResolver() {
  const offsetsMs = {}
  return function getEveningNumber(timeMs, timeZone) {
    offsetsMs[timeZone] ??= getUtcOffsetMinutes(timeMs, timeZone) * MINUTE_MS
    const shiftedMs = timeMs + offsetsMs[timeZone] - NOON_MS
    const earliestNumber = Math.floor((shiftedMs - MAX_OFFSET_CHANGE_MS) / DAY_MS)
    const latestNumber = Math.floor((shiftedMs + MAX_OFFSET_CHANGE_MS) / DAY_MS)
    return earliestNumber === latestNumber
      ? earliestNumber
      : convertDateToDayNumber(getEveningDate(timeMs, timeZone))
  }
}

function findYoungestAgeHours(sightings, places) {
  const computeAgeHours = createAgeCalculator()
  let youngestAgeHours = Infinity
  for (const log of sightings) {
    const place = places[log.placeId]
    const timeMs = getFirstSeenTime(log)
    const ageHours = computeAgeHours(timeMs)
    if (ageHours < youngestAgeHours && !place.isMissing && !findConflictAtTime(place, timeMs)) {
      youngestAgeHours = ageHours
    }
  }
  return youngestAgeHours === Infinity ? null : youngestAgeHours
}

/**
 * Counts the evenings that have a log and those that have a sighting. `youngestAgeHours` leaves
 * out sightings that have a conflict, and is null without one. `logs` are sorted by time.
 */
export function summarizeLogs(logs, places) {
  const getEveningNumber = createEveningResolver()
  const evenings = new Set()
  const sightingEvenings = new Set()
  for (const log of logs) {
    const eveningNumber = getEveningNumber(log.observedAt, places[log.placeId].timeZone)
    evenings.add(eveningNumber)
    if (isSighting(log)) sightingEvenings.add(eveningNumber)
  }
  return {
    eveningCount: evenings.size,
    sightingCount: sightingEvenings.size,
    youngestAgeHours: findYoungestAgeHours(logs.filter(isSighting), places),
  }
}
