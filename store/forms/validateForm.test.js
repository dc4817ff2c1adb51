import { number, object } from 'yup'
import { createTextSchema, validateForm } from './validateForm'

const schema = object({
  name: createTextSchema(3, 'tooLong'),
  count: number().integer('notInteger').min(1, 'tooSmall'),
})

test('validateForm returns no errors for valid values', () => {
  expect(validateForm(schema, { name: 'abc', count: 1 })).toEqual({})
})

test('validateForm returns the first error of every field', () => {
  expect(validateForm(schema, { name: 'abcd', count: 0.5 })).toEqual({
    name: 'tooLong',
    count: 'notInteger',
  })
})

test('createTextSchema counts an emoji as one character', () => {
  expect(validateForm(schema, { name: '🌙🌙🌙' })).toEqual({})
})
