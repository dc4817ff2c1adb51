import { CAPE_TOWN, MAKKAH, NEW_YORK, TROMSO } from '../../tests/records'
import { computeCalendarMonth } from './calendarMonth'
import { createCalendarSystem } from './calendarSystems'
import { addMonths } from '../dates'
import { getLocalDate } from '../localTime'
import { listLunations } from '../lunations'

const GREGORIAN = createCalendarSystem('gregorian', 0)
const ISLAMIC = createCalendarSystem('islamic', 0)
const FEBRUARY_2027 = { year: 2027, month: 2 }

function listFirstCrescentDates({ days }) {
  return days.filter((day) => day.isFirstCrescent).map((day) => day.date)
}

test('marks the first crescent and no other day', () => {
  const month = computeCalendarMonth(MAKKAH, GREGORIAN, FEBRUARY_2027)

  expect(listFirstCrescentDates(month)).toEqual(['2027-02-07'])
})

test('marks both first crescents of a month that has two', () => {
  const month = computeCalendarMonth(MAKKAH, GREGORIAN, { year: 2027, month: 10 })

  expect(listFirstCrescentDates(month)).toEqual(['2027-10-01', '2027-10-31'])
})

test.each([GREGORIAN, ISLAMIC])('consecutive $id months mark each lunation once', (system) => {
  const firstMonth = system.getMonth('2027-01-15')
  const markedDates = Array.from({ length: 24 }, (_, index) =>
    listFirstCrescentDates(computeCalendarMonth(NEW_YORK, system, addMonths(firstMonth, index)))
  ).flat()

  const lunations = listLunations(NEW_YORK, system.listDates(firstMonth)[0], markedDates.length, 0)

  expect(markedDates.length).toBeGreaterThanOrEqual(23)
  expect(markedDates).toEqual(lunations.map(({ firstCrescent }) => firstCrescent.date))
})

test('a month without a first crescent lists the next lunation', () => {
  // The new moons of early 2014 fall on 30 January and 1 March.
  const month = computeCalendarMonth(NEW_YORK, GREGORIAN, { year: 2014, month: 2 })

  const conjunctionDates = month.lunations.map(({ conjunction }) =>
    getLocalDate(conjunction, 'UTC')
  )
  expect(conjunctionDates).toEqual(['2014-03-01'])
})

test('a lunation in the polar day is listed without a first crescent', () => {
  const month = computeCalendarMonth(TROMSO, GREGORIAN, { year: 2027, month: 7 })

  expect(month.lunations).toEqual([expect.objectContaining({ firstCrescent: null })])
})

test.each([
  [MAKKAH.name, '2027-02-14', 90, MAKKAH],
  [MAKKAH.name, '2027-02-28', 270, MAKKAH],
  [CAPE_TOWN.name, '2027-02-14', 270, CAPE_TOWN],
  [CAPE_TOWN.name, '2027-02-28', 90, CAPE_TOWN],
])('from %s, the glyph of %s is lit at %i°', (_, date, expectedDeg, place) => {
  const { days } = computeCalendarMonth(place, GREGORIAN, FEBRUARY_2027)

  expect(days.find((day) => day.date === date).brightLimbDeg).toBe(expectedDeg)
})

test('the days of an Islamic month that precede 1900 have no evening', () => {
  const { days } = computeCalendarMonth(MAKKAH, ISLAMIC, ISLAMIC.minMonth)

  expect(days.filter((day) => day.evening).map((day) => day.date)).toEqual([
    '1900-01-01',
    '1900-01-02',
  ])
})
