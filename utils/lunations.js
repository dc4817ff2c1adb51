// A lunation runs from one conjunction to the next. Its first crescent is its first evening in
// category A to C at the place, provided that the Moon is still a crescent: at most half lit.
import { findNextNewMoon, findPreviousNewMoon } from '../astronomy/phases'
import { addDays, MAX_DATE } from './dates'
import { computeEvening, isVisibleCategory } from './evening'
import { findNearestHijriMonthStart } from './hijri'
import { getLocalDate, getLocalNoonMs } from './localTime'

const EASY_CATEGORIES = ['A', 'B']
const MAX_CRESCENT_ILLUMINATION_PCT = 50

/** A year and a month: every season, so that the search outlasts a polar day. */
const MAX_SEARCHED_LUNATION_COUNT = 13

function isEasyEvening({ category }) {
  return EASY_CATEGORIES.includes(category)
}

/** The evenings from `startDate` up to the first one in category A or B, or to first quarter. */
function listCrescentEvenings(place, startDate) {
  const evenings = []
  for (let date = startDate; ; date = addDays(date, 1)) {
    const evening = computeEvening(place, date)
    if (evening.illumPct > MAX_CRESCENT_ILLUMINATION_PCT) return evenings
    evenings.push(evening)
    if (isEasyEvening(evening)) return evenings
  }
}

/** `date` orders and names the lunation: that of its first crescent, or else of its conjunction. */
function computeLunation(place, conjunction, hijriAdjust) {
  const conjunctionDate = getLocalDate(conjunction, place.timeZone)
  const evenings = listCrescentEvenings(place, conjunctionDate)
  const firstCrescent = evenings.find(({ category }) => isVisibleCategory(category)) ?? null
  const firstEasyEvening =
    evenings.find((evening) => isEasyEvening(evening) && evening.date <= MAX_DATE) ?? null
  const date = firstCrescent?.date ?? conjunctionDate
  const hijriMonth = findNearestHijriMonthStart(date, hijriAdjust)
  return { date, conjunction, hijriMonth, firstCrescent, firstEasyEvening }
}

/** Yields the lunations from `fromDate` to MAX_DATE, computing each only on demand. */
function* generateLunations(place, fromDate, hijriAdjust) {
  let conjunction = findPreviousNewMoon(getLocalNoonMs(fromDate, place.timeZone))
  while (true) {
    const lunation = computeLunation(place, conjunction, hijriAdjust)
    if (lunation.date > MAX_DATE) return
    if (lunation.date >= fromDate) yield lunation
    conjunction = findNextNewMoon(conjunction)
  }
}

/**
 * Returns `count` (1 or more) lunations, or fewer at MAX_DATE, from the first whose first crescent
 * (or conjunction, if it has none) is on or after `fromDate`. `firstEasyEvening` is the first in
 * category A or B, and may be `firstCrescent` itself. At high latitudes either can be null.
 */
export function listLunations(place, fromDate, count, hijriAdjust) {
  const lunations = []
  for (const lunation of generateLunations(place, fromDate, hijriAdjust)) {
    lunations.push(lunation)
    if (lunations.length >= count) break
  }
  return lunations
}

/**
 * Yields the lunations whose first crescent is on or after `fromDate`. Ends at MAX_DATE, or after
 * 13 consecutive lunations without one, as near the poles.
 */
export function* generateFirstCrescents(place, fromDate, hijriAdjust) {
  let emptyCount = 0
  for (const lunation of generateLunations(place, fromDate, hijriAdjust)) {
    if (lunation.firstCrescent !== null) {
      emptyCount = 0
      yield lunation
    } else if (++emptyCount === MAX_SEARCHED_LUNATION_COUNT) {
      return
    }
  }
}

/** The first result of `generateFirstCrescents`, or null. */
export function findNextFirstCrescent(place, fromDate, hijriAdjust) {
  return generateFirstCrescents(place, fromDate, hijriAdjust).next().value ?? null
}
