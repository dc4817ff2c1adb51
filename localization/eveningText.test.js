import { createTestFormatters } from '../tests/createTestFormatters'
import { LONDON, MAKKAH, REYKJAVIK, TROMSO } from '../tests/records'
import { computeEvening } from '../utils/evening'
import { describeEvening, describeMoonDirection } from './eveningText'

const NOT_IN_SKY = 'Moon not in the evening sky'
const formatters = createTestFormatters()

test.each([
  ['polar_day', TROMSO, '2027-06-21', 'The Sun does not set', /no best time/],
  ['polar_night', TROMSO, '2027-01-10', 'The Sun does not rise', /no best time/],
  ['before_conjunction', MAKKAH, '2027-02-05', NOT_IN_SKY, /new moon is on Sat 6 Feb, 18:56/],
  ['moonrise_after_sunset', MAKKAH, '2027-01-29', NOT_IN_SKY, /rises at 01:0\d next day/],
  ['moon_never_rises', REYKJAVIK, '2027-01-31', NOT_IN_SKY, /stays below the horizon/],
  ['moonset_before_sunset', LONDON, '2027-02-06', NOT_IN_SKY, /sets before the Sun/],
  ['moon_circumpolar', REYKJAVIK, '2027-01-18', 'The Moon does not set tonight', /no best time/],
  ['waning_moon', REYKJAVIK, '2027-07-26', 'Easily seen by eye', /not a new crescent/],
  ['waxing_moon', MAKKAH, '2027-01-18', 'Easily seen by eye', /new crescent is past/],
  ['new_crescent', MAKKAH, '2027-02-07', 'Seen in perfect conditions', /^5° up, 2° right of/],
])('describeEvening words %s', (_, place, date, headline, detailPattern) => {
  expect(describeEvening(place, computeEvening(place, date), formatters)).toEqual({
    headline,
    detail: expect.stringMatching(detailPattern),
  })
})

test.each([
  [6, -12, '6° up, 12° left of the sunset point'],
  [0.7, 0.2, '0.7° up, straight above the sunset point'],
  [40, -70, '40° up, at 200° (south)'],
  [40, null, '40° up, at 200° (south)'],
  [-3, 5, 'Below the horizon'],
])(
  'describeMoonDirection at altitude %d° and offset %s',
  (altitudeDeg, sunsetOffsetDeg, expected) => {
    expect(
      describeMoonDirection({ altitudeDeg, azimuthDeg: 200, sunsetOffsetDeg }, formatters)
    ).toBe(expected)
  }
)
