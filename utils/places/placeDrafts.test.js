import { createPinDraft } from './placeDrafts'

function createDraft(lat, lon) {
  return createPinDraft({ lat, lon }, 'en', (position) => `${position.lat} ${position.lon}`)
}

test('a pin near a city takes its name, zone and elevation, and keeps its own position', () => {
  expect(createDraft(21.4, 39.8)).toEqual({
    name: 'Makkah',
    lat: 21.4,
    lon: 39.8,
    elevationM: 333,
    timeZone: 'Asia/Riyadh',
  })
})

test('a pin far from any city takes the zone of its position and sea level', () => {
  expect(createDraft(69.65, 18.96)).toEqual({
    name: '69.65 18.96',
    lat: 69.65,
    lon: 18.96,
    elevationM: 0,
    timeZone: 'Europe/Oslo',
  })
})

// Makkah is at 21.427° N, 39.826° E, and 25 km is 0.225° of latitude.
test.each([
  [21.645, 'Makkah'],
  [21.66, '21.66 39.826'],
])('a pin at latitude %d north of Makkah is named %s', (lat, expectedName) => {
  expect(createDraft(lat, 39.826).name).toBe(expectedName)
})

test('a pin in a district is named after the city', () => {
  expect(createDraft(52.4997, 13.4034).name).toBe('Berlin')
})

test.each([
  [90, 0],
  [-90, 180],
  [0, -180],
])('a pin at %d, %d has a valid zone', (lat, lon) => {
  const { timeZone } = createDraft(lat, lon)

  expect(() => new Intl.DateTimeFormat('en', { timeZone })).not.toThrow()
})
