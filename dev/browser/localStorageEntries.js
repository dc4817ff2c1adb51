import { STORAGE_KEY_PREFIX } from './storageKeys'

/** The part of the Map interface that the fake storage uses, over localStorage. */
export const localStorageEntries = {
  get: (key) => localStorage.getItem(STORAGE_KEY_PREFIX + key),
  set: (key, value) => localStorage.setItem(STORAGE_KEY_PREFIX + key, value),
  delete: (key) => localStorage.removeItem(STORAGE_KEY_PREFIX + key),
  keys: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(STORAGE_KEY_PREFIX))
      .map((key) => key.slice(STORAGE_KEY_PREFIX.length)),
}
