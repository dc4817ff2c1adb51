import { reminderSchema } from './reminderSchema'
import { validateForm } from './validateForm'

const NOW_MS = Date.parse('2027-02-07T17:00:00+03:00')

function validateReminder(changes) {
  const values = { fireAt: NOW_MS + 1, offsetMin: 180, note: '', ...changes }
  return validateForm(reminderSchema, values, { nowMs: NOW_MS })
}

test('reminderSchema accepts a future time and a note of 120 characters', () => {
  expect(validateReminder({ note: 'a'.repeat(120) })).toEqual({})
})

test.each([
  ['the current instant', { fireAt: NOW_MS }, { fireAt: 'reminders.errors.timePassed' }],
  ['a date without a sunset', { fireAt: null }, { fireAt: 'reminders.errors.noSunset' }],
  ['a negative offset', { offsetMin: -1 }, { offsetMin: 'reminders.errors.offsetOutOfRange' }],
  ['an offset of 181 min', { offsetMin: 181 }, { offsetMin: 'reminders.errors.offsetOutOfRange' }],
  ['a note of 121 characters', { note: 'a'.repeat(121) }, { note: 'reminders.errors.noteTooLong' }],
])('reminderSchema refuses %s', (_, changes, expectedErrors) => {
  expect(validateReminder(changes)).toEqual(expectedErrors)
})
