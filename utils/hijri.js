// The tabular Islamic calendar with the civil epoch (ICU's islamic-civil): months alternate
// between 30 and 29 days, and 11 years in 30 add a day to the twelfth month.
import { addMonths, convertDateToDayNumber, convertDayNumberToDate } from './dates'

/** 1 Muharram 1 AH (16 July 622, Julian), in days since 1970-01-01. */
const EPOCH_DAY_NUMBER = -492148
const DAYS_PER_30_YEARS = 10631

function computeMonthStartDayNumber(year, month) {
  const leapDayCount = Math.floor((3 + 11 * year) / 30)
  return EPOCH_DAY_NUMBER + 354 * (year - 1) + leapDayCount + Math.ceil(29.5 * (month - 1))
}

/** Returns `{ year, month, day }`, `month` from 1. `hijriAdjust` +1 advances the Islamic date. */
export function convertToHijri(date, hijriAdjust = 0) {
  const dayNumber = convertDateToDayNumber(date) + hijriAdjust
  const year = Math.floor((30 * (dayNumber - EPOCH_DAY_NUMBER) + 10646) / DAYS_PER_30_YEARS)
  const dayOfYear = dayNumber - computeMonthStartDayNumber(year, 1)
  const month = Math.min(12, Math.floor(dayOfYear / 29.5) + 1)
  return { year, month, day: dayNumber - computeMonthStartDayNumber(year, month) + 1 }
}

/** Inverse of `convertToHijri`. */
export function convertFromHijri({ year, month, day }, hijriAdjust = 0) {
  return convertDayNumberToDate(computeMonthStartDayNumber(year, month) + day - 1 - hijriAdjust)
}

/** Returns the `{ year, month }` of the Islamic month whose first day is nearest to `date`. */
export function findNearestHijriMonthStart(date, hijriAdjust = 0) {
  const hijriDate = convertToHijri(date, hijriAdjust)
  return addMonths(hijriDate, hijriDate.day <= 15 ? 0 : 1)
}
