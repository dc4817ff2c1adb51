import { searchCities } from './citySearch'

function describeFirstCity(text, language = 'en') {
  const [{ name, country }] = searchCities(text, language)
  return `${name}, ${country}`
}

test.each([
  ['Mecca', 'Makkah, Saudi Arabia'],
  ['MAKKAH', 'Makkah, Saudi Arabia'],
  ['Makkah Al Mukarramah', 'Makkah, Saudi Arabia'],
  ['مكة', 'Makkah, Saudi Arabia'],
  ['مكه', 'Makkah, Saudi Arabia'],
  ['مَكَّة', 'Makkah, Saudi Arabia'],
  ['مکہ', 'Makkah, Saudi Arabia'],
  ['Medina', 'Madinah, Saudi Arabia'],
  ['رياض', 'Riyadh, Saudi Arabia'],
  ['الاسكندريه', 'Alexandria, Egypt'],
  ['طرابلس لبنان', 'Tripoli, Lebanon'],
  ['Londres', 'London, United Kingdom'],
  ['lon', 'London, United Kingdom'],
  ['Le Caire', 'Cairo, Egypt'],
  ['Jogja', 'Yogyakarta, Indonesia'],
  ['sao paulo', 'São Paulo, Brazil'],
  ['İSTANBUL', 'Istanbul, Türkiye'],
  ['lodz', 'Łódź, Poland'],
  ['Bombay', 'Mumbai, India'],
  ['München', 'Munich, Germany'],
  ['Firenze', 'Florence, Italy'],
  ['  new   york ', 'New York, United States'],
  ['St. Petersburg, Russia', 'Saint Petersburg, Russia'],
  ['saint louis usa', 'St. Louis, United States'],
  ['lumpur', 'Kuala Lumpur, Malaysia'],
  ['kualalumpur', 'Kuala Lumpur, Malaysia'],
  ['london uk', 'London, United Kingdom'],
  ['London, Canada', 'London, Canada'],
  ['Paris, France', 'Paris, France'],
  ['Austin, Texas', 'Austin, United States'],
  ['Maroc', 'Casablanca, Morocco'],
  ['Vaduz', 'Vaduz, Liechtenstein'],
])('searchCities finds %j first as %s', (text, expected) => {
  expect(describeFirstCity(text)).toBe(expected)
})

test.each([
  ['ar', 'القاهرة, مصر'],
  ['fr', 'Le Caire, Égypte'],
  ['id', 'Kairo, Mesir'],
])('searchCities names the city and its country in %s', (language, expected) => {
  expect(describeFirstCity('Cairo', language)).toBe(expected)
})

test('searchCities ranks a whole name above a larger city that starts with it', () => {
  const names = searchCities('Van', 'en').map(({ name }) => name)

  expect(names.slice(0, 2)).toEqual(['Van', 'Vancouver'])
})

test('searchCities gives the zone and elevation of a city', () => {
  const [city] = searchCities('La Paz Bolivia', 'en')

  expect(city.timeZone).toBe('America/La_Paz')
  expect(city.elevationM).toBeGreaterThan(3200)
})

test.each(['', ' , ', '|', 'Tromsø', 'zzzz'])('searchCities finds nothing for %j', (text) => {
  expect(searchCities(text, 'en')).toEqual([])
})
