import { isFixedOffsetZone } from '../utils/timeZones'

/** About 10 m, so that a small move of the pin shows. */
const PRECISE_FRACTION_DIGITS = 4

export function formatPreciseCoordinates(position, { formatCoordinates }) {
  return formatCoordinates(position, PRECISE_FRACTION_DIGITS)
}

/** 'Asia/Riyadh · UTC+3'. A fixed zone gives its offset alone, since its id has the opposite sign. */
export function formatTimeZone(timeZone, timeMs, { t, formatUtcOffset, keepOrder }) {
  const offset = formatUtcOffset(timeMs, timeZone)
  if (isFixedOffsetZone(timeZone)) return offset
  // A three-part id can be wider than a line, so a zero-width space lets it wrap before its city.
  const zone = timeZone.replaceAll('_', ' ').replace(/\/.+\//, '$&\u200b')
  return t('places.timeZoneValue', { zone: keepOrder(zone), offset })
}
