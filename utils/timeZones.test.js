import { IANAZone } from 'luxon'
import { resolveTimeZone } from './timeZones'
import { searchTimeZones } from './places/timeZoneSearch'

function removeFromZoneData(unknownZone) {
  jest.spyOn(IANAZone, 'create').mockImplementation((id) => ({ isValid: id !== unknownZone }))
}

afterEach(() => jest.restoreAllMocks())

test('resolveTimeZone keeps a zone that the phone knows', () => {
  expect(resolveTimeZone('Europe/Kyiv', 30.5)).toBe('Europe/Kyiv')
})

test.each([
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['America/Ciudad_Juarez', 'America/Denver'],
  ['America/Coyhaique', 'America/Punta_Arenas'],
])('resolveTimeZone replaces an unknown %s by %s', (timeZone, expected) => {
  removeFromZoneData(timeZone)

  expect(resolveTimeZone(timeZone, 0)).toBe(expected)
})

test('resolveTimeZone uses the longitude for an unknown zone without a fallback', () => {
  expect(resolveTimeZone('Asia/Unknown', 46.7)).toBe('Etc/GMT-3')
})

test.each([
  ['Makkah', 'Asia/Riyadh'],
  ['europe/lon', 'Europe/London'],
  ['azores', 'Atlantic/Azores'],
  ['utc', 'UTC'],
  ['GMT +3', 'Etc/GMT-3'],
  ['−٥', 'Etc/GMT+5'],
])('searchTimeZones finds %j first as %s', (text, expected) => {
  expect(searchTimeZones(text, 'en')[0].timeZone).toBe(expected)
})

test('searchTimeZones finds nothing for an offset that does not exist', () => {
  expect(searchTimeZones('UTC+15', 'en')).toEqual([])
})
