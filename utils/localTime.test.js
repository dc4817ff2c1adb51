import { HOUR_MS } from './dates'
import { getDayBounds, getEveningDate, getLocalDate, getLocalNoonMs } from './localTime'

test('getLocalDate uses the given zone across the date line', () => {
  expect(getLocalDate(Date.parse('2027-02-07T11:00Z'), 'Pacific/Kiritimati')).toBe('2027-02-08')
})

test('getLocalNoonMs applies the offset of that date', () => {
  expect(getLocalNoonMs('2027-07-01', 'Europe/London')).toBe(Date.parse('2027-07-01T11:00Z'))
})

test.each([
  ['2027-03-28', 23],
  ['2027-10-31', 25],
])('getDayBounds spans the clock change in Berlin on %s', (date, expectedHours) => {
  const { startMs, endMs } = getDayBounds(date, 'Europe/Berlin')

  expect((endMs - startMs) / HOUR_MS).toBe(expectedHours)
})

test('getDayBounds gives the following day for a date that the zone skipped', () => {
  expect(getDayBounds('2011-12-30', 'Pacific/Apia')).toEqual({
    startMs: Date.parse('2011-12-31T00:00+14:00'),
    endMs: Date.parse('2012-01-01T00:00+14:00'),
  })
})

test.each([
  ['2027-02-08T11:59+03:00', '2027-02-07'],
  ['2027-02-08T12:00+03:00', '2027-02-08'],
])('getEveningDate assigns %s to %s', (time, expected) => {
  expect(getEveningDate(Date.parse(time), 'Asia/Riyadh')).toBe(expected)
})
