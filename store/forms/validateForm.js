import { string, ValidationError } from 'yup'
import { countCharacters } from '../../utils/text'

/**
 * Runs a yup `schema` whose messages are translation keys. Returns `{ field: translationKey }` with
 * the first error of each field, and `{}` for valid `values`. A schema reads `context` from its `options`.
 */
export function validateForm(schema, values, context) {
  try {
    schema.validateSync(values, { abortEarly: false, context })
    return {}
  } catch (error) {
    if (!ValidationError.isError(error)) throw error
    const errors = {}
    for (const { path, message } of error.inner) errors[path] ??= message
    return errors
  }
}

/** A string of at most `maxLength` characters, counted as the text field counts them. */
export function createTextSchema(maxLength, tooLongKey) {
  return string().test('maxLength', tooLongKey, (text = '') => countCharacters(text) <= maxLength)
}
