// A draft is a place that is not stored yet: `{ name, lat, lon, elevationM, timeZone }`.
import { findNearbyCity } from './cities'
import { roundCoordinate } from '../rounding'
import { lookUpTimeZone, resolveTimeZone } from '../timeZones'

export function createCityDraft({ name, lat, lon, elevationM, timeZone }) {
  return { name, lat, lon, elevationM, timeZone: resolveTimeZone(timeZone, lon) }
}

/**
 * Takes name, zone and elevation from a city within 25 km. Otherwise the name is
 * `formatCoordinates(position)`, the zone comes from the zone boundaries, and the elevation is 0.
 */
export function createPinDraft({ lat, lon }, language, formatCoordinates) {
  const position = { lat: roundCoordinate(lat), lon: roundCoordinate(lon) }
  const city = findNearbyCity(position, language)
  if (city) return createCityDraft({ ...city, ...position })
  return {
    name: formatCoordinates(position),
    ...position,
    elevationM: 0,
    timeZone: lookUpTimeZone(position),
  }
}
