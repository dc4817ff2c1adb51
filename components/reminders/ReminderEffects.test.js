import { act, screen } from '@testing-library/react-native'
import { setPermissionStatus } from '../../dev/fakes/permission'
import { buildReminder, LONDON, MAKKAH } from '../../tests/records'
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  restartApp,
  setDeviceState,
} from '../../tests/renderApp'

const GRANTED = { permissions: { notifications: 'granted' } }

async function leaveAndReturn(services) {
  await setDeviceState(services, { isForeground: false })
  await setDeviceState(services, { isForeground: true })
}

test('schedules a reminder on return from allowing notifications in the system settings', async () => {
  const services = await renderApp({
    device: { permissions: { notifications: 'denied' } },
    reminders: [buildReminder()],
  })

  setPermissionStatus(services.device, 'notifications', 'granted')
  await leaveAndReturn(services)

  expect(services.device.getState().scheduledNotifications).toHaveLength(1)
})

test('schedules a reminder when the prompt of the permission row is accepted', async () => {
  const { device } = await renderApp({ reminders: [buildReminder()] })
  await pressControl('Settings')

  await pressControl(/^Notifications, /)

  expect(device.getState().scheduledNotifications).toHaveLength(1)
})

test('rewrites the notification when the time format changes', async () => {
  const services = await renderApp({ device: GRANTED, reminders: [buildReminder()] })

  await setDeviceState(services, { uses24HourClock: false })
  await leaveAndReturn(services)

  expect(services.device.getState().scheduledNotifications[0].body).toMatch(/6:34\spm/)
})

test('rewrites the notification when the language changes', async () => {
  const { device } = await renderApp({ device: GRANTED, reminders: [buildReminder()] })
  await pressControl('Settings')
  await pressControl(/^Language/)

  await pressControl('Français', 'radio')

  expect(device.getState().scheduledNotifications).toMatchObject([
    { title: expect.stringContaining('ce soir') },
  ])
})

test('rewrites the notification when its place is renamed', async () => {
  const { device } = await renderApp({ device: GRANTED, reminders: [buildReminder()] })
  await pressControl('Change location')
  await pressControl('Edit Makkah')
  await enterText('Name', 'Clock tower')

  await pressControl('Save')

  expect(device.getState().scheduledNotifications).toMatchObject([
    { title: expect.stringContaining('Clock tower') },
  ])
})

test('shows a failure to schedule', async () => {
  const services = await renderApp({ device: GRANTED })
  jest.spyOn(services.notifications, 'schedule').mockRejectedValue(new Error('Rejected'))
  await pressControl('Remind me')

  await pressControl('Save')

  expect(screen.getByText(/could not schedule a reminder/)).toBeOnTheScreen()
})

describe('a tap on the notification opens Plan at its place and date', () => {
  const renderInLondon = () =>
    renderApp({
      device: GRANTED,
      places: [LONDON, MAKKAH],
      appState: { planDate: '2027-04-01' },
      reminders: [buildReminder()],
    })

  function expectPlanAtMakkah() {
    expect(screen.getByText('Makkah')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: /Now Sunday 7 February 2027/ })).toBeOnTheScreen()
  }

  test('from another screen', async () => {
    const { notifications } = await renderInLondon()
    await pressControl('Settings')

    act(() => notifications.simulateTap('reminder-1'))
    await advanceTime()

    expectPlanAtMakkah()
  })

  test('from a cold start', async () => {
    const services = await renderInLondon()
    screen.update(null)

    services.notifications.simulateTap('reminder-1')
    await restartApp(services)

    expectPlanAtMakkah()
  })
})
