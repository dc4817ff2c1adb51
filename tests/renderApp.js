import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { App } from '../App'
import { createFakeServices } from '../dev/fakes'
import { buildAppState, MAKKAH, seedRecords } from './records'

/** Runs pending promises, and the timers that fall due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs))
}

async function mountApp(services) {
  render(<App services={services} />)
  await advanceTime()
  return services
}

/** Starts the app as on first launch. `device` overrides the fake phone; returns the services. */
export function renderNewApp({ device } = {}) {
  return mountApp(createFakeServices(device))
}

/**
 * Starts the app on Plan, with the first of `places` active, and returns the services. `appState`
 * overrides that of `buildAppState`, and the other options are the records of `seedRecords`.
 */
export async function renderApp({ device, appState, places = [MAKKAH], ...records } = {}) {
  const services = createFakeServices(device)
  await seedRecords(services, {
    appState: buildAppState({ activePlaceId: places[0].id, ...appState }),
    places,
    ...records,
  })
  return mountApp(services)
}

/** Stops the app and starts it again on the same phone. */
export function restartApp(services) {
  screen.unmount()
  return mountApp(services)
}

/** Presses the control with `role` and the accessible `name`, and waits for what it starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }))
  await advanceTime()
}

/** Presses the button `name` twice before React renders, as the fastest double tap does. */
export async function pressButtonTwice(name) {
  const button = screen.getByRole('button', { name })
  act(() => {
    fireEvent.press(button)
    fireEvent.press(button)
  })
  await advanceTime()
}

/** Starts the app with the options of `renderApp`, and opens Settings. */
export async function renderSettings(options) {
  const services = await renderApp(options)
  await pressControl('Settings')
  return services
}

export function openTab(name) {
  return pressControl(name, 'tab')
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text)
  await advanceTime()
}

/** Changes the state of the fake phone while the app runs. */
export async function setDeviceState({ device }, changes) {
  act(() => device.setState(changes))
  await advanceTime()
}
