import { createTestStore } from '../../tests/createTestStore'
import {
  buildCapture,
  buildLog,
  CAPTURE_BYTES,
  CRESCENT_TIME_MS,
  MAKKAH,
} from '../../tests/records'

const CAPTURE_FIELDS = {
  placeId: MAKKAH.id,
  timeMs: CRESCENT_TIME_MS,
  isPreview: false,
  moonAltDeg: 5,
  moonAzDeg: 255,
  category: 'B',
}

test('addCapture stores the record and its file under a relative URI', async () => {
  const { store, files, loadStateAfterRestart } = await createTestStore()

  const { id } = await store.getState().addCapture(CAPTURE_BYTES, CAPTURE_FIELDS)

  const capture = (await loadStateAfterRestart()).captures[id]
  expect(capture).toMatchObject({ ...CAPTURE_FIELDS, fileUri: `captures/${id}.jpg` })
  expect(files.readFile(capture.fileUri)).toEqual(CAPTURE_BYTES)
})

test('addCapture leaves no record when the file cannot be written', async () => {
  const { store, device } = await createTestStore()
  device.setState({ isFileWriteFailing: true })

  await expect(store.getState().addCapture(CAPTURE_BYTES, CAPTURE_FIELDS)).rejects.toThrow()
  expect(store.getState().captures).toEqual({})
})

test('markCaptureSaved persists', async () => {
  const { store, loadStateAfterRestart } = await createTestStore({ captures: [buildCapture()] })

  await store.getState().markCaptureSaved('capture-1')

  expect((await loadStateAfterRestart()).captures['capture-1'].savedToPhotos).toBe(true)
})

test('deleteCapture detaches the capture from its logs', async () => {
  const { store, loadStateAfterRestart } = await createTestStore({
    captures: [buildCapture(), buildCapture({ id: 'capture-2' })],
    logs: [buildLog({ captureIds: ['capture-1', 'capture-2'] })],
  })

  await store.getState().deleteCapture('capture-1')

  expect((await loadStateAfterRestart()).logs['log-1'].captureIds).toEqual(['capture-2'])
})
