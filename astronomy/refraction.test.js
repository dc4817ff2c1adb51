import { computeRefractionDeg } from './refraction'

test('a body at −34′ appears on the horizon', () => {
  expect(-34 / 60 + computeRefractionDeg(-34 / 60)).toBeCloseTo(0, 1)
})

test('refraction is about 1′ at 45°', () => {
  expect(computeRefractionDeg(45) * 60).toBeCloseTo(1, 1)
})

test.each([90, -90])('refraction vanishes at %p°', (altitudeDeg) => {
  expect(computeRefractionDeg(altitudeDeg)).toBeCloseTo(0, 6)
})

test('the refracted altitude increases without a step through the horizon', () => {
  const stepDeg = 0.01
  const refract = (altitudeDeg) => altitudeDeg + computeRefractionDeg(altitudeDeg)

  for (let altitudeDeg = -6; altitudeDeg < 2; altitudeDeg += stepDeg) {
    const slope = (refract(altitudeDeg + stepDeg) - refract(altitudeDeg)) / stepDeg
    expect(slope).toBeGreaterThan(0.8)
    expect(slope).toBeLessThan(1.1)
  }
})
