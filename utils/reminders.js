import { DAY_MS, MINUTE_MS } from './dates'
import { computeDistanceKm } from './distance'
import { getLocalDate, roundToMinute } from './localTime'
import { generateFirstCrescents } from './lunations'

export const DEFAULT_OFFSET_MIN = 30
const MONTHLY_REMINDER_COUNT = 12

/** Each reading of the current location is a new place, a few metres from the last. */
const MAX_SAME_SITE_DISTANCE_KM = 5

/** `offsetMin` before the sunset as displayed, which is rounded. Null without a sunset. */
export function computeFireTime({ sunset }, offsetMin) {
  return sunset === null ? null : roundToMinute(sunset) - offsetMin * MINUTE_MS
}

/** No code runs when the phone delivers a notification, so the state follows from the time. */
export function hasFired({ fireAt }, nowMs) {
  return fireAt <= nowMs
}

/** `upcoming` has the soonest first, and `fired` the latest first. */
export function partitionReminders(reminders, nowMs) {
  const sorted = [...reminders].sort((first, second) => first.fireAt - second.fireAt)
  return {
    upcoming: sorted.filter((reminder) => !hasFired(reminder, nowMs)),
    fired: sorted.filter((reminder) => hasFired(reminder, nowMs)).reverse(),
  }
}

/** Whether two `{ place, date }` refer to the same evening at the same site. */
export function isSameEvening(first, second) {
  return (
    first.date === second.date &&
    computeDistanceKm(first.place, second.place) <= MAX_SAME_SITE_DISTANCE_KM
  )
}

/** The stored reminders, each with its `place`, except those whose place is unreadable. */
export function listStoredReminders({ reminders, places }) {
  return Object.values(reminders)
    .map((reminder) => ({ ...reminder, place: places[reminder.placeId] }))
    .filter(({ place }) => !place.isMissing)
}

/** The first lunation whose monthly reminder has not fired, or null if there is none. */
export function findNextRemindedLunation(place, nowMs, hijriAdjust) {
  const yesterday = getLocalDate(nowMs - DAY_MS, place.timeZone)
  for (const lunation of generateFirstCrescents(place, yesterday, hijriAdjust)) {
    if (computeFireTime(lunation.firstCrescent, DEFAULT_OFFSET_MIN) > nowMs) return lunation
  }
  return null
}

/** The next 12 first crescents, preceded by one that fired since yesterday, if there is one. */
function listMonthlyReminders(place, nowMs) {
  const yesterday = getLocalDate(nowMs - DAY_MS, place.timeZone)
  const reminders = []
  let upcomingCount = 0
  // The Islamic day adjustment affects only the name of a lunation, which is not used here.
  for (const { firstCrescent } of generateFirstCrescents(place, yesterday, 0)) {
    const { date } = firstCrescent
    const fireAt = computeFireTime(firstCrescent, DEFAULT_OFFSET_MIN)
    const reminder = { id: `crescent:${place.id}:${date}`, place, date, fireAt, note: '' }
    reminders.push(reminder)
    if (!hasFired(reminder, nowMs) && ++upcomingCount === MONTHLY_REMINDER_COUNT) break
  }
  return reminders
}

/**
 * The stored reminders of the store's `state`, and the monthly ones for which none is stored. Each
 * has `{ id, place, date, fireAt, note }`, and `id` is also that of its notification.
 */
export function listAllReminders(state, nowMs) {
  const { remindEveryCrescent, activePlaceId } = state.appState
  const storedReminders = listStoredReminders(state)
  if (!remindEveryCrescent) return storedReminders
  const monthlyReminders = listMonthlyReminders(state.places[activePlaceId], nowMs).filter(
    (monthly) => !storedReminders.some((stored) => isSameEvening(stored, monthly))
  )
  return [...storedReminders, ...monthlyReminders]
}
