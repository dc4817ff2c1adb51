import { computeMoonAppearance } from '../../astronomy/moonAppearance'
import { addDays, isSupportedDate } from '../dates'
import { computeEvening, findVenusNearMoon, getViewingTime } from '../evening'
import { computeHorizonScene } from './horizonScene'
import { findNextFirstCrescent } from '../lunations'

const NEXT_EVENING_OFFSETS = [1, 2, 3]
const VERY_LOW_ALTITUDE_DEG = 2

function summarizeEvening(place, date) {
  const evening = computeEvening(place, date)
  const appearance = computeMoonAppearance(place, getViewingTime(evening))
  return { date, category: evening.category, appearance }
}

/**
 * Everything that Plan shows for `date` at `place`. `lunation` holds the first crescent on or after
 * `date`, or is null if there is none within a year.
 */
export function computePlan(place, date, hijriAdjust) {
  const evening = computeEvening(place, date)
  const scene = computeHorizonScene(place, evening)
  const lunation = findNextFirstCrescent(place, date, hijriAdjust)
  return {
    place,
    evening,
    scene,
    lunation,
    isFirstCrescent: lunation?.firstCrescent.date === date,
    isMoonVeryLow: evening.category !== 'none' && scene.moon.altitudeDeg < VERY_LOW_ALTITUDE_DEG,
    nearbyVenus: findVenusNearMoon(place, evening),
    nextEvenings: NEXT_EVENING_OFFSETS.map((dayCount) => addDays(date, dayCount))
      .filter(isSupportedDate)
      .map((nextDate) => summarizeEvening(place, nextDate)),
  }
}
