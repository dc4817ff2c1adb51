import {
  buildBackupBytes,
  createEmptyPhone,
  editJsonEntry,
  previewBackupBytes,
  restoreBackupBytes,
  rezip,
} from '../../tests/backups'
import { createTestStore } from '../../tests/createTestStore'
import {
  buildAppState,
  buildCapture,
  buildLog,
  CAPTURE_BYTES,
  LONDON,
  MAKKAH,
} from '../../tests/records'

const capture = buildCapture()
const captures = [capture, buildCapture({ id: 'capture-2' })]

describe('merging', () => {
  test.each([
    ['the backup', 200, 'From the backup'],
    ['the phone', 50, 'From the phone'],
    ['the phone on a tie', 100, 'From the phone'],
  ])('keeps the later record: %s', async (_, updatedAt, expectedNotes) => {
    const bytes = await buildBackupBytes({
      logs: [buildLog({ notes: 'From the backup', updatedAt })],
    })
    const phone = await createTestStore({
      logs: [buildLog({ notes: 'From the phone', updatedAt: 100 })],
    })

    await restoreBackupBytes(phone, bytes)

    expect((await phone.loadStateAfterRestart()).logs['log-1'].notes).toBe(expectedNotes)
  })

  test('keeps the records that only the phone has', async () => {
    const phone = await createTestStore({ logs: [buildLog({ id: 'log-2' })] })

    await restoreBackupBytes(phone, await buildBackupBytes({ logs: [buildLog()] }))

    expect(Object.keys(phone.store.getState().logs).sort()).toEqual(['log-1', 'log-2'])
  })

  test('brings the preferences to a newly onboarded phone and keeps its place', async () => {
    const bytes = await buildBackupBytes({
      appState: buildAppState({ observerName: 'Test observer' }),
    })
    const phone = await createEmptyPhone()
    const place = await phone.store.getState().activatePlace(LONDON)

    await restoreBackupBytes(phone, bytes)

    const { appState } = await phone.loadStateAfterRestart()
    expect(appState).toMatchObject({ observerName: 'Test observer', activePlaceId: place.id })
  })

  test('opens an empty app on today, not on the plan date of an old backup', async () => {
    const appState = buildAppState({ planDate: '2026-03-20', lastUsedAt: Date.parse('2026-03-20') })
    const phone = await createEmptyPhone()

    await restoreBackupBytes(phone, await buildBackupBytes({ appState }))

    expect(phone.store.getState().appState.planDate).toBe('2027-02-07')
  })

  test('keeps preferences that changed after the backup', async () => {
    const bytes = await buildBackupBytes({ appState: buildAppState({ hijriAdjust: 1 }) })
    const phone = await createTestStore()
    await phone.store.getState().updateSettings({ hijriAdjust: -1 })

    await restoreBackupBytes(phone, bytes)

    expect(phone.store.getState().appState.hijriAdjust).toBe(-1)
  })

  test('replaces an unreadable place without overwriting its value', async () => {
    const logs = [buildLog({ placeId: LONDON.id })]
    const bytes = await buildBackupBytes({ places: [MAKKAH, LONDON], logs })
    const phone = await createTestStore({ logs, rawEntries: { 'place:london': '{' } })

    await restoreBackupBytes(phone, bytes)

    expect((await phone.loadStateAfterRestart()).places[LONDON.id]).toEqual(LONDON)
    expect(phone.entries.get('place:london')).toBe('{')
  })

  test('brings back the lost image of an existing capture', async () => {
    const phone = await createTestStore({ captures: [capture] })
    phone.disk.clear()

    await restoreBackupBytes(phone, await buildBackupBytes({ captures: [capture] }))

    expect(phone.files.readFile(capture.fileUri)).toEqual(CAPTURE_BYTES)
  })
})

describe('file names', () => {
  test('an entry that no capture refers to is not written', async () => {
    const bytes = rezip(await buildBackupBytes({ captures: [capture] }), (entries) => [
      ...entries,
      ['captures/../../escape.jpg', CAPTURE_BYTES],
      ['/absolute.jpg', CAPTURE_BYTES],
    ])
    const phone = await createEmptyPhone()

    await restoreBackupBytes(phone, bytes)

    expect([...phone.disk.keys()]).toEqual(['file:///documents/captures/capture-1.jpg'])
  })

  test("a record cannot claim another capture's file", async () => {
    const bytes = editJsonEntry(
      await buildBackupBytes({ captures }),
      'records/captures-1.json',
      () => [buildCapture({ id: 'capture-2', fileUri: capture.fileUri })]
    )
    const phone = await createTestStore({ captures: [capture] })

    await restoreBackupBytes(phone, bytes)

    expect(phone.store.getState().captures['capture-2'].fileUri).toBe('captures/capture-2.jpg')
  })
})

describe('the preview', () => {
  test('counts added and updated records', async () => {
    const logs = [buildLog({ updatedAt: 2 }), buildLog({ id: 'log-2' }), buildLog({ id: 'log-3' })]
    const phone = await createTestStore({ logs: [buildLog({ updatedAt: 1 })] })

    const { counts } = await previewBackupBytes(phone, await buildBackupBytes({ logs }))

    expect(counts.logs).toEqual({ addedCount: 2, updatedCount: 1 })
    expect(counts.places).toEqual({ addedCount: 0, updatedCount: 0 })
  })

  test('counts the captures that come without an image', async () => {
    const bytes = rezip(await buildBackupBytes({ captures }), (entries) => entries.slice(0, -1))

    const preview = await previewBackupBytes(await createTestStore(), bytes)

    expect(preview.missingImageCount).toBe(1)
  })
})

describe('failures', () => {
  let bytes
  beforeAll(async () => {
    bytes = await buildBackupBytes({ captures, logs: [buildLog()] })
  })

  test('a disk that fills midway changes nothing', async () => {
    const phone = await createTestStore()
    const entriesBefore = new Map(phone.entries)
    const fillDisk = (fraction) => phone.device.setState({ isFileWriteFailing: fraction > 0 })

    await expect(restoreBackupBytes(phone, bytes, fillDisk)).rejects.toMatchObject({
      code: 'writeFailed',
    })

    expect(phone.disk.size).toBe(0)
    expect(phone.entries).toEqual(entriesBefore)
  })

  test('storage that is already failing stops the restore before it starts', async () => {
    const phone = await createTestStore()
    phone.device.setState({ isStorageFailing: true })
    await phone.store.getState().updateSettings({ use24h: true })

    await expect(restoreBackupBytes(phone, bytes)).rejects.toMatchObject({ code: 'writeFailed' })

    expect(phone.store.getState().logs).toEqual({})
  })

  test('storage that fails midway is reported, and a second restore completes', async () => {
    const phone = await createTestStore()
    phone.device.setState({ isStorageFailing: true })
    await expect(restoreBackupBytes(phone, bytes)).rejects.toMatchObject({ code: 'saveIncomplete' })
    phone.device.setState({ isStorageFailing: false })

    await restoreBackupBytes(phone, bytes)

    expect(Object.keys((await phone.loadStateAfterRestart()).logs)).toEqual(['log-1'])
  })
})
