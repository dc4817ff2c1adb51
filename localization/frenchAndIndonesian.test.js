import { createTestFormatters } from '../tests/createTestFormatters'
import { readCoordinates } from '../utils/coordinates'
import { parseGroupedNumber, parseTypedNumber } from '../utils/typedNumbers'

const NBSP = '\u00a0'
const SANTIAGO = { lat: -33.45, lon: -70.67 }
const MAKKAH = { lat: 21.42, lon: 39.83 }

describe.each(['fr', 'id'])('in %s', (language) => {
  const { formatNumber, formatCoordinates } = createTestFormatters({ language })

  test('formatNumber uses the separators of CLDR', () => {
    const expected = new Intl.NumberFormat(language).format(1387437.5).replace(/\s/g, NBSP)

    expect(formatNumber(1387437.5, 1)).toBe(expected)
  })

  test('a formatted decimal parses to the same number', () => {
    expect(parseTypedNumber(formatNumber(-21.42, 2))).toBe(-21.42)
  })

  test('a formatted elevation with a group separator parses to the same number', () => {
    expect(parseGroupedNumber(formatNumber(2400))).toBe(2400)
  })

  test.each([SANTIAGO, MAKKAH])('formatted coordinates parse to $lat, $lon', (position) => {
    expect(readCoordinates(formatCoordinates(position), language)).toEqual({ position })
  })
})

describe('French', () => {
  const { t, formatDate, formatHijriMonth, formatIllumination } = createTestFormatters({
    language: 'fr',
  })

  test.each([
    [0, '0 observation supprimée.'],
    [1, '1 observation supprimée.'],
    [2, '2 observations supprimées.'],
  ])('a count of %d reads "%s"', (count, expected) => {
    expect(t('places.deletion.logsDeleted', { count })).toBe(expected)
  })

  test('a percentage has a no-break space before its sign', () => {
    expect(formatIllumination(0.94)).toBe(`0,9${NBSP}%`)
  })

  test('a long date is in lower case', () => {
    expect(formatDate('2027-02-07', { isLong: true, hasYear: true })).toBe(
      'dimanche 7 février 2027'
    )
  })

  test('no Islamic month starts with a vowel, before which "Croissant de" would elide', () => {
    const names = Array.from({ length: 12 }, (_, index) => formatHijriMonth(index + 1))

    expect(names.filter((name) => /^[aeiouyh]/i.test(name))).toEqual([])
  })
})

describe('Indonesian', () => {
  const { t, formatHijriDate, formatCoordinates } = createTestFormatters({ language: 'id' })

  test.each([1, 2])('a count of %d takes the only plural form', (count) => {
    expect(t('places.deletion.logsDeleted', { count })).toBe(`${count} catatan dihapus.`)
  })

  test('an Islamic month has its standard spelling', () => {
    expect(formatHijriDate('2027-02-01', { hasYear: true })).toMatch(/^\d+ Syakban 1448$/)
  })

  test('coordinates name their hemispheres, not compass points', () => {
    expect(formatCoordinates({ lat: -6.21, lon: 106.85 })).toBe(`6,21°${NBSP}LS, 106,85°${NBSP}BT`)
  })
})
