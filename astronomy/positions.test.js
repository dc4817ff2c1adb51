import { computePositionErrorDeg } from '../tests/astronomyReference'
import { computeMoonPosition, computeSunPosition } from './positions'

const FLORIDA = { lat: 29, lon: -81, elevationM: 10 }

// Expected values: JPL Horizons, airless.
test.each([
  ['1950-01-29T00:00Z', { azimuthDeg: 94.1449, altitudeDeg: 71.6503 }],
  ['2000-01-07T00:00Z', { azimuthDeg: 253.7599, altitudeDeg: -14.9069 }],
])('the Moon from Florida at %s agrees with JPL Horizons', (time, expectedPosition) => {
  const position = computeMoonPosition(FLORIDA, Date.parse(time))

  expect(computePositionErrorDeg(position, expectedPosition)).toBeLessThan(0.005)
})

test('the Sun from the equator agrees with JPL Horizons', () => {
  const position = computeSunPosition(
    { lat: 0, lon: 0, elevationM: 0 },
    Date.parse('2019-03-19T16:30Z')
  )

  const errorDeg = computePositionErrorDeg(position, { azimuthDeg: 269.4671, altitudeDeg: 24.4487 })
  expect(errorDeg).toBeLessThan(0.001)
})

test("at the US Naval Observatory's moonset, the refracted centre is half a disc down", () => {
  const { altitudeDeg } = computeMoonPosition(FLORIDA, Date.parse('2019-05-08T02:56Z'))

  expect(Math.abs(altitudeDeg + 0.26)).toBeLessThan(0.12)
})
