import { getLocalDate } from '../../utils/localTime'
import { omitRecords, putRecords, revisePlan } from '../records'
import { selectLogsAtPlace, selectPendingRemindersAtPlace } from '../selectors'

/** A draft is `{ name, lat, lon, elevationM, timeZone }`, optionally with `id` and `isCurrent`. */
export function createPlaceActions({ services: { clock, ids }, get, commit, revise }) {
  function revisePlace(place, changes) {
    const { name, timeZone, elevationM, isSaved } = { ...place, ...changes }
    const fields = { name, timeZone, elevationM, isSaved }
    const isUnchanged = Object.keys(fields).every((field) => fields[field] === place[field])
    return isUnchanged ? place : revise('places', place, fields)
  }

  /** A new position is a new place, so that earlier records stay where they were made. */
  function resolveDraft(draft, shouldSave) {
    const { id, name, lat, lon, elevationM, timeZone, isCurrent = false } = draft
    const place = get().places[id]
    if (place && !place.isMissing && place.lat === lat && place.lon === lon) {
      return revisePlace(place, { ...draft, isSaved: shouldSave || place.isSaved })
    }
    const fields = { name, lat, lon, elevationM, timeZone, isCurrent, isSaved: shouldSave }
    return revise('places', { id: ids.createId(), createdAt: clock.now() }, fields)
  }

  /** Also completes onboarding. Resolves to the place. */
  async function activatePlace(draft) {
    const { appState, places } = get()
    const place = resolveDraft(draft, false)
    const planDate = appState.planDate ?? getLocalDate(clock.now(), place.timeZone)
    await commit({
      places: putRecords(places, [place]),
      appState: revisePlan(appState, { activePlaceId: place.id, planDate }, clock.now()),
    })
    return place
  }

  /** Resolves to the place. */
  async function savePlace(draft) {
    const place = resolveDraft(draft, true)
    await commit({ places: putRecords(get().places, [place]) })
    return place
  }

  /** Applies `name`, `timeZone` and `elevationM` of `changes`. A position never changes. */
  function updatePlace(id, changes) {
    const { places } = get()
    return commit({ places: putRecords(places, [revisePlace(places[id], changes)]) })
  }

  /**
   * Unsaves the place and deletes its pending reminders; the record goes once nothing refers to it.
   * Rejects when a log uses the place.
   */
  async function deletePlace(id) {
    const { places, reminders } = get()
    if (!places[id]) return
    const logCount = selectLogsAtPlace(get(), id).length
    if (logCount > 0) throw new Error(`Place ${id} is referenced by ${logCount} logs`)
    await commit({
      places: putRecords(places, [revisePlace(places[id], { isSaved: false })]),
      reminders: omitRecords(reminders, selectPendingRemindersAtPlace(get(), id, clock.now())),
    })
  }

  return { activatePlace, savePlace, updatePlace, deletePlace }
}
