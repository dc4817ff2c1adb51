// Both functions take `backup`, the result of `readBackup`.
import { BackupError } from './backupFormat'
import { computeMergedState, countChanges } from './mergeRecords'
import { readZipEntry } from './zipReader'

/** An image never changes, so only new captures and those that have lost their file need one. */
function listCapturesNeedingImage(state, mergedState, files) {
  return Object.values(mergedState.captures).filter(
    ({ id, fileUri }) => !state.captures[id] || !files.hasFile(fileUri)
  )
}

/**
 * What `restoreBackup` would change: `counts` per collection, `hasNewSettings`, `hasNewTuning`,
 * the images that return to existing captures, the new captures without one, and `hasChanges`.
 */
export function previewRestore(state, backup, { clock, files }) {
  const mergedState = computeMergedState(state, backup.records, clock.getTimeZone())
  const counts = countChanges(state, mergedState)
  const captures = listCapturesNeedingImage(state, mergedState, files)
  const countCaptures = (exists, hasImage) =>
    captures.filter(
      ({ id }) => id in state.captures === exists && backup.imageEntries.has(id) === hasImage
    ).length

  const hasNewSettings = mergedState.appState !== state.appState
  const hasNewTuning = mergedState.tuning !== state.tuning
  const recoveredImageCount = countCaptures(true, true)
  const hasRecordChanges = Object.values(counts).some(
    ({ addedCount, updatedCount }) => addedCount + updatedCount > 0
  )
  return {
    counts,
    hasNewSettings,
    hasNewTuning,
    recoveredImageCount,
    missingImageCount: countCaptures(false, false),
    hasChanges: hasRecordChanges || hasNewSettings || hasNewTuning || recoveredImageCount > 0,
  }
}

/** Writes all the images or, after deleting those already written, rejects. */
async function writeImages(captures, { reader, backup, files, onProgress }) {
  const writtenFileUris = []
  try {
    for (const [index, { id, fileUri }] of captures.entries()) {
      await onProgress(index / captures.length)
      const bytes = readZipEntry(reader, backup.imageEntries.get(id))
      writtenFileUris.push(fileUri)
      files.writeCapture(fileUri.split('/').pop(), bytes)
    }
  } catch (cause) {
    for (const fileUri of writtenFileUris) files.deleteFile(fileUri)
    if (cause instanceof BackupError) throw cause
    throw new BackupError('writeFailed', 'Failed to write a capture file', { cause })
  }
}

/**
 * Writes the images, then merges the records. A rejection has changed nothing, except with the
 * code saveIncomplete: the records are then in memory, and are stored with the next change.
 * `onProgress(fraction)` is awaited between images, and cancels by throwing a BackupError.
 */
export async function restoreBackup({ store, services, reader, backup, onProgress }) {
  const { clock, files } = services
  // A pending deletion would otherwise remove a file that this restore writes.
  await store.getState().flushWrites()
  const state = store.getState()
  if (state.writeError) {
    throw new BackupError('writeFailed', 'Storage is not writable', { cause: state.writeError })
  }

  const mergedState = computeMergedState(state, backup.records, clock.getTimeZone())
  const captures = listCapturesNeedingImage(state, mergedState, files).filter(({ id }) =>
    backup.imageEntries.has(id)
  )
  await writeImages(captures, { reader, backup, files, onProgress })

  await state.mergeRecords(backup.records)
  const { writeError } = store.getState()
  if (writeError) {
    throw new BackupError('saveIncomplete', 'Failed to store the records', { cause: writeError })
  }
}
