import {
  addDays,
  addMonths,
  countDaysBetween,
  getWeekday,
  isExistingDate,
  isSupportedDate,
  joinDate,
} from './dates'

test('addDays crosses a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
})

test('addMonths borrows from the year', () => {
  expect(addMonths({ year: 2027, month: 1 }, -1)).toEqual({ year: 2026, month: 12 })
})

test('countDaysBetween is negative for an earlier endDate', () => {
  expect(countDaysBetween('2027-01-10', '2026-12-31')).toBe(-10)
})

test('getWeekday counts from Sunday', () => {
  expect(getWeekday('2027-02-07')).toBe(0)
})

test('joinDate carries day 0 into the previous month', () => {
  expect(joinDate({ year: 2027, month: 3, day: 0 })).toBe('2027-02-28')
})

test.each([
  ['1899-12-31', false],
  ['1900-01-01', true],
  ['2100-12-31', true],
  ['2101-01-01', false],
])('isSupportedDate(%s) is %s', (date, expected) => {
  expect(isSupportedDate(date)).toBe(expected)
})

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-13-01', false],
  ['2027-2-7', false],
])('isExistingDate(%s) is %s', (text, expected) => {
  expect(isExistingDate(text)).toBe(expected)
})
