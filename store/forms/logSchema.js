// The rules of the Log Editor and of the report, on the draft of logDraft.js.
import { number, object, string } from 'yup'
import { MINUTE_MS } from '../../utils/dates'
import { isSighting } from '../../utils/log/logs'
import { normalizeTypedText, parseGroupedNumber } from '../../utils/typedNumbers'
import { createTextSchema } from './validateForm'

export const MAX_NOTES_LENGTH = 1000
export const MAX_WITNESS_COUNT = 9999
export const MAX_OBSERVER_NAME_LENGTH = 60

/** Times are shown and chosen in whole minutes, and so are compared in them. */
function isLaterMinute(timeMs, otherMs) {
  return Math.floor(timeMs / MINUTE_MS) > Math.floor(otherMs / MINUTE_MS)
}

function isValidWitnessText(text) {
  if (normalizeTypedText(text) === '') return true
  const count = parseGroupedNumber(text)
  return Number.isInteger(count) && count >= 0 && count <= MAX_WITNESS_COUNT
}

/** An instant or null. Each of `rules` maps an error name to `isValid(draft, timeMs)`. */
function createTimeSchema(rules = {}) {
  return number()
    .nullable()
    .test('time', (timeMs, { parent, options, createError }) => {
      if (timeMs === null) return true
      const errorName = isLaterMinute(timeMs, options.context.nowMs)
        ? 'future'
        : Object.keys(rules).find((name) => !rules[name](parent, timeMs))
      return errorName === undefined || createError({ message: `log.errors.${errorName}` })
    })
}

function isAfterFirstSeen({ firstSeenOpticsAt, firstSeenEyeAt }, lastSeenAt) {
  return [firstSeenOpticsAt, firstSeenEyeAt].every(
    (timeMs) => timeMs === null || !isLaterMinute(timeMs, lastSeenAt)
  )
}

/** Needs the context `{ nowMs }`. */
export const logSchema = object({
  observedAt: createTimeSchema(),
  result: string().required('log.errors.resultRequired'),
  optics: string().test(
    'opticRequired',
    'log.errors.opticRequired',
    (optics, { parent }) => parent.result !== 'optics' || optics !== 'none'
  ),
  notes: createTextSchema(MAX_NOTES_LENGTH, 'log.errors.notesTooLong'),
  firstSeenOpticsAt: createTimeSchema({
    timeWithoutSighting: isSighting,
    timeWithoutOptic: ({ optics }) => optics !== 'none',
  }),
  firstSeenEyeAt: createTimeSchema({ timeWithoutEye: ({ result }) => result === 'naked_eye' }),
  lastSeenAt: createTimeSchema({
    timeWithoutSighting: isSighting,
    lastSeenTooEarly: isAfterFirstSeen,
  }),
  witnessText: string().test('witnessCount', 'log.errors.witnessCount', isValidWitnessText),
})

export const reportSchema = object({
  observerName: createTextSchema(MAX_OBSERVER_NAME_LENGTH, 'report.nameTooLong'),
})
