import { screen } from '@testing-library/react-native'
import { pressControl, renderSettings, restartApp, setDeviceState } from '../tests/renderApp'

describe('display', () => {
  test('the time format follows the device by default', async () => {
    await renderSettings({ device: { uses24HourClock: false } })

    expect(screen.getByRole('radio', { name: '12 h' })).toBeChecked()
  })

  test('the chosen time format applies on Plan after a restart', async () => {
    const services = await renderSettings()
    await pressControl('12 h', 'radio')

    await restartApp(services)

    expect(screen.getByText('6:14 pm')).toBeOnTheScreen()
  })

  test('the altitude unit applies on Plan', async () => {
    await renderSettings({ appState: { planDate: '2026-01-19' } })

    await pressControl('Degrees and minutes', 'radio')
    await pressControl('Back')

    expect(screen.getByText(/Venus is 5° 3\d′ from the Moon/)).toBeOnTheScreen()
  })
})

describe('Islamic day adjustment', () => {
  test('+1 advances the Islamic date on Plan', async () => {
    await renderSettings()

    await pressControl('Increase Islamic day adjustment')
    await pressControl('Back')

    expect(screen.getByText('1 Ramadan')).toBeOnTheScreen()
  })

  test.each([
    ['Increase', 2],
    ['Decrease', -2],
  ])('"%s" is disabled at %i', async (action, hijriAdjust) => {
    await renderSettings({ appState: { hijriAdjust } })

    expect(screen.getByRole('button', { name: `${action} Islamic day adjustment` })).toBeDisabled()
  })
})

describe('permissions', () => {
  test('a denied permission opens the system settings', async () => {
    const { device } = await renderSettings({ device: { permissions: { camera: 'denied' } } })

    await pressControl('Camera, Denied · Open settings')

    expect(device.getState().openedSettings).toEqual(['app'])
  })

  test('an undetermined permission shows the system prompt', async () => {
    await renderSettings()

    await pressControl('Photos, Not asked yet')

    expect(screen.getByRole('button', { name: 'Photos, Allowed' })).toBeOnTheScreen()
  })

  test('the status refreshes on return from the system settings', async () => {
    const services = await renderSettings({ device: { permissions: { camera: 'denied' } } })
    await setDeviceState(services, { isForeground: false })
    const permissions = { ...services.device.getState().permissions, camera: 'granted' }

    await setDeviceState(services, { permissions, isForeground: true })

    expect(screen.getByRole('button', { name: 'Camera, Allowed' })).toBeOnTheScreen()
  })
})

test('the criterion screen gives the limit of each category', async () => {
  await renderSettings()

  await pressControl('Visibility criterion, Yallop')

  expect(screen.getAllByText(/^q [>≤]/).map(({ props }) => props.children)).toEqual([
    'q > +0.216',
    'q > −0.014',
    'q > −0.160',
    'q > −0.232',
    'q > −0.293',
    'q ≤ −0.293',
  ])
})

test.each([
  /HM Nautical Almanac Office/,
  /GeoNames/,
  /NASA/,
  /Natural Earth/,
  /World Magnetic Model/,
])('About credits %s', async (source) => {
  await renderSettings()

  await pressControl('About Moonrim')

  expect(screen.getByText(source)).toBeOnTheScreen()
})
