import { act, fireEvent, screen } from '@testing-library/react-native'
import { buildTuning, MAKKAH } from './records'
import { advanceTime, pressControl, renderApp } from './renderApp'
import {
  computeApparentPosition,
  MAKKAH_BEST_TIME_MS,
  MAKKAH_DECLINATION_DEG,
} from './skyReference'

/** Options of `renderSky`. */
export const CAMERA_ON = {
  device: { permissions: { camera: 'granted' } },
  tuning: buildTuning({ cameraOn: true }),
}

/** Starts the app with the options of `renderApp`, and opens Sky at the best time. */
export async function renderSky(options) {
  const services = await renderApp(options)
  await pressControl('Align in Sky')
  return services
}

/** Holds the phone at the magnetic `aim` until the smoothing has converged. */
export async function aimPhone({ device, motion }, aim) {
  act(() => {
    device.setState({ aim: { rollDeg: 0, ...aim } })
    motion.simulateSteadyAim()
  })
  await advanceTime()
}

/** Aims `rightDeg` to the right of and `upDeg` above `body` in the sky of Makkah. */
export function aimAtBody(
  services,
  body,
  { timeMs = MAKKAH_BEST_TIME_MS, rightDeg = 0, upDeg = 0 } = {}
) {
  const { azimuthDeg, altitudeDeg } = computeApparentPosition(body, MAKKAH, timeMs)
  return aimPhone(services, {
    azimuthDeg: azimuthDeg - MAKKAH_DECLINATION_DEG + rightDeg,
    altitudeDeg: altitudeDeg + upDeg,
  })
}

export async function moveSlider(label, value) {
  fireEvent(screen.getByLabelText(label), 'valueChange', value)
  await advanceTime()
}

/** Presses a control that closes the tuning sheet, and waits for its animation. */
export async function closeSheetWith(name) {
  await pressControl(name)
  await advanceTime(500)
}

export async function turnCameraOn() {
  fireEvent(screen.getByLabelText('Camera'), 'valueChange', true)
  await advanceTime()
}
