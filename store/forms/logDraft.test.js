import { buildLog, CRESCENT_TIME_MS, LONDON, MAKKAH } from '../../tests/records'
import {
  attachCapture,
  changeObservedTime,
  changePlace,
  changeSightingTime,
  convertDraftToLog,
  convertLogToDraft,
  createNewDraft,
} from './logDraft'

function buildDraft(overrides) {
  return convertLogToDraft(buildLog(overrides))
}

test.each([
  ['', null],
  ['0', 0],
  [' ۱۲ ', 12],
  ['1,200', 1200],
])('convertDraftToLog reads %j witnesses as %j', (witnessText, witnessCount) => {
  expect(convertDraftToLog({ ...buildDraft(), witnessText })).toMatchObject({ witnessCount })
})

test('attachCapture attaches a capture only once', () => {
  expect(attachCapture(buildDraft({ captureIds: ['a'] }), 'a').captureIds).toEqual(['a'])
})

test('changeObservedTime keeps the instant when the same reading is confirmed', () => {
  // The second 01:30 of the night on which British Summer Time ends.
  const observedAt = Date.parse('2026-10-25T01:30:42.500Z')

  const draft = changeObservedTime(
    buildDraft({ observedAt }),
    { hour: 1, minute: 30 },
    LONDON.timeZone
  )

  expect(draft.observedAt).toBe(observedAt)
})

test('changeObservedTime keeps every reading of the clock across a change to summer time', () => {
  const winterDraft = buildDraft({
    observedAt: Date.parse('2026-03-20T19:00:00+00:00'),
    lastSeenAt: Date.parse('2026-03-20T19:20:00+00:00'),
  })

  expect(changeObservedTime(winterDraft, { date: '2026-04-18' }, LONDON.timeZone)).toMatchObject({
    observedAt: Date.parse('2026-04-18T19:00:00+01:00'),
    lastSeenAt: Date.parse('2026-04-18T19:20:00+01:00'),
  })
})

test('changeSightingTime puts a time after midnight on the next date', () => {
  const lateDraft = buildDraft({ observedAt: Date.parse('2026-06-16T23:50:00+01:00') })

  const draft = changeSightingTime(lateDraft, 'lastSeenAt', { hour: 0, minute: 5 }, LONDON.timeZone)

  expect(draft.lastSeenAt).toBe(Date.parse('2026-06-17T00:05:00+01:00'))
})

test('changePlace keeps the local times of a stored log', () => {
  const draft = buildDraft({ firstSeenEyeAt: Date.parse('2027-02-07T18:30:00+03:00') })

  expect(changePlace(draft, MAKKAH, LONDON)).toMatchObject({
    placeId: LONDON.id,
    observedAt: Date.parse('2027-02-07T18:35:00+00:00'),
    firstSeenEyeAt: Date.parse('2027-02-07T18:30:00+00:00'),
  })
})

test('changePlace keeps an instant that was read from the clock', () => {
  const draft = createNewDraft({ id: 'log-1', placeId: MAKKAH.id, observedAt: CRESCENT_TIME_MS })

  expect(changePlace(draft, MAKKAH, LONDON).observedAt).toBe(CRESCENT_TIME_MS)
})

test('changePlace keeps the instant of a log whose place is missing', () => {
  const missingPlace = { ...LONDON, isMissing: true }

  expect(changePlace(buildDraft(), missingPlace, MAKKAH).observedAt).toBe(CRESCENT_TIME_MS)
})
