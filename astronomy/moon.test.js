import { computeMoonEcliptic } from './moon'
import { normalizeDeg } from './angles'

test('the series reproduces example 47.a of Meeus, 1992-04-12 00:00 TT', () => {
  const { longitudeDeg, latitudeDeg, distanceKm } = computeMoonEcliptic(-0.077221081451)

  expect(normalizeDeg(longitudeDeg)).toBeCloseTo(133.162655, 5)
  expect(latitudeDeg).toBeCloseTo(-3.229126, 5)
  expect(distanceKm).toBeCloseTo(368409.7, 1)
})
