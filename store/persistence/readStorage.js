import { createInitialState } from '../initialState'
import { findInvalidField } from '../recordShapes'
import { findWritableKey, FORMAT_KEY, parseKey, STORAGE_FORMAT } from './storageKeys'

export class NewerStorageFormatError extends Error {
  constructor(format) {
    super(`Storage format ${format} is newer than the supported format ${STORAGE_FORMAT}`)
    this.name = 'NewerStorageFormatError'
  }
}

/** Returns null unless `text` is the JSON of a valid `kind` record with this `id`. */
function parseRecord({ kind, id }, text) {
  try {
    const record = JSON.parse(text)
    return findInvalidField(kind, record) === null && record.id === id ? record : null
  } catch {
    return null
  }
}

/**
 * Reads every record. Resolves to the `state`, the set of `corruptKeys` that must not be written,
 * and `hasFormatKey`. Rejects when storage fails or has a newer format.
 */
export async function readStorage(storage) {
  const textsByKey = new Map(await storage.multiGet(await storage.getAllKeys()))
  const format = Number(textsByKey.get(FORMAT_KEY))
  if (format > STORAGE_FORMAT) throw new NewerStorageFormatError(format)

  const state = createInitialState()
  const corruptKeys = new Set()
  for (const [key, text] of textsByKey) {
    const address = parseKey(key)
    if (!address) continue
    const record = parseRecord(address, text)
    if (!record) corruptKeys.add(key)
    else if (address.id) state[address.kind][address.id] = record
    else state[address.kind] = record
  }

  const hasReplacement = (key) => textsByKey.has(findWritableKey(key, corruptKeys))
  state.unreadableKeys = [...corruptKeys].filter((key) => !hasReplacement(key))
  return { state, corruptKeys, hasFormatKey: textsByKey.has(FORMAT_KEY) }
}
