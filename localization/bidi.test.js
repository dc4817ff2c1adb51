import { isolateFirstStrong, markTextDirection } from './bidi'

describe('markTextDirection', () => {
  test('leaves text that starts with an Arabic letter unchanged', () => {
    expect(markTextDirection('الفئة B')).toBe('الفئة B')
  })

  test('isolates text without Arabic as left to right', () => {
    expect(markTextDirection('6th of October')).toBe('\u20666th of October\u2069')
  })

  test.each(['Makkah · الأحد', '\u2068مكة\u2069 · \u2068Bring binoculars\u2069'])(
    'starts %s with a right-to-left mark',
    (text) => {
      expect(markTextDirection(text)).toBe(`\u200f${text}`)
    }
  )
})

test('isolateFirstStrong isolates each line that has text', () => {
  expect(isolateFirstStrong('Haze.\n\nغبار')).toBe('\u2068Haze.\u2069\n\n\u2068غبار\u2069')
})

test('isolateFirstStrong keeps empty text empty', () => {
  expect(isolateFirstStrong('')).toBe('')
})
