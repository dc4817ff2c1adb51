import { screen } from '@testing-library/react-native'
import { buildLog } from '../records'
import { openTab, pressControl, renderApp } from '../renderApp'

describe('check 12: in airplane mode', () => {
  beforeEach(() =>
    renderApp({ device: { isOnline: false, hasMapApiKey: true }, logs: [buildLog()] })
  )

  test('Plan shows the visibility card', () => {
    expect(screen.getByText('Seen in perfect conditions')).toBeOnTheScreen()
  })

  test('Sky shows the position of the Moon', async () => {
    await openTab('Sky')

    expect(screen.getByRole('img', { name: /Moon is at altitude 4\.8°/ })).toBeOnTheScreen()
  })

  test('Moon shows the phase', async () => {
    await openTab('Moon')

    expect(screen.getByText(/^Waxing crescent/)).toBeOnTheScreen()
  })

  test('Log lists the observations', async () => {
    await openTab('Log')

    expect(screen.getByText('Seen by eye')).toBeOnTheScreen()
  })

  test('the map shows "Map unavailable offline"', async () => {
    await pressControl('Change location')

    expect(screen.getByText('Map unavailable offline')).toBeOnTheScreen()
  })
})
