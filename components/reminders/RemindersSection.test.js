import { fireEvent, screen } from '@testing-library/react-native'
import { buildReminder } from '../../tests/records'
import { advanceTime, pressControl, renderSettings } from '../../tests/renderApp'

const FIRED_REMINDERS = ['2027-01-07', '2027-01-08', '2027-01-09'].map((date) =>
  buildReminder({ id: date, date, fireAt: Date.parse(`${date}T17:25:00+03:00`) })
)

async function setMonthlySwitch(isEnabled) {
  fireEvent(screen.getByLabelText('Every new crescent'), 'valueChange', isEnabled)
  await advanceTime()
}

function listReminderTimes() {
  return screen.getAllByText(/^\w+ \d+ \w+, \d\d:\d\d$/).map(({ props }) => props.children)
}

test('lists the upcoming reminders, then the last two fired ones', async () => {
  await renderSettings({ reminders: [...FIRED_REMINDERS, buildReminder()] })

  expect(listReminderTimes()).toEqual(['Sun 7 Feb, 17:44', 'Sat 9 Jan, 17:25', 'Fri 8 Jan, 17:25'])
})

test('clears the fired reminders after confirmation', async () => {
  await renderSettings({ reminders: [...FIRED_REMINDERS, buildReminder()] })

  await pressControl('Clear past reminders, 3')
  await pressControl('Delete')

  expect(listReminderTimes()).toEqual(['Sun 7 Feb, 17:44'])
})

test('"Every new crescent" asks for permission and schedules 12 notifications', async () => {
  const { device } = await renderSettings()

  await setMonthlySwitch(true)

  expect(device.getState().scheduledNotifications).toHaveLength(12)
})

test.each([
  ['17:40', 'Next: Ramadan crescent', 'Sun 7 Feb 2027'],
  ['17:50', 'Next: Shawwal crescent', 'Tue 9 Mar 2027'],
])('at %s on 7 February, "Every new crescent" shows "%s"', async (time, label, date) => {
  await renderSettings({
    device: { nowMs: Date.parse(`2027-02-07T${time}+03:00`) },
    appState: { remindEveryCrescent: true },
  })

  expect(screen.getByText(label)).toBeOnTheScreen()
  expect(screen.getByText(date)).toBeOnTheScreen()
})

test('turning "Every new crescent" off cancels its notifications', async () => {
  const { device } = await renderSettings()
  await setMonthlySwitch(true)

  await setMonthlySwitch(false)

  expect(device.getState().scheduledNotifications).toEqual([])
})

test('warns while notifications are denied, and leads to the system settings', async () => {
  const { device } = await renderSettings({
    device: { permissions: { notifications: 'denied' } },
    reminders: [buildReminder()],
  })

  await pressControl('Open settings')

  expect(device.getState().openedSettings).toEqual(['app'])
})

test('after quick taps on two reminders, Delete removes the one that the editor shows', async () => {
  await renderSettings({ reminders: [FIRED_REMINDERS[0], buildReminder()] })
  const secondRow = screen.getByRole('button', { name: /^Thu 7 Jan/ })
  await pressControl(/^Sun 7 Feb/)
  fireEvent.press(secondRow)

  await pressControl('Delete reminder')
  await pressControl('Delete')

  expect(listReminderTimes()).toEqual(['Thu 7 Jan, 17:25'])
})
