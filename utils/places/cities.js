// The bundled city list, which scripts/geodata/generateCities.mjs writes. A city is addressed by its
// index, and a lower index means a larger population.
import { computeDistanceKm, KM_PER_DEGREE } from '../distance'

const NEARBY_CITY_DISTANCE_KM = 25

let cityTable = null

/** Loads the list on first use, to keep it out of start-up. */
export function getCityTable() {
  if (cityTable) return cityTable
  const cityData = require('../../assets/geodata/cities.json')
  cityTable = {
    ...cityData,
    names: cityData.names.split('\n'),
    translatedNames: { ...cityData.translatedNames, ar: cityData.arabicNames.split('\n') },
    nameKeys: cityData.nameKeys.split('\n'),
    aliasKeys: cityData.aliasKeys.split('\n'),
    arabicKeys: cityData.arabicKeys.split('\n'),
    districtIndexes: new Set(cityData.districtIndexes),
  }
  return cityTable
}

function getCityPosition(index) {
  const { lats, lons, unitsPerDegree } = getCityTable()
  return { lat: lats[index] / unitsPerDegree, lon: lons[index] / unitsPerDegree }
}

/** `name` is in `language` where the list has it. The phone may not know `timeZone`. */
export function getCity(index, language) {
  const table = getCityTable()
  return {
    name: table.translatedNames[language]?.[index] || table.names[index],
    country: table.countries[table.countryIndexes[index]].names[language],
    ...getCityPosition(index),
    elevationM: table.elevationsM[index],
    timeZone: table.timeZones[table.timeZoneIndexes[index]],
    isDistrict: table.districtIndexes.has(index),
  }
}

/** Indexes of the cities within the bounds, in degrees, largest first. */
export function listCityIndexes({ south, north, west = -180, east = 180 }) {
  const { lats, lons, unitsPerDegree } = getCityTable()
  const indexes = []
  for (let index = 0; index < lats.length; index++) {
    const lat = lats[index] / unitsPerDegree
    const lon = lons[index] / unitsPerDegree
    if (lat >= south && lat <= north && lon >= west && lon <= east) indexes.push(index)
  }
  return indexes
}

/** The nearest city within 25 km, or null. A district counts only when no whole city is that near. */
export function findNearbyCity(position, language) {
  const { districtIndexes } = getCityTable()
  const latRangeDeg = NEARBY_CITY_DISTANCE_KM / KM_PER_DEGREE
  const candidates = listCityIndexes({
    south: position.lat - latRangeDeg,
    north: position.lat + latRangeDeg,
  })
    .map((index) => ({ index, distanceKm: computeDistanceKm(position, getCityPosition(index)) }))
    .filter(({ distanceKm }) => distanceKm <= NEARBY_CITY_DISTANCE_KM)
    .sort((first, second) => first.distanceKm - second.distanceKm)
  const nearest = candidates.find(({ index }) => !districtIndexes.has(index)) ?? candidates[0]
  return nearest ? getCity(nearest.index, language) : null
}
