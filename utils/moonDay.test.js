// Expected instants are from astronomy-engine 2.1.19, unless a test names the US Naval Observatory.
import { BERLIN, buildPlace, MAKKAH, TROMSO } from '../tests/records'
import { HOUR_MS, MINUTE_MS } from './dates'
import { computeMoonDay, computeMoonState, selectMoonInstant } from './moonDay'

const CONJUNCTION_MS = Date.parse('2027-02-06T15:56:00Z')

function listEventTimes(place, date, eventName) {
  return computeMoonDay(place, date).events.find(({ name }) => name === eventName).timesMs
}

function expectWithinMinute(timeMs, expectedTime) {
  expect(Math.abs(timeMs - Date.parse(expectedTime))).toBeLessThanOrEqual(MINUTE_MS)
}

describe('computeMoonDay', () => {
  test('matches the moonrise and moonset of the US Naval Observatory', () => {
    const place = buildPlace({ lat: 29, lon: -81, timeZone: 'America/New_York' })

    expectWithinMinute(listEventTimes(place, '2019-01-01', 'moonrise')[0], '2019-01-01T08:12Z')
    expectWithinMinute(listEventTimes(place, '2019-01-01', 'moonset')[0], '2019-01-01T19:34Z')
  })

  test('a moonset after midnight belongs to the next date only', () => {
    expect(listEventTimes(BERLIN, '2027-02-12', 'moonset')).toEqual([])
    expectWithinMinute(listEventTimes(BERLIN, '2027-02-13', 'moonset')[0], '2027-02-12T23:30:58Z')
  })

  test('a 25-hour day includes an event in its last hour', () => {
    expectWithinMinute(listEventTimes(BERLIN, '2026-10-25', 'transit')[0], '2026-10-25T22:31:50Z')
  })

  test('a 23-hour day excludes an event in the hour after it', () => {
    // The transit is at 00:20 on 30 March.
    const place = buildPlace({ lat: 42.88, lon: -8.54, timeZone: 'Europe/Madrid' })

    expect(listEventTimes(place, '2026-03-29', 'transit')).toEqual([])
  })

  test('an event that rounds to midnight belongs to the date that begins then', () => {
    const place = buildPlace({ lat: 52, lon: 6.68, timeZone: 'Africa/Lagos' })

    expect(listEventTimes(place, '2026-10-25', 'transit')).toEqual([])
    expectWithinMinute(listEventTimes(place, '2026-10-26', 'transit')[0], '2026-10-25T22:59:42Z')
  })

  test('an event that occurs twice is listed twice', () => {
    const place = buildPlace({ lat: 52.22, lon: 6.89, timeZone: 'Europe/Amsterdam' })

    const timesMs = listEventTimes(place, '2026-10-25', 'transit')

    expect(timesMs).toHaveLength(2)
    expectWithinMinute(timesMs[0], '2026-10-24T22:08:38Z')
    expectWithinMinute(timesMs[1], '2026-10-25T22:58:50Z')
  })

  test.each([
    ['2027-03-28', 23],
    ['2027-10-31', 25],
  ])('the track of %s spans %i hours', (date, hourCount) => {
    const { track } = computeMoonDay(BERLIN, date)

    expect(track.at(-1).timeMs - track[0].timeMs).toBe(hourCount * HOUR_MS)
  })

  test('events are in the order of the day', () => {
    const { events } = computeMoonDay(BERLIN, '2027-02-13')

    expect(events.map(({ name }) => name)).toEqual(['moonset', 'moonrise', 'transit'])
  })

  test.each([
    ['2027-02-15', 'always_up'],
    ['2027-06-19', 'always_down'],
    ['2027-02-08', 'crosses_horizon'],
  ])('at Tromsø on %s the horizonStatus is %s', (date, expected) => {
    expect(computeMoonDay(TROMSO, date).horizonStatus).toBe(expected)
  })
})

describe('selectMoonInstant', () => {
  test('is the clock when the date is today in the zone of the place', () => {
    const nowMs = Date.parse('2027-02-10T22:00Z')

    expect(selectMoonInstant(MAKKAH, '2027-02-11', nowMs)).toEqual({
      timeSource: 'now',
      timeMs: nowMs,
    })
  })

  test('is sunset on another date', () => {
    const { timeSource, timeMs } = selectMoonInstant(MAKKAH, '2027-02-11', CONJUNCTION_MS)

    expect(timeSource).toBe('sunset')
    expectWithinMinute(timeMs, '2027-02-11T15:16Z')
  })

  test('says so when the date has no sunset', () => {
    expect(selectMoonInstant(TROMSO, '2027-06-19', CONJUNCTION_MS).timeSource).toBe('no_sunset')
  })
})

describe('computeMoonState', () => {
  test('the name turns from waning to waxing at the conjunction', () => {
    const names = [-HOUR_MS, 0, HOUR_MS].map(
      (offsetMs) => computeMoonState(MAKKAH, CONJUNCTION_MS + offsetMs).phaseName
    )

    expect(names).toEqual(['waning_crescent', 'new_moon', 'waxing_crescent'])
  })

  test('the age counts from the previous conjunction', () => {
    expect(computeMoonState(MAKKAH, CONJUNCTION_MS + 30 * HOUR_MS).ageHours).toBeCloseTo(30, 1)
  })

  test('the next phases match the US Naval Observatory, the sooner one first', () => {
    const [first, second] = computeMoonState(MAKKAH, Date.parse('1900-01-10')).nextPhases

    expect([first.phaseName, second.phaseName]).toEqual(['full_moon', 'new_moon'])
    expectWithinMinute(first.timeMs, '1900-01-15T19:07Z')
    expectWithinMinute(second.timeMs, '1900-01-31T01:22Z')
  })
})
