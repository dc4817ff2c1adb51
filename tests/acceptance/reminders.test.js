import { screen } from '@testing-library/react-native'
import { MINUTE_MS } from '../../utils/dates'
import { buildReminder } from '../records'
import { pressControl, renderApp, setDeviceState } from '../renderApp'

// Sunset at Makkah is at 18:14, and the default offset is 30 minutes.
const FIRE_AT = Date.parse('2027-02-07T17:44:00+03:00')

test('check 9: saving a reminder for a past date is blocked with "Time has passed"', async () => {
  const { device, storage } = await renderApp({ appState: { planDate: '2027-02-01' } })
  await pressControl('Remind me')

  await pressControl('Save')

  expect(screen.getByRole('alert', { name: 'Time has passed' })).toBeOnTheScreen()
  expect(await storage.getAllKeys()).not.toContainEqual(expect.stringMatching(/^reminder:/))
  expect(device.getState().scheduledNotifications).toEqual([])
})

test('check 10: a reminder 1 minute in the future arrives', async () => {
  const services = await renderApp({ device: { nowMs: FIRE_AT - MINUTE_MS } })
  await pressControl('Remind me')
  await pressControl('Save')
  expect(services.device.getState().deliveredNotifications).toEqual([])

  await setDeviceState(services, { nowMs: FIRE_AT })

  expect(services.device.getState().deliveredNotifications).toMatchObject([
    { title: 'Ramadan crescent tonight in Makkah' },
  ])
})

test('check 10: deleting an unfired reminder cancels it', async () => {
  const { device } = await renderApp({
    device: { permissions: { notifications: 'granted' } },
    reminders: [buildReminder()],
  })
  expect(device.getState().scheduledNotifications).toHaveLength(1)
  await pressControl('Settings')
  await pressControl(/^Sun 7 Feb, 17:44/)

  await pressControl('Delete reminder')
  await pressControl('Delete')

  expect(device.getState().scheduledNotifications).toEqual([])
  expect(screen.queryByText('Sun 7 Feb, 17:44')).toBeNull()
})
