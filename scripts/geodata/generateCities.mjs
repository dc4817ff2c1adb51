// Writes assets/geodata/cities.json: the capitals and the cities of 100,000 people or more, largest
// first, one column per field. Search keys are normalised here, so that the phone does not have to.
import { writeFileSync } from 'node:fs'
import { LANGUAGES } from '../../localization/languages.js'
import {
  createAliasKeys,
  createArabicKeys,
  createNameKeys,
  createSearchKeys,
  inferArabicName,
  listArabicNames,
} from './cityNames.mjs'
import { CITY_NAMES, CITY_NICKNAMES, COUNTRY_NICKNAMES } from './curatedNames.mjs'
import { readSettlements } from './geonames.mjs'

const OUTPUT_URL = new URL('../../assets/geodata/cities.json', import.meta.url)
const MIN_POPULATION = 100_000
const UNITS_PER_DEGREE = 1000
const FEATURE_CODES = { capital: 'PPLC', district: 'PPLX', historical: 'PPLH', abandoned: 'PPLQ' }

const settlements = readSettlements()
const cities = settlements.filter(
  ({ population, featureCode }) =>
    featureCode === FEATURE_CODES.capital ||
    (population >= MIN_POPULATION &&
      ![FEATURE_CODES.historical, FEATURE_CODES.abandoned].includes(featureCode))
)

/** Replaces each 'name,countryCode' key of `table` by the city's index. */
function keyByCityIndex(table) {
  const entries = Object.entries(table).map(([key, value]) => {
    const index = cities.findIndex(({ name, countryCode }) => `${name},${countryCode}` === key)
    if (index === -1) throw new Error(`Curated key "${key}" matches no city`)
    return [index, value]
  })
  return Object.fromEntries(entries)
}

const {
  en: englishNames,
  ar: arabicNames,
  ...translatedNames
} = Object.fromEntries(
  Object.entries(CITY_NAMES).map(([language, names]) => [language, keyByCityIndex(names)])
)
const nicknames = keyByCityIndex(CITY_NICKNAMES)

function joinKeys(keys) {
  return keys.length > 0 ? `|${keys.join('|')}|` : ''
}

function buildNames(city, index) {
  const curatedNames = [
    englishNames,
    arabicNames,
    nicknames,
    ...Object.values(translatedNames),
  ].flatMap((names) => names[index] ?? [])
  const nameKeys = createNameKeys([city.name, city.asciiName, ...curatedNames])
  const curatedArabicNames = curatedNames.filter((name) => /\p{Script=Arabic}/u.test(name))
  return {
    name: englishNames[index] ?? city.name,
    arabicName: arabicNames[index] ?? inferArabicName(city),
    nameKeys: joinKeys(nameKeys),
    aliasKeys: joinKeys(createAliasKeys(city, nameKeys)),
    arabicKeys: joinKeys(createArabicKeys([...curatedArabicNames, ...listArabicNames(city)])),
  }
}

/** Hermes has no Intl.DisplayNames, so the country names are looked up here. */
function buildCountry(countryCode) {
  const names = Object.fromEntries(
    LANGUAGES.map(({ code }) => [
      code,
      new Intl.DisplayNames(code, { type: 'region' }).of(countryCode),
    ])
  )
  const searchNames = [
    countryCode,
    ...Object.values(names),
    ...(COUNTRY_NICKNAMES[countryCode] ?? []),
  ]
  return { names, keys: joinKeys(createSearchKeys(searchNames)) }
}

function listDistinct(records, field) {
  return [...new Set(records.map((record) => record[field]))].filter(Boolean).sort()
}

const timeZones = listDistinct(settlements, 'timeZone')
const countryCodes = listDistinct(cities, 'countryCode')
const cityNames = cities.map(buildNames)
const joinColumn = (field) => cityNames.map((names) => names[field]).join('\n')

// Latin and Arabic text have columns of their own, because Hermes stores an ASCII string in half the space.
const cityData = {
  unitsPerDegree: UNITS_PER_DEGREE,
  timeZones,
  countries: countryCodes.map(buildCountry),
  names: joinColumn('name'),
  arabicNames: joinColumn('arabicName'),
  translatedNames,
  nameKeys: joinColumn('nameKeys'),
  aliasKeys: joinColumn('aliasKeys'),
  arabicKeys: joinColumn('arabicKeys'),
  lats: cities.map(({ lat }) => Math.round(lat * UNITS_PER_DEGREE)),
  lons: cities.map(({ lon }) => Math.round(lon * UNITS_PER_DEGREE)),
  elevationsM: cities.map(({ elevationM }) => elevationM),
  timeZoneIndexes: cities.map(({ timeZone }) => timeZones.indexOf(timeZone)),
  countryIndexes: cities.map(({ countryCode }) => countryCodes.indexOf(countryCode)),
  districtIndexes: [...cities.keys()].filter(
    (index) => cities[index].featureCode === FEATURE_CODES.district
  ),
}
writeFileSync(OUTPUT_URL, `${JSON.stringify(cityData)}\n`)
console.log(`cities.json: ${cities.length} cities in ${countryCodes.length} countries`)
