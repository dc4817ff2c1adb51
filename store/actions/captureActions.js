import { getCaptureFileName, omitRecords, putRecords } from '../records'

export function createCaptureActions({ services: { clock, files, ids }, get, commit, revise }) {
  /**
   * `fields` is `{ placeId, timeMs, isPreview, moonAltDeg, moonAzDeg, category }`.
   * Resolves to the capture. Rejects, leaving no record, when `jpegBytes` cannot be written.
   */
  async function addCapture(jpegBytes, fields) {
    const id = ids.createId()
    const fileUri = files.writeCapture(getCaptureFileName(id), jpegBytes)
    const defaults = { id, fileUri, savedToPhotos: false, createdAt: clock.now() }
    const capture = revise('captures', defaults, fields)
    await commit({ captures: putRecords(get().captures, [capture]) })
    return capture
  }

  async function markCaptureSaved(id) {
    const { captures } = get()
    if (!captures[id]) return
    const capture = revise('captures', captures[id], { savedToPhotos: true })
    await commit({ captures: putRecords(captures, [capture]) })
  }

  /** Deletes the record and its file, and detaches it from every log. */
  async function deleteCapture(id) {
    const { captures, logs } = get()
    const capture = captures[id]
    if (!capture) return
    const detachedLogs = Object.values(logs)
      .filter((log) => log.captureIds.includes(id))
      .map((log) =>
        revise('logs', log, { captureIds: log.captureIds.filter((otherId) => otherId !== id) })
      )
    await commit(
      { logs: putRecords(logs, detachedLogs), captures: omitRecords(captures, [capture]) },
      [capture.fileUri]
    )
  }

  return { addCapture, markCaptureSaved, deleteCapture }
}
