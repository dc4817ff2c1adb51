import { createTestFormatters } from '../tests/createTestFormatters'
import { CRESCENT_DATE, MAKKAH } from '../tests/records'
import { formatReminderNotification } from './reminderText'

function formatAtMakkah(date, note = '') {
  return formatReminderNotification({ place: MAKKAH, date, note }, 0, createTestFormatters())
}

test('a first crescent has its name, category, best time, direction and note', () => {
  expect(formatAtMakkah(CRESCENT_DATE, 'Bring binoculars')).toEqual({
    title: 'Ramadan crescent tonight in Makkah',
    body: [
      'Seen in perfect conditions (category B)',
      'Best time 18:34 · 5° up, 2° right of the sunset point',
      'Bring binoculars',
    ].join('\n'),
  })
})

test('a later evening is not announced as the new crescent', () => {
  const { title, body } = formatAtMakkah('2027-01-18')

  expect(title).toBe('The Moon tonight in Makkah')
  expect(body).toContain('The new crescent is past.')
})

test('an evening without the Moon gives the reason and the sunset', () => {
  expect(formatAtMakkah('2027-01-29').body).toMatch(
    /^Moon not in the evening sky\nIt rises at 01:05 next day\.\nSunset 18:0[89]$/
  )
})

test('a note is never interpreted as a template', () => {
  expect(formatAtMakkah(CRESCENT_DATE, '{{time}} $t(common.save)').body).toContain(
    '{{time}} $t(common.save)'
  )
})
