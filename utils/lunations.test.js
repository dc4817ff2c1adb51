import { LONDON, MAKKAH, TROMSO } from '../tests/records'
import { addDays, addMonths, MAX_DATE, MIN_DATE } from './dates'
import { computeEvening, isVisibleCategory } from './evening'
import { findNextFirstCrescent, listLunations } from './lunations'

const OSLO = { lat: 59.91, lon: 10.75, elevationM: 0, timeZone: 'Europe/Oslo' }
const REYKJAVIK = { lat: 64.15, lon: -21.94, elevationM: 0, timeZone: 'Atlantic/Reykjavik' }
const NORTH_POLE = { lat: 90, lon: 0, elevationM: 0, timeZone: 'UTC' }

function getFirstLunation(place, fromDate) {
  return listLunations(place, fromDate, 1, 0)[0]
}

test('the Ramadan crescent of 1448 at Makkah is on 2027-02-07, in category B', () => {
  expect(getFirstLunation(MAKKAH, '2027-01-20')).toMatchObject({
    hijriMonth: { year: 1448, month: 9 },
    firstCrescent: { date: '2027-02-07', category: 'B' },
    firstEasyEvening: { date: '2027-02-07' },
  })
})

test.each([
  ['the first crescent itself', '2027-02-07', 9],
  ['the next day', '2027-02-08', 10],
])('from %s (%s), the list starts with month %p', (_, fromDate, month) => {
  expect(getFirstLunation(MAKKAH, fromDate).hijriMonth.month).toBe(month)
})

test.each([-2, 0, 2])('with hijriAdjust %p, a year names 12 consecutive months', (hijriAdjust) => {
  const months = listLunations(OSLO, '2027-01-20', 12, hijriAdjust).map(
    ({ hijriMonth }) => hijriMonth
  )

  const ramadan = { year: 1448, month: 9 }
  expect(months).toEqual(Array.from({ length: 12 }, (_, index) => addMonths(ramadan, index)))
})

test('each first crescent is visible, and the evening before it is not', () => {
  for (const { firstCrescent } of listLunations(LONDON, '2026-01-01', 24, 0)) {
    const previousEvening = computeEvening(LONDON, addDays(firstCrescent.date, -1))

    expect(isVisibleCategory(firstCrescent.category)).toBe(true)
    expect(isVisibleCategory(previousEvening.category)).toBe(false)
  }
})

test('a first crescent in category C has a later easy evening', () => {
  expect(getFirstLunation(LONDON, '2026-06-01')).toMatchObject({
    firstCrescent: { date: '2026-06-15', category: 'C' },
    firstEasyEvening: { date: '2026-06-16', category: 'A' },
  })
})

test('a first crescent can come when the Moon is already wide', () => {
  expect(getFirstLunation(OSLO, '2026-09-01').firstCrescent).toMatchObject({
    date: '2026-09-16',
    visibilityStatus: 'waxing_moon',
  })
})

test.each([
  ['a polar day', TROMSO, '2027-06-01'],
  ['a Moon that is first up at sunset when gibbous', REYKJAVIK, '2026-09-01'],
])('%s leaves a lunation without a first crescent', (_, place, fromDate) => {
  expect(getFirstLunation(place, fromDate)).toMatchObject({
    firstCrescent: null,
    firstEasyEvening: null,
  })
})

test('one crescent has consecutive dates on the two sides of the date line', () => {
  const dates = ['Pacific/Honolulu', 'Pacific/Kiritimati'].map((timeZone) => {
    const place = { lat: 1.87, lon: -157.4, elevationM: 0, timeZone }
    return getFirstLunation(place, '2027-02-01').firstCrescent.date
  })

  expect(dates).toEqual(['2027-02-07', '2027-02-08'])
})

test('from MIN_DATE, the list starts with the new moon of that day', () => {
  expect(getFirstLunation(MAKKAH, MIN_DATE).firstCrescent.date).toBe('1900-01-02')
})

test('the list ends early at MAX_DATE', () => {
  expect(listLunations(MAKKAH, '2100-11-01', 12, 0)).toHaveLength(2)
})

describe('findNextFirstCrescent', () => {
  test('skips the lunations without a first crescent', () => {
    const { hijriMonth, firstCrescent } = findNextFirstCrescent(REYKJAVIK, '2026-08-01', 0)

    expect(hijriMonth).toEqual({ year: 1448, month: 6 })
    expect(firstCrescent.date).toBe('2026-11-14')
  })

  test.each([
    ['at the pole', NORTH_POLE, '2027-06-01'],
    ['at MAX_DATE', MAKKAH, MAX_DATE],
  ])('is null %s', (_, place, fromDate) => {
    expect(findNextFirstCrescent(place, fromDate, 0)).toBeNull()
  })
})
