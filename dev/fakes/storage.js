import { throwIfFailing } from './device'

/** `entries` is a Map from key to string, or any object with its get, set, delete and keys. */
export function createFakeStorage(device, entries = new Map()) {
  function writeEntries(newEntries) {
    throwIfFailing(device, 'isStorageFailing')
    for (const [key, value] of newEntries) {
      if (typeof value !== 'string') throw new TypeError(`Value of key "${key}" is not a string`)
      entries.set(key, value)
    }
  }

  return {
    async getAllKeys() {
      throwIfFailing(device, 'isStorageReadFailing')
      return [...entries.keys()]
    },
    async multiGet(keys) {
      throwIfFailing(device, 'isStorageReadFailing')
      return keys.map((key) => [key, entries.get(key) ?? null])
    },
    setItem: async (key, value) => writeEntries([[key, value]]),
    multiSet: async (newEntries) => writeEntries(newEntries),
    async removeItem(key) {
      throwIfFailing(device, 'isStorageFailing')
      entries.delete(key)
    },
  }
}
