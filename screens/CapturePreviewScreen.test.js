import { fireEvent, screen } from '@testing-library/react-native'
import { MAKKAH, readStoredRecords } from '../tests/records'
import {
  advanceTime,
  openTab,
  pressButtonTwice,
  pressControl,
  setDeviceState,
} from '../tests/renderApp'
import { CAMERA_ON, renderSky } from '../tests/skyActions'

const JPEG_SIGNATURE = [0xff, 0xd8]

function readStoredCaptures(services) {
  return readStoredRecords(services, 'captures')
}

async function renderPreview(options) {
  const services = await renderSky(options)
  await pressControl('Capture')
  return services
}

test('a capture of the best time is stored as a preview', async () => {
  const services = await renderPreview()

  expect(await readStoredCaptures(services)).toMatchObject([
    {
      placeId: MAKKAH.id,
      isPreview: true,
      category: 'B',
      moonAltDeg: expect.closeTo(4.8, 1),
      moonAzDeg: expect.closeTo(256, 0),
    },
  ])
})

test('a live capture takes the time and the category of the clock, not of the plan date', async () => {
  const nowMs = Date.parse('2027-02-07T18:30+03:00')
  const services = await renderSky({ device: { nowMs }, appState: { planDate: '2027-02-10' } })

  await pressControl('Now')
  await pressControl('Capture')

  expect(await readStoredCaptures(services)).toMatchObject([
    { timeMs: nowMs, isPreview: false, category: 'B' },
  ])
})

test('the compass plot can be captured', async () => {
  await renderPreview({ device: { isMotionAvailable: false } })

  expect(screen.getByLabelText(/^Sky capture with the Moon/)).toBeOnTheScreen()
})

test('a double tap stores one capture', async () => {
  const services = await renderSky(CAMERA_ON)

  await pressButtonTwice('Capture')

  expect(await readStoredCaptures(services)).toHaveLength(1)
})

test.each([
  ['isCameraCaptureFailing', /could not take the picture/],
  ['isFileWriteFailing', /capture could not be saved/],
])('%s gives a message and leaves no record', async (failure, message) => {
  const services = await renderSky(CAMERA_ON)
  await setDeviceState(services, { [failure]: true })

  await pressControl('Capture')

  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(await readStoredCaptures(services)).toEqual([])
})

test('a camera request that never settles times out', async () => {
  const services = await renderSky(CAMERA_ON)
  screen.UNSAFE_getByType(services.camera.Preview).props.ref.current.takePicture = () =>
    new Promise(() => {})

  await pressControl('Capture')
  await advanceTime(8000)

  expect(screen.getByText(/could not take the picture/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Capture' })).toBeEnabled()
})

test('a capture that completes after a change of tab is stored and opens no preview', async () => {
  const services = await renderSky(CAMERA_ON)

  fireEvent.press(screen.getByRole('button', { name: 'Capture' }))
  await openTab('Plan')

  expect(await readStoredCaptures(services)).toHaveLength(1)
  expect(screen.queryByRole('button', { name: 'Save to Photos' })).toBeNull()
})

test('Save to Photos asks for permission and marks the capture', async () => {
  const services = await renderPreview()

  await pressControl('Save to Photos')

  expect(services.device.getState().savedPhotos).toHaveLength(1)
  expect(await readStoredCaptures(services)).toMatchObject([{ savedToPhotos: true }])
})

test('a failed save to Photos gives a message and does not mark the capture', async () => {
  const services = await renderPreview({ device: { isPhotoSaveFailing: true } })

  await pressControl('Save to Photos')

  expect(screen.getByText(/could not be saved to Photos/)).toBeOnTheScreen()
  expect(await readStoredCaptures(services)).toMatchObject([{ savedToPhotos: false }])
})

test('with Photos denied a toast explains, and sharing still works', async () => {
  const { device } = await renderPreview({ device: { permissions: { photos: 'denied' } } })

  await pressControl('Save to Photos')
  expect(screen.getByText(/Photo access is off/)).toBeOnTheScreen()
  await pressControl('Share')

  const [{ mimeType, bytes }] = device.getState().sharedItems
  expect([mimeType, ...bytes.slice(0, 2)]).toEqual(['image/jpeg', ...JPEG_SIGNATURE])
})

test('a capture whose file is missing offers no action', async () => {
  const services = await renderSky()
  services.files.hasFile = () => false

  await pressControl('Capture')

  expect(screen.getByText('This picture is no longer on the phone')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull()
})
