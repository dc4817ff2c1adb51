// A draft is a log while it is edited. It holds the number of witnesses as typed, and `isClockTime`
// marks an `observedAt` that was read from the clock and not chosen by the user.
import { addDays } from '../../utils/dates'
import { convertLocalTimeToInstant, getLocalTime } from '../../utils/localTime'
import { SIGHTING_TIME_FIELDS } from '../../utils/log/logs'
import { parseGroupedNumber } from '../../utils/typedNumbers'

const AVERAGE_SKY_CONDITION = 3

/** The result starts empty: a preselected one could be reported without being meant. */
export function createNewDraft({ id, placeId, observedAt }) {
  const log = { id, placeId, observedAt, result: null, optics: 'none', notes: '', captureIds: [] }
  return {
    ...convertLogToDraft({ ...log, skyCondition: AVERAGE_SKY_CONDITION }),
    isClockTime: true,
  }
}

export function convertLogToDraft(log) {
  return {
    id: log.id,
    placeId: log.placeId,
    observedAt: log.observedAt,
    isClockTime: false,
    result: log.result,
    optics: log.optics,
    skyCondition: log.skyCondition,
    notes: log.notes,
    captureIds: log.captureIds,
    firstSeenOpticsAt: log.firstSeenOpticsAt ?? null,
    firstSeenEyeAt: log.firstSeenEyeAt ?? null,
    lastSeenAt: log.lastSeenAt ?? null,
    witnessText: String(log.witnessCount ?? ''),
  }
}

/** The argument of `saveLog`, for a valid `draft`. */
export function convertDraftToLog({ isClockTime, witnessText, ...fields }) {
  return { ...fields, witnessCount: parseGroupedNumber(witnessText) }
}

export function attachCapture(draft, captureId) {
  return { ...draft, captureIds: [...new Set([...draft.captureIds, captureId])] }
}

/** The instant nearest to `anchorMs` at which the clocks of `timeZone` show `hour` and `minute`. */
function findNearestInstant({ hour, minute }, anchorMs, timeZone) {
  const { date } = getLocalTime(anchorMs, timeZone)
  return [-1, 0, 1]
    .map((dayCount) =>
      convertLocalTimeToInstant({ date: addDays(date, dayCount), hour, minute }, timeZone)
    )
    .sort((first, second) => Math.abs(first - anchorMs) - Math.abs(second - anchorMs))[0]
}

/** Moves the optional times next to `observedAt`, each keeping its reading of the clock. */
function moveDraft(draft, observedAt, fromTimeZone, toTimeZone) {
  const movedDraft = { ...draft, observedAt }
  for (const field of SIGHTING_TIME_FIELDS.filter((name) => draft[name] !== null)) {
    const localTime = getLocalTime(draft[field], fromTimeZone)
    movedDraft[field] = findNearestInstant(localTime, observedAt, toTimeZone)
  }
  return movedDraft
}

/**
 * `changes` holds a local `date`, or an `hour` and a `minute`. When they change nothing, the
 * instant is kept with its seconds, also in an hour that a clock change repeats.
 */
export function changeObservedTime(draft, changes, timeZone) {
  const localTime = getLocalTime(draft.observedAt, timeZone)
  if (Object.entries(changes).every(([unit, value]) => localTime[unit] === value)) return draft
  const observedAt = convertLocalTimeToInstant({ ...localTime, ...changes }, timeZone)
  return { ...moveDraft(draft, observedAt, timeZone, timeZone), isClockTime: false }
}

/** Sets the optional time `field` to the `hour` and `minute` nearest to `observedAt`. */
export function changeSightingTime(draft, field, localTime, timeZone) {
  return { ...draft, [field]: findNearestInstant(localTime, draft.observedAt, timeZone) }
}

/**
 * A time that the user chose is a local time, so 18:35 stays 18:35 at `toPlace`. A reading of the
 * clock is an instant and is kept, as is the time of a place whose zone is unknown.
 */
export function changePlace(draft, fromPlace, toPlace) {
  const movedDraft = { ...draft, placeId: toPlace.id }
  const keepsInstants =
    draft.isClockTime ||
    fromPlace.isMissing ||
    toPlace.isMissing ||
    fromPlace.timeZone === toPlace.timeZone
  if (keepsInstants) return movedDraft

  const localTime = getLocalTime(draft.observedAt, fromPlace.timeZone)
  const observedAt = convertLocalTimeToInstant(localTime, toPlace.timeZone)
  return moveDraft(movedDraft, observedAt, fromPlace.timeZone, toPlace.timeZone)
}
