import { COLLECTIONS } from '../initialState'
import { reconcilePlaces } from '../placeReferences'
import { getCaptureFileName } from '../records'
import { selectStoredRecords } from '../selectors'

function isNewer(record, currentRecord) {
  return !currentRecord || currentRecord.isMissing || record.updatedAt > currentRecord.updatedAt
}

function mergeCollection(collection, records) {
  const result = { ...collection }
  for (const record of records) {
    if (isNewer(record, result[record.id])) result[record.id] = record
  }
  return result
}

/** The newer preferences win. The backup's place and date apply only before onboarding. */
function mergeAppState(appState, records) {
  const hasPlan =
    records.appState.planDate &&
    records.places.some(({ id }) => id === records.appState.activePlaceId)
  const preferenceSource = isNewer(records.appState, appState) ? records.appState : appState
  const planSource = !appState.onboarded && hasPlan ? records.appState : appState
  if (preferenceSource === planSource) return planSource
  const { onboarded, activePlaceId, planDate, lastUsedAt } = planSource
  return { ...preferenceSource, onboarded, activePlaceId, planDate, lastUsedAt }
}

/** The file name never comes from the backup, which could name another capture's file. */
function assignFileUri(capture, captures) {
  const fileUri = captures[capture.id]?.fileUri ?? `captures/${getCaptureFileName(capture.id)}`
  return { ...capture, fileUri }
}

/**
 * Returns the records of `state` merged with those of a backup: by id, the later `updatedAt`
 * winning. A record that does not change keeps its identity.
 */
export function computeMergedState(state, records, deviceTimeZone) {
  const captures = records.captures.map((capture) => assignFileUri(capture, state.captures))
  const merged = {
    appState: mergeAppState(state.appState, records),
    tuning: isNewer(records.tuning, state.tuning) ? records.tuning : state.tuning,
    captures: mergeCollection(state.captures, captures),
    logs: mergeCollection(state.logs, records.logs),
    reminders: mergeCollection(state.reminders, records.reminders),
  }
  const reconcile = (places) => reconcilePlaces({ ...state, ...merged, places }, deviceTimeZone)
  // Unused places go first, or one could outrank the backup's copy now and not in a second restore.
  return { ...merged, places: reconcile(mergeCollection(reconcile(state.places), records.places)) }
}

/** Returns `{ addedCount, updatedCount }` for each collection. */
export function countChanges(state, mergedState) {
  const countCollectionChanges = (kind) => {
    const changedRecords = selectStoredRecords(mergedState, kind).filter(
      (record) => record !== state[kind][record.id]
    )
    const updatedCount = changedRecords.filter(({ id }) => state[kind][id]).length
    return { addedCount: changedRecords.length - updatedCount, updatedCount }
  }
  return Object.fromEntries(COLLECTIONS.map((kind) => [kind, countCollectionChanges(kind)]))
}
