import { COLLECTIONS, SINGLETONS } from '../initialState'
import { selectStoredRecords } from '../selectors'
import { findWritableKey, FORMAT_KEY, formatKey, STORAGE_FORMAT } from './storageKeys'

/**
 * Takes the result of `readStorage` and returns `writeState(state)`, which writes the records that
 * differ from the stored ones. After a rejection, the next call writes what is left.
 * Calls must not overlap.
 */
export function createStorageWriter(storage, { state: loadedState, corruptKeys, hasFormatKey }) {
  const stored = {}
  for (const kind of SINGLETONS) stored[kind] = loadedState[kind]
  for (const kind of COLLECTIONS) stored[kind] = new Map(Object.entries(loadedState[kind]))
  let isFormatStored = hasFormatKey

  const getKey = (kind, id) => findWritableKey(formatKey(kind, id), corruptKeys)

  async function writeChangedRecords(kind, state) {
    const records = selectStoredRecords(state, kind).filter(
      (record) => record !== stored[kind].get(record.id)
    )
    if (records.length === 0) return
    // A rejected multiSet may have written some keys, so a later deletion must still remove them.
    for (const record of records) stored[kind].set(record.id, null)
    await storage.multiSet(
      records.map((record) => [getKey(kind, record.id), JSON.stringify(record)])
    )
    for (const record of records) stored[kind].set(record.id, record)
  }

  async function writeChangedSingleton(kind, record) {
    if (record === stored[kind]) return
    await storage.setItem(getKey(kind), JSON.stringify(record))
    stored[kind] = record
  }

  async function removeDeletedRecords(kind, collection) {
    for (const id of [...stored[kind].keys()].filter((storedId) => !collection[storedId])) {
      await storage.removeItem(getKey(kind, id))
      stored[kind].delete(id)
    }
  }

  // A record is written before, and removed after, the records that refer to it, so that the
  // process may stop between any two writes without leaving a dangling reference.
  return async function writeState(state) {
    if (!isFormatStored) await storage.setItem(FORMAT_KEY, String(STORAGE_FORMAT))
    isFormatStored = true
    for (const kind of COLLECTIONS) await writeChangedRecords(kind, state)
    for (const kind of SINGLETONS) await writeChangedSingleton(kind, state[kind])
    for (const kind of [...COLLECTIONS].reverse()) await removeDeletedRecords(kind, state[kind])
  }
}
