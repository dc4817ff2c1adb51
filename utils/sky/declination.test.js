import { CAPE_TOWN, MAKKAH, NEW_YORK } from '../../tests/records'
import { computeDeclinationDeg } from './declination'

// World Magnetic Model 2025.
test.each([
  [MAKKAH, 3.5],
  [NEW_YORK, -12.5],
  [CAPE_TOWN, -26.8],
])('the declination at $name in 2027', (place, expectedDeg) => {
  expect(computeDeclinationDeg(place, Date.UTC(2027, 0, 1))).toBeCloseTo(expectedDeg, 0)
})

test.each([1970, 2030, 2100])('a clock in %i gets a nearby value and no warning', (year) => {
  const warn = jest.spyOn(console, 'warn')

  const declinationDeg = computeDeclinationDeg(CAPE_TOWN, Date.UTC(year, 0, 1))

  expect(Math.abs(declinationDeg + 26.8)).toBeLessThan(1)
  expect(warn).not.toHaveBeenCalled()
})

test.each([90, -90])('the declination at latitude %i is finite', (lat) => {
  expect(computeDeclinationDeg({ lat, lon: 0, elevationM: 0 }, Date.UTC(2027, 0, 1))).not.toBeNaN()
})
