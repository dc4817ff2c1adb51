import { fireEvent, screen } from '@testing-library/react-native'
import { pressControl, renderApp, renderSettings, restartApp, setDeviceState } from './renderApp'

describe('start-up', () => {
  test('the splash screen is hidden once the data has loaded', async () => {
    const { device } = await renderApp()

    expect(device.getState().isSplashScreenVisible).toBe(false)
  })

  test('a failed read shows a failure screen in place of onboarding', async () => {
    await renderApp({ device: { isStorageReadFailing: true } })

    expect(screen.getByText('Your data could not be opened')).toBeOnTheScreen()
  })

  test('a retry after a failed read opens the stored data', async () => {
    const services = await renderApp({ device: { isStorageReadFailing: true } })
    await setDeviceState(services, { isStorageReadFailing: false })

    await pressControl('Try again')

    expect(screen.getByText('Makkah')).toBeOnTheScreen()
  })

  test('a corrupt record is reported', async () => {
    const services = await renderApp()
    await services.storage.setItem('log:corrupt', '{')

    await restartApp(services)

    expect(screen.getByText(/1 saved item could not be read/)).toBeOnTheScreen()
  })
})

describe('a failed write', () => {
  async function changeDateWhileStorageFails() {
    const services = await renderApp()
    await setDeviceState(services, { isStorageFailing: true })
    await pressControl('Next day')
    return services
  }

  test('shows a toast', async () => {
    await changeDateWhileStorageFails()

    expect(screen.getByText(/could not be saved to the phone/)).toBeOnTheScreen()
  })

  test('postpones the reload that a change of layout direction needs', async () => {
    const services = await renderSettings()
    await setDeviceState(services, { isStorageFailing: true })

    await pressControl(/^Language/)
    await pressControl('العربية', 'radio')

    expect(services.device.getState().reloadCount).toBe(0)
  })

  test('has a toast that a tap dismisses', async () => {
    await changeDateWhileStorageFails()

    fireEvent.press(screen.getByText(/could not be saved to the phone/))

    expect(screen.queryByText(/could not be saved to the phone/)).not.toBeOnTheScreen()
  })

  test('is repeated when the app moves to the background', async () => {
    const services = await changeDateWhileStorageFails()

    await setDeviceState(services, { isStorageFailing: false, isForeground: false })
    await restartApp(services)

    expect(screen.getByText('Mon 8 Feb')).toBeOnTheScreen()
  })
})

describe('a render error', () => {
  async function crashSettings() {
    const services = await renderApp()
    jest.spyOn(console, 'error').mockImplementation(() => {})
    jest.spyOn(services.system, 'getAppVersion').mockImplementation(() => {
      throw new Error('Simulated render error')
    })
    await pressControl('Settings')
    await pressControl('About Moonrim')
  }

  afterEach(() => jest.restoreAllMocks())

  test('shows the failure screen', async () => {
    await crashSettings()

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen()
  })

  test('returns to Plan on retry', async () => {
    await crashSettings()

    await pressControl('Try again')

    expect(screen.getByRole('tab', { name: 'Plan' })).toBeSelected()
  })
})
