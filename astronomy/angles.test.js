import { computeSeparationDeg, normalizeDeg, normalizeSignedDeg } from './angles'

test.each([
  [-10, 350],
  [360, 0],
  [725, 5],
  [-1e-20, 0],
])('normalizeDeg(%p) is %p', (angleDeg, expectedDeg) => {
  expect(normalizeDeg(angleDeg)).toBe(expectedDeg)
})

test.each([
  [190, -170],
  [-190, 170],
  [180, -180],
])('normalizeSignedDeg(%p) is %p', (angleDeg, expectedDeg) => {
  expect(normalizeSignedDeg(angleDeg)).toBe(expectedDeg)
})

test.each([
  ['across north', { azimuthDeg: 359, altitudeDeg: 0 }, { azimuthDeg: 2, altitudeDeg: 0 }, 3],
  [
    'across the zenith',
    { azimuthDeg: 0, altitudeDeg: 85 },
    { azimuthDeg: 180, altitudeDeg: 85 },
    10,
  ],
  ['of equal positions', { azimuthDeg: 7, altitudeDeg: 8 }, { azimuthDeg: 7, altitudeDeg: 8 }, 0],
])('computeSeparationDeg %s', (_, positionA, positionB, expectedDeg) => {
  expect(computeSeparationDeg(positionA, positionB)).toBeCloseTo(expectedDeg, 5)
})
