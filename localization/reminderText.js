import { computeEvening, computeMoonDirection, getVisibleBestTime } from '../utils/evening'
import { listLunations } from '../utils/lunations'
import { describeEvening, describeMoonDirection, formatCrescentName } from './eveningText'

function formatTitle({ place, date }, hijriAdjust, formatters) {
  const { t } = formatters
  const [lunation] = listLunations(place, date, 1, hijriAdjust)
  if (lunation?.firstCrescent?.date !== date) {
    return t('reminders.notification.title', { place: place.name })
  }
  const crescentName = formatCrescentName(lunation, formatters)
  return t('reminders.notification.crescentTitle', { crescentName, place: place.name })
}

function describeViewingTime(place, evening, formatters) {
  const { t, formatEveningTime } = formatters
  const formatTime = (timeMs) => formatEveningTime(timeMs, place.timeZone, evening.date)
  const bestTime = getVisibleBestTime(evening)
  if (bestTime !== null) {
    const direction = computeMoonDirection(place, evening, bestTime)
    return t('reminders.notification.bestTime', {
      time: formatTime(bestTime),
      direction: describeMoonDirection(direction, formatters),
    })
  }
  if (evening.sunset === null) return null
  return t('reminders.notification.sunset', { time: formatTime(evening.sunset) })
}

/** The `{ title, body }` of the notification for `reminder`, which is `{ place, date, note }`. */
export function formatReminderNotification(reminder, hijriAdjust, formatters) {
  const { place, date, note } = reminder
  const evening = computeEvening(place, date)
  const { category, visibilityStatus } = evening
  const { headline, detail } = describeEvening(place, evening, formatters)
  const lines = [
    category === 'none'
      ? headline
      : formatters.t('reminders.notification.verdict', { headline, category }),
    // The detail of a new crescent is its direction, which the next line gives.
    visibilityStatus !== 'new_crescent' && detail,
    describeViewingTime(place, evening, formatters),
    note,
  ]
  return {
    title: formatTitle(reminder, hijriAdjust, formatters),
    body: lines.filter(Boolean).join('\n'),
  }
}
