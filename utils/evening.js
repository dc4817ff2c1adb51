// An evening is the visibility of one date at one place: the result of `computeEvening`.
import { normalizeSignedDeg } from '../astronomy/angles'
import { computePlanetGeometry, findVisiblePlanets } from '../astronomy/planets'
import { computeMoonPosition, computeSunPosition } from '../astronomy/positions'
import { computeVisibility, POLAR_EVENING_OFFSET_MS } from '../astronomy/visibility'
import { getLocalNoonMs } from './localTime'

const VISIBLE_CATEGORIES = ['A', 'B', 'C']
const MAX_VENUS_SEPARATION_DEG = 10

/** `date` is in the zone of `place`. */
export function computeEvening(place, date) {
  return { ...computeVisibility(place, getLocalNoonMs(date, place.timeZone)), date }
}

/** True for the categories in which the eye can see the crescent. */
export function isVisibleCategory(category) {
  return VISIBLE_CATEGORIES.includes(category)
}

/** The best time, or null if there is none or it falls after sunrise. */
export function getVisibleBestTime({ bestTime, sunrise }) {
  return sunrise !== null && bestTime > sunrise ? null : bestTime
}

/** The moonset of `evening` if it follows the sunset, otherwise null. */
export function getMoonsetAfterSunset({ sunset, moonset }) {
  return sunset !== null && moonset !== null && moonset > sunset ? moonset : null
}

/** The instant that represents `evening`. Never null. */
export function getViewingTime(evening) {
  return getVisibleBestTime(evening) ?? evening.sunset ?? evening.transit + POLAR_EVENING_OFFSET_MS
}

/**
 * Where to look for the Moon at `timeMs`. `sunsetOffsetDeg` is positive to the right of the point
 * where the Sun set. Both sunset fields are null on an evening without a sunset.
 */
export function computeMoonDirection(place, { sunset }, timeMs) {
  const { altitudeDeg, azimuthDeg } = computeMoonPosition(place, timeMs)
  if (sunset === null) {
    return { altitudeDeg, azimuthDeg, sunsetAzimuthDeg: null, sunsetOffsetDeg: null }
  }
  const sunsetAzimuthDeg = computeSunPosition(place, sunset).azimuthDeg
  const sunsetOffsetDeg = normalizeSignedDeg(azimuthDeg - sunsetAzimuthDeg)
  return { altitudeDeg, azimuthDeg, sunsetAzimuthDeg, sunsetOffsetDeg }
}

/**
 * The geometry of Venus at the viewing time, if it is visible at sunset and near enough to the
 * Moon to guide or mislead an observer. Otherwise null, as on an evening without a category.
 */
export function findVenusNearMoon(place, evening) {
  if (evening.category === 'none') return null
  const sunsetPlanets = findVisiblePlanets(place, evening.sunset)
  if (!sunsetPlanets.some(({ planet }) => planet === 'venus')) return null
  const venus = computePlanetGeometry('venus', place, getViewingTime(evening))
  return venus.moonSeparationDeg <= MAX_VENUS_SEPARATION_DEG ? venus : null
}
