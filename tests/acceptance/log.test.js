import { screen } from '@testing-library/react-native'
import { readStoredLogs, selectOption } from '../logEditor'
import { CRESCENT_TIME_MS } from '../records'
import { enterText, pressControl, renderApp } from '../renderApp'

test('check 11: a log with a capture is created, edited and deleted, and the list is empty', async () => {
  const services = await renderApp({ device: { nowMs: CRESCENT_TIME_MS } })
  await pressControl('Align in Sky')
  await pressControl('Capture')
  await pressControl('Attach to log')
  await selectOption('Result', 'naked_eye')
  await pressControl('Save')
  const [{ captureIds }] = await readStoredLogs(services)
  const fileUri = `captures/${captureIds[0]}.jpg`
  expect(services.files.hasFile(fileUri)).toBe(true)

  await pressControl(/^Seen by eye/)
  await enterText('Notes', 'Just above the ridge')
  await pressControl('Save')
  expect(await readStoredLogs(services)).toMatchObject([
    { notes: 'Just above the ridge', captureIds },
  ])

  await pressControl(/^Seen by eye/)
  await pressControl('Delete log')
  await pressControl('Delete')
  expect(screen.getByText('No observations yet')).toBeOnTheScreen()
  expect(await readStoredLogs(services)).toEqual([])
  expect(services.files.hasFile(fileUri)).toBe(false)
})
