import { useAppStore } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import { hasFired, isSameEvening, listStoredReminders } from '../../utils/reminders'
import { Notice } from '../ui/Notice'

/** Mentions a pending reminder, other than `reminderId`, for the evening of `date` at `place`. */
export function DuplicateNotice({ reminderId, place, date }) {
  const { t, formatEveningTime } = useFormatters()
  const nowMs = useNow()
  const isDuplicate = (reminder) =>
    reminder.id !== reminderId &&
    !hasFired(reminder, nowMs) &&
    isSameEvening(reminder, { place, date })
  const fireAt = useAppStore((state) => listStoredReminders(state).find(isDuplicate)?.fireAt)

  if (fireAt === undefined) return null
  const time = formatEveningTime(fireAt, place.timeZone, date)
  return <Notice isAnnounced tone='info' message={t('reminders.duplicate', { time })} />
}
