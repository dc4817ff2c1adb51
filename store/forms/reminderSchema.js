import { number, object } from 'yup'
import { hasFired } from '../../utils/reminders'
import { createTextSchema } from './validateForm'

export const MAX_OFFSET_MIN = 180
export const MAX_NOTE_LENGTH = 120

const OFFSET_ERROR_KEY = 'reminders.errors.offsetOutOfRange'

/** `fireAt` is null on a date without a sunset. The context is `{ nowMs }`. */
export const reminderSchema = object({
  fireAt: number()
    .required('reminders.errors.noSunset')
    .test({
      name: 'future',
      message: 'reminders.errors.timePassed',
      skipAbsent: true,
      test: (fireAt, { options }) => !hasFired({ fireAt }, options.context.nowMs),
    }),
  offsetMin: number().min(0, OFFSET_ERROR_KEY).max(MAX_OFFSET_MIN, OFFSET_ERROR_KEY),
  note: createTextSchema(MAX_NOTE_LENGTH, 'reminders.errors.noteTooLong').trim(),
})
