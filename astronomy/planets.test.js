import { MAKKAH } from '../tests/records'
import { computePlanetPosition, findVisiblePlanets } from './planets'

function listPlanetNames(time) {
  return findVisiblePlanets(MAKKAH, Date.parse(time)).map(({ planet }) => planet)
}

test('both planets are listed at dusk when they are far east of the Sun', () => {
  expect(listPlanetNames('2020-02-10T18:35+03:00')).toEqual(['venus', 'mercury'])
})

test('a planet that has set is not listed', () => {
  expect(listPlanetNames('2020-02-10T20:30+03:00')).toEqual(['venus'])
})

test('Venus is not listed during its transit of the Sun, although it is up', () => {
  const time = '2004-06-08T08:20Z'

  expect(computePlanetPosition('venus', MAKKAH, Date.parse(time)).altitudeDeg).toBeGreaterThan(0)
  expect(listPlanetNames(time)).not.toContain('venus')
})
