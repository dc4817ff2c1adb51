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
