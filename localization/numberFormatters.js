import { roundToDigits } from '../utils/rounding'
import { METRES_PER_FOOT } from '../utils/units'

const MINUS_SIGN = '−'
const MAX_AGE_IN_HOURS = 72
/** From this many hours on, a tenth of an hour is not shown. */
const MIN_WHOLE_HOURS = 100

/** Numbers, angles and durations. Digits are ASCII in every language. */
export function createNumberFormatters({ t, keepOrder, angleUnit, elevationUnit }) {
  const decimalSeparator = t('format.decimalSeparator')
  const groupSeparator = t('format.groupSeparator')
  const { north, south, east, west } = t('format.hemispheres', { returnObjects: true })
  const compassPoints = t('format.compassPoints', { returnObjects: true })
  const compassPointNames = t('format.compassPointNames', { returnObjects: true })

  function formatDigits(value, fractionDigits = 0) {
    const magnitude = Math.abs(value).toFixed(fractionDigits)
    const sign = value < 0 && Number(magnitude) > 0 ? MINUS_SIGN : ''
    const [integerPart, fractionPart] = magnitude.split('.')
    const groupedPart = integerPart.replace(/\B(?=(\d{3})+$)/g, groupSeparator)
    return sign + groupedPart + (fractionPart ? decimalSeparator + fractionPart : '')
  }

  function formatNumber(value, fractionDigits) {
    return keepOrder(formatDigits(value, fractionDigits))
  }

  /** With a plus sign when positive, and `suffix` (such as '°') kept beside the digits. */
  function formatSignedNumber(value, fractionDigits = 0, suffix = '') {
    const sign = roundToDigits(value, fractionDigits) > 0 ? '+' : ''
    return keepOrder(sign + formatDigits(value, fractionDigits) + suffix)
  }

  /** Always decimal: '5°'. */
  function formatDegrees(angleDeg, fractionDigits) {
    return keepOrder(`${formatDigits(angleDeg, fractionDigits)}°`)
  }

  function formatDegreesAndMinutes(angleDeg) {
    const totalArcmin = Math.round(Math.abs(angleDeg) * 60)
    const sign = angleDeg < 0 && totalArcmin > 0 ? MINUS_SIGN : ''
    const arcmin = String(totalArcmin % 60).padStart(2, '0')
    return keepOrder(`${sign}${Math.floor(totalArcmin / 60)}°\u00a0${arcmin}′`)
  }

  /** In the unit chosen in Settings: '4.8°' or '4° 48′'. */
  function formatAngle(angleDeg, fractionDigits = 1) {
    return angleUnit === 'decimal'
      ? formatDegrees(angleDeg, fractionDigits)
      : formatDegreesAndMinutes(angleDeg)
  }

  /** A compass bearing in whole degrees, from 0° to 359°. */
  function formatAzimuth(azimuthDeg) {
    return formatDegrees(Math.round(azimuthDeg) % 360)
  }

  function getCompassIndex(azimuthDeg) {
    return Math.round(azimuthDeg / 45) % 8
  }

  function formatCompassPoint(azimuthDeg) {
    return compassPoints[getCompassIndex(azimuthDeg)]
  }

  function formatCompassPointName(azimuthDeg) {
    return compassPointNames[getCompassIndex(azimuthDeg)]
  }

  /** '21.42° N, 39.83° E' */
  function formatCoordinates({ lat, lon }, fractionDigits = 2) {
    return [
      `${formatDegrees(Math.abs(lat), fractionDigits)}\u00a0${lat < 0 ? south : north}`,
      `${formatDegrees(Math.abs(lon), fractionDigits)}\u00a0${lon < 0 ? west : east}`,
    ].join(t('format.listSeparator'))
  }

  /** One decimal where it tells a thin crescent from none, or a nearly full Moon from a full one. */
  function formatIllumination(illumPct) {
    const fractionDigits = illumPct < 9.95 || (illumPct >= 99 && illumPct < 99.95) ? 1 : 0
    return t('format.percent', { value: formatNumber(illumPct, fractionDigits) })
  }

  /** '45 min', and from two hours on '3 h 05 min'. */
  function formatDuration(durationMin) {
    const totalMin = Math.round(durationMin)
    if (Math.abs(totalMin) < 120) return t('format.minutes', { value: formatNumber(totalMin) })
    return t('format.hoursMinutes', {
      hours: formatNumber(Math.trunc(totalMin / 60)),
      minutes: String(Math.abs(totalMin) % 60).padStart(2, '0'),
    })
  }

  /** Hours for a young Moon, as observers count them, and days after that. */
  function formatAge(ageHours) {
    return ageHours < MAX_AGE_IN_HOURS
      ? formatHours(ageHours)
      : t('format.days', { value: formatNumber(ageHours / 24, 1) })
  }

  function formatHours(hours) {
    return t('format.hours', { value: formatNumber(hours, hours < MIN_WHOLE_HOURS ? 1 : 0) })
  }

  function formatDistance(distanceKm) {
    return t('format.kilometres', { value: formatNumber(distanceKm) })
  }

  function formatElevation(elevationM) {
    const value = elevationUnit === 'ft' ? elevationM / METRES_PER_FOOT : elevationM
    return t(`format.elevation.${elevationUnit}`, { value: formatNumber(value) })
  }

  return {
    formatNumber,
    formatSignedNumber,
    formatDegrees,
    formatDegreesAndMinutes,
    formatAngle,
    formatAzimuth,
    formatCompassPoint,
    formatCompassPointName,
    formatCoordinates,
    formatIllumination,
    formatDuration,
    formatAge,
    formatHours,
    formatDistance,
    formatElevation,
  }
}
