import { buildLog, CRESCENT_TIME_MS } from '../../tests/records'
import { HOUR_MS, MINUTE_MS } from '../../utils/dates'
import { convertLogToDraft } from './logDraft'
import { logSchema } from './logSchema'
import { validateForm } from './validateForm'

const NOW_MS = CRESCENT_TIME_MS + HOUR_MS
const EARLIER_MS = CRESCENT_TIME_MS - MINUTE_MS

function validateDraft(changes) {
  const draft = { ...convertLogToDraft(buildLog()), ...changes }
  return validateForm(logSchema, draft, { nowMs: NOW_MS })
}

test.each([
  ['a time in the current minute', { observedAt: NOW_MS + 30_000 }],
  ['a sighting with an optic', { result: 'optics', optics: 'telescope' }],
  ['notes of 1,000 characters', { notes: 'x'.repeat(1000) }],
  ['optics first, then the eye', { optics: 'binoculars', firstSeenOpticsAt: EARLIER_MS }],
  ['first and last seen in one minute', { firstSeenEyeAt: EARLIER_MS, lastSeenAt: EARLIER_MS }],
  ['a blank number of witnesses', { witnessText: ' ' }],
  ['witnesses in Arabic-Indic digits', { witnessText: '١٢' }],
])('logSchema accepts %s', (description, changes) => {
  expect(validateDraft(changes)).toEqual({})
})

test.each([
  ['observedAt', 'future', { observedAt: NOW_MS + MINUTE_MS }],
  ['result', 'resultRequired', { result: null }],
  ['optics', 'opticRequired', { result: 'optics', optics: 'none' }],
  ['notes', 'notesTooLong', { notes: 'x'.repeat(1001) }],
  ['lastSeenAt', 'future', { lastSeenAt: NOW_MS + MINUTE_MS }],
  ['lastSeenAt', 'lastSeenTooEarly', { firstSeenEyeAt: CRESCENT_TIME_MS, lastSeenAt: EARLIER_MS }],
  ['lastSeenAt', 'timeWithoutSighting', { result: 'clouded', lastSeenAt: EARLIER_MS }],
  ['firstSeenOpticsAt', 'timeWithoutOptic', { firstSeenOpticsAt: EARLIER_MS }],
  [
    'firstSeenEyeAt',
    'timeWithoutEye',
    { result: 'optics', optics: 'binoculars', firstSeenEyeAt: EARLIER_MS },
  ],
])('logSchema refuses %s with %s', (field, errorName, changes) => {
  expect(validateDraft(changes)).toEqual({ [field]: `log.errors.${errorName}` })
})

test.each(['three', '2.5', '-1', '10000', '3 men'])('logSchema refuses %j witnesses', (text) => {
  expect(validateDraft({ witnessText: text })).toEqual({ witnessText: 'log.errors.witnessCount' })
})
