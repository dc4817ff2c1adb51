import { TROMSO } from '../tests/records'
import { computeEvening } from '../utils/evening'
import { computeEveningGeometry } from './eveningGeometry'

const SANTIAGO = { lat: -33.45, lon: -70.667, elevationM: 0, timeZone: 'America/Santiago' }

function computeOnDate(place, date) {
  return computeEveningGeometry(place, computeEvening(place, date))
}

const closeTo = (expected) => expect.closeTo(expected, 2)

test('the geometry at best time agrees with JPL DE421', () => {
  expect(computeOnDate(SANTIAGO, '1995-10-27').atBestTime).toMatchObject({
    sun: { azimuthDeg: closeTo(237.7604), airlessAltitudeDeg: closeTo(-20.5649) },
    moon: { azimuthDeg: closeTo(263.3379), airlessAltitudeDeg: closeTo(24.3406) },
    geocentric: { arclDeg: closeTo(52.1213), arcvDeg: closeTo(45.8131), dazDeg: closeTo(-25.5808) },
    topocentric: {
      arclDeg: closeTo(51.3416),
      arcvDeg: closeTo(44.9055),
      dazDeg: closeTo(-25.5775),
      widthArcmin: closeTo(6.1766),
    },
  })
})

test("at sunset the Sun's centre is at −50′", () => {
  const { atSunset } = computeOnDate(SANTIAGO, '1995-10-27')

  expect(atSunset.sun.airlessAltitudeDeg).toBeCloseTo(-50 / 60, 3)
})

test('an evening before conjunction has no geometry at best time', () => {
  expect(computeOnDate(SANTIAGO, '1995-10-23')).toEqual({
    atSunset: expect.any(Object),
    atBestTime: null,
  })
})

test('a polar day has no geometry', () => {
  expect(computeOnDate(TROMSO, '2027-06-21')).toEqual({ atSunset: null, atBestTime: null })
})
