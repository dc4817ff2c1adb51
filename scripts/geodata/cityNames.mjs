// Chooses, among a city's GeoNames names, those to show and those to search.
import { normalizeSearchText } from '../../utils/places/searchText.js'

const LARGE_CITY_POPULATION = 1_000_000
/** A city with this many alternate names has exonyms that people use, such as Florence. */
const WELL_KNOWN_NAME_COUNT = 50
const MAX_ALIAS_LENGTHS = { large: 14, wellKnown: 9 }

const LATIN_KEY_PATTERN = /^[a-z\d ]+$/
// Machine transliterations are in lower case, and airport codes in upper case.
const PROPER_NAME_PATTERN = /^\p{Lu}.*\p{Ll}/u
// Without the letters that only Persian, Urdu, Kurdish and Uyghur use.
const ARABIC_NAME_PATTERN = /^(?!ئ)[\u0621-\u0652 ]+$/
const ARABIC_VOWEL_MARKS = /[\u064b-\u0652]/g
const ARABIC_REGION_PATTERN = /^(ولاية|محافظة|شعبية|إمارة|استان) /
const ARABIC_ARTICLE = 'ال'
const ARABIC_SPEAKING_COUNTRIES = 'AE BH DZ EG IQ JO KW LB LY MA MR OM PS QA SA SD SY TN YE'.split(
  ' '
)

export function createSearchKeys(names) {
  return [...new Set(names.map(normalizeSearchText))]
}

function isLatinKey(key) {
  return LATIN_KEY_PATTERN.test(key)
}

/** People type both St Louis and Saint Louis. */
export function createNameKeys(names) {
  const spellings = createSearchKeys(names).flatMap((key) => [
    key,
    key.replace(/^st /, 'saint '),
    key.replace(/^saint /, 'st '),
  ])
  return [...new Set(spellings)].filter(isLatinKey)
}

export function listArabicNames({ alternateNames }) {
  return alternateNames
    .filter((name) => ARABIC_NAME_PATTERN.test(name) && !ARABIC_REGION_PATTERN.test(name))
    .map((name) => name.replace(ARABIC_VOWEL_MARKS, ''))
}

/** Adds each key without its article, since people type both الرياض and رياض. */
export function createArabicKeys(names) {
  const keys = createSearchKeys(names)
  const bareKeys = keys.map((key) => key.replace(new RegExp(`^${ARABIC_ARTICLE}`), ''))
  return [...new Set([...keys, ...bareKeys])]
}

/** Returns '' when GeoNames has no Arabic name, or several with no way to choose. */
export function inferArabicName(city) {
  const names = listArabicNames(city)
  if (ARABIC_SPEAKING_COUNTRIES.includes(city.countryCode)) {
    return names.find((name) => name.startsWith(ARABIC_ARTICLE)) ?? names[0] ?? ''
  }
  // In a foreign name, ى is the Egyptian or Uyghur spelling of ي.
  return createSearchKeys(names).length === 1 ? names[0].replaceAll('ى', 'ي') : ''
}

/** Latin-script alternate names, for the cities where they are worth their size. */
export function createAliasKeys(city, nameKeys) {
  const isLarge = city.population >= LARGE_CITY_POPULATION || city.featureCode === 'PPLC'
  if (!isLarge && city.alternateNames.length < WELL_KNOWN_NAME_COUNT) return []
  const maxLength = isLarge ? MAX_ALIAS_LENGTHS.large : MAX_ALIAS_LENGTHS.wellKnown
  const isRedundant = (key) => nameKeys.some((nameKey) => ` ${key} `.includes(` ${nameKey} `))
  return createSearchKeys(
    city.alternateNames.filter((name) => PROPER_NAME_PATTERN.test(name))
  ).filter((key) => isLatinKey(key) && key.length <= maxLength && !isRedundant(key))
}
