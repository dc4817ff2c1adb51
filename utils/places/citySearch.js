// Search keys are stored as '|first name|second name|', so that a whole name, the start of a name and
// the start of a word are each one substring test.
import { getCity, getCityTable } from './cities'
import { normalizeSearchText } from './searchText'

const MAX_RESULT_COUNT = 20
const MAX_QUERY_WORD_COUNT = 8
const MIN_LEADING_NAME_LENGTH = 4

const RANKS = { name: 0, nameStart: 1, wordStart: 2, aliasStart: 3 }

function getNameKeys(name) {
  const { arabicKeys, nameKeys } = getCityTable()
  return /[\u0600-\u06ff]/.test(name) ? arabicKeys : nameKeys
}

/** City indexes by rank, and by population within a rank. `countryIndexes`, a Set, is optional. */
function findCityIndexes(name, countryIndexes) {
  const table = getCityTable()
  const nameKeys = getNameKeys(name)
  const [wholeName, nameStart, wordStart] = [`|${name}|`, `|${name}`, ` ${name}`]

  function computeRank(keys, aliases) {
    if (keys.includes(nameStart)) return keys.includes(wholeName) ? RANKS.name : RANKS.nameStart
    if (aliases.includes(wholeName)) return RANKS.nameStart
    if (keys.includes(wordStart)) return RANKS.wordStart
    return aliases.includes(nameStart) ? RANKS.aliasStart : null
  }

  const { aliasKeys } = table
  const indexesByRank = Object.keys(RANKS).map(() => [])
  for (let index = 0; index < nameKeys.length; index++) {
    if (countryIndexes && !countryIndexes.has(table.countryIndexes[index])) continue
    // Rejects nearly every city in two tests, before the four that ranking takes.
    if (!nameKeys[index].includes(name) && !aliasKeys[index].includes(nameStart)) continue
    const rank = computeRank(nameKeys[index], aliasKeys[index])
    if (rank !== null) indexesByRank[rank].push(index)
  }
  return indexesByRank.flatMap((indexes) => indexes.slice(0, MAX_RESULT_COUNT))
}

function findCountryIndexes(keyPart) {
  const { countries } = getCityTable()
  return new Set([...countries.keys()].filter((index) => countries[index].keys.includes(keyPart)))
}

/** Each way to read `words` as a name followed by something else, the longest name first. */
function listSplits(words) {
  return words.slice(1).map((_, index) => ({
    name: words.slice(0, -1 - index).join(' '),
    qualifier: words.slice(-1 - index).join(' '),
  }))
}

/** 'london uk', 'paris fra' */
function findInCountry({ name, qualifier }) {
  const countryIndexes = findCountryIndexes(`|${qualifier}`)
  return countryIndexes.size > 0 ? findCityIndexes(name, countryIndexes) : []
}

/** 'morocco'. A two-letter code is more likely the start of a city's name. */
function findCountryCities(query) {
  const countryIndexes = query.length > 2 ? findCountryIndexes(`|${query}|`) : new Set()
  return countryIndexes.size > 0 ? findCityIndexes('', countryIndexes) : []
}

/** 'austin texas': the list has no regions, so the whole name has to match. */
function findLeadingName({ name }) {
  if (name.length < MIN_LEADING_NAME_LENGTH) return []
  const wholeName = `|${name}|`
  const nameKeys = getNameKeys(name)
  const indexes = []
  for (let index = 0; index < nameKeys.length; index++) {
    if (nameKeys[index].includes(wholeName)) indexes.push(index)
  }
  return indexes
}

/** Cities whose name, optionally followed by a country, matches `text`; the best match first. */
export function searchCities(text, language) {
  const query = normalizeSearchText(text)
  const words = query.split(' ')
  if (query === '' || words.length > MAX_QUERY_WORD_COUNT) return []
  const splits = listSplits(words)
  const matches = [
    ...findCityIndexes(query),
    ...splits.flatMap(findInCountry),
    ...findCountryCities(query),
  ]
  const indexes = matches.length > 0 ? matches : splits.flatMap(findLeadingName)
  return [...new Set(indexes)].slice(0, MAX_RESULT_COUNT).map((index) => getCity(index, language))
}
