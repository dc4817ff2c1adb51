import { createDevice } from './device'
import { createFakeNotifications } from './notifications'

const REMINDER = { id: 'reminder-1', fireAt: 2000, title: 'Title', body: 'Body', data: { a: 1 } }

function createNotifications(overrides) {
  const device = createDevice({
    nowMs: 1000,
    permissions: { notifications: 'granted' },
    ...overrides,
  })
  return { device, notifications: createFakeNotifications(device) }
}

test('a notification is delivered when the clock reaches its fire time', async () => {
  const { device, notifications } = createNotifications()
  await notifications.schedule(REMINDER)

  device.setState({ nowMs: REMINDER.fireAt })

  expect(device.getState().deliveredNotifications).toEqual([REMINDER])
})

test('a notification is not delivered without permission', async () => {
  const { device, notifications } = createNotifications({
    permissions: { notifications: 'denied' },
  })
  await notifications.schedule(REMINDER)

  device.setState({ nowMs: REMINDER.fireAt })

  expect(device.getState().deliveredNotifications).toEqual([])
})

test('iOS rejects a past fire time', async () => {
  const { notifications } = createNotifications({ platform: 'ios', nowMs: 3000 })

  await expect(notifications.schedule(REMINDER)).rejects.toThrow(RangeError)
})

test('Android schedules nothing for a past fire time', async () => {
  const { notifications } = createNotifications({ platform: 'android', nowMs: 3000 })

  await notifications.schedule(REMINDER)

  expect(await notifications.listScheduledIds()).toEqual([])
})

test('a cold-start tap reaches only the first listener', async () => {
  const { notifications } = createNotifications()
  const listener = jest.fn()
  await notifications.schedule(REMINDER)
  notifications.simulateTap(REMINDER.id)

  notifications.addResponseListener(listener)()
  notifications.addResponseListener(listener)

  expect(listener.mock.calls).toEqual([[REMINDER.data]])
})
