import { createTestFormatters } from '../tests/createTestFormatters'
import { describeCalendarDay, formatCellDates, formatOtherCalendarRange } from './calendarText'

const formatters = createTestFormatters()

const CRESCENT_DAY = {
  date: '2027-02-07',
  hijriDate: { year: 1448, month: 8, day: 29 },
  evening: { category: 'B', illumPct: 0.9 },
  isFirstCrescent: true,
}

test('a cell reads both dates, its marks and its category', () => {
  const marks = { isToday: true, isPlanDate: true }

  expect(describeCalendarDay('gregorian', CRESCENT_DAY, marks, formatters)).toBe(
    'Sunday 7 February 2027, 29 Shaʿban 1448, Today, Plan date, First crescent, ' +
      'Category B: Seen in perfect conditions, 0.9% lit'
  )
})

test('a cell of the Islamic view reads the Islamic date first', () => {
  expect(describeCalendarDay('islamic', CRESCENT_DAY, {}, formatters)).toMatch(
    /^29 Shaʿban 1448, Sunday 7 February 2027, /
  )
})

test('a cell names the month of the other calendar on its first day', () => {
  const day = { date: '2027-02-08', hijriDate: { year: 1448, month: 9, day: 1 } }

  expect(formatCellDates('gregorian', day, formatters)).toEqual({
    primary: '8',
    secondary: '1',
    secondaryWithMonth: '1 Ram',
  })
})

test('a range that crosses a new year gives both years', () => {
  const days = [{ date: '2026-12-11' }, { date: '2027-01-09' }]

  expect(formatOtherCalendarRange('islamic', days, formatters)).toBe('11 Dec 2026 – 9 Jan 2027')
})
