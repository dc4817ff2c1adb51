import { DateTime } from 'luxon'
import { findProxyMonth } from './proxyMonth'

const SHAPES = [28, 29, 30, 31].flatMap((dayCount) =>
  [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ dayCount, weekday }))
)

test.each(SHAPES)(
  'finds a month of $dayCount days from weekday $weekday',
  ({ dayCount, weekday }) => {
    const proxy = DateTime.fromISO(findProxyMonth(weekday, dayCount))

    expect([proxy.day, proxy.daysInMonth, proxy.weekday % 7]).toEqual([1, dayCount, weekday])
  }
)

test('rejects a length that no Gregorian month has', () => {
  expect(() => findProxyMonth(0, 27)).toThrow(/dayCount 27/)
})
