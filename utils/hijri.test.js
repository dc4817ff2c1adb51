import { addDays, MAX_DATE, MIN_DATE } from './dates'
import { convertFromHijri, convertToHijri, findNearestHijriMonthStart } from './hijri'

const icuFormat = new Intl.DateTimeFormat('en-u-ca-islamic-civil', {
  timeZone: 'UTC',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
})

test('convertToHijri equals ICU islamic-civil on every supported date', () => {
  const mismatchedDates = []
  for (let date = MIN_DATE; date <= MAX_DATE; date = addDays(date, 1)) {
    const { year, month, day } = convertToHijri(date, 0)
    if (!icuFormat.format(new Date(date)).startsWith(`${month}/${day}/${year}`)) {
      mismatchedDates.push(date)
    }
  }

  expect(mismatchedDates).toEqual([])
})

test('hijriAdjust +1 advances the Islamic date across a month boundary', () => {
  expect(convertToHijri('2027-02-07', 1)).toEqual({ year: 1448, month: 9, day: 1 })
})

test.each([-2, 0, 2])('convertFromHijri inverts convertToHijri at hijriAdjust %i', (adjust) => {
  expect(convertFromHijri(convertToHijri('2027-06-05', adjust), adjust)).toBe('2027-06-05')
})

test.each([
  ['2027-02-07', { year: 1448, month: 9 }],
  ['2027-02-10', { year: 1448, month: 9 }],
  ['2027-06-04', { year: 1449, month: 1 }],
])('findNearestHijriMonthStart(%s) is %j', (date, expected) => {
  expect(findNearestHijriMonthStart(date)).toEqual(expected)
})
