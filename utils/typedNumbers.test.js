import { parseGroupedNumber, parseTypedNumber } from './typedNumbers'

test.each([
  ['42', 42],
  [' 4.5 ', 4.5],
  ['4,5', 4.5],
  [',5', 0.5],
  ['+7', 7],
  ['−430', -430],
  ['– 12', -12],
  ['٤٥٫٥', 45.5],
  ['۱۲۳', 123],
  ['１２．５', 12.5],
  ['\u200f-٣\u200e', -3],
])('parseTypedNumber reads %j as %d', (text, expected) => {
  expect(parseTypedNumber(text)).toBe(expected)
})

test.each(['', '-', '12 m', '1e3', '0x10', '1.2.3', '1 2', '--1', 'Infinity', '2²'])(
  'parseTypedNumber refuses %j',
  (text) => {
    expect(parseTypedNumber(text)).toBeNull()
  }
)

test.each([
  ['2,400', 2400],
  ['2.400', 2400],
  ['2\u202f400', 2400],
  ['٢٬٤٠٠', 2400],
  ['-1,300', -1300],
  ['12,5', 12.5],
  ['0.125', 0.125],
  ['1,234.5', 1234.5],
  ['1.234,567', 1234.567],
  ['1 234,5', 1234.5],
])('parseGroupedNumber reads %j as %d', (text, expected) => {
  expect(parseGroupedNumber(text)).toBe(expected)
})
