import { object, string } from 'yup'
import { normalizeTypedText, parseGroupedNumber } from '../../utils/typedNumbers'
import { METRES_PER_FOOT } from '../../utils/units'
import { createTextSchema, validateForm } from './validateForm'

export const MAX_PLACE_NAME_LENGTH = 40
/** From the shore of the Dead Sea to the top of Everest, with a margin. */
export const MIN_ELEVATION_M = -500
export const MAX_ELEVATION_M = 9000

const METRES_PER_UNIT = { m: 1, ft: METRES_PER_FOOT }

/** In metres, or null. An empty field means sea level, and a typed unit overrides `defaultUnit`. */
function parseElevation(text, defaultUnit) {
  const [, numberText, unit = defaultUnit] = normalizeTypedText(text)
    .toLowerCase()
    .match(/^(.*?)(m|ft)?$/)
  const value = text.trim() === '' ? 0 : parseGroupedNumber(numberText)
  return value === null ? null : value * METRES_PER_UNIT[unit]
}

const placeSchema = object({
  name: createTextSchema(MAX_PLACE_NAME_LENGTH, 'places.errors.nameTooLong')
    .trim()
    .test('required', 'places.errors.nameMissing', (name) => normalizeTypedText(name) !== ''),
  elevationText: string().test((text, { createError, options }) => {
    const elevationM = parseElevation(text, options.context.elevationUnit)
    if (elevationM === null) return createError({ message: 'places.errors.elevationNotNumber' })
    const isInRange = elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M
    return isInRange || createError({ message: 'places.errors.elevationOutOfRange' })
  }),
})

export function createPlaceValues({ name, timeZone, elevationM }, elevationUnit) {
  const elevationText = String(Math.round(elevationM / METRES_PER_UNIT[elevationUnit]))
  return { name, timeZone, elevationText }
}

/**
 * Returns `{ errors }`, as `validateForm` gives them, or the `{ changes }` to `place`. Without
 * `hasName` the name is not checked: the form does not show it, and a city's may be over the limit.
 */
export function readPlaceValues(values, { place, elevationUnit, hasName }) {
  const schema = hasName ? placeSchema : placeSchema.omit(['name'])
  const errors = validateForm(schema, values, { elevationUnit })
  if (Object.keys(errors).length > 0) return { errors }
  // The field shows a rounded value, which must not replace the exact one unless it was edited.
  const isElevationEdited =
    values.elevationText !== createPlaceValues(place, elevationUnit).elevationText
  const elevationM = isElevationEdited
    ? parseElevation(values.elevationText, elevationUnit)
    : place.elevationM
  return { changes: { name: values.name.trim(), timeZone: values.timeZone, elevationM } }
}
