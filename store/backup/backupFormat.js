// Constants and limits that writing and reading a backup share. docs/data.md describes the format.
import { getCaptureFileName } from '../records'

export const BACKUP_FORMAT = 1
export const BACKUP_MIME_TYPE = 'application/zip'
export const MANIFEST_NAME = 'moonrim-backup.json'

export const MAX_RECORD_COUNT = 20_000
export const MAX_UNPACKED_BYTES = 2e9
/** One entry is in memory at a time. */
export const MAX_ENTRY_BYTES = 64e6

/**
 * A refusal with a known cause. `code` is one of: foreign, truncated, damaged, unsupported,
 * newerFormat, tooLarge, entryTooLarge, tooManyRecords, writeFailed, saveIncomplete, cancelled.
 */
export class BackupError extends Error {
  constructor(code, message, options) {
    super(message, options)
    this.name = 'BackupError'
    this.code = code
  }
}

/** A native error has a `code` of its own, so any other error gives 'unknown'. */
export function getErrorCode(error) {
  return error instanceof BackupError ? error.code : 'unknown'
}

export function getImageEntryName(capture) {
  return `captures/${getCaptureFileName(capture.id)}`
}

export function checkRecordCount(recordCount) {
  if (recordCount > MAX_RECORD_COUNT) {
    throw new BackupError('tooManyRecords', `${recordCount} records exceed ${MAX_RECORD_COUNT}`)
  }
}

export function checkEntrySize(byteCount) {
  if (byteCount > MAX_ENTRY_BYTES) {
    throw new BackupError('entryTooLarge', `Entry of ${byteCount} bytes exceeds ${MAX_ENTRY_BYTES}`)
  }
}

export function checkUnpackedSize(byteCount) {
  if (byteCount > MAX_UNPACKED_BYTES) {
    throw new BackupError('tooLarge', `${byteCount} unpacked bytes exceed ${MAX_UNPACKED_BYTES}`)
  }
}

export function sumSizes(entries) {
  return entries.reduce((byteCount, entry) => byteCount + entry.size, 0)
}
