import { fireEvent, screen } from '@testing-library/react-native'
import { strToU8 } from 'fflate'
import { buildBackupBytes, editManifest, readBackupBytes } from '../../tests/backups'
import {
  buildCapture,
  buildLog,
  buildReminder,
  CAPTURE_BYTES,
  LONDON,
  readStoredRecords,
} from '../../tests/records'
import { advanceTime, pressControl, renderSettings, setDeviceState } from '../../tests/renderApp'

const TASK_DURATION_MS = 100

const capture = buildCapture()
const log = buildLog({ notes: 'رأيناه', captureIds: [capture.id] })
const RECORDS = { logs: [log], captures: [capture] }

async function pressAndFinish(name) {
  await pressControl(name)
  await advanceTime(TASK_DURATION_MS)
}

async function chooseFile(services, bytes) {
  await setDeviceState(services, { pickedFile: bytes && { name: 'backup.zip', bytes } })
  await pressControl(/^Restore a backup/)
  await pressAndFinish('Choose file')
}

describe('backing up', () => {
  test('the section states the limits', async () => {
    await renderSettings()

    expect(screen.getByText(/up to 20,000 records and 2 GB/)).toBeOnTheScreen()
  })

  test('shares a zip file that holds the records', async () => {
    const { device } = await renderSettings(RECORDS)

    await pressAndFinish(/^Back up/)
    await pressControl('Save or share')

    const [{ uri, mimeType, bytes }] = device.getState().sharedItems
    expect(uri).toMatch(/moonrim-backup-2027-02-07\.zip$/)
    expect(mimeType).toBe('application/zip')
    expect((await readBackupBytes(bytes)).records).toMatchObject(RECORDS)
  })

  test('shows progress and keeps the screen awake while it runs', async () => {
    const { device } = await renderSettings(RECORDS)

    fireEvent.press(screen.getByRole('button', { name: /^Back up/ }))
    expect(screen.getByRole('progressbar', { name: 'Preparing your backup' })).toBeOnTheScreen()
    expect(device.getState().isKeepAwakeActive).toBe(true)

    await advanceTime(TASK_DURATION_MS)
    expect(device.getState().isKeepAwakeActive).toBe(false)
  })

  test('Cancel stops before any image is read', async () => {
    const { files } = await renderSettings(RECORDS)
    const readFile = jest.spyOn(files, 'readFile')

    fireEvent.press(screen.getByRole('button', { name: /^Back up/ }))
    await pressAndFinish('Cancel')

    expect(readFile).not.toHaveBeenCalled()
  })

  test('announces that the file is ready', async () => {
    const { device } = await renderSettings(RECORDS)

    await pressAndFinish(/^Back up/)

    expect(device.getState().announcements).toContain('Your backup is ready')
  })

  test('says so when the share sheet fails', async () => {
    await renderSettings({ device: { isSharingFailing: true } })
    await pressAndFinish(/^Back up/)

    await pressControl('Save or share')

    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen()
  })

  test('names a full disk as the cause', async () => {
    const services = await renderSettings(RECORDS)
    await setDeviceState(services, { isFileWriteFailing: true })

    await pressAndFinish(/^Back up/)

    expect(screen.getByText(/Free some space on the phone/)).toBeOnTheScreen()
  })
})

describe('restoring', () => {
  test('previews what it will add, and changes nothing until it is confirmed', async () => {
    const services = await renderSettings()

    await chooseFile(services, await buildBackupBytes(RECORDS))

    expect(screen.getByText(/Made on 7 February 2027/)).toBeOnTheScreen()
    expect(screen.getAllByText('1 new')).toHaveLength(2)
    expect(await readStoredRecords(services, 'logs')).toEqual([])
  })

  test('stores the records and the images', async () => {
    const services = await renderSettings({ places: [LONDON] })
    await chooseFile(services, await buildBackupBytes(RECORDS))

    await pressAndFinish('Restore')

    expect(screen.getByText('Backup restored')).toBeOnTheScreen()
    expect(await readStoredRecords(services, 'logs')).toEqual([log])
    expect([...services.files.readFile(capture.fileUri)]).toEqual([...CAPTURE_BYTES])
  })

  test('schedules the restored reminders', async () => {
    const reminder = buildReminder()
    const services = await renderSettings({ device: { permissions: { notifications: 'granted' } } })
    await chooseFile(services, await buildBackupBytes({ reminders: [reminder] }))

    await pressAndFinish('Restore')

    const { scheduledNotifications } = services.device.getState()
    expect(scheduledNotifications).toMatchObject([{ fireAt: reminder.fireAt }])
  })

  test('moves the notification of a reminder that the backup updates', async () => {
    const services = await renderSettings({
      device: { permissions: { notifications: 'granted' } },
      reminders: [buildReminder({ updatedAt: 1 })],
    })
    const fireAt = Date.parse('2027-02-07T18:04:00+03:00')
    const reminders = [buildReminder({ offsetMin: 10, fireAt, updatedAt: 2 })]
    await chooseFile(services, await buildBackupBytes({ reminders }))

    await pressAndFinish('Restore')

    expect(services.device.getState().scheduledNotifications).toMatchObject([{ fireAt }])
  })

  test('says when the phone already has everything', async () => {
    const services = await renderSettings(RECORDS)

    await chooseFile(services, await buildBackupBytes(RECORDS))

    expect(screen.getByText('Nothing to restore')).toBeOnTheScreen()
  })

  test('stays on the first step when the picker is cancelled', async () => {
    await chooseFile(await renderSettings(), null)

    expect(screen.getByRole('button', { name: 'Choose file' })).toBeEnabled()
  })

  test("deletes the picker's copy when the dialog closes", async () => {
    const services = await renderSettings()
    const deleteTemporaryFile = jest.spyOn(services.files, 'deleteTemporaryFile')
    await chooseFile(services, await buildBackupBytes(RECORDS))
    expect(deleteTemporaryFile).not.toHaveBeenCalled()

    await pressControl('Cancel')

    expect(deleteTemporaryFile).toHaveBeenCalledWith(expect.stringContaining('backup.zip'))
  })

  test.each([
    ['truncated', (bytes) => bytes.slice(0, -30), /its end is missing/],
    ['foreign', () => strToU8('date,place'), /not a Moonrim backup/],
    ['newer', (bytes) => editManifest(bytes, { format: 2 }), /newer version of Moonrim/],
    ['oversized', (bytes) => editManifest(bytes, { recordCount: 1e5 }), /more than 20,000 records/],
  ])('names the cause for a file that is %s', async (_, editBytes, expectedMessage) => {
    const services = await renderSettings()

    await chooseFile(services, editBytes(await buildBackupBytes(RECORDS)))

    expect(screen.getByText('Nothing was restored')).toBeOnTheScreen()
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  test('says that it is not finished when storage fails midway', async () => {
    const services = await renderSettings()
    await chooseFile(services, await buildBackupBytes(RECORDS))
    await setDeviceState(services, { isStorageFailing: true })

    await pressAndFinish('Restore')

    expect(screen.getByText('The restore is not finished')).toBeOnTheScreen()
  })
})
