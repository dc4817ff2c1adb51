// Immutable updates of records and of collections, which are objects keyed by record id.
import { findInvalidField } from './recordShapes'

/** Throws a TypeError rather than return a record that the next start could not load. */
function validateRecord(kind, record) {
  const field = findInvalidField(kind, record)
  if (field) throw new TypeError(`${kind}.${field} is invalid: ${JSON.stringify(record[field])}`)
  return record
}

/**
 * Returns `record` with `changes` applied. `updatedAt` increases even if the clock has moved back,
 * so that an edit outranks its earlier version in a restore.
 */
export function reviseRecord(kind, record, changes, nowMs) {
  const updatedAt = Math.max(nowMs, (record.updatedAt ?? 0) + 1)
  return validateRecord(kind, { ...record, ...changes, updatedAt })
}

/**
 * Changes `activePlaceId` or `planDate`. `updatedAt` stays, since it dates the preferences:
 * onboarding a new phone must not outrank the preferences in a backup.
 */
export function revisePlan(appState, changes, nowMs) {
  return validateRecord('appState', { ...appState, ...changes, onboarded: true, lastUsedAt: nowMs })
}

export function putRecords(collection, records) {
  const result = { ...collection }
  for (const record of records) result[record.id] = record
  return result
}

export function omitRecords(collection, records) {
  const result = { ...collection }
  for (const record of records) delete result[record.id]
  return result
}

export function getCaptureFileName(captureId) {
  return `${captureId}.jpg`
}
