// A selector that returns an array builds a new one on each call: in a component, wrap it in
// zustand's `useShallow`, or select the collection and derive the array in `useMemo`.
import { hasFired } from '../utils/reminders'

/** Returns null before onboarding. */
export function selectActivePlace({ appState, places }) {
  return places[appState.activePlaceId] ?? null
}

/** The records of the collection `kind`, without the places that represent a missing one. */
export function selectStoredRecords(state, kind) {
  return Object.values(state[kind]).filter((record) => !record.isMissing)
}

/** Sorted by name. */
export function selectSavedPlaces({ places }) {
  return Object.values(places)
    .filter((place) => place.isSaved)
    .sort((first, second) => first.name.localeCompare(second.name))
}

/** The places that a log can move to: the active one, then the saved ones. */
export function selectAssignablePlaces(state) {
  return [...new Set([selectActivePlace(state), ...selectSavedPlaces(state)])].filter(Boolean)
}

export function selectLogsNewestFirst({ logs }) {
  return Object.values(logs).sort(
    (first, second) => second.observedAt - first.observedAt || second.createdAt - first.createdAt
  )
}

export function selectLogsAtPlace({ logs }, placeId) {
  return Object.values(logs).filter((log) => log.placeId === placeId)
}

/** Skips an id whose capture is unreadable or deleted. */
export function selectLogCaptures({ captures }, { captureIds }) {
  return captureIds.map((id) => captures[id]).filter(Boolean)
}

export function selectPendingRemindersAtPlace({ reminders }, placeId, nowMs) {
  return Object.values(reminders).filter(
    (reminder) => reminder.placeId === placeId && !hasFired(reminder, nowMs)
  )
}
