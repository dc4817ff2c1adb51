// Conjunctions by astronomy-engine 2.1.19: 2027-01-07 20:25 and 2027-02-06 15:57 UTC.
import { APIA, LONDON, MAKKAH, TROMSO } from '../../tests/records'
import { computeMapEvening, findMapEvenings } from './mapEvenings'

const FEBRUARY_DATES = ['2027-02-06', '2027-02-07', '2027-02-08']

describe('findMapEvenings', () => {
  test.each(FEBRUARY_DATES)('starts on the plan date %s after a conjunction', (planDate) => {
    expect(findMapEvenings(MAKKAH, planDate, 0)).toMatchObject({
      mapDates: FEBRUARY_DATES,
      initialMapDate: planDate,
    })
  })

  test.each(['2027-01-12', '2027-01-22', '2027-02-05'])(
    'offers the next conjunction on %s',
    (planDate) => {
      expect(findMapEvenings(MAKKAH, planDate, 0)).toMatchObject({
        mapDates: FEBRUARY_DATES,
        initialMapDate: '2027-02-07',
      })
    }
  )

  test('adds a plan date three days after the conjunction', () => {
    const { mapDates } = findMapEvenings(MAKKAH, '2027-02-09', 0)

    expect(mapDates).toEqual([...FEBRUARY_DATES, '2027-02-09'])
  })

  test('stays with a conjunction whose first crescent is still to come', () => {
    const { mapDates } = findMapEvenings({ ...LONDON, lat: 58 }, '2026-10-14', 0)

    expect(mapDates).toEqual(['2026-10-10', '2026-10-11', '2026-10-12', '2026-10-14'])
  })

  test('offers the next conjunction during the polar night', () => {
    const { mapDates } = findMapEvenings(TROMSO, '2026-12-14', 0)

    expect(mapDates).toEqual(['2027-01-07', '2027-01-08', '2027-01-09'])
  })

  test('names the crescent after the month that it begins', () => {
    expect(findMapEvenings(MAKKAH, '2027-01-22', 0).hijriMonth).toEqual({ year: 1448, month: 9 })
  })

  test('starts on the planned evening where the civil date is a day ahead', () => {
    expect(findMapEvenings(APIA, '2027-02-08', 0).initialMapDate).toBe('2027-02-07')
  })

  test('offers the first three supported dates on 1900-01-01', () => {
    const { mapDates } = findMapEvenings(MAKKAH, '1900-01-01', 0)

    expect(mapDates).toEqual(['1900-01-01', '1900-01-02', '1900-01-03'])
  })

  test.each(['2100-12-15', '2100-12-31'])('offers no date after 2100 on %s', (planDate) => {
    expect(findMapEvenings(MAKKAH, planDate, 0)).toMatchObject({
      mapDates: ['2100-12-30', '2100-12-31'],
      initialMapDate: '2100-12-31',
    })
  })
})

test('computeMapEvening dates the evening in the zone of the place', () => {
  const evening = computeMapEvening(APIA, '2027-02-07')

  expect(evening.date).toBe('2027-02-08')
  expect(Math.abs(evening.sunset - Date.parse('2027-02-08T05:59:54Z'))).toBeLessThan(5000)
})
