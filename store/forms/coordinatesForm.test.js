import {
  changeFieldSign,
  changeFieldText,
  createCoordinateFields,
  getFieldSign,
  readCoordinateFields,
} from './coordinatesForm'

const SANTIAGO_FIELDS = createCoordinateFields({ lat: -33.45, lon: -70.66 })

function readLatitude(text) {
  return readCoordinateFields(changeFieldText(SANTIAGO_FIELDS, 'lat', text))
}

test.each([
  ['21,4', -21.4],
  ['21 30', -21.5],
  ['-21.4', -21.4],
  ['21.4 N', 21.4],
  ['+21.4', 21.4],
  ['21.', -21],
  [',5', -0.5],
])('with the control on south, the latitude %j is %d', (text, expectedLat) => {
  expect(readLatitude(text).position).toEqual({ lat: expectedLat, lon: -70.66 })
})

test.each([
  ['', 'latMissing'],
  ['91', 'latOutOfRange'],
  ['21.4 E', 'axisConflict'],
  ['21.4.5', 'notOneNumber'],
  ['21 75', 'minutesOutOfRange'],
])('the latitude %j is refused as %s', (text, expectedError) => {
  expect(readLatitude(text).errors.lat).toBe(expectedError)
})

test.each(['21.4, 39.8', '21.4 39.8', '21,4 39,8'])('pasting %j fills both fields', (text) => {
  expect(readLatitude(text).position).toEqual({ lat: 21.4, lon: 39.8 })
})

test('a typed hemisphere moves the control', () => {
  expect(getFieldSign(changeFieldText(SANTIAGO_FIELDS, 'lat', '5 n'), 'lat')).toBe(1)
})

test('the control replaces a typed sign', () => {
  const fields = changeFieldText(SANTIAGO_FIELDS, 'lat', '-5')

  expect(changeFieldSign(fields, 'lat', 1).lat).toEqual({ text: '5', sign: 1 })
})
