import { getCalendars } from 'expo-localization'

import { clock } from './clock'

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }))

test('now returns the system time', () => {
  jest.setSystemTime(1_802_008_800_000)

  expect(clock.now()).toBe(1_802_008_800_000)
})

test('getTimeZone follows a change of the system zone', () => {
  getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Riyadh' }])
  getCalendars.mockReturnValueOnce([{ timeZone: 'Asia/Jakarta' }])

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual(['Asia/Riyadh', 'Asia/Jakarta'])
})
