import { addMonths, countDaysBetween, getWeekday, joinDate } from '../dates'

/** Months of every length begin on every weekday within the 28 years from this one. */
const FIRST_PROXY_MONTH = { year: 2000, month: 1 }
const PROXY_MONTH_COUNT = 28 * 12

function getStartDate(monthIndex) {
  return joinDate({ ...addMonths(FIRST_PROXY_MONTH, monthIndex), day: 1 })
}

/**
 * react-native-calendars can lay out only Gregorian months. Returns the first date of one whose
 * grid has the shape of any other month: `dayCount` days (28 to 31) from `weekday` (0 for Sunday).
 */
export function findProxyMonth(weekday, dayCount) {
  for (let monthIndex = 0; monthIndex < PROXY_MONTH_COUNT; monthIndex++) {
    const startDate = getStartDate(monthIndex)
    if (getWeekday(startDate) !== weekday) continue
    if (countDaysBetween(startDate, getStartDate(monthIndex + 1)) === dayCount) return startDate
  }
  throw new RangeError(`No Gregorian month has dayCount ${dayCount} and first weekday ${weekday}`)
}
