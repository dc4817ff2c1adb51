// Immutable updates of records and of collections, which are objects keyed by record id.
import { findInvalidField } from './recordShapes'

/**
 * Returns `record` with `changes` applied. `updatedAt` increases even if the clock has moved back,
 * so that an edit outranks its earlier version in a restore.
 * Throws a TypeError rather than return a record that the next start could not load.
 */
export function reviseRecord(kind, record, changes, nowMs) {
  const updatedAt = Math.max(nowMs, (record.updatedAt ?? 0) + 1)
  const revision = { ...record, ...changes, updatedAt }
  const field = findInvalidField(kind, revision)
  if (field) throw new TypeError(`${kind}.${field} is invalid: ${JSON.stringify(revision[field])}`)
  return revision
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
