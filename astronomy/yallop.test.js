import { classifyYallop, computeBestTime } from './yallop'

test.each([
  [0.216, 'A', 'B'],
  [-0.014, 'B', 'C'],
  [-0.16, 'C', 'D'],
  [-0.232, 'D', 'E'],
  [-0.293, 'E', 'F'],
])('q above %p is %s, and q equal to it is %s', (q, categoryAbove, categoryAtBoundary) => {
  expect(classifyYallop(q + 1e-6)).toBe(categoryAbove)
  expect(classifyYallop(q)).toBe(categoryAtBoundary)
})

test('the best time is 4/9 of the lag after sunset', () => {
  expect(computeBestTime(1000, 1900)).toBe(1400)
})
