import { omitRecords, putRecords } from '../records'

/** The store only keeps reminders. The scheduled notifications are derived from them. */
export function createReminderActions({ services: { clock, ids }, get, commit, revise }) {
  /**
   * `fields` is `{ id, placeId, date, offsetMin, note, fireAt }`. Creates the reminder when `id`
   * is new or omitted, otherwise updates it. Resolves to the reminder.
   */
  async function saveReminder({ id = ids.createId(), ...fields }) {
    const { reminders } = get()
    const previous = reminders[id] ?? { id, note: '', createdAt: clock.now() }
    const reminder = revise('reminders', previous, fields)
    await commit({ reminders: putRecords(reminders, [reminder]) })
    return reminder
  }

  function deleteReminder(id) {
    return commit({ reminders: omitRecords(get().reminders, [{ id }]) })
  }

  return { saveReminder, deleteReminder }
}
