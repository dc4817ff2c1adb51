import { buildPlace } from '../../tests/records'
import { createPlaceValues, readPlaceValues } from './placeForm'

const place = buildPlace({ elevationM: 333 })

function submitForm(editedValues, { elevationUnit = 'm', hasName = true } = {}) {
  const values = { ...createPlaceValues(place, elevationUnit), ...editedValues }
  return readPlaceValues(values, { place, elevationUnit, hasName })
}

test.each([
  [{ name: '  ' }, { name: 'places.errors.nameMissing' }],
  [{ name: '\u200f' }, { name: 'places.errors.nameMissing' }],
  [{ name: 'a'.repeat(41) }, { name: 'places.errors.nameTooLong' }],
  [{ elevationText: '12 km' }, { elevationText: 'places.errors.elevationNotNumber' }],
  [{ elevationText: '9001' }, { elevationText: 'places.errors.elevationOutOfRange' }],
])('readPlaceValues refuses %j', (values, expectedErrors) => {
  expect(submitForm(values)).toEqual({ errors: expectedErrors })
})

test('readPlaceValues trims a name and counts an emoji as one character', () => {
  expect(submitForm({ name: ` ${'🌙'.repeat(40)} ` }).changes.name).toBe('🌙'.repeat(40))
})

test('readPlaceValues does not check a name that the form does not show', () => {
  expect(submitForm({ name: 'a'.repeat(41) }, { hasName: false }).errors).toBeUndefined()
})

test.each([
  ['2,400', 'm', 2400],
  ['−٤٣٠', 'm', -430],
  ['', 'm', 0],
  ['1000', 'ft', 304.8],
  ['1000 ft', 'm', 304.8],
])(
  'readPlaceValues reads the elevation %j in %s as %d m',
  (elevationText, elevationUnit, expected) => {
    expect(submitForm({ elevationText }, { elevationUnit }).changes.elevationM).toBeCloseTo(
      expected
    )
  }
)

test('readPlaceValues keeps the exact elevation when its rounded text is untouched', () => {
  expect(submitForm({}, { elevationUnit: 'ft' }).changes.elevationM).toBe(333)
})
