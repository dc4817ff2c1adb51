// Helpers that write, edit and restore backups. `phone` is the result of `createTestStore`.
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate'
import { readAllBytes } from '../dev/fakes/files'
import { MANIFEST_NAME } from '../store/backup/backupFormat'
import { readBackup } from '../store/backup/readBackup'
import { previewRestore, restoreBackup } from '../store/backup/restoreBackup'
import { writeBackup } from '../store/backup/writeBackup'
import { createTestStore } from './createTestStore'

const ignoreProgress = () => {}

export function createEmptyPhone() {
  return createTestStore({ appState: null, places: [] })
}

export function createBytesReader(bytes) {
  return { size: bytes.length, read: (offset, length) => bytes.slice(offset, offset + length) }
}

export async function writeBackupBytes({ store, services }, onProgress = ignoreProgress) {
  return readAllBytes(services.files, await writeBackup(store.getState(), services, onProgress))
}

export async function buildBackupBytes(records) {
  return writeBackupBytes(await createTestStore(records))
}

export function readBackupBytes(bytes, onProgress = ignoreProgress) {
  return readBackup(createBytesReader(bytes), onProgress)
}

export async function previewBackupBytes({ store, services }, bytes) {
  return previewRestore(store.getState(), await readBackupBytes(bytes), services)
}

export async function restoreBackupBytes({ store, services }, bytes, onProgress = ignoreProgress) {
  const backup = await readBackupBytes(bytes)
  await restoreBackup({ store, services, reader: createBytesReader(bytes), backup, onProgress })
}

/** Unzips, maps the `[name, bytes]` entries with `editEntries`, and zips again. */
export function rezip(bytes, editEntries) {
  return zipSync(Object.fromEntries(editEntries(Object.entries(unzipSync(bytes)))))
}

export function editJsonEntry(bytes, entryName, editValue) {
  const editEntry = (content) => strToU8(JSON.stringify(editValue(JSON.parse(strFromU8(content)))))
  return rezip(bytes, (entries) =>
    entries.map(([name, content]) => [name, name === entryName ? editEntry(content) : content])
  )
}

export function editManifest(bytes, changes) {
  return editJsonEntry(bytes, MANIFEST_NAME, (manifest) => ({ ...manifest, ...changes }))
}
