import { screen } from '@testing-library/react-native'
import { NOW_MS, readStoredLogs, renderLogTab, selectOption } from '../../tests/logEditor'
import { buildCapture, buildLog } from '../../tests/records'
import { pressControl, renderApp } from '../../tests/renderApp'

async function attachNewCapture(options) {
  const services = await renderApp(options)
  await pressControl('Align in Sky')
  await pressControl('Capture')
  await pressControl('Attach to log')
  return services
}

test('a capture of a future preview makes a log of the time when it was taken', async () => {
  const nowMs = Date.parse('2027-02-07T17:00:00+03:00')
  const services = await attachNewCapture({ device: { nowMs } })

  await selectOption('Result', 'clouded')
  await pressControl('Save')

  expect(await readStoredLogs(services)).toMatchObject([{ observedAt: nowMs }])
})

test('a capture of a past preview makes a log of the time in its caption', async () => {
  const services = await attachNewCapture({ device: { nowMs: NOW_MS } })

  await selectOption('Result', 'clouded')
  await pressControl('Save')

  const bestTimeMs = Date.parse('2027-02-07T18:34:00+03:00')
  expect(await readStoredLogs(services)).toMatchObject([{ observedAt: bestTimeMs }])
})

describe('with a log of that evening', () => {
  const options = { device: { nowMs: NOW_MS }, logs: [buildLog()] }

  test('the capture can join it, and its time stays', async () => {
    const services = await attachNewCapture(options)

    await pressControl('Seen by eye, 18:35 · Makkah')
    await pressControl('Save')

    expect(await readStoredLogs(services)).toMatchObject([
      { observedAt: buildLog().observedAt, captureIds: [expect.any(String)] },
    ])
  })

  test('the capture can start a new log', async () => {
    const services = await attachNewCapture(options)

    await pressControl('New log')
    await selectOption('Result', 'not_seen')
    await pressControl('Save')

    expect((await readStoredLogs(services)).map((log) => log.captureIds.length)).toEqual([0, 1])
  })
})

test('a capture that is viewed from its log offers no second editor', async () => {
  await renderLogTab({
    logs: [buildLog({ captureIds: ['capture-1'] })],
    captures: [buildCapture()],
  })
  await pressControl(/^Seen by eye/)

  await pressControl(/^View the capture/)

  expect(screen.getByRole('button', { name: 'Save to Photos' })).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Attach to log' })).toBeNull()
})
