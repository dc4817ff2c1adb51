// The shape of each stored value, checked on load, on save and on restore. Lengths and rules about
// the clock belong to the forms. These are plain predicates because yup would make loading about
// ten times as slow.
import { IANAZone } from 'luxon'
import { isExistingDate, isSupportedDate } from '../utils/dates'

export const LOG_RESULTS = ['naked_eye', 'optics', 'not_seen', 'clouded']
export const LOG_OPTICS = ['none', 'binoculars', 'telescope']
const CATEGORIES = ['A', 'B', 'C', 'D', 'E', 'F', 'none']

const ID_PATTERN = /^[a-z\d][\w-]*$/i
const CAPTURE_URI_PATTERN = /^captures\/[\w-]+\.\w+$/
const MAX_INSTANT_MS = 8.64e15

const isString = (value) => typeof value === 'string'
const isBoolean = (value) => typeof value === 'boolean'
const allowNull = (isValid) => (value) => value === null || value === undefined || isValid(value)
const requireOneOf = (values) => (value) => values.includes(value)
const requirePattern = (pattern) => (value) => isString(value) && pattern.test(value)
const requireRange = (min, max) => (value) => Number.isFinite(value) && value >= min && value <= max
const requireIntegerRange = (min, max) => (value) =>
  Number.isInteger(value) && value >= min && value <= max

// An id becomes an object key, a storage key and a file name.
const isId = (value) => isString(value) && ID_PATTERN.test(value) && !(value in Object.prototype)
export const isInstant = requireRange(-MAX_INSTANT_MS, MAX_INSTANT_MS)
const isDate = (value) => isString(value) && isExistingDate(value) && isSupportedDate(value)
const isTimeZone = (value) => isString(value) && IANAZone.create(value).isValid

const RECORD_SHAPE = { id: isId, createdAt: isInstant, updatedAt: isInstant }

const SHAPES = {
  appState: {
    onboarded: isBoolean,
    activePlaceId: allowNull(isId),
    planDate: allowNull(isDate),
    lastUsedAt: allowNull(isInstant),
    hijriAdjust: requireIntegerRange(-2, 2),
    use24h: allowNull(isBoolean),
    language: allowNull(isString),
    angleUnit: requireOneOf(['decimal', 'minutes']),
    elevationUnit: requireOneOf(['m', 'ft']),
    observerName: isString,
    remindEveryCrescent: isBoolean,
    updatedAt: isInstant,
  },
  tuning: {
    azOffsetDeg: Number.isFinite,
    pitchOffsetDeg: Number.isFinite,
    fovDeg: requireRange(1, 179),
    cameraOn: isBoolean,
    updatedAt: isInstant,
  },
  places: {
    ...RECORD_SHAPE,
    name: isString,
    lat: requireRange(-90, 90),
    lon: requireRange(-180, 180),
    elevationM: Number.isFinite,
    timeZone: isTimeZone,
    isCurrent: isBoolean,
    isSaved: isBoolean,
  },
  captures: {
    ...RECORD_SHAPE,
    placeId: isId,
    fileUri: requirePattern(CAPTURE_URI_PATTERN),
    timeMs: isInstant,
    isPreview: isBoolean,
    moonAltDeg: Number.isFinite,
    moonAzDeg: Number.isFinite,
    category: requireOneOf(CATEGORIES),
    savedToPhotos: isBoolean,
  },
  logs: {
    ...RECORD_SHAPE,
    placeId: isId,
    observedAt: isInstant,
    result: requireOneOf(LOG_RESULTS),
    optics: requireOneOf(LOG_OPTICS),
    skyCondition: requireIntegerRange(1, 5),
    notes: isString,
    category: requireOneOf(CATEGORIES),
    captureIds: (value) => Array.isArray(value) && value.every(isId),
    firstSeenOpticsAt: allowNull(isInstant),
    firstSeenEyeAt: allowNull(isInstant),
    lastSeenAt: allowNull(isInstant),
    witnessCount: allowNull(Number.isInteger),
  },
  reminders: {
    ...RECORD_SHAPE,
    placeId: isId,
    date: isDate,
    offsetMin: Number.isInteger,
    note: isString,
    fireAt: isInstant,
  },
}

/**
 * Returns the name of the first field of `record` that is missing or invalid, or null.
 * `kind` is the record's key in the state: 'logs', 'appState', ... Unknown fields are allowed.
 */
export function findInvalidField(kind, record) {
  const shape = SHAPES[kind]
  return Object.keys(shape).find((field) => !shape[field](record?.[field])) ?? null
}
