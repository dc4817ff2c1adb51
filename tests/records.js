// Valid records for tests. A builder's argument overrides its defaults.
import { COLLECTIONS, DEFAULT_APP_STATE, DEFAULT_TUNING } from '../store/initialState'
import { FORMAT_KEY, formatKey, STORAGE_FORMAT } from '../store/persistence/storageKeys'

const CREATED_AT = Date.parse('2026-01-01T00:00:00Z')
const TIMESTAMPS = { createdAt: CREATED_AT, updatedAt: CREATED_AT }

/** The first crescent of Ramadan 1448 at Makkah, and an instant between sunset and moonset. */
export const CRESCENT_DATE = '2027-02-07'
export const CRESCENT_TIME_MS = Date.parse('2027-02-07T18:35:00+03:00')

/** The start and end markers of a JPEG file around four bytes. */
export const CAPTURE_BYTES = Uint8Array.of(0xff, 0xd8, 1, 2, 3, 4, 0xff, 0xd9)

export function buildPlace(overrides) {
  return {
    id: 'makkah',
    name: 'Makkah',
    lat: 21.4225,
    lon: 39.8262,
    elevationM: 0,
    timeZone: 'Asia/Riyadh',
    isCurrent: false,
    isSaved: true,
    ...TIMESTAMPS,
    ...overrides,
  }
}

const buildCity = (id, name, lat, lon, timeZone) => buildPlace({ id, name, lat, lon, timeZone })

export const MAKKAH = buildPlace()
export const LONDON = buildCity('london', 'London', 51.5074, -0.1278, 'Europe/London')
export const NEW_YORK = buildCity('new-york', 'New York', 40.7128, -74.006, 'America/New_York')
export const JAKARTA = buildCity('jakarta', 'Jakarta', -6.2088, 106.8456, 'Asia/Jakarta')
export const CAPE_TOWN = buildCity(
  'cape-town',
  'Cape Town',
  -33.9249,
  18.4241,
  'Africa/Johannesburg'
)
export const BERLIN = buildCity('berlin', 'Berlin', 52.52, 13.405, 'Europe/Berlin')
export const APIA = buildCity('apia', 'Apia', -13.83, -171.76, 'Pacific/Apia')
export const REYKJAVIK = buildCity('reykjavik', 'Reykjavík', 64.15, -21.94, 'Atlantic/Reykjavik')
export const TROMSO = buildCity('tromso', 'Tromsø', 69.6492, 18.9553, 'Europe/Oslo')

/** Onboarded at Makkah. Without a `lastUsedAt`, a past `planDate` is not moved to today. */
export function buildAppState(overrides) {
  return {
    ...DEFAULT_APP_STATE,
    onboarded: true,
    activePlaceId: MAKKAH.id,
    planDate: CRESCENT_DATE,
    updatedAt: CREATED_AT,
    ...overrides,
  }
}

export function buildTuning(overrides) {
  return { ...DEFAULT_TUNING, updatedAt: CREATED_AT, ...overrides }
}

export function buildLog(overrides) {
  return {
    id: 'log-1',
    placeId: MAKKAH.id,
    observedAt: CRESCENT_TIME_MS,
    result: 'naked_eye',
    optics: 'none',
    skyCondition: 4,
    notes: '',
    category: 'B',
    captureIds: [],
    firstSeenOpticsAt: null,
    firstSeenEyeAt: null,
    lastSeenAt: null,
    witnessCount: null,
    ...TIMESTAMPS,
    ...overrides,
  }
}

export function buildCapture({ id = 'capture-1', ...overrides } = {}) {
  return {
    id,
    fileUri: `captures/${id}.jpg`,
    placeId: MAKKAH.id,
    timeMs: CRESCENT_TIME_MS,
    isPreview: false,
    moonAltDeg: 5.2,
    moonAzDeg: 254.6,
    category: 'B',
    savedToPhotos: false,
    ...TIMESTAMPS,
    ...overrides,
  }
}

export function buildReminder(overrides) {
  return {
    id: 'reminder-1',
    placeId: MAKKAH.id,
    date: CRESCENT_DATE,
    offsetMin: 30,
    note: '',
    fireAt: Date.parse('2027-02-07T17:44:00+03:00'),
    ...TIMESTAMPS,
    ...overrides,
  }
}

/** `records` has optional `appState` and `tuning`, and arrays `places`, `logs`, and so on. */
export function buildStorageEntries({ appState, tuning, ...collections }) {
  const recordEntries = COLLECTIONS.flatMap((kind) =>
    (collections[kind] ?? []).map((record) => [formatKey(kind, record.id), record])
  )
  return [
    [FORMAT_KEY, STORAGE_FORMAT],
    ['appState', appState],
    ['tuning', tuning],
    ...recordEntries,
  ]
    .filter(([, value]) => value)
    .map(([key, value]) => [key, JSON.stringify(value)])
}

/** Writes `records` to storage, and `CAPTURE_BYTES` to the file of each capture. */
export async function seedRecords({ storage, files }, records) {
  await storage.multiSet(buildStorageEntries(records))
  for (const capture of records.captures ?? []) {
    files.writeCapture(capture.fileUri.replace('captures/', ''), CAPTURE_BYTES)
  }
}

/** The records of the collection `kind`, such as 'logs', as storage holds them. */
export async function readStoredRecords({ storage }, kind) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(formatKey(kind, '')))
  return (await storage.multiGet(keys)).map(([, value]) => JSON.parse(value))
}
