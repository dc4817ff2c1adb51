// Steps through the Log and the Log Editor, for tests that render the App.
import { act, fireEvent, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { readStoredRecords } from './records'
import { advanceTime, openTab, pressControl, renderApp } from './renderApp'

/** After the Moon has set at Makkah on the evening of `buildLog`. */
export const NOW_MS = Date.parse('2027-02-07T19:30:20+03:00')

/** The options are those of `renderApp`. Returns the services. */
export async function renderLogTab({ device, ...options } = {}) {
  const services = await renderApp({ device: { nowMs: NOW_MS, ...device }, ...options })
  await openTab('Log')
  return services
}

/** Selects `value` in the picker `label`, which on iOS first has to be expanded. */
export async function selectOption(label, value) {
  if (Platform.OS === 'ios') await pressControl(label)
  fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value)
  await advanceTime()
  if (Platform.OS === 'ios') await pressControl(label)
}

/** Opens the date or time row `name`, and confirms the instant `isoText` in its picker. */
export async function selectInstant({ dateTimePicker }, name, isoText) {
  await pressControl(name)
  act(() => dateTimePicker.simulateSelection(Date.parse(isoText)))
  await pressControl('Done')
}

export function readStoredLogs(services) {
  return readStoredRecords(services, 'logs')
}
