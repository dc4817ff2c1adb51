// The evenings of the visibility map. A map date is a date in local mean time, as on the grid, so
// it is one day before the civil date in zones such as Samoa's, east of 180° but ahead of UTC.
import { findNextNewMoon, findPreviousNewMoon } from '../../astronomy/phases'
import { computeMeanNoon } from '../../astronomy/time'
import { computeVisibility } from '../../astronomy/visibility'
import { addDays, DAY_MS, isSupportedDate } from '../dates'
import { findNearestHijriMonthStart } from '../hijri'
import { getLocalDate, getLocalNoonMs } from '../localTime'
import { listLunations } from '../lunations'

/** From the date of the conjunction in UTC, the crescent crosses the world in three evenings. */
const EVENING_OFFSETS = [0, 1, 2]

/** A plan date up to this many days after the conjunction is still about that crescent. */
const MAX_RECENT_DAY_COUNT = 3

function getUtcDate(timeMs) {
  return getLocalDate(timeMs, 'UTC')
}

function convertToMapDate(place, date) {
  return getUtcDate(getLocalNoonMs(date, place.timeZone) + (place.lon / 360) * DAY_MS)
}

/** The evening that the map of `mapDate` shows at `place`. Its `date` is in the place's zone. */
export function computeMapEvening(place, mapDate) {
  const visibility = computeVisibility(place, computeMeanNoon(Date.parse(mapDate), place.lon))
  return { ...visibility, date: getLocalDate(visibility.transit, place.timeZone) }
}

/** The last conjunction while it is recent or its first crescent is to come, otherwise the next. */
function findRelevantConjunction(place, planDate, plannedMapDate) {
  const lastConjunction = findPreviousNewMoon(Date.parse(plannedMapDate) + DAY_MS)
  const isRelevant =
    plannedMapDate <= addDays(getUtcDate(lastConjunction), MAX_RECENT_DAY_COUNT) ||
    listLunations(place, planDate, 1, 0)[0]?.conjunction === lastConjunction
  return isRelevant ? lastConjunction : findNextNewMoon(lastConjunction)
}

/**
 * Returns the `conjunction` that matters on `planDate`, the `hijriMonth` that its crescent is named
 * after, the `mapDates` to offer and the `initialMapDate`. A planned evening later than the usual
 * three is added to them.
 */
export function findMapEvenings(place, planDate, hijriAdjust) {
  const plannedMapDate = convertToMapDate(place, planDate)
  const conjunction = findRelevantConjunction(place, planDate, plannedMapDate)
  const usualDates = EVENING_OFFSETS.map((offset) => addDays(getUtcDate(conjunction), offset))
  const [firstDate, middleDate] = usualDates
  const focusDate = plannedMapDate >= firstDate ? plannedMapDate : middleDate
  const mapDates = [...new Set([...usualDates, focusDate])].filter(isSupportedDate)
  return {
    conjunction,
    hijriMonth: findNearestHijriMonthStart(middleDate, hijriAdjust),
    mapDates,
    initialMapDate: mapDates.includes(focusDate) ? focusDate : mapDates[0],
  }
}
