import { IANAZone } from 'luxon'

/** For an id that is newer than the phone's zone data, an older one with the same clock. */
const FALLBACK_ZONES = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
}

const DEGREES_PER_HOUR = 15

/** Etc/GMT ids carry the opposite sign: UTC+3 is Etc/GMT-3. */
export function createFixedOffsetZone(offsetHours) {
  if (offsetHours === 0) return 'UTC'
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`
}

export function isFixedOffsetZone(timeZone) {
  return timeZone === 'UTC' || timeZone.startsWith('Etc/')
}

/** `timeZone` or its fallback, whichever the phone knows; null if it knows neither. */
export function findSupportedZone(timeZone) {
  return (
    [timeZone, FALLBACK_ZONES[timeZone]].find((id) => id && IANAZone.create(id).isValid) ?? null
  )
}

/** A zone that the phone knows: `timeZone`, its fallback, or the nautical zone of `lon`. */
export function resolveTimeZone(timeZone, lon) {
  return findSupportedZone(timeZone) ?? createFixedOffsetZone(Math.round(lon / DEGREES_PER_HOUR))
}

export function lookUpTimeZone({ lat, lon }) {
  // Required on first use, to keep its boundary data out of start-up.
  const findZoneId = require('@photostructure/tz-lookup')
  return resolveTimeZone(findZoneId(lat, lon), lon)
}
