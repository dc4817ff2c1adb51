import { createTestFormatters } from '../tests/createTestFormatters'
import { buildLog, MAKKAH } from '../tests/records'
import { buildReportText } from './reportText'

function buildReport(overrides, { place = MAKKAH, observerName = '' } = {}) {
  return buildReportText({ log: buildLog(overrides), place, observerName }, createTestFormatters())
}

// The computed values are those of astronomy-engine.
test('a full report reads as a message', () => {
  const log = {
    optics: 'binoculars',
    notes: 'Thin haze.',
    firstSeenOpticsAt: Date.parse('2027-02-07T18:28:00+03:00'),
    firstSeenEyeAt: Date.parse('2027-02-07T18:33:00+03:00'),
    lastSeenAt: Date.parse('2027-02-07T18:48:00+03:00'),
    witnessCount: 3,
  }

  expect(buildReport(log, { observerName: 'Test observer' }).split('\n')).toEqual([
    'Crescent observation report',
    'Result: Seen by eye',
    '',
    'Observer: Test observer',
    'Place: Makkah',
    'Coordinates: 21.4225°\u00a0N, 39.8262°\u00a0E',
    'Date: Sunday 7 February 2027',
    'Islamic date (estimate): 29 Shaʿban 1448',
    'Time: 18:35 (UTC+3)',
    '',
    'Optics: Binoculars',
    'Sky: Clear, 4 of 5',
    'First seen with optics: 18:28',
    'First seen by eye: 18:33',
    'Last seen: 18:48',
    'Witnesses: 3',
    'Notes: Thin haze.',
    '',
    'Values computed by Moonrim for 18:35',
    'Moon’s age: 23.6 h',
    'Moon’s altitude: 4.6°',
    'Moon’s azimuth: 256°',
    'Sun’s altitude: −4.9°',
    'Elongation (geocentric): 10.9°',
    'Illumination: 0.9%',
    'Sunset: 18:14',
    'Moonset: 18:59',
    'Yallop category: B (Seen in perfect conditions)',
  ])
})

test('a report leaves out the optional fields that are empty', () => {
  expect(buildReport({ result: 'not_seen' })).not.toMatch(/Observer|First seen|Witnesses|Notes/)
})

test('a report states that there were no witnesses', () => {
  expect(buildReport({ witnessCount: 0 })).toContain('Witnesses: 0')
})

test('notes that look like translation syntax are copied as typed', () => {
  const notes = '{{label}} $t(common.save) $& <b>'

  expect(buildReport({ notes })).toContain(`Notes: ${notes}\n`)
})

test('a report of an impossible sighting says so', () => {
  expect(buildReport({ observedAt: Date.parse('2027-02-07T19:30:00+03:00') })).toContain(
    'Caution: The Moon was below the horizon at 19:30.'
  )
})

test('a missing place gives neither coordinates nor computed values', () => {
  const report = buildReport({}, { place: { ...MAKKAH, isMissing: true } })

  expect(report).not.toMatch(/Coordinates|computed/)
})
