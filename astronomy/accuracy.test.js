import { ACCURACY_CHECKS, computeMaxError, DE421_ROWS } from '../tests/astronomyErrors'

test.each(ACCURACY_CHECKS)('$quantity is within $limit $unit', (check) => {
  expect(check.inputs.length).toBeGreaterThan(100)
  expect(computeMaxError(check)).toBeLessThan(check.limit)
})

test('every evening has the category that DE421 gives', () => {
  expect(DE421_ROWS.filter(({ evening, category }) => evening.category !== category)).toEqual([])
})
