// The two calendars behind one interface. A month is a `{ year, month }` of its own calendar, and
// a date is always a Gregorian `YYYY-MM-DD`.
import {
  addDays,
  addMonths,
  countDaysBetween,
  joinDate,
  MAX_DATE,
  MIN_DATE,
  splitDate,
} from '../dates'
import { convertFromHijri, convertToHijri } from '../hijri'

const CONVERSIONS = {
  gregorian: { split: splitDate, join: joinDate },
  islamic: { split: convertToHijri, join: convertFromHijri },
}

export const CALENDAR_IDS = Object.keys(CONVERSIONS)

const MIDDLE_DAY = 15

/** Negative when `first` precedes `second`, and 0 for the same month. */
export function compareMonths(first, second) {
  return first.year - second.year || first.month - second.month
}

/** `id` is one of `CALENDAR_IDS`. `minMonth` and `maxMonth` hold the ends of the supported range. */
export function createCalendarSystem(id, hijriAdjust) {
  const { split, join } = CONVERSIONS[id]

  function getMonth(date) {
    const { year, month } = split(date, hijriAdjust)
    return { year, month }
  }

  function getDate({ year, month }, day) {
    return join({ year, month, day }, hijriAdjust)
  }

  /** Every date of `month`, including those outside the supported range. */
  function listDates(month) {
    const startDate = getDate(month, 1)
    const dayCount = countDaysBetween(startDate, getDate(addMonths(month, 1), 1))
    return Array.from({ length: dayCount }, (_, index) => addDays(startDate, index))
  }

  const minMonth = getMonth(MIN_DATE)
  const maxMonth = getMonth(MAX_DATE)

  return {
    id,
    hijriAdjust,
    minMonth,
    maxMonth,
    getMonth,
    listDates,
    getMiddleDate: (month) => getDate(month, MIDDLE_DAY),
    isSupportedMonth: (month) =>
      compareMonths(month, minMonth) >= 0 && compareMonths(month, maxMonth) <= 0,
  }
}
