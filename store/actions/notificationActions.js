import { listAllReminders, partitionReminders } from '../../utils/reminders'

/** iOS silently drops the pending notifications beyond this count. */
const MAX_PENDING_COUNT = 64
/** iOS truncates the time until `fireAt` to whole seconds, and rejects zero. */
const MIN_LEAD_TIME_MS = 1000

/** The data includes the place, because the store may discard it before the tap. */
function createNotificationData({ place, date }) {
  const { id, name, lat, lon, elevationM, timeZone } = place
  return { placeId: id, date, placeDraft: { name, lat, lon, elevationM, timeZone } }
}

/** Derives the phone's pending notifications from the reminders. `scheduleError` is not stored. */
export function createNotificationActions({ services: { clock, notifications }, get, set }) {
  let lastRun = Promise.resolve()
  let latestRunNumber = 0

  async function cancelAllExcept(reminders) {
    const retainedIds = new Set(reminders.map(({ id }) => id))
    const pendingIds = await notifications.listScheduledIds()
    const obsoleteIds = pendingIds.filter((id) => !retainedIds.has(id))
    await Promise.all(obsoleteIds.map((id) => notifications.cancel(id)))
  }

  /** A failure does not stop the remaining reminders. The first one is thrown at the end. */
  async function scheduleAll(reminders, formatContent) {
    const errors = []
    for (const reminder of reminders) {
      const { id, fireAt } = reminder
      if (fireAt - clock.now() <= MIN_LEAD_TIME_MS) continue
      const content = formatContent(reminder)
      await notifications
        .schedule({ id, fireAt, ...content, data: createNotificationData(reminder) })
        .catch((error) => errors.push(error))
    }
    if (errors.length > 0) throw errors[0]
  }

  async function applyReminders({ channelName, formatContent }) {
    await notifications.configureChannel(channelName)
    const isPermitted = (await notifications.permissionStatus()) === 'granted'
    await get().refreshFireTimes()
    const nowMs = clock.now()
    const { upcoming, fired } = partitionReminders(listAllReminders(get(), nowMs), nowMs)
    const dueReminders = isPermitted ? upcoming.slice(0, MAX_PENDING_COUNT) : []
    // A notification that is pending after its time awaits an inexact Android alarm, and must stay.
    await cancelAllExcept([...dueReminders, ...fired])
    // Pending ones are replaced too: Android decides at scheduling time whether an alarm is exact.
    await scheduleAll(dueReminders, formatContent)
  }

  /**
   * `formatContent(reminder)` returns `{ title, body }`. Runs never overlap, and a waiting one is
   * skipped in favour of a later one. Never rejects: a failure sets a new `scheduleError`.
   */
  function reconcileNotifications({ channelName, formatContent }) {
    const runNumber = ++latestRunNumber
    lastRun = lastRun.then(async () => {
      if (runNumber !== latestRunNumber) return
      try {
        await applyReminders({ channelName, formatContent })
        if (get().scheduleError) set({ scheduleError: null })
      } catch (cause) {
        set({ scheduleError: new Error('Failed to reconcile the notifications', { cause }) })
      }
    })
    return lastRun
  }

  /** Plans the evening of a tapped notification. A discarded place returns as an unsaved one. */
  function planNotifiedEvening({ placeId, date, placeDraft }) {
    const { places, planEvening, activatePlace, setPlanDate } = get()
    if (places[placeId] && !places[placeId].isMissing) return planEvening(placeId, date)
    return Promise.all([activatePlace(placeDraft), setPlanDate(date)])
  }

  return { scheduleError: null, reconcileNotifications, planNotifiedEvening }
}
