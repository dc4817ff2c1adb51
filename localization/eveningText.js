// The sentences about an evening that Plan, the shared plan and the reminders have in common.
import { computeMoonDirection, getViewingTime } from '../utils/evening'

/** Further from the sunset point than this, a compass bearing is the easier guide. */
const MAX_SUNSET_OFFSET_DEG = 45
const MIN_SUNSET_OFFSET_DEG = 0.5

const NOT_IN_SKY_STATUSES = [
  'before_conjunction',
  'moonrise_after_sunset',
  'moon_never_rises',
  'moonset_before_sunset',
]

/** `direction` is a result of `computeMoonDirection`. */
export function describeMoonDirection({ altitudeDeg, azimuthDeg, sunsetOffsetDeg }, formatters) {
  const { t, formatDegrees, formatAzimuth, formatCompassPointName } = formatters
  if (altitudeDeg < 0) return t('evening.direction.belowHorizon')

  const altitude = formatDegrees(altitudeDeg, altitudeDeg < 1 ? 1 : 0)
  if (sunsetOffsetDeg === null || Math.abs(sunsetOffsetDeg) > MAX_SUNSET_OFFSET_DEG) {
    return t('evening.direction.bearing', {
      altitude,
      azimuth: formatAzimuth(azimuthDeg),
      compassPoint: formatCompassPointName(azimuthDeg),
    })
  }
  if (Math.abs(sunsetOffsetDeg) < MIN_SUNSET_OFFSET_DEG) {
    return t('evening.direction.above', { altitude })
  }
  const side = sunsetOffsetDeg < 0 ? 'left' : 'right'
  return t(`evening.direction.${side}`, {
    altitude,
    offset: formatDegrees(Math.abs(sunsetOffsetDeg)),
  })
}

function getHeadline({ category, visibilityStatus }, t) {
  if (category !== 'none') return t(`evening.categories.${category}`)
  if (NOT_IN_SKY_STATUSES.includes(visibilityStatus)) return t('evening.notInSky')
  return t(`evening.headlines.${visibilityStatus}`)
}

function getDetail(place, evening, formatters) {
  const { t, formatDateTime, formatEveningTime } = formatters
  const key = `evening.details.${evening.visibilityStatus}`
  switch (evening.visibilityStatus) {
    case 'new_crescent':
      return describeMoonDirection(
        computeMoonDirection(place, evening, getViewingTime(evening)),
        formatters
      )
    case 'before_conjunction':
      return t(key, { dateTime: formatDateTime(evening.nextConjunction, place.timeZone) })
    case 'moonrise_after_sunset':
      return t(key, { time: formatEveningTime(evening.moonrise, place.timeZone, evening.date) })
    default:
      return t(key)
  }
}

/** The verdict on `evening`, and one line that says where to look or why there is no crescent. */
export function describeEvening(place, evening, formatters) {
  return {
    headline: getHeadline(evening, formatters.t),
    detail: getDetail(place, evening, formatters),
  }
}

/** 'Ramadan crescent', for a result of `listLunations`. */
export function formatCrescentName({ hijriMonth }, { t }) {
  const month = t('format.hijriMonthsGenitive', { returnObjects: true })[hijriMonth.month - 1]
  return t('evening.crescentName', { month })
}

/** Lag, age and illumination, each `{ label, value }`. An evening without a moonset has no lag. */
export function listEveningStats({ lagMin, ageHours, illumPct }, formatters) {
  const { t, formatDuration, formatHours, formatIllumination } = formatters
  return [
    lagMin !== null && { label: t('evening.lag'), value: formatDuration(lagMin) },
    { label: t('evening.age'), value: formatHours(ageHours) },
    { label: t('evening.illumination'), value: formatIllumination(illumPct) },
  ].filter(Boolean)
}

/** '21.42° N, 39.83° E · UTC+3', without the coordinates when they are the place's name. */
export function describePlacePosition(place, timeMs, formatters) {
  const { formatCoordinates, formatUtcOffset, isNamedByCoordinates } = formatters
  const utcOffset = formatUtcOffset(timeMs, place.timeZone)
  return isNamedByCoordinates(place) ? utcOffset : `${formatCoordinates(place)} · ${utcOffset}`
}

/** `venus` is a result of `findVenusNearMoon`. */
export function describeNearbyVenus(venus, { t, formatAngle }) {
  return t('evening.venusNearby', { separation: formatAngle(venus.moonSeparationDeg) })
}

/** 'Category B', or 'No category'. */
export function formatCategory(category, { t }) {
  return category === 'none' ? t('evening.noCategory') : t('evening.category', { category })
}
