import { searchCities } from './citySearch'
import { readCoordinates } from '../coordinates'
import { normalizeSearchText } from './searchText'
import { normalizeTypedText } from '../typedNumbers'

// A changed place is a new object, so an entry never goes stale.
const searchNamesByPlace = new WeakMap()

function getSearchName(place) {
  if (!searchNamesByPlace.has(place)) searchNamesByPlace.set(place, normalizeSearchText(place.name))
  return searchNamesByPlace.get(place)
}

function searchSavedPlaces(text, savedPlaces) {
  const query = normalizeSearchText(text)
  // A name may be all punctuation or emoji, which leaves no words to compare.
  if (query === '') return savedPlaces.filter((place) => place.name.includes(text.trim()))
  const words = query.split(' ')
  return savedPlaces.filter((place) => words.every((word) => getSearchName(place).includes(word)))
}

/** A link, two numbers, or a number with no name before it, unlike 'Sector 9'. */
function mayBeCoordinates(text) {
  return /:\/\/|\d\D+\d|^.{0,2}\d/.test(normalizeTypedText(text))
}

/**
 * Everything that the search field's `text` can mean: `{ savedPlaces, cities, coordinates }`.
 * `coordinates` is the result of `readCoordinates`, or null for text that is a name.
 */
export function searchPlaces(text, savedPlaces, language) {
  const coordinates = mayBeCoordinates(text) ? readCoordinates(text, language) : null
  return {
    savedPlaces: searchSavedPlaces(text, savedPlaces),
    cities: coordinates?.position ? [] : searchCities(text, language),
    coordinates,
  }
}
