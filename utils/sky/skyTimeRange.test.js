import {
  computeSkyTimeRange,
  convertSliderValueToTime,
  convertTimeToSliderValue,
} from './skyTimeRange'

const parseTime = (time) => Date.parse(`2027-02-07T${time}+03:00`)
const EVENING = {
  date: '2027-02-07',
  sunset: parseTime('18:14:05'),
  bestTime: parseTime('18:34:07'),
  moonset: parseTime('18:59:10'),
  sunrise: null,
}
const RANGE = { startMs: parseTime('17:44'), endMs: parseTime('19:09') }

test('the range runs from 30 min before sunset to 10 min after moonset', () => {
  expect(computeSkyTimeRange(EVENING, 'Asia/Riyadh')).toEqual(RANGE)
})

test.each([null, parseTime('17:50')])(
  'with a moonset of %s the range ends 3 h after sunset',
  (moonset) => {
    expect(computeSkyTimeRange({ ...EVENING, moonset }, 'Asia/Riyadh').endMs).toBe(
      parseTime('21:14')
    )
  }
)

test('without a sunset the range spans 15:00 to 24:00', () => {
  expect(computeSkyTimeRange({ ...EVENING, sunset: null }, 'Asia/Riyadh')).toEqual({
    startMs: parseTime('15:00'),
    endMs: parseTime('24:00'),
  })
})

test.each([
  ['12:00', 0],
  ['18:34:07', 50],
  ['23:00', 85],
])('%s is at minute %i of the slider', (time, sliderValue) => {
  expect(convertTimeToSliderValue(RANGE, parseTime(time))).toBe(sliderValue)
})

test('a slider value with float32 noise gives a whole minute', () => {
  expect(convertSliderValueToTime(RANGE, EVENING, 30.000002)).toBe(parseTime('18:14'))
})

test('the minute of the best time gives the exact best time', () => {
  expect(convertSliderValueToTime(RANGE, EVENING, 50)).toBe(EVENING.bestTime)
})
