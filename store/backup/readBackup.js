import { strFromU8 } from 'fflate'
import { resolveTimeZone } from '../../utils/timeZones'
import { COLLECTIONS, SINGLETONS } from '../initialState'
import { findInvalidField, isInstant } from '../recordShapes'
import {
  BACKUP_FORMAT,
  BackupError,
  checkRecordCount,
  checkUnpackedSize,
  getImageEntryName,
  MANIFEST_NAME,
  sumSizes,
} from './backupFormat'
import { listZipEntries, locateZipEntry, readVerifiedZipEntry } from './zipReader'

/** Maps names relative to the manifest, which zipping a directory moves down a level, to entries. */
function indexEntries(entries) {
  const manifests = entries.filter(({ name }) => name.split('/').pop() === MANIFEST_NAME)
  if (manifests.length !== 1) {
    throw new BackupError('foreign', `Expected 1 ${MANIFEST_NAME}, found ${manifests.length}`)
  }
  const root = manifests[0].name.slice(0, -MANIFEST_NAME.length)
  return new Map(
    entries
      .filter(({ name }) => name.startsWith(root))
      .map((entry) => [entry.name.slice(root.length), entry])
  )
}

function readJson(reader, entriesByName, name) {
  if (!entriesByName.has(name)) throw new BackupError('damaged', `Entry "${name}" is missing`)
  const bytes = readVerifiedZipEntry(reader, entriesByName.get(name))
  try {
    // Decoding drops a byte order mark.
    return JSON.parse(strFromU8(bytes))
  } catch (cause) {
    throw new BackupError('damaged', `Entry "${name}" is not JSON`, { cause })
  }
}

function checkRecord(kind, record) {
  const field = findInvalidField(kind, record)
  if (field) throw new BackupError('damaged', `${kind}.${field} is invalid in record ${record?.id}`)
}

/** The phone that wrote the backup may know a newer id for a zone than this one does. */
function adaptTimeZone(place) {
  if (typeof place?.timeZone !== 'string') return place
  return { ...place, timeZone: resolveTimeZone(place.timeZone, place.lon) }
}

function readRecords(reader, entriesByName, { kind, name }) {
  const values = readJson(reader, entriesByName, name)
  if (!Array.isArray(values)) throw new BackupError('damaged', `Entry "${name}" is not an array`)
  return kind === 'places' ? values.map(adaptTimeZone) : values
}

function checkManifest(manifest) {
  if (manifest?.format > BACKUP_FORMAT) {
    throw new BackupError('newerFormat', `Format ${manifest.format} is above ${BACKUP_FORMAT}`)
  }
  const isValid =
    manifest?.format === BACKUP_FORMAT &&
    isInstant(manifest.createdAt) &&
    Array.isArray(manifest.recordFiles) &&
    manifest.recordFiles.every((file) => COLLECTIONS.includes(file?.kind))
  if (!isValid) throw new BackupError('damaged', `${MANIFEST_NAME} is invalid`)
  checkRecordCount(manifest.recordCount)
  for (const kind of SINGLETONS) checkRecord(kind, manifest[kind])
}

/**
 * Reads and verifies a whole backup, and changes nothing. Resolves to `{ createdAt, records,
 * imageEntries }`: `records` has `appState`, `tuning` and an array per collection, and
 * `imageEntries` maps a capture id to its zip entry. Rejects with a BackupError.
 * `onProgress(fraction)` is awaited between entries.
 */
export async function readBackup(reader, onProgress) {
  const entries = listZipEntries(reader)
  const entriesByName = indexEntries(entries)
  const manifest = readJson(reader, entriesByName, MANIFEST_NAME)
  checkManifest(manifest)
  const totalBytes = sumSizes([...entriesByName.values()])
  checkUnpackedSize(totalBytes)

  let verifiedBytes = entriesByName.get(MANIFEST_NAME).size
  function reportEntry(entry) {
    verifiedBytes += entry.size
    return onProgress(verifiedBytes / totalBytes)
  }

  const records = { appState: manifest.appState, tuning: manifest.tuning }
  for (const kind of COLLECTIONS) records[kind] = []
  let recordCount = 0
  for (const { kind, name } of manifest.recordFiles) {
    const fileRecords = readRecords(reader, entriesByName, { kind, name })
    recordCount += fileRecords.length
    checkRecordCount(recordCount)
    for (const record of fileRecords) checkRecord(kind, record)
    records[kind].push(...fileRecords)
    await reportEntry(entriesByName.get(name))
  }

  const imageEntries = new Map()
  for (const capture of records.captures) {
    const entry = entriesByName.get(getImageEntryName(capture))
    if (!entry) continue
    readVerifiedZipEntry(reader, entry)
    imageEntries.set(capture.id, entry)
    await reportEntry(entry)
  }

  // A damaged name in the central directory must not pass for an image that was never backed up.
  if (imageEntries.size < records.captures.length) {
    for (const entry of entries) locateZipEntry(reader, entry)
  }
  return { createdAt: manifest.createdAt, records, imageEntries }
}
