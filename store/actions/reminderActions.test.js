import { createTestStore } from '../../tests/createTestStore'
import { buildReminder } from '../../tests/records'

test('saveReminder creates a reminder when it has no id', async () => {
  const { store, loadStateAfterRestart } = await createTestStore()

  const reminder = await store.getState().saveReminder(buildReminder({ id: undefined }))

  expect((await loadStateAfterRestart()).reminders).toEqual({ [reminder.id]: reminder })
})

test('saveReminder updates the reminder that has its id', async () => {
  const { store } = await createTestStore({ reminders: [buildReminder()] })

  await store.getState().saveReminder({ id: 'reminder-1', note: 'Tripod' })

  expect(Object.values(store.getState().reminders)).toMatchObject([{ note: 'Tripod' }])
})

test('deleteReminder persists', async () => {
  const { store, loadStateAfterRestart } = await createTestStore({ reminders: [buildReminder()] })

  await store.getState().deleteReminder('reminder-1')

  expect((await loadStateAfterRestart()).reminders).toEqual({})
})

test('deleteFiredReminders keeps the pending ones', async () => {
  const firedReminder = buildReminder({ id: 'fired', fireAt: Date.parse('2027-01-09T14:25:00Z') })
  const { store } = await createTestStore({ reminders: [firedReminder, buildReminder()] })

  await store.getState().deleteFiredReminders()

  expect(Object.keys(store.getState().reminders)).toEqual(['reminder-1'])
})
