import { computeEvening } from '../../utils/evening'
import { getEveningDate } from '../../utils/localTime'
import { omitRecords, putRecords } from '../records'
import { selectLogCaptures, selectLogsAtPlace } from '../selectors'

const LOG_DEFAULTS = {
  optics: 'none',
  notes: '',
  category: 'none',
  captureIds: [],
  firstSeenOpticsAt: null,
  firstSeenEyeAt: null,
  lastSeenAt: null,
  witnessCount: null,
}

export function createLogActions({ services: { clock }, get, commit, revise }) {
  /** The category is recomputed only when the time or the place changes. */
  function reviseLog(log, changes) {
    const { placeId, observedAt } = { ...log, ...changes }
    const place = get().places[placeId]
    const hasMoved = placeId !== log.placeId || observedAt !== log.observedAt
    const { category } =
      hasMoved && place && !place.isMissing
        ? computeEvening(place, getEveningDate(observedAt, place.timeZone))
        : log
    return revise('logs', log, { ...changes, category })
  }

  /** Creates or updates the log `fields.id`, and resolves to it. */
  async function saveLog(fields) {
    const { logs } = get()
    const log = reviseLog(logs[fields.id] ?? { ...LOG_DEFAULTS, createdAt: clock.now() }, fields)
    await commit({ logs: putRecords(logs, [log]) })
    return log
  }

  function reassignLogs(fromPlaceId, toPlaceId) {
    const movedLogs = selectLogsAtPlace(get(), fromPlaceId).map((log) =>
      reviseLog(log, { placeId: toPlaceId })
    )
    return commit({ logs: putRecords(get().logs, movedLogs) })
  }

  /** Also deletes the captures that no remaining log uses, with their files. */
  function deleteLogs(deletedLogs) {
    const logs = omitRecords(get().logs, deletedLogs)
    const usedCaptureIds = new Set(Object.values(logs).flatMap((log) => log.captureIds))
    const unusedCaptures = deletedLogs
      .flatMap((log) => selectLogCaptures(get(), log))
      .filter((capture) => !usedCaptureIds.has(capture.id))
    return commit(
      { logs, captures: omitRecords(get().captures, unusedCaptures) },
      unusedCaptures.map((capture) => capture.fileUri)
    )
  }

  async function deleteLog(id) {
    const log = get().logs[id]
    if (log) await deleteLogs([log])
  }

  function deleteLogsAtPlace(placeId) {
    return deleteLogs(selectLogsAtPlace(get(), placeId))
  }

  return { saveLog, reassignLogs, deleteLog, deleteLogsAtPlace }
}
