// By astronomy-engine: new moons on 2027-01-07 at 20:25 UTC and on 2027-02-06 at 15:57 UTC, and
// moonset at Makkah on 2027-02-07 at 18:59:02 local time.
import { buildCapture, buildLog, CRESCENT_TIME_MS, MAKKAH, NEW_YORK } from '../../tests/records'
import { createAgeCalculator, findLogsOfCaptureEvening, findSightingConflict } from './logs'

const parseMakkahTime = (text) => Date.parse(`${text}:00+03:00`)

describe('findSightingConflict', () => {
  const findConflict = (overrides) => findSightingConflict(buildLog(overrides), MAKKAH)

  test('accepts a sighting in the last minute before moonset', () => {
    expect(findConflict({ observedAt: parseMakkahTime('2027-02-07T18:59') })).toBeNull()
  })

  test('reports a sighting in the first minute after moonset', () => {
    const observedAt = parseMakkahTime('2027-02-07T19:00')

    expect(findConflict({ observedAt })).toEqual({ reason: 'below_horizon', timeMs: observedAt })
  })

  test('reports a sighting before conjunction', () => {
    const conflict = findConflict({ observedAt: parseMakkahTime('2027-02-06T18:00') })

    expect(conflict.reason).toBe('before_conjunction')
  })

  test('checks the optional times too', () => {
    const lastSeenAt = parseMakkahTime('2027-02-07T19:10')

    expect(findConflict({ lastSeenAt })).toEqual({ reason: 'below_horizon', timeMs: lastSeenAt })
  })

  test.each(['not_seen', 'clouded'])('ignores a log whose result is %s', (result) => {
    expect(findConflict({ result, observedAt: parseMakkahTime('2027-02-07T21:00') })).toBeNull()
  })

  test('ignores a log whose place is missing', () => {
    const log = buildLog({ observedAt: parseMakkahTime('2027-02-07T21:00') })

    expect(findSightingConflict(log, { ...MAKKAH, isMissing: true })).toBeNull()
  })
})

test('createAgeCalculator follows instants back and forth across a conjunction', () => {
  const computeAgeHours = createAgeCalculator()
  const timesMs = [CRESCENT_TIME_MS, Date.parse('2027-02-06T15:25Z'), CRESCENT_TIME_MS]

  const agesHours = timesMs.map(computeAgeHours)

  expect(agesHours).toEqual([23.64, 715, 23.64].map((hours) => expect.closeTo(hours, 1)))
})

test('findLogsOfCaptureEvening takes the evening of each log in its own zone', () => {
  const places = { [MAKKAH.id]: MAKKAH, [NEW_YORK.id]: NEW_YORK }
  const logs = [
    buildLog({ id: 'same-morning', observedAt: parseMakkahTime('2027-02-07T11:00') }),
    buildLog({ id: 'after-midnight', observedAt: parseMakkahTime('2027-02-08T00:30') }),
    buildLog({ id: 'next-evening', observedAt: parseMakkahTime('2027-02-08T18:30') }),
    buildLog({
      id: 'new-york',
      placeId: NEW_YORK.id,
      observedAt: Date.parse('2027-02-07T18:00:00-05:00'),
    }),
  ]

  const eveningLogs = findLogsOfCaptureEvening(logs, places, buildCapture())

  expect(eveningLogs.map(({ id }) => id)).toEqual(['after-midnight', 'new-york'])
})
