import { screen } from '@testing-library/react-native'
import {
  advanceTime,
  pressControl,
  renderNewApp,
  restartApp,
  setDeviceState,
} from '../tests/renderApp'

const TIMEOUT_MS = 10_000

test('the first launch says that the app works offline', async () => {
  await renderNewApp()

  expect(screen.getByText('Works offline. No account.')).toBeOnTheScreen()
})

test('the first launch asks for no permission', async () => {
  const { device } = await renderNewApp()

  expect(device.getState().permissionPrompts).toEqual([])
})

test('"Use my location" opens Plan at the position of the device', async () => {
  await renderNewApp()

  await pressControl('Use my location')

  expect(screen.getByText('21.42° N, 39.83° E · UTC+3')).toBeOnTheScreen()
})

test('onboarding does not return after a restart', async () => {
  const services = await renderNewApp()
  await pressControl('Use my location')

  await restartApp(services)

  expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected()
})

test('a denied permission disables "Use my location"', async () => {
  await renderNewApp({ device: { permissionAnswers: { location: 'denied' } } })

  await pressControl('Use my location')

  expect(screen.getByRole('button', { name: 'Use my location' })).toBeDisabled()
})

test('a position request that reaches its timeout shows a toast', async () => {
  await renderNewApp({ device: { isLocationHanging: true } })
  await pressControl('Use my location')

  await advanceTime(TIMEOUT_MS)

  expect(screen.getByText(/not found in time/)).toBeOnTheScreen()
})

test('a position that arrives after the timeout is ignored', async () => {
  const services = await renderNewApp({ device: { isLocationHanging: true } })
  await pressControl('Use my location')
  await advanceTime(TIMEOUT_MS)

  await setDeviceState(services, { isLocationHanging: false })

  expect(screen.getByRole('button', { name: 'Use my location' })).toBeEnabled()
})

test('a position that arrives after "Pick on map" does not close the picker', async () => {
  const services = await renderNewApp({ device: { isLocationHanging: true } })
  await pressControl('Use my location')
  await pressControl('Pick on map')

  await setDeviceState(services, { isLocationHanging: false })

  expect(screen.getByRole('button', { name: 'Use' })).toBeOnTheScreen()
})
