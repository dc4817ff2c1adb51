// The text of the Calendar. `calendarId` is 'gregorian' or 'islamic', and a `day` is one of
// `computeCalendarMonth`.
import { splitDate } from '../utils/dates'

export function formatMonthName(calendarId, month, { formatMonth, formatHijriMonth }) {
  return calendarId === 'islamic' ? formatHijriMonth(month) : formatMonth(month, { isLong: true })
}

/** 'Ramadan 1448' or 'February 2027'. */
export function formatMonthTitle(calendarId, { year, month }, formatters) {
  return formatters.t('calendar.monthTitle', {
    month: formatMonthName(calendarId, month, formatters),
    year,
  })
}

/** The span of `days` in the other calendar: '8 Feb – 9 Mar 2027'. */
export function formatOtherCalendarRange(calendarId, days, { t, formatDate, formatHijriDate }) {
  const isIslamic = calendarId === 'islamic'
  const formatOtherDate = isIslamic ? formatDate : formatHijriDate
  const getYear = (day) => (isIslamic ? splitDate(day.date) : day.hijriDate).year
  const [firstDay, lastDay] = [days[0], days.at(-1)]
  const hasTwoYears = getYear(firstDay) !== getYear(lastDay)
  return t('calendar.dateRange', {
    start: formatOtherDate(firstDay.date, { hasWeekday: false, hasYear: hasTwoYears }),
    end: formatOtherDate(lastDay.date, { hasWeekday: false, hasYear: true }),
  })
}

/** The day numbers of a cell. The other calendar's names its month where that month begins. */
export function formatCellDates(calendarId, day, { t, formatMonth }) {
  const isIslamic = calendarId === 'islamic'
  const gregorianDate = splitDate(day.date)
  const [own, other] = isIslamic ? [day.hijriDate, gregorianDate] : [gregorianDate, day.hijriDate]
  const dates = { primary: String(own.day), secondary: String(other.day) }
  if (other.day !== 1) return { ...dates, secondaryWithMonth: null }

  const month = isIslamic
    ? formatMonth(other.month)
    : t('calendar.hijriMonthsShort', { returnObjects: true })[other.month - 1]
  return { ...dates, secondaryWithMonth: t('calendar.dayAndMonth', { day: other.day, month }) }
}

/** 'Category B: Seen in perfect conditions', or 'No category'. */
function describeCategory(category, { t }) {
  if (category === 'none') return t('evening.noCategory')
  return t('calendar.categoryLabel', { category, meaning: t(`evening.categories.${category}`) })
}

/** What a screen reader says for a cell: both dates, its own first, then the evening. */
export function describeCalendarDay(calendarId, day, { isToday, isPlanDate }, formatters) {
  const { t, formatDate, formatHijriDate, formatIllumination } = formatters
  const { date, evening, isFirstCrescent } = day
  const dates = [
    formatDate(date, { isLong: true, hasYear: true }),
    formatHijriDate(date, { hasYear: true }),
  ]
  return formatters.formatList([
    ...(calendarId === 'islamic' ? dates.reverse() : dates),
    isToday && t('common.today'),
    isPlanDate && t('calendar.planDate'),
    isFirstCrescent && t('calendar.firstCrescent'),
    evening ? describeCategory(evening.category, formatters) : t('calendar.unsupportedDate'),
    evening && t('moon.illuminationLabel', { illumination: formatIllumination(evening.illumPct) }),
  ])
}
