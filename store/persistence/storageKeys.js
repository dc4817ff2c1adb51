import { COLLECTIONS, SINGLETONS } from '../initialState'

export const STORAGE_FORMAT = 1
export const FORMAT_KEY = 'formatVersion'

const KEY_PREFIXES = { places: 'place', captures: 'capture', logs: 'log', reminders: 'reminder' }
const COLLECTIONS_BY_PREFIX = new Map(COLLECTIONS.map((kind) => [KEY_PREFIXES[kind], kind]))

// An unreadable value is never overwritten: its replacement goes under its key plus this suffix.
const REPLACEMENT_SUFFIX = '+'
const KEY_PATTERN = /^(\w+)(?::([^+]+))?\+*$/

/** `id` is omitted for a singleton. */
export function formatKey(kind, id) {
  return id === undefined ? kind : `${KEY_PREFIXES[kind]}:${id}`
}

/** Returns `{ kind, id }`, with no `id` for a singleton, or null for a key of no record. */
export function parseKey(key) {
  const [, prefix, id] = KEY_PATTERN.exec(key) ?? []
  if (id === undefined) return SINGLETONS.includes(prefix) ? { kind: prefix } : null
  return COLLECTIONS_BY_PREFIX.has(prefix) ? { kind: COLLECTIONS_BY_PREFIX.get(prefix), id } : null
}

/** Returns `key`, or its first replacement key that is not in the set `corruptKeys`. */
export function findWritableKey(key, corruptKeys) {
  return corruptKeys.has(key) ? findWritableKey(key + REPLACEMENT_SUFFIX, corruptKeys) : key
}
