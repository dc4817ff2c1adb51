import { screen } from '@testing-library/react-native'
import * as positions from '../astronomy/positions'
import { CAPE_TOWN, TROMSO } from '../tests/records'
import { advanceTime, openTab, pressControl, renderApp, setDeviceState } from '../tests/renderApp'
import { aimAtBody, aimPhone, CAMERA_ON, moveSlider, renderSky } from '../tests/skyActions'
import { computeApparentPosition } from '../tests/skyReference'
import * as declination from '../utils/sky/declination'

const parseTime = (time) => Date.parse(`2027-02-07T${time}+03:00`)
const SUN_WARNING = /Never point binoculars/

function expectShownTime(mode, text) {
  expect(screen.getByText(mode)).toBeOnTheScreen()
  expect(screen.getByLabelText('Time shown')).toHaveAccessibilityValue({ text })
}

describe('time', () => {
  test.each([
    ['17:00', 'Preview · Best time', '18:34'],
    ['18:20', 'Live', '18:20'],
  ])('from the tab at %s it shows "%s"', async (time, mode, shownTime) => {
    await renderApp({ device: { nowMs: parseTime(time) } })

    await openTab('Sky')

    expectShownTime(mode, shownTime)
  })

  test('"Align in Sky" goes to the best time on each press, with the clock in the range too', async () => {
    await renderSky({ device: { nowMs: parseTime('18:20') } })
    await moveSlider('Time shown', 10)

    await openTab('Plan')
    await pressControl('Align in Sky')

    expectShownTime('Preview · Best time', '18:34')
  })

  test('the tab follows the clock after an earlier "Align in Sky"', async () => {
    await renderSky({ device: { nowMs: parseTime('18:20') } })

    await openTab('Plan')
    await openTab('Sky')

    expectShownTime('Live', '18:20')
  })

  test('"Now" follows the clock outside the range', async () => {
    const services = await renderSky()

    await pressControl('Now')
    await setDeviceState(services, { nowMs: parseTime('17:05:50') })
    await advanceTime(1000)

    expectShownTime('Live', '17:05')
  })

  test('"Now" on another day than the plan date names the date of the slider', async () => {
    await renderSky({ appState: { planDate: '2027-02-08' } })

    await pressControl('Now')

    expect(screen.getByText('Mon 8 Feb · Sunset 18:15')).toBeOnTheScreen()
  })

  test('the live view survives a resume after midnight', async () => {
    const services = await renderSky({ device: { nowMs: parseTime('23:50') } })
    await pressControl('Now')
    await setDeviceState(services, {
      isForeground: false,
      nowMs: Date.parse('2027-02-08T00:10+03:00'),
    })

    await setDeviceState(services, { isForeground: true })

    expectShownTime('Live', '00:10')
  })

  test('a return from the Log Editor keeps the previewed time', async () => {
    await renderSky()
    await moveSlider('Time shown', 60)

    await pressControl('Log this')
    await pressControl('Back')

    expectShownTime('Preview', '18:44')
  })

  test('an evening without a best time starts at sunset', async () => {
    await renderSky({ appState: { planDate: '2027-02-05' } })

    expectShownTime('Preview · Sunset', '18:13')
  })

  test('a polar day spans 15:00 to 24:00', async () => {
    await renderApp({ places: [TROMSO], appState: { planDate: '2027-06-21' } })

    await openTab('Sky')

    expect(screen.getByLabelText('Time shown')).toHaveProp('maximumValue', 540)
  })

  test('"Log this" takes the clock, not the previewed time', async () => {
    await renderSky({ device: { nowMs: parseTime('18:21') } })

    await pressControl('Log this')

    expect(screen.getByRole('button', { name: /^Time, 18:21/ })).toBeOnTheScreen()
  })
})

describe('feedback', () => {
  test.each([
    [{ rightDeg: -5, upDeg: 2 }, 'Close, 5° right, 2° down'],
    [{ rightDeg: 170 }, 'Turn left, 170° left'],
  ])('an aim of %j from the Moon reads "%s"', async (offsets, sentence) => {
    const services = await renderSky()

    await aimAtBody(services, 'Moon', offsets)

    expect(screen.getByLabelText(sentence)).toBeOnTheScreen()
  })

  test('"Aligned" in a preview gives the time of that position', async () => {
    const services = await renderSky()

    await aimAtBody(services, 'Moon')

    expect(screen.getByLabelText('Aligned, The Moon at 18:34')).toBeOnTheScreen()
  })

  test('"Aligned" in the live view says that the Moon is there', async () => {
    const services = await renderSky({ device: { nowMs: parseTime('18:34') } })
    await pressControl('Now')

    await aimAtBody(services, 'Moon')

    expect(screen.getByLabelText('Aligned, The Moon is inside the ring')).toBeOnTheScreen()
  })

  test('headings in Cape Town are true, 27° from magnetic', async () => {
    const nowMs = Date.parse('2027-02-07T20:00+02:00')
    const services = await renderSky({ places: [CAPE_TOWN], device: { nowMs } })
    const moon = computeApparentPosition('Moon', CAPE_TOWN, nowMs)

    await aimPhone(services, { ...moon, azimuthDeg: moon.azimuthDeg + 26.8 })

    expect(screen.getByText('Aligned')).toBeOnTheScreen()
  })

  test('the declination is that of the clock, not of the plan date', async () => {
    const nowMs = Date.parse('2029-12-01T00:00Z')
    const declinationSpy = jest.spyOn(declination, 'computeDeclinationDeg')

    await renderSky({
      places: [CAPE_TOWN],
      device: { nowMs },
      appState: { planDate: '2025-01-01' },
    })

    expect(declinationSpy).toHaveBeenLastCalledWith(CAPE_TOWN, nowMs)
  })

  test('sensor samples evaluate no ephemeris series', async () => {
    const services = await renderSky()
    const spies = ['computeSunPosition', 'computeMoonPosition'].map((name) =>
      jest.spyOn(positions, name)
    )

    await aimAtBody(services, 'Moon')
    expect(spies.map((spy) => spy.mock.calls.length)).toEqual([0, 0])

    await moveSlider('Time shown', 10)
    expect(spies[0]).toHaveBeenCalled()
  })

  test('it says when the Moon is below the horizon', async () => {
    await renderSky()

    await moveSlider('Time shown', 85)

    expect(screen.getByText('The Moon is below the horizon')).toBeOnTheScreen()
  })

  test.each([
    ['oscillates at the limit', 2.4, 1],
    ['leaves and returns', 6, 2],
  ])('an aim that %s gives the expected haptic taps', async (_, upDeg, tapCount) => {
    const services = await renderSky()

    await aimAtBody(services, 'Moon')
    await aimAtBody(services, 'Moon', { upDeg })
    await aimAtBody(services, 'Moon')

    expect(services.device.getState().hapticTapCount).toBe(tapCount)
  })

  test('a screen reader hears the latest of several quick changes, once', async () => {
    const services = await renderSky()

    await aimAtBody(services, 'Moon', { rightDeg: 90 })
    await aimAtBody(services, 'Moon', { rightDeg: -40 })
    await advanceTime(10_000)

    expect(services.device.getState().announcements).toEqual(['Turn right, 40° right'])
  })
})

describe('Sun warning', () => {
  test('it shows in a preview of dusk while the real Sun is up', async () => {
    await renderSky({ device: { nowMs: parseTime('17:00') } })

    expect(screen.getByText(SUN_WARNING)).toBeOnTheScreen()
  })

  test('after dark it shows only in a preview of daylight', async () => {
    await renderSky({ device: { nowMs: parseTime('21:00') } })
    expect(screen.queryByText(SUN_WARNING)).toBeNull()

    await moveSlider('Time shown', 0)

    expect(screen.getByText(SUN_WARNING)).toBeOnTheScreen()
  })
})

describe('without motion', () => {
  test('the compass plot gives the magnetic bearing', async () => {
    // The Moon is at 259.6° true, and the declination is −26.9°.
    await renderSky({ places: [CAPE_TOWN], device: { isMotionAvailable: false } })

    expect(screen.getByText('Motion unavailable')).toBeOnTheScreen()
    expect(screen.getByRole('img', { name: /286° on a magnetic compass/ })).toBeOnTheScreen()
  })

  test('a sensor counts as unavailable until its first sample', async () => {
    const services = await renderSky({ device: { isMotionSilent: true } })
    await advanceTime(3000)
    expect(screen.getByText('Motion unavailable')).toBeOnTheScreen()

    await setDeviceState(services, { isMotionSilent: false })
    await aimAtBody(services, 'Moon')

    expect(screen.getByText('Aligned')).toBeOnTheScreen()
  })
})

describe('sensor, camera and keep-awake', () => {
  function getResourceStates({ device }) {
    const { motionListenerCount, isKeepAwakeActive } = device.getState()
    const preview = screen.queryByTestId('camera-preview', { includeHiddenElements: true })
    return [motionListenerCount > 0, preview !== null, isKeepAwakeActive]
  }

  test('they stop on another tab', async () => {
    const services = await renderSky(CAMERA_ON)
    expect(getResourceStates(services)).toEqual([true, true, true])

    await openTab('Plan')

    expect(getResourceStates(services)).toEqual([false, false, false])
  })

  test('they stop in the background and resume in the foreground', async () => {
    const services = await renderSky(CAMERA_ON)

    await setDeviceState(services, { isForeground: false })
    expect(getResourceStates(services)).toEqual([false, false, false])
    await setDeviceState(services, { isForeground: true })

    expect(getResourceStates(services)).toEqual([true, true, true])
  })

  test('a camera that fails to start gives a message and the gradient', async () => {
    await renderSky({ ...CAMERA_ON, device: { ...CAMERA_ON.device, isCameraMountFailing: true } })

    expect(screen.getByText(/The camera could not start/)).toBeOnTheScreen()
    expect(screen.getByTestId('sky-gradient')).toBeOnTheScreen()
  })
})
