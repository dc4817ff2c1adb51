import { unzipSync } from 'fflate'
import { buildBackupBytes, readBackupBytes, writeBackupBytes } from '../../tests/backups'
import { createTestStore } from '../../tests/createTestStore'
import { buildCapture, buildLog, CAPTURE_BYTES, LONDON, MAKKAH } from '../../tests/records'

const buildLogs = (length) => Array.from({ length }, (_, index) => buildLog({ id: `log-${index}` }))
const buildCaptures = (length) =>
  Array.from({ length }, (_, index) => buildCapture({ id: `capture-${index}` }))
const listZipFiles = (disk) => [...disk.keys()].filter((uri) => uri.endsWith('.zip'))

test('writes an ordinary zip file', async () => {
  const entries = unzipSync(await buildBackupBytes({ captures: [buildCapture()] }))

  expect(Object.keys(entries)).toEqual([
    'moonrim-backup.json',
    'records/places-1.json',
    'records/captures-1.json',
    'captures/capture-1.jpg',
  ])
  expect(entries['captures/capture-1.jpg']).toEqual(CAPTURE_BYTES)
})

test('keeps the record of a capture whose file is missing', async () => {
  const phone = await createTestStore({ captures: [buildCapture()] })
  phone.disk.clear()

  const { records, imageEntries } = await readBackupBytes(await writeBackupBytes(phone))

  expect(records.captures).toEqual([buildCapture()])
  expect(imageEntries.size).toBe(0)
})

test('keeps a log whose place is missing, and invents no place', async () => {
  const log = buildLog({ placeId: LONDON.id })

  const { records } = await readBackupBytes(await buildBackupBytes({ logs: [log] }))

  expect(records).toMatchObject({ logs: [log], places: [MAKKAH] })
})

test('writes each image before it reads the next', async () => {
  const phone = await createTestStore({ captures: buildCaptures(2) })
  const events = []
  phone.files.readFile = () => {
    events.push('read')
    return new Uint8Array(10_000)
  }
  phone.files.createTemporaryWriter = () => ({
    uri: phone.files.writeTemporaryFile('backup.zip', ''),
    write: (bytes) => bytes.length >= 10_000 && events.push('write'),
    close() {},
  })

  await writeBackupBytes(phone)

  expect(events).toEqual(['read', 'write', 'read', 'write'])
})

test('writes 20,000 records in a form that restore accepts', async () => {
  const { records } = await readBackupBytes(await buildBackupBytes({ logs: buildLogs(19_999) }))

  expect(records.logs).toHaveLength(19_999)
})

test('refuses 20,001 records', async () => {
  await expect(buildBackupBytes({ logs: buildLogs(20_000) })).rejects.toMatchObject({
    code: 'tooManyRecords',
  })
})

test.each([
  ['over 2 GB of images', 40, 51e6, 'tooLarge'],
  ['an image over 64 MB', 1, 65e6, 'entryTooLarge'],
])('refuses %s before it creates a file', async (_, captureCount, imageBytes, code) => {
  const phone = await createTestStore({ captures: buildCaptures(captureCount) })
  phone.files.getFileSize = () => imageBytes

  await expect(writeBackupBytes(phone)).rejects.toMatchObject({ code })
  expect(listZipFiles(phone.disk)).toEqual([])
})

test('leaves no file when the disk fills midway', async () => {
  const phone = await createTestStore({ captures: buildCaptures(4) })
  const fillDisk = (fraction) => phone.device.setState({ isFileWriteFailing: fraction > 0.5 })

  await expect(writeBackupBytes(phone, fillDisk)).rejects.toMatchObject({ code: 'writeFailed' })
  expect(listZipFiles(phone.disk)).toEqual([])
})
