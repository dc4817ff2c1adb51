import { MAKKAH, TROMSO } from '../../tests/records'
import { computeApparentPosition, MAKKAH_BEST_TIME_MS } from '../../tests/skyReference'
import { computeEvening } from '../evening'
import { computeSkyScene, isSunInSight } from './skyScene'

const EVENING = computeEvening(MAKKAH, '2027-02-07')
const parseTime = (time) => Date.parse(`2027-02-07T${time}+03:00`)

test('the track ends on the horizon where the Moon sets', () => {
  const { track } = computeSkyScene(MAKKAH, EVENING, MAKKAH_BEST_TIME_MS)

  const { azimuthDeg } = computeApparentPosition('Moon', MAKKAH, parseTime('18:58'))
  expect(track.at(-1)).toEqual({ azimuthDeg: expect.closeTo(azimuthDeg, 0), altitudeDeg: 0 })
})

test('after moonset the Moon is down and has no track', () => {
  expect(computeSkyScene(MAKKAH, EVENING, parseTime('19:01'))).toMatchObject({
    moon: { isUp: false },
    track: [],
  })
})

test('Venus is in the scene while it is above the horizon', () => {
  const evening = computeEvening(MAKKAH, '2026-05-18')

  const { planets } = computeSkyScene(MAKKAH, evening, evening.bestTime)

  const { azimuthDeg } = computeApparentPosition('Venus', MAKKAH, evening.bestTime)
  expect(planets[0]).toMatchObject({ planet: 'venus', azimuthDeg: expect.closeTo(azimuthDeg, 1) })
})

test('a polar day has no sunset point', () => {
  const evening = computeEvening(TROMSO, '2027-06-21')

  expect(computeSkyScene(TROMSO, evening, evening.transit).sunsetPoint).toBeNull()
})

test('the Sun stays in sight from a mountain after it has set at sea level', () => {
  expect(isSunInSight({ ...MAKKAH, elevationM: 0 }, parseTime('18:18'))).toBe(false)
  expect(isSunInSight({ ...MAKKAH, elevationM: 2500 }, parseTime('18:18'))).toBe(true)
})
