import { searchPlaces } from './placeSearch'

const SAVED_PLACES = [{ name: 'سطح المدرسة' }, { name: 'Côte Sauvage, phare' }, { name: '🌙' }]

test.each([
  ['المدرسه', 'سطح المدرسة'],
  ['phare cote', 'Côte Sauvage, phare'],
  ['🌙', '🌙'],
])('searchPlaces finds %j among the saved places as %s', (text, name) => {
  expect(searchPlaces(text, SAVED_PLACES, 'en').savedPlaces).toEqual([{ name }])
})

test('searchPlaces does not take a name with a number for coordinates', () => {
  expect(searchPlaces('Sector 9', [], 'en').coordinates).toBeNull()
})

test('searchPlaces gives the cause for half a position', () => {
  expect(searchPlaces('N 21', [], 'en').coordinates).toEqual({ error: 'oneNumber' })
})
