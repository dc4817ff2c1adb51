import { fireEvent, screen } from '@testing-library/react-native'
import { loadStore } from '../tests/createTestStore'
import { buildReminder, TROMSO } from '../tests/records'
import { enterText, pressButtonTwice, pressControl, renderApp } from '../tests/renderApp'

const NOTE_LABEL = 'Note (optional)'
const FIRE_AT = Date.parse('2027-02-07T17:44:00+03:00')

async function openNewReminder(options) {
  const services = await renderApp(options)
  await pressControl('Remind me')
  return services
}

async function loadReminders(services) {
  return Object.values((await loadStore(services)).getState().reminders)
}

test('shows the fire time and the verdict before saving', async () => {
  await openNewReminder()

  expect(screen.getByText('17:44')).toBeOnTheScreen()
  expect(screen.getByText('Seen in perfect conditions')).toBeOnTheScreen()
})

test('stores the offset and the trimmed note', async () => {
  const services = await openNewReminder()
  await pressControl('Decrease the time before sunset')
  await enterText(NOTE_LABEL, ' Tripod ')

  await pressControl('Save')

  expect(await loadReminders(services)).toMatchObject([
    { offsetMin: 29, note: 'Tripod', fireAt: Date.parse('2027-02-07T17:45:00+03:00') },
  ])
  expect(screen.queryByText('New reminder')).toBeNull()
})

test('offers offsets from 0 to 180 minutes', async () => {
  await openNewReminder()

  expect(screen.getByLabelText('Before sunset').props).toMatchObject({
    minimumValue: 0,
    maximumValue: 180,
  })
})

test('a double tap on Save stores one reminder', async () => {
  const services = await openNewReminder()

  await pressButtonTwice('Save')

  expect(await loadReminders(services)).toHaveLength(1)
})

test('a fire time that passes during the permission prompt blocks the save', async () => {
  const services = await openNewReminder()
  services.notifications.requestPermission = async () => {
    services.device.setState({ nowMs: FIRE_AT })
    return 'granted'
  }

  await pressControl('Save')

  expect(services.device.getState().announcements).toContain('Time has passed')
  expect(await loadReminders(services)).toEqual([])
})

test('a date without a sunset blocks the save with the reason', async () => {
  const services = await openNewReminder({ places: [TROMSO], appState: { planDate: '2027-06-21' } })

  await pressControl('Save')

  expect(screen.getByRole('alert', { name: /no sunset here/ })).toBeOnTheScreen()
  expect(await loadReminders(services)).toEqual([])
})

test.each([
  [120, 1],
  [121, 0],
])('a note of %i characters stores %i reminders', async (length, expectedCount) => {
  const services = await openNewReminder()
  await enterText(NOTE_LABEL, '🌙'.repeat(length))

  await pressControl('Save')

  expect(await loadReminders(services)).toHaveLength(expectedCount)
})

test('a refused permission stores the reminder with a warning', async () => {
  const services = await openNewReminder({
    device: { permissionAnswers: { notifications: 'denied' } },
  })

  await pressControl('Save')

  expect(screen.getByText(/saved, but it will not arrive/)).toBeOnTheScreen()
  expect(await loadReminders(services)).toHaveLength(1)
})

test('offers the next first crescent for another date', async () => {
  await openNewReminder({ appState: { planDate: '2027-02-01' } })

  await pressControl(/^Next: Ramadan crescent/)

  expect(screen.getByRole('button', { name: 'Date, Sun 7 Feb 2027' })).toBeOnTheScreen()
})

test('mentions an existing reminder for the evening', async () => {
  await openNewReminder({ reminders: [buildReminder()] })

  expect(screen.getByText(/already have a reminder for this evening, at 17:44/)).toBeOnTheScreen()
})

test('asks before discarding changes', async () => {
  await openNewReminder()
  await enterText(NOTE_LABEL, 'Tripod')

  await pressControl('Back')

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

test('an edit replaces the notification', async () => {
  const { device } = await renderApp({
    device: { permissions: { notifications: 'granted' } },
    reminders: [buildReminder()],
  })
  await pressControl('Settings')
  await pressControl(/^Sun 7 Feb, 17:44/)
  fireEvent(screen.getByLabelText('Before sunset'), 'valueChange', 0)

  await pressControl('Save')

  expect(device.getState().scheduledNotifications).toMatchObject([
    { id: 'reminder-1', fireAt: Date.parse('2027-02-07T18:14:00+03:00') },
  ])
})

test('offers the exact alarm settings on Android', async () => {
  const { device } = await openNewReminder({ device: { platform: 'android' } })

  await pressControl('Allow on-time reminders')

  expect(device.getState().openedSettings).toEqual(['exactAlarms'])
})
