import { getWeekday, splitDate } from '../utils/dates'
import { convertToHijri } from '../utils/hijri'
import {
  getEventDate,
  getLocalTime,
  getUtcOffsetMinutes,
  ROUNDING_OFFSET_MS,
} from '../utils/localTime'

function padTwoDigits(value) {
  return String(value).padStart(2, '0')
}

/**
 * Dates of both calendars, and times in the zone of a place. Names come from the translations,
 * because Hermes mislabels them in Intl.DateTimeFormat.
 */
export function createDateFormatters({ t, keepOrder, use24h, hijriAdjust }) {
  const getNames = (key) => t(`format.${key}`, { returnObjects: true })
  const weekdays = getNames('weekdays')
  const weekdaysShort = getNames('weekdaysShort')
  const months = getNames('months')
  const monthsShort = getNames('monthsShort')
  const hijriMonths = getNames('hijriMonths')

  /** `weekday` counts from 0 for Sunday. */
  function formatWeekday(weekday, { isLong = false } = {}) {
    return (isLong ? weekdays : weekdaysShort)[weekday]
  }

  /** `month` counts from 1. */
  function formatMonth(month, { isLong = false } = {}) {
    return (isLong ? months : monthsShort)[month - 1]
  }

  function formatHijriMonth(month) {
    return hijriMonths[month - 1]
  }

  /** 'Sun 7 Feb' by default, and 'Sunday 7 February 2027' with `isLong` and `hasYear`. */
  function formatDate(date, options = {}) {
    const { hasWeekday = true, hasMonth = true, hasYear = false } = options
    const { year, month, day } = splitDate(date)
    return [
      hasWeekday && formatWeekday(getWeekday(date), options),
      day,
      hasMonth && formatMonth(month, options),
      hasYear && year,
    ]
      .filter(Boolean)
      .join(' ')
  }

  /** The Islamic date of the Gregorian `date`, with the day adjustment applied. */
  function formatHijriDate(date, { hasYear = false } = {}) {
    const { year, month, day } = convertToHijri(date, hijriAdjust)
    return [day, formatHijriMonth(month), hasYear && year].filter(Boolean).join(' ')
  }

  /** `period` is 'am' or 'pm', or null on the 24-hour clock. */
  function formatHourMinuteParts({ hour, minute }) {
    const hourText = use24h ? padTwoDigits(hour) : hour % 12 || 12
    return {
      digits: keepOrder(`${hourText}:${padTwoDigits(minute)}`),
      period: use24h ? null : t(hour < 12 ? 'format.am' : 'format.pm'),
    }
  }

  function formatHourMinute(localTime) {
    const { digits, period } = formatHourMinuteParts(localTime)
    return period ? `${digits}\u00a0${period}` : digits
  }

  /** `formatTime` as `{ digits, period }`, for a large time whose period is set smaller. */
  function formatTimeParts(timeMs, timeZone) {
    return formatHourMinuteParts(getLocalTime(timeMs + ROUNDING_OFFSET_MS, timeZone))
  }

  /** A reading of the clock: seconds are truncated, as on the phone's own clock. */
  function formatClockTime(timeMs, timeZone) {
    return formatHourMinute(getLocalTime(timeMs, timeZone))
  }

  /** A computed event, rounded to the nearest minute. */
  function formatTime(timeMs, timeZone) {
    return formatClockTime(timeMs + ROUNDING_OFFSET_MS, timeZone)
  }

  /** 'next day' or 'day before' for an event that is not on `date`, otherwise null. */
  function formatDayShift(timeMs, timeZone, date) {
    const eventDate = getEventDate(timeMs, timeZone)
    if (eventDate === date) return null
    return t(eventDate > date ? 'format.nextDay' : 'format.previousDay')
  }

  /** An event of the evening of `date`, labelled when it falls on another day. */
  function formatEveningTime(timeMs, timeZone, date) {
    const time = formatTime(timeMs, timeZone)
    const dayShift = formatDayShift(timeMs, timeZone, date)
    return dayShift ? `${time} ${dayShift}` : time
  }

  /** 'Sun 7 Feb, 18:36' for a reading of the clock. `options` are those of `formatDate`. */
  function formatClockDateTime(timeMs, timeZone, options) {
    const localTime = getLocalTime(timeMs, timeZone)
    return t('format.dateTime', {
      date: formatDate(localTime.date, options),
      time: formatHourMinute(localTime),
    })
  }

  function formatDateTime(timeMs, timeZone, options) {
    return formatClockDateTime(timeMs + ROUNDING_OFFSET_MS, timeZone, options)
  }

  /** 'UTC+3', 'UTC−3:30' or 'UTC'. */
  function formatUtcOffset(timeMs, timeZone) {
    const offsetMin = Math.round(getUtcOffsetMinutes(timeMs, timeZone))
    if (offsetMin === 0) return 'UTC'
    const hours = Math.floor(Math.abs(offsetMin) / 60)
    const minutes = Math.abs(offsetMin) % 60
    const minuteSuffix = minutes === 0 ? '' : `:${padTwoDigits(minutes)}`
    return keepOrder(`UTC${offsetMin < 0 ? '−' : '+'}${hours}${minuteSuffix}`)
  }

  return {
    formatWeekday,
    formatMonth,
    formatHijriMonth,
    formatDate,
    formatHijriDate,
    formatClockTime,
    formatTime,
    formatTimeParts,
    formatDayShift,
    formatEveningTime,
    formatClockDateTime,
    formatDateTime,
    formatUtcOffset,
  }
}
