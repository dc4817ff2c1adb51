import { screen } from '@testing-library/react-native'
import { readStoredLogs, renderLogTab, selectOption } from '../tests/logEditor'
import { buildLog } from '../tests/records'
import { enterText, openTab, pressControl, restartApp } from '../tests/renderApp'

const NAME_LABEL = 'Your name (optional)'

async function openReport() {
  await pressControl(/^Seen by eye/)
  await pressControl('Report')
}

async function renderReport() {
  const services = await renderLogTab({ logs: [buildLog()] })
  await openReport()
  return services
}

test('the text that is shared is the text that was shown', async () => {
  const { device } = await renderReport()
  await enterText(NAME_LABEL, 'Test observer')
  const shownText = screen.getByText(/^Crescent observation report/).props.children

  await pressControl('Share report')

  expect(shownText).toContain('Observer: Test observer')
  expect(device.getState().sharedItems).toEqual([{ text: shownText }])
})

test('the name of the observer is remembered after a restart', async () => {
  const services = await renderReport()
  await enterText(NAME_LABEL, 'Test observer')

  await restartApp(services)
  await openTab('Log')
  await openReport()

  expect(screen.getByLabelText(NAME_LABEL)).toHaveDisplayValue('Test observer')
})

test('a name that is too long shows an error and blocks sharing', async () => {
  await renderReport()

  await enterText(NAME_LABEL, 'x'.repeat(61))

  expect(screen.getByText('Shorten the name to 60 characters.')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Share report' })).toBeDisabled()
})

test('"Save and report" stores a new log and shows its report', async () => {
  const services = await renderLogTab()
  await pressControl('New log')
  await selectOption('Result', 'not_seen')

  await pressControl('Save and report')

  expect(screen.getByText(/Result: Not seen/)).toBeOnTheScreen()
  expect(await readStoredLogs(services)).toHaveLength(1)
})

test('the editor behind the report of a new log is titled as a stored one', async () => {
  await renderLogTab()
  await pressControl('New log')
  await selectOption('Result', 'not_seen')
  await pressControl('Save and report')

  await pressControl('Back')

  expect(screen.getByText('Edit log')).toBeOnTheScreen()
})
