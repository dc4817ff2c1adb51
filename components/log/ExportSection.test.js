import { screen } from '@testing-library/react-native'
import Papa from 'papaparse'
import { buildLog } from '../../tests/records'
import { pressControl, renderApp } from '../../tests/renderApp'

test('the export shares a dated CSV file that starts with the UTF-8 byte order mark', async () => {
  const { device } = await renderApp({ logs: [buildLog()] })
  await pressControl('Settings')

  await pressControl(/^Export logs as CSV/)

  const [{ uri, mimeType, bytes }] = device.getState().sharedItems
  expect(uri).toMatch(/moonrim-log-2027-02-07\.csv$/)
  expect(mimeType).toBe('text/csv')
  expect([...bytes.slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf])
})

test('without logs, the card says that there is nothing to export', async () => {
  await renderApp()

  await pressControl('Settings')

  expect(screen.getByText('There are no logs to export yet')).toBeOnTheScreen()
})

test('an export that fails while the CSV is built can be started again', async () => {
  await renderApp({ logs: [buildLog()] })
  await pressControl('Settings')
  const unparseSpy = jest.spyOn(Papa, 'unparse').mockImplementation(() => {
    throw new RangeError('Invalid string length')
  })

  await pressControl(/^Export logs as CSV/)
  unparseSpy.mockRestore()

  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Export logs as CSV/ })).toBeEnabled()
})
