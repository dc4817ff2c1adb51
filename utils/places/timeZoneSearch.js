import { getCityTable } from './cities'
import { searchCities } from './citySearch'
import { normalizeSearchText } from './searchText'
import { createFixedOffsetZone, findSupportedZone } from '../timeZones'
import { normalizeTypedText } from '../typedNumbers'

const MAX_RESULT_COUNT = 8
const OFFSET_PATTERN = /^(?:utc|gmt)?([+-]\d{1,2})?(?::00)?$/i

/** 'UTC', 'GMT+3' or '-5'. IANA has fixed zones for whole hours only. */
function findFixedOffsetZones(text) {
  const match = normalizeTypedText(text).replaceAll(' ', '').match(OFFSET_PATTERN)
  return match ? [{ timeZone: createFixedOffsetZone(Number(match[1] ?? 0)) }] : []
}

function findZonesById(text) {
  const wordStart = ` ${normalizeSearchText(text)}`
  return getCityTable()
    .timeZones.filter((timeZone) =>
      ` ${timeZone.toLowerCase().replace(/[/_-]/g, ' ')}`.includes(wordStart)
    )
    .map((timeZone) => ({ timeZone }))
}

/**
 * Zones that the phone knows, by UTC offset, by a city in them or by their id. Each is
 * `{ timeZone, cityName }`, with a `cityName` where a city matched.
 */
export function searchTimeZones(text, language) {
  const cityZones = searchCities(text, language).map(({ timeZone, name }) => ({
    timeZone,
    cityName: name,
  }))
  const matches = [...findFixedOffsetZones(text), ...cityZones, ...findZonesById(text)]
  return matches
    .filter(
      ({ timeZone }, index) => matches.findIndex((match) => match.timeZone === timeZone) === index
    )
    .slice(0, MAX_RESULT_COUNT)
    .map((match) => ({ ...match, timeZone: findSupportedZone(match.timeZone) }))
    .filter(({ timeZone }) => timeZone !== null)
}
