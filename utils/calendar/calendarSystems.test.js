import * as fc from 'fast-check'
import { createCalendarSystem } from './calendarSystems'

const RAMADAN_1448 = { year: 1448, month: 9 }

const icuFormat = new Intl.DateTimeFormat('en-u-ca-islamic-civil', { timeZone: 'UTC' })

function convertWithIcu(date) {
  const [month, day, year] = icuFormat.format(new Date(date)).match(/\d+/g).map(Number)
  return { year, month, day }
}

test('an Islamic month lists the days that ICU numbers from 1 to 29 or 30', () => {
  const system = createCalendarSystem('islamic', 0)
  const monthArbitrary = fc.record({
    year: fc.integer({ min: 1317, max: 1524 }),
    month: fc.integer({ min: 1, max: 12 }),
  })

  fc.assert(
    fc.property(monthArbitrary, (month) => {
      const dates = system.listDates(month)

      expect([29, 30]).toContain(dates.length)
      expect(dates.map(convertWithIcu)).toEqual(
        dates.map((_, index) => ({ ...month, day: index + 1 }))
      )
    }),
    { seed: 1 }
  )
})

test.each([
  [0, '2027-02-08', '2027-03-09'],
  [1, '2027-02-07', '2027-03-08'],
  [-2, '2027-02-10', '2027-03-11'],
])('with hijriAdjust %i, Ramadan 1448 runs from %s to %s', (hijriAdjust, startDate, endDate) => {
  const dates = createCalendarSystem('islamic', hijriAdjust).listDates(RAMADAN_1448)

  expect([dates[0], dates.at(-1)]).toEqual([startDate, endDate])
})

test.each([
  [1900, 28],
  [2000, 29],
  [2028, 29],
])('February %i has %i days, whatever the adjustment', (year, dayCount) => {
  const dates = createCalendarSystem('gregorian', 2).listDates({ year, month: 2 })

  expect([dates[0], dates.length]).toEqual([`${year}-02-01`, dayCount])
})

test.each([
  ['gregorian', 1899, 12, false],
  ['gregorian', 1900, 1, true],
  ['gregorian', 2100, 12, true],
  ['gregorian', 2101, 1, false],
  ['islamic', 1317, 7, false],
  ['islamic', 1317, 8, true],
  ['islamic', 1524, 10, true],
  ['islamic', 1524, 11, false],
])('isSupportedMonth of %s %i-%i is %s', (calendarId, year, month, expected) => {
  expect(createCalendarSystem(calendarId, 0).isSupportedMonth({ year, month })).toBe(expected)
})
