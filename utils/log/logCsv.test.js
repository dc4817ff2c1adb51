import { parse } from 'papaparse'
import { buildLog, buildPlace, CAPE_TOWN, MAKKAH, NEW_YORK } from '../../tests/records'
import { buildLogCsv } from './logCsv'

function buildCsv(overrides, place = MAKKAH, hijriAdjust = 0) {
  const logs = [buildLog({ placeId: place.id, ...overrides })]
  return buildLogCsv(logs, { [place.id]: place }, hijriAdjust)
}

function parseRows(csv) {
  return parse(csv, { header: true, skipEmptyLines: true }).data
}

async function buildRow(...args) {
  return parseRows(await buildCsv(...args))[0]
}

test('a row holds what was observed, in the zone of its place', async () => {
  const row = await buildRow({
    result: 'optics',
    optics: 'binoculars',
    firstSeenOpticsAt: Date.parse('2027-02-07T18:31:00+03:00'),
    witnessCount: 3,
    captureIds: ['capture-1'],
  })

  expect(row).toMatchObject({
    date: '2027-02-07',
    time: '18:35',
    utc_offset_hours: '3',
    time_zone: 'Asia/Riyadh',
    hijri_year: '1448',
    hijri_month: '8',
    hijri_day: '29',
    place: 'Makkah',
    result: 'optics',
    optics: 'binoculars',
    sky_condition: '4',
    first_seen_optics: '18:31',
    first_seen_eye: '',
    witnesses: '3',
    captures: '1',
    yallop_category: 'B',
  })
})

test.each([
  ['moon_age_hours', 23.64],
  ['moon_altitude_deg', 4.63],
  ['moon_azimuth_deg', 256.11],
  ['elongation_deg', 10.93],
  ['illumination_pct', 0.91],
])('%s agrees with the %d of astronomy-engine', async (column, expectedValue) => {
  expect(Number((await buildRow())[column])).toBeCloseTo(expectedValue, 1)
})

test('the Islamic date follows the day adjustment', async () => {
  expect(await buildRow({}, MAKKAH, 1)).toMatchObject({ hijri_month: '9', hijri_day: '1' })
})

test('the file starts with a byte order mark', async () => {
  expect(await buildCsv()).toMatch(/^\ufeffdate,time,/)
})

test('Arabic, quotes, commas and line breaks survive', async () => {
  const notes = 'رأيت الهلال، "رفيع" جدا,\nثم غاب'

  expect((await buildRow({ notes })).notes).toBe(notes)
})

test.each(['=1+1', '+1', '-1+1', '@SUM(A1)', '=1+1\nsecond line', ' =1+1', '\t1'])(
  'the note %j stays text',
  async (notes) => {
    expect((await buildRow({ notes })).notes).toBe(`'${notes}`)
  }
)

test('a place name that starts like a formula stays text', async () => {
  expect((await buildRow({}, buildPlace({ name: '=Roof' }))).place).toBe("'=Roof")
})

test('negative coordinates and offsets stay numbers', async () => {
  expect(await buildRow({}, CAPE_TOWN)).toMatchObject({ latitude: '-33.9249' })
  expect(await buildRow({}, NEW_YORK)).toMatchObject({
    longitude: '-74.006',
    utc_offset_hours: '-5',
  })
})

test('a missing place gives no position and nothing computed from one', async () => {
  const row = await buildRow({}, { ...MAKKAH, isMissing: true })

  expect(row).toMatchObject({ place: '', latitude: '', moon_altitude_deg: '' })
})

test('every log has one row, in order, across batches', async () => {
  const notes = Array.from({ length: 250 }, (_, index) => `note ${index}`)
  const logs = notes.map((note) => buildLog({ notes: note }))

  const csv = await buildLogCsv(logs, { [MAKKAH.id]: MAKKAH }, 0)

  expect(parseRows(csv).map((row) => row.notes)).toEqual(notes)
})
