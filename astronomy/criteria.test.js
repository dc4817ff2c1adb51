import { MAKKAH, NEW_YORK, TROMSO } from '../tests/records'
import { computeEvening } from '../utils/evening'
import { evaluateCriteria } from './criteria'

const SABANG = { lat: 5.89, lon: 95.32, elevationM: 0, timeZone: 'Asia/Jakarta' }
const MERAUKE = { lat: -8.5, lon: 140.4, elevationM: 0, timeZone: 'Asia/Jayapura' }

function evaluateCriterion(criterionId, place, date) {
  return evaluateCriteria(place, computeEvening(place, date)).find(({ id }) => id === criterionId)
}

// Expected values: Indonesia's Ministry of Religious Affairs.
test.each([
  ['Sabang', SABANG, 7.63, 10.22],
  ['Merauke', MERAUKE, 4.88, 8.39],
])(
  'MABIMS is met at %s on 2024-04-09 with the published values',
  (_, place, altitudeDeg, elongationDeg) => {
    expect(evaluateCriterion('mabims', place, '2024-04-09')).toMatchObject({
      result: 'met',
      margins: [
        { quantity: 'altitudeDeg', value: expect.closeTo(altitudeDeg, 1), limit: 3 },
        { quantity: 'elongationDeg', value: expect.closeTo(elongationDeg, 1), limit: 6.4 },
      ],
    })
  }
)

test("Makkah on 2018-07-13 has Diyanet's published altitude", () => {
  const [altitude] = evaluateCriterion('istanbul', MAKKAH, '2018-07-13').margins

  expect(altitude.value).toBeCloseTo(4.65, 1)
})

test('one quantity below its limit fails the Istanbul rule', () => {
  expect(evaluateCriterion('istanbul', MERAUKE, '2024-04-09')).toMatchObject({
    result: 'not_met',
    isMet: false,
    margins: [{ margin: expect.closeTo(4.88 - 5, 1) }, { margin: expect.closeTo(8.39 - 8, 1) }],
  })
})

test.each([
  ['naked_eye', 'naked_eye', 5.65, NEW_YORK, '2027-03-10'],
  ['optics_perhaps_eye', 'naked_eye', 5.65, SABANG, '2024-04-09'],
  ['optics_only', 'optics_perhaps_eye', 2, MERAUKE, '2024-04-09'],
  ['not_visible', 'optics_only', -0.96, MAKKAH, '2027-03-08'],
])(
  "in Odeh's zone %s the margin is to %s, at V = %p",
  (result, targetResult, limit, place, date) => {
    expect(evaluateCriterion('odeh', place, date)).toMatchObject({
      result,
      margins: [{ targetResult, limit }],
    })
  }
)

test("Umm al-Qura uses Makkah's evening whatever the place", () => {
  // astronomy-engine, Makkah on 2027-02-07.
  expect(evaluateCriterion('umm_al_qura', NEW_YORK, '2027-02-07')).toMatchObject({
    result: 'met',
    margins: [{ value: expect.closeTo(23.29, 1) }, { value: expect.closeTo(45.1, 0) }],
  })
})

test("Umm al-Qura is not met when the conjunction follows Makkah's sunset", () => {
  // The total solar eclipse over North America: conjunction at 18:21 UTC, sunset at 15:38.
  expect(evaluateCriterion('umm_al_qura', NEW_YORK, '2024-04-08')).toMatchObject({
    result: 'not_met',
    margins: [{ quantity: 'ageHours', margin: expect.closeTo(-2.7, 1) }, { quantity: 'lagMin' }],
  })
})

test.each([
  ['before conjunction', MAKKAH, '2027-02-05'],
  ['at first quarter', MAKKAH, '2027-01-15'],
  ['in the polar night', TROMSO, '2027-01-10'],
])('no criterion is evaluated %s', (_, place, date) => {
  expect(evaluateCriteria(place, computeEvening(place, date))).toEqual([])
})
