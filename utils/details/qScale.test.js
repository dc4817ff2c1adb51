// The limits are those of Yallop, NAO Technical Note 69: 0.216, −0.014, −0.160, −0.232, −0.293.
import { computeQScaleFraction, findNearestCategory } from './qScale'

test.each([
  [-5, 0],
  [-0.293, 1 / 6],
  [-0.16, 3 / 6],
  [0.101, 4.5 / 6],
  [0.216, 5 / 6],
  [3, 1],
])('computeQScaleFraction puts q = %d at %d', (q, fraction) => {
  expect(computeQScaleFraction(q)).toBeCloseTo(fraction, 6)
})

test.each([
  [0.2, 'A', -0.016],
  [0, 'C', 0.014],
  [3, 'B', 2.784],
  [-0.9, 'E', -0.607],
])('findNearestCategory measures q = %d from %s', (q, category, margin) => {
  expect(findNearestCategory(q)).toEqual({ category, margin: expect.closeTo(margin, 6) })
})
