// A lunation runs from one conjunction to the next. Its first crescent is its first evening in
// category A to C at the place, provided that the Moon is still a crescent: less than half lit.
import { findNextNewMoon, findPreviousNewMoon } from '../astronomy/phases'
import { addDays, MAX_DATE } from './dates'
import { computeEvening, isVisibleCategory } from './evening'
import { findNearestHijriMonthStart } from './hijri'
import { getLocalDate, getLocalNoonMs } from './localTime'

const EASY_CATEGORIES = ['A', 'B']
const MAX_CRESCENT_ILLUMINATION_PCT = 50

/** A year and a month: every season, so that the search outlasts a polar day. */
const MAX_SEARCHED_LUNATION_COUNT = 13

/** The evenings from `startDate` up to the first one in category A or B, or to first quarter. */
function listCrescentEvenings(place, startDate) {
  const evenings = []
  for (let date = startDate; ; date = addDays(date, 1)) {
    const evening = computeEvening(place, date)
    if (evening.illumPct > MAX_CRESCENT_ILLUMINATION_PCT) return evenings
    evenings.push(evening)
    if (EASY_CATEGORIES.includes(evening.category)) return evenings
  }
}

/** Yields each lunation that `listLunations` can return, computing it only on demand. */
function* generateLunations(place, fromDate, hijriAdjust) {
  const fromMs = getLocalNoonMs(fromDate, place.timeZone)
  for (
    let conjunction = findPreviousNewMoon(fromMs);
    ;
    conjunction = findNextNewMoon(conjunction)
  ) {
    const conjunctionDate = getLocalDate(conjunction, place.timeZone)
    const evenings = listCrescentEvenings(place, conjunctionDate)
    const firstCrescent = evenings.find(({ category }) => isVisibleCategory(category)) ?? null
    const firstEasyEvening =
      evenings.find(
        ({ category, date }) => EASY_CATEGORIES.includes(category) && date <= MAX_DATE
      ) ?? null
    const date = firstCrescent?.date ?? conjunctionDate
    if (date > MAX_DATE) return
    if (date < fromDate) continue
    const hijriMonth = findNearestHijriMonthStart(date, hijriAdjust)
    yield { conjunction, hijriMonth, firstCrescent, firstEasyEvening }
  }
}

/**
 * Returns `count` lunations, or fewer at MAX_DATE, starting with the first whose first crescent
 * (or conjunction, if it has none) is on or after `fromDate`. `firstEasyEvening` is the first in
 * category A or B, and may be `firstCrescent` itself. At high latitudes either can be null.
 */
export function listLunations(place, fromDate, count, hijriAdjust) {
  const lunations = []
  const generator = generateLunations(place, fromDate, hijriAdjust)
  while (lunations.length < count) {
    const { done, value } = generator.next()
    if (done) break
    lunations.push(value)
  }
  return lunations
}

/**
 * The first lunation whose first crescent is on or after `fromDate`. Null if none comes within 13
 * lunations, as near the poles, or before MAX_DATE.
 */
export function findNextFirstCrescent(place, fromDate, hijriAdjust) {
  let searchedCount = 0
  for (const lunation of generateLunations(place, fromDate, hijriAdjust)) {
    if (lunation.firstCrescent !== null) return lunation
    if (++searchedCount === MAX_SEARCHED_LUNATION_COUNT) break
  }
  return null
}
