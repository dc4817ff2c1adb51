// Calendar dates are `YYYY-MM-DD` strings without a zone. They sort and compare as strings.
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../astronomy/time'

export { DAY_MS, HOUR_MS, MINUTE_MS }

export const MIN_DATE = '1900-01-01'
export const MAX_DATE = '2100-12-31'

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/

/** False for text of another form, and for a date such as '2027-02-30'. */
export function isExistingDate(text) {
  return DATE_PATTERN.test(text) && joinDate(splitDate(text)) === text
}

export function isSupportedDate(date) {
  return date >= MIN_DATE && date <= MAX_DATE
}

/** The supported date nearest to `date`. */
export function clampDate(date) {
  if (date < MIN_DATE) return MIN_DATE
  return date > MAX_DATE ? MAX_DATE : date
}

/** Returns `{ year, month, day }`, with `month` counted from 1. */
export function splitDate(date) {
  const [year, month, day] = date.split('-').map(Number)
  return { year, month, day }
}

/** Inverse of `splitDate`. A `month` or `day` out of range carries into the next field. */
export function joinDate({ year, month, day }) {
  return convertDayNumberToDate(Date.UTC(year, month - 1, day) / DAY_MS)
}

/** Days since 1970-01-01. */
export function convertDateToDayNumber(date) {
  return Date.parse(date) / DAY_MS
}

export function convertDayNumberToDate(dayNumber) {
  return new Date(dayNumber * DAY_MS).toISOString().slice(0, 10)
}

export function addDays(date, dayCount) {
  return convertDayNumberToDate(convertDateToDayNumber(date) + dayCount)
}

/** Adds `monthCount` to a `{ year, month }` of the Gregorian or the Islamic calendar. */
export function addMonths({ year, month }, monthCount) {
  const monthIndex = 12 * year + month - 1 + monthCount
  return { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 }
}

export function isSameYear(firstDate, secondDate) {
  return splitDate(firstDate).year === splitDate(secondDate).year
}

/** Negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return convertDateToDayNumber(endDate) - convertDateToDayNumber(startDate)
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay()
}
