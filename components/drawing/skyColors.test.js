import { computeSkyColors } from './skyColors'

test('the sky with the Sun at −5° is the twilight of the design', () => {
  expect(computeSkyColors(-5)).toEqual([
    '#070b1f',
    '#16234d',
    '#3d3f73',
    '#8a5578',
    '#dd7f55',
    '#f7b05b',
  ])
})

test('the horizon darkens as the Sun sinks', () => {
  const reds = [-2, -8, -14, -40].map((altitudeDeg) =>
    parseInt(computeSkyColors(altitudeDeg).at(-1).slice(1, 3), 16)
  )

  expect(reds).toEqual([...new Set(reds)].sort((first, second) => second - first))
})
