import { computeEvening } from '../../utils/evening'
import { computeFireTime, hasFired } from '../../utils/reminders'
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

  function deleteFiredReminders() {
    const { reminders } = get()
    const firedReminders = Object.values(reminders).filter((reminder) =>
      hasFired(reminder, clock.now())
    )
    return commit({ reminders: omitRecords(reminders, firedReminders) })
  }

  /**
   * Recomputes `fireAt` of the pending reminders: once the zone of a place has been edited, the same
   * date can be another evening. `updatedAt` stays, since the user has not changed the reminder.
   */
  async function refreshFireTimes() {
    const { places, reminders } = get()
    const changedReminders = Object.values(reminders).flatMap((reminder) => {
      const place = places[reminder.placeId]
      if (place.isMissing || hasFired(reminder, clock.now())) return []
      const fireAt = computeFireTime(computeEvening(place, reminder.date), reminder.offsetMin)
      return fireAt === null || fireAt === reminder.fireAt ? [] : { ...reminder, fireAt }
    })
    if (changedReminders.length === 0) return
    await commit({ reminders: putRecords(reminders, changedReminders) })
  }

  return { saveReminder, deleteReminder, deleteFiredReminders, refreshFireTimes }
}
