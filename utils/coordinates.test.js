import * as fc from 'fast-check'
import { parseCoordinates, readCoordinates } from './coordinates'

const PROPERTY_OPTIONS = { seed: 1448, numRuns: 500 }

function expectPosition(position, lat, lon) {
  expect(position).toEqual({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) })
}

test.each([
  '21.4225, 39.8262',
  '21.4225,39.8262',
  '21.4225 39.8262',
  '21.4225\t39.8262\r\n',
  '21.4225\n39.8262',
  '21.4225 ; 39.8262',
  '21.4225 / 39.8262',
  '21,4225 39,8262',
  '21,4225; 39,8262',
  '21,4225, 39,8262',
  '21,4225,39,8262',
  '+21.4225, +039.8262',
  '(21.4225, 39.8262)',
  '[21.4225,39.8262]',
  '"21.4225, 39.8262"',
  '“21.4225, 39.8262”',
  '21.4225, 39.8262.',
  '21.4225°, 39.8262°',
  '21.4225° N, 39.8262° E',
  '21.4225n 39.8262e',
  '21.4225N39.8262E',
  'N21.4225 E39.8262',
  'N21.4225E39.8262',
  'N 21,4225 E 39,8262',
  '21,4225 N 39,8262 E',
  '39.8262°E 21.4225°N',
  '21.4225 North, 39.8262 East',
  '21.4225 N, 39.8262',
  `21°25'21"N 39°49'34.3"E`,
  `21°25'21"N39°49'34.3"E`,
  '21°25′21″N 39°49′34.3″E',
  '21° 25′ 21″ nord, 39° 49′ 34,3″ est',
  '21º25’21”N, 39º49’34.3”E',
  "21°25'21''N 39°49'34.3''E",
  `21° 25' 21" 39° 49' 34.3"`,
  `21°25'21", 39°49'34.3"`,
  `21 deg 25' 21.00" N, 39 deg 49' 34.30" E`,
  '21 25 21 N 39 49 34.3 E',
  '21:25:21N 39:49:34.3E',
  "N 21° 25.350' E 039° 49.572'",
  'N 21° 25.350 E 039° 49.572',
  '21°25′21″LU 39°49′34,3″BT',
  '٢١٫٤٢٢٥، ٣٩٫٨٢٦٢',
  '٢١،٤٢٢٥ ٣٩،٨٢٦٢',
  '۲۱.۴۲۲۵؛ ۳۹.۸۲۶۲',
  '21.4225°شمالاً 39.8262°شرقاً',
  '\u200e21.4225,\u00a0\u202a39.8262\u202c',
  '\u206621.4225°\u2069\u00a0ش، \u206639.8262°\u2069\u00a0ق',
  '２１．４２２５，３９．８２６２',
  'Lat: 21.4225, Long: 39.8262',
  'lat21.4225 lon39.8262',
  'longitude=39.8262 latitude=21.4225',
  '{"lat": 21.4225, "lng": 39.8262}',
  'geo:21.4225,39.8262?z=15',
  'https://www.google.com/maps/@21.4225,39.8262,15z',
  'https://www.google.com/maps/place/Kaaba/@21.5,39.9,17z/data=!3m1!8m2!3d21.4225!4d39.8262',
  'https://www.google.com/maps/search/21.4225,+39.8262?entry=tts',
  'https://www.google.com/maps/place/21.4225,39.8262/@21.5,39.9,12z',
  'https://maps.apple.com/?ll=21.4225%2C39.8262&q=Pin',
  'https://www.openstreetmap.org/?mlat=21.4225&mlon=39.8262#map=12/21/39',
])('parseCoordinates reads %j as Makkah', (text) => {
  expectPosition(parseCoordinates(text), 21.4225, 39.8262)
})

test.each([
  ['-33.45, -70.66', -33.45, -70.66],
  ['−33,45 –70,66', -33.45, -70.66],
  ['33.45 s 70.66 w', -33.45, -70.66],
  ['-33.45° S, -70.66° W', -33.45, -70.66],
  [`-0°30', -0°07'30"`, -0.5, -0.125],
  ['6°12′LS 106°51′BT', -6.2, 106.85],
  ['21.4° 39.8', 21.4, 39.8],
  ['21° 39°', 21, 39],
  ['90, -180', 90, -180],
  ['0,0', 0, 0],
])('parseCoordinates reads %j as %d, %d', (text, lat, lon) => {
  expectPosition(parseCoordinates(text), lat, lon)
})

test.each([
  ['', 'notTwoNumbers'],
  ['21.4', 'oneNumber'],
  [`21°25'21"N`, 'oneNumber'],
  ['21° 25', 'oneNumber'],
  [`21° 25' 21`, 'oneNumber'],
  ['39° 49.57 E', 'oneNumber'],
  ['1e5', 'notTwoNumbers'],
  ['21.4, 39.8, 300', 'notTwoNumbers'],
  ['21.4,39,300', 'notTwoNumbers'],
  ['21 4 39 8', 'notTwoNumbers'],
  ['21.4.5, 39.8', 'notTwoNumbers'],
  ['21.4 - 39.8', 'notTwoNumbers'],
  ['21.4-39.8', 'notTwoNumbers'],
  ['21,4,39', 'ambiguous'],
  ['106.8, -6.2', 'latOutOfRange'],
  [`90°00'01"N 0°E`, 'latOutOfRange'],
  ['21.4, 180.01', 'lonOutOfRange'],
  [`21°60'N 39°E`, 'minutesOutOfRange'],
  [`21.5°30'N 39°E`, 'fractionNotLast'],
  ['-21.4 N, 39.8 E', 'signConflict'],
  ['21.4 N, 39.8 S', 'axisConflict'],
  ['21.4abc, 39.8', 'unknownText'],
  ['52.5 N, 13.4 O', 'unknownText'],
  ['https://maps.app.goo.gl/a1B2c3', 'linkWithoutPosition'],
  ['1 '.repeat(100), 'tooLong'],
])('readCoordinates refuses %j as %s', (text, expectedError) => {
  expect(readCoordinates(text).error).toBe(expectedError)
})

test('readCoordinates names the unknown text', () => {
  expect(readCoordinates('21.4, 39.8 km').unknownText).toBe('km')
})

test('readCoordinates takes O as west in French', () => {
  expectPosition(readCoordinates('48,39° N, 4,49° O', 'fr').position, 48.39, -4.49)
})

test('parseCoordinates returns null for refused text', () => {
  expect(parseCoordinates('Makkah')).toBeNull()
})

describe('properties', () => {
  const createAngleArbitrary = (maxDeg, unitsPerDeg) =>
    fc.integer({ min: -maxDeg * unitsPerDeg, max: maxDeg * unitsPerDeg })
  const styleArbitrary = fc.record({
    decimalMark: fc.constantFrom('.', ',', '٫'),
    separator: fc.constantFrom(', ', ',', ' ', ';', '، '),
    minus: fc.constantFrom('-', '−'),
    digits: fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'),
    marks: fc.constantFrom(`°'"`, '°′″', 'º’”'),
    gap: fc.constantFrom('', ' '),
    letterPosition: fc.constantFrom('prefix', 'suffix'),
  })

  function formatPair(angleTexts, { separator, digits }) {
    return angleTexts.join(separator).replace(/\d/g, (digit) => digits[digit])
  }

  function formatSexagesimal(arcsec, letters, { marks, gap, letterPosition }) {
    const total = Math.abs(arcsec)
    const parts = [Math.floor(total / 3600), Math.floor(total / 60) % 60, total % 60]
    const text = parts.map((part, index) => part + marks[index]).join(gap)
    const letter = letters[arcsec < 0 ? 1 : 0]
    return letterPosition === 'prefix' ? letter + gap + text : text + gap + letter
  }

  test('decimal degrees survive any style', () => {
    const arbitraries = [
      createAngleArbitrary(90, 1e4),
      createAngleArbitrary(180, 1e4),
      styleArbitrary,
    ]
    const property = fc.property(...arbitraries, (lat, lon, style) => {
      const formatAngle = (units) =>
        (units / 1e4).toFixed(4).replace('.', style.decimalMark).replace('-', style.minus)
      expectPosition(
        parseCoordinates(formatPair([lat, lon].map(formatAngle), style)),
        lat / 1e4,
        lon / 1e4
      )
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  test('degrees, minutes and seconds survive any style', () => {
    const arbitraries = [
      createAngleArbitrary(90, 3600),
      createAngleArbitrary(180, 3600),
      styleArbitrary,
    ]
    const property = fc.property(...arbitraries, (lat, lon, style) => {
      const angleTexts = [formatSexagesimal(lat, 'NS', style), formatSexagesimal(lon, 'ew', style)]
      expectPosition(parseCoordinates(formatPair(angleTexts, style)), lat / 3600, lon / 3600)
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })

  test('any text gives a position in range or a cause', () => {
    const textArbitrary = fc.string({
      unit: fc.constantFrom(...`0123456789.,;- °'"nsew(`),
      maxLength: 14,
    })
    const property = fc.property(textArbitrary, (text) => {
      const { position, error } = readCoordinates(text)
      const isInRange = position && Math.abs(position.lat) <= 90 && Math.abs(position.lon) <= 180
      return isInRange || typeof error === 'string'
    })
    fc.assert(property, PROPERTY_OPTIONS)
  })
})
