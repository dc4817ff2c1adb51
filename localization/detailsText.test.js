import { createTestFormatters } from '../tests/createTestFormatters'
import { describeMargin, describeQMargin, formatStepDirection } from './detailsText'

const formatters = createTestFormatters()

function buildMargin(quantity, value, limit, targetResult) {
  return { quantity, value, limit, margin: value - limit, targetResult }
}

describe('describeMargin', () => {
  test.each([
    [buildMargin('altitudeDeg', 4.62, 5), 'Altitude 0.4° short', '4.62°, needs 5°'],
    [buildMargin('elongationDeg', 8.39, 6.4), 'Elongation 2.0° over', '8.39°, needs 6.4°'],
    [buildMargin('v', 4.24, 5.65, 'naked_eye'), 'V is 1.41 short of “By eye”', '4.24, needs 5.65'],
    [buildMargin('ageHours', -0.7, 0), 'New moon 0.7 h after sunset', null],
    [buildMargin('lagMin', -6, 0), 'Moonset 6 min before sunset', null],
    [buildMargin('lagMin', 45, 0), 'Moonset 45 min after sunset', null],
  ])('reads %j as %s', (margin, summary, detail) => {
    expect(describeMargin(margin, formatters)).toEqual({ summary, detail })
  })

  test.each([
    [buildMargin('altitudeDeg', 2.98, 3), 'Altitude just short'],
    [buildMargin('lagMin', 0.2, 0), 'Moonset just after sunset'],
  ])('does not round %j to a margin of zero', (margin, summary) => {
    expect(describeMargin(margin, formatters).summary).toBe(summary)
  })
})

test.each([
  [0.2, 'Yallop’s q is 0.016 short of category A.'],
  [0.074, 'Yallop’s q is 0.088 above category C.'],
  [0.2159, 'Yallop’s q is 0.001 short of category A.'],
])('describeQMargin reads q = %d as %s', (q, expectedText) => {
  expect(describeQMargin(q, formatters)).toBe(expectedText)
})

test.each([
  [-12.34, '12.3° left'],
  [2.1, '2.1° right'],
  [0.02, 'In line'],
  [-330, '30.0° right'],
  [170, 'E'],
])('formatStepDirection reads an offset of %d° as %s', (sunsetOffsetDeg, expectedText) => {
  const step = { sunsetOffsetDeg, azimuthDeg: 270 + sunsetOffsetDeg }

  expect(formatStepDirection(step, formatters)).toBe(expectedText)
})
