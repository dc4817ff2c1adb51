import { strToU8, Zip, ZipPassThrough } from 'fflate'
import { getLocalDate } from '../../utils/localTime'
import { COLLECTIONS } from '../initialState'
import { selectStoredRecords } from '../selectors'
import {
  BACKUP_FORMAT,
  BackupError,
  checkEntrySize,
  checkRecordCount,
  checkUnpackedSize,
  getImageEntryName,
  MANIFEST_NAME,
  sumSizes,
} from './backupFormat'

const RECORDS_PER_FILE = 250

function listRecordFiles(state) {
  return COLLECTIONS.flatMap((kind) => {
    const records = selectStoredRecords(state, kind)
    return Array.from({ length: Math.ceil(records.length / RECORDS_PER_FILE) }, (_, index) => ({
      kind,
      name: `records/${kind}-${index + 1}.json`,
      records: records.slice(index * RECORDS_PER_FILE, (index + 1) * RECORDS_PER_FILE),
    }))
  })
}

/** A capture whose file is missing keeps its record and has no image. */
function listImages(state, files) {
  return Object.values(state.captures)
    .filter(({ fileUri }) => files.hasFile(fileUri))
    .map((capture) => ({ capture, size: files.getFileSize(capture.fileUri) }))
}

/** Returns `[{ name, getBytes }]`. Throws when the records or the images exceed a limit. */
function listEntries(state, { clock, files }) {
  const recordFiles = listRecordFiles(state)
  const recordCount = recordFiles.reduce((count, { records }) => count + records.length, 0)
  checkRecordCount(recordCount)
  const images = listImages(state, files)
  for (const { size } of images) checkEntrySize(size)
  checkUnpackedSize(sumSizes(images))

  const manifest = {
    format: BACKUP_FORMAT,
    createdAt: clock.now(),
    recordCount,
    recordFiles: recordFiles.map(({ kind, name }) => ({ kind, name })),
    appState: state.appState,
    tuning: state.tuning,
  }
  const createJsonEntry = (name, value) => ({
    name,
    getBytes: () => strToU8(JSON.stringify(value)),
  })
  return [
    createJsonEntry(MANIFEST_NAME, manifest),
    ...recordFiles.map(({ name, records }) => createJsonEntry(name, records)),
    ...images.map(({ capture }) => ({
      name: getImageEntryName(capture),
      getBytes: () => files.readFile(capture.fileUri),
    })),
  ]
}

/** Nothing is compressed: JPEG data does not shrink, and deflating the records is slow. */
async function writeEntries(entries, writer, onProgress) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error
    writer.write(bytes)
  })
  let unpackedBytes = 0
  for (const [index, { name, getBytes }] of entries.entries()) {
    await onProgress(index / entries.length)
    const bytes = getBytes()
    unpackedBytes += bytes.length
    checkEntrySize(bytes.length)
    checkUnpackedSize(unpackedBytes)
    const entry = new ZipPassThrough(name)
    zip.add(entry)
    entry.push(bytes, true)
  }
  zip.end()
}

/**
 * Writes `state` and its images to a temporary zip file, and resolves to its URI.
 * `onProgress(fraction)` is awaited between entries, and cancels by throwing a BackupError.
 * Rejects with a BackupError, leaving no file.
 */
export async function writeBackup(state, services, onProgress) {
  const { clock, files } = services
  const entries = listEntries(state, services)
  const date = getLocalDate(clock.now(), clock.getTimeZone())
  let writer
  try {
    writer = files.createTemporaryWriter(`moonrim-backup-${date}.zip`)
    await writeEntries(entries, writer, onProgress).finally(() => writer.close())
    return writer.uri
  } catch (cause) {
    if (writer) files.deleteTemporaryFile(writer.uri)
    if (cause instanceof BackupError) throw cause
    throw new BackupError('writeFailed', 'Failed to write the backup file', { cause })
  }
}
