import { normalizeSignedDeg } from '../astronomy/angles'
import { readFixture } from '../tests/astronomyReference'
import { computeCameraBasis, convertBasisToPose, isReliableRotation } from './attitude'

// Camera directions, and the Z-X-Y angles that each platform documents for them.
const VECTORS = readFixture('device-motion-vectors.csv')
const UPRIGHT_WEST = { alpha: Math.PI / 2, beta: Math.PI / 2, gamma: 0 }

test.each(VECTORS)('computeCameraBasis matches $case on $platform', (row) => {
  const rotation = { alpha: row.alpha_rad, beta: row.beta_rad, gamma: row.gamma_rad }

  const pose = convertBasisToPose(computeCameraBasis(rotation, row.platform, 0))

  expect(normalizeSignedDeg(pose.azimuthDeg - row.magnetic_azimuth_deg)).toBeCloseTo(0, 4)
  expect(pose.altitudeDeg).toBeCloseTo(row.altitude_deg, 4)
  expect(pose.rollDeg).toBeCloseTo(row.roll_deg, 4)
})

test('computeCameraBasis gives vectors as east, north and up', () => {
  const { forward, up, right } = computeCameraBasis(UPRIGHT_WEST, 'android', 0)

  expect([...forward, ...up, ...right]).toEqual(
    [-1, 0, 0, 0, 0, 1, 0, 1, 0].map((component) => expect.closeTo(component))
  )
})

test('computeCameraBasis adds the declination to the magnetic azimuth', () => {
  const pose = convertBasisToPose(computeCameraBasis(UPRIGHT_WEST, 'android', -26.8))

  expect(pose.azimuthDeg).toBeCloseTo(243.2)
})

test.each([
  undefined,
  null,
  {},
  { alpha: NaN, beta: 1, gamma: 0 },
  { alpha: 0, beta: 1, gamma: Infinity },
])('isReliableRotation rejects %j', (rotation) => {
  expect(isReliableRotation(rotation, 'ios')).toBe(false)
})

test('isReliableRotation rejects an exactly upright phone on Android only', () => {
  expect(isReliableRotation(UPRIGHT_WEST, 'android')).toBe(false)
  expect(isReliableRotation(UPRIGHT_WEST, 'ios')).toBe(true)
})
