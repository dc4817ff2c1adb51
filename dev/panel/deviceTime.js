import { DateTime } from 'luxon'

export function formatDeviceTime(timeMs, timeZone, format) {
  return DateTime.fromMillis(timeMs, { zone: timeZone, locale: 'en' }).toFormat(format)
}
