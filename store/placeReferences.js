import { omitRecords, putRecords } from './records'

/**
 * Represents a place whose record is absent or unreadable, so that its logs still open.
 * Its position is meaningless, and it is never stored.
 */
function createMissingPlace(id, timeZone) {
  return {
    id,
    name: '?',
    lat: 0,
    lon: 0,
    elevationM: 0,
    timeZone,
    isCurrent: false,
    isSaved: false,
    isMissing: true,
    createdAt: 0,
    updatedAt: 0,
  }
}

function collectReferencedPlaceIds({ appState, captures, logs, reminders }) {
  const placeIds = new Set(appState.onboarded ? [appState.activePlaceId] : [])
  for (const collection of [captures, logs, reminders]) {
    for (const record of Object.values(collection)) placeIds.add(record.placeId)
  }
  return placeIds
}

/**
 * Returns `state.places` with an entry for every referenced id, and without the unsaved places
 * that nothing refers to. Those stay while a record is unreadable, since it may refer to them.
 */
export function reconcilePlaces(state, deviceTimeZone) {
  const { places, unreadableKeys } = state
  const referencedIds = collectReferencedPlaceIds(state)
  const missingPlaces = [...referencedIds]
    .filter((id) => !places[id])
    .map((id) => createMissingPlace(id, deviceTimeZone))
  const unusedPlaces = Object.values(places).filter(
    (place) => unreadableKeys.length === 0 && !place.isSaved && !referencedIds.has(place.id)
  )
  if (missingPlaces.length === 0 && unusedPlaces.length === 0) return places
  return putRecords(omitRecords(places, unusedPlaces), missingPlaces)
}
