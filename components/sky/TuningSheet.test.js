import { screen } from '@testing-library/react-native'
import { buildTuning } from '../../tests/records'
import { pressControl } from '../../tests/renderApp'
import { aimAtBody, closeSheetWith, renderSky, turnCameraOn } from '../../tests/skyActions'

const AFTERNOON_MS = Date.parse('2027-02-07T17:00+03:00')

async function renderSheet(options) {
  const services = await renderSky(options)
  await pressControl('Tuning')
  return services
}

function listSliderTexts() {
  return ['Azimuth offset', 'Pitch offset', 'Field of view'].map(
    (label) => screen.getByLabelText(label).props.accessibilityValue.text
  )
}

test('a change previews in the feedback before it is saved', async () => {
  const services = await renderSheet()
  await aimAtBody(services, 'Moon', { upDeg: -2.3 })
  expect(screen.queryByText('Aligned')).toBeNull()

  await pressControl('Increase Pitch offset')

  expect(screen.getByText('Aligned')).toBeOnTheScreen()
})

test('closing without saving restores the stored values', async () => {
  await renderSheet({ tuning: buildTuning({ azOffsetDeg: -4 }) })
  await pressControl('Decrease Azimuth offset')
  await turnCameraOn()

  await closeSheetWith('Close')
  await pressControl('Tuning')

  expect(listSliderTexts()).toEqual(['−4°', '0°', '60°'])
  expect(screen.queryByTestId('camera-preview')).toBeNull()
})

test('Reset restores the default angles', async () => {
  await renderSheet({ tuning: buildTuning({ azOffsetDeg: 12, pitchOffsetDeg: -3, fovDeg: 72 }) })

  await pressControl('Reset')

  expect(listSliderTexts()).toEqual(['0°', '0°', '60°'])
})

test('the camera permission is requested by the toggle, not before', async () => {
  const { device } = await renderSheet()
  expect(device.getState().permissionPrompts).toEqual([])

  await turnCameraOn()

  expect(device.getState().permissionPrompts).toEqual(['camera'])
  expect(screen.getByTestId('camera-preview')).toBeOnTheScreen()
})

test('a refused camera offers the system settings', async () => {
  const { device } = await renderSheet({ device: { permissionAnswers: { camera: 'denied' } } })

  await turnCameraOn()
  await pressControl('Open settings')

  expect(device.getState().openedSettings).toEqual(['app'])
})

describe('calibration', () => {
  test.each(['Sun', 'Moon'])('the %s at the time of the clock sets both offsets', async (body) => {
    const services = await renderSheet({
      device: { nowMs: AFTERNOON_MS },
      appState: { planDate: '2027-03-09' },
      tuning: buildTuning({ azOffsetDeg: 20 }),
    })
    await pressControl('Calibrate')
    await aimAtBody(services, body, { timeMs: AFTERNOON_MS, rightDeg: 8, upDeg: -3 })

    await pressControl(`It’s on the ${body}`)

    expect(listSliderTexts()).toEqual(['−8°', '+3°', '60°'])
  })

  test.each([
    [{ rightDeg: 45 }, /the compass is 45\.0° off, and the limit is 30°/],
    [{ upDeg: 20 }, /the tilt is 20\.0° off, and the limit is 15°/],
  ])('an error of %j is refused with the reason', async (offsets, reason) => {
    const services = await renderSheet({ device: { nowMs: AFTERNOON_MS } })
    await pressControl('Calibrate')
    await aimAtBody(services, 'Sun', { timeMs: AFTERNOON_MS, ...offsets })

    await pressControl('It’s on the Sun')
    expect(screen.getByText(reason)).toBeOnTheScreen()
    await pressControl('Back')

    expect(listSliderTexts()).toEqual(['0°', '0°', '60°'])
  })

  test('the Sun is offered only with its warning', async () => {
    await renderSheet({ device: { nowMs: AFTERNOON_MS } })

    await pressControl('Calibrate')

    expect(screen.getByText(/never the Sun itself/)).toBeOnTheScreen()
  })

  test('without the camera picture no target is offered', async () => {
    await renderSheet({ device: { permissions: { camera: 'denied' } } })

    await pressControl('Calibrate')

    expect(screen.getByText('Calibration needs the camera picture.')).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: /It’s on/ })).toBeNull()
  })

  test('with both bodies down it says so and asks for no camera', async () => {
    const { device } = await renderSheet({
      device: { nowMs: Date.parse('2027-02-07T22:00+03:00') },
    })

    await pressControl('Calibrate')

    expect(screen.getByText(/needs the Sun or the Moon above the horizon/)).toBeOnTheScreen()
    expect(device.getState().permissionPrompts).toEqual([])
  })
})
