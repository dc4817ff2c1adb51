import { createTestFormatters } from '../tests/createTestFormatters'

const formatters = createTestFormatters()
const NBSP = '\u00a0'

describe('numbers', () => {
  test.each([
    [387437.4, 0, '387,437'],
    [-1234.56, 1, '−1,234.6'],
    [-0.04, 1, '0.0'],
  ])('formatNumber(%d, %d) is %s', (value, fractionDigits, expected) => {
    expect(formatters.formatNumber(value, fractionDigits)).toBe(expected)
  })

  test.each([
    [4.8, `4°${NBSP}48′`],
    [4.999, `5°${NBSP}00′`],
    [-0.5, `−0°${NBSP}30′`],
  ])('formatAngle(%d) in degrees and minutes is %s', (angleDeg, expected) => {
    expect(createTestFormatters({ angleUnit: 'minutes' }).formatAngle(angleDeg)).toBe(expected)
  })

  test('formatAzimuth wraps a bearing that rounds to 360°', () => {
    expect(formatters.formatAzimuth(359.6)).toBe('0°')
  })

  test('formatCoordinates names the southern and western hemispheres', () => {
    expect(formatters.formatCoordinates({ lat: -33.45, lon: -70.67 })).toBe(
      `33.45°${NBSP}S, 70.67°${NBSP}W`
    )
  })

  test.each([
    [44.6, '45 min'],
    [-58, '−58 min'],
    [185, '3 h 05 min'],
    [-397, '−6 h 37 min'],
  ])('formatDuration(%d) is %s', (durationMin, expected) => {
    expect(formatters.formatDuration(durationMin)).toBe(expected)
  })

  test.each([
    [0.94, '0.9%'],
    [23.4, '23%'],
    [99.6, '99.6%'],
    [99.97, '100%'],
  ])('formatIllumination(%d) is %s', (illumPct, expected) => {
    expect(formatters.formatIllumination(illumPct)).toBe(expected)
  })

  test('formatElevation converts to feet', () => {
    expect(createTestFormatters({ elevationUnit: 'ft' }).formatElevation(1000)).toBe('3,281 ft')
  })
})

describe('times', () => {
  const timeMs = Date.parse('2027-02-07T15:13:40Z')

  test('formatTime rounds to the nearest minute', () => {
    expect(formatters.formatTime(timeMs, 'Asia/Riyadh')).toBe('18:14')
  })

  test("formatTime rounds the wall clock under Riyadh's former offset of 3:06:52", () => {
    expect(formatters.formatTime(Date.parse('1930-01-01T02:53:08Z'), 'Asia/Riyadh')).toBe('06:00')
  })

  test('formatClockTime truncates the seconds', () => {
    expect(formatters.formatClockTime(timeMs, 'Asia/Riyadh')).toBe('18:13')
  })

  test.each([
    ['00:05', `12:05${NBSP}am`],
    ['12:05', `12:05${NBSP}pm`],
  ])('the 12-hour clock writes %s as %s', (time, expected) => {
    const { formatTime } = createTestFormatters({ use24h: false })

    expect(formatTime(Date.parse(`2027-02-07T${time}Z`), 'UTC')).toBe(expected)
  })

  test('formatEveningTime labels a time that rounds up to midnight', () => {
    expect(
      formatters.formatEveningTime(Date.parse('2027-02-07T23:59:45Z'), 'UTC', '2027-02-07')
    ).toBe('00:00 next day')
  })

  test.each([
    ['Asia/Kathmandu', 'UTC+5:45'],
    ['America/St_Johns', 'UTC−3:30'],
    ['Europe/London', 'UTC'],
  ])('formatUtcOffset in %s is %s', (timeZone, expected) => {
    expect(formatters.formatUtcOffset(timeMs, timeZone)).toBe(expected)
  })
})

describe('dates', () => {
  test('formatDate writes the long form with the year', () => {
    expect(formatters.formatDate('2027-02-07', { isLong: true, hasYear: true })).toBe(
      'Sunday 7 February 2027'
    )
  })

  test('formatHijriDate applies hijriAdjust', () => {
    const { formatHijriDate } = createTestFormatters({ hijriAdjust: 1 })

    expect(formatHijriDate('2027-02-07', { hasYear: true })).toBe('1 Ramadan 1448')
  })
})

test.each([
  [23.34, '23.3 h'],
  [465.04, '465 h'],
])('%s hours read as "%s"', (hours, expectedText) => {
  expect(createTestFormatters().formatHours(hours)).toBe(expectedText)
})
