import { createTestFormatters } from '../tests/createTestFormatters'
import { MAKKAH } from '../tests/records'
import { computeEvening } from '../utils/evening'
import { describeCapture, describeFeedback } from './skyText'

const formatters = createTestFormatters()

test.each([
  [{ status: 'close', rightDeg: 5, upDeg: -2 }, 'Close', '5° right · 2° down'],
  [{ status: 'far', rightDeg: -140, upDeg: 0 }, 'Turn left', '140° left'],
  [{ status: 'far', rightDeg: 3, upDeg: 40 }, 'Tilt up', '3° right · 40° up'],
])('the feedback for %j is "%s"', (aim, title, detail) => {
  expect(describeFeedback(aim, { isMoonUp: true }, formatters)).toMatchObject({ title, detail })
})

test('the spoken feedback says that the Moon is down', () => {
  expect(
    describeFeedback({ status: 'close', rightDeg: 0, upDeg: -4 }, { isMoonUp: false }, formatters)
      .sentence
  ).toBe('Close, 4° down, The Moon is below the horizon')
})

describe('describeCapture', () => {
  const view = {
    place: MAKKAH,
    evening: computeEvening(MAKKAH, '2027-02-07'),
    scene: {
      timeMs: Date.parse('2027-02-07T18:34:40+03:00'),
      moon: { altitudeDeg: 4.81, azimuthDeg: 255.9 },
    },
    pose: { azimuthDeg: 255, altitudeDeg: 5, rollDeg: 0 },
    isPreview: false,
    takenAtMs: Date.parse('2027-02-06T09:00+03:00'),
  }

  test('a live capture gives the place, date, time, position and category', () => {
    expect(describeCapture(view, formatters)).toEqual({
      title: 'Makkah',
      lines: [
        'Sun 7 Feb 2027, 18:34 · UTC+3',
        'Moon altitude 4.8°, azimuth 256°',
        'Category B: Seen in perfect conditions',
      ],
    })
  })

  test('a preview says so, and when it was taken', () => {
    const { title, lines } = describeCapture({ ...view, isPreview: true }, formatters)

    expect([title, lines.at(-1)]).toEqual(['Makkah · Preview', 'Taken Sat 6 Feb 2027, 09:00'])
  })

  test('an evening without a category gives its reason', () => {
    const evening = computeEvening(MAKKAH, '2027-02-05')

    expect(describeCapture({ ...view, evening }, formatters).lines).toContain(
      'Moon not in the evening sky'
    )
  })
})
