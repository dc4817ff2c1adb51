import { reloadAppAsync } from 'expo'
import { I18nManager } from 'react-native'

import { locale } from './locale'

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }))
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'in' }, { languageCode: 'ar' }],
  getCalendars: () => [{ uses24hourClock: false, firstWeekday: 7 }],
}))

beforeEach(() => {
  jest.spyOn(I18nManager, 'allowRTL')
  jest.spyOn(I18nManager, 'forceRTL')
  jest.clearAllMocks()
})

test("getLanguageCodes replaces Android's old code for Indonesian", () => {
  expect(locale.getLanguageCodes()).toEqual(['id', 'ar'])
})

test('uses24HourClock follows the device', () => {
  expect(locale.uses24HourClock()).toBe(false)
})

test('getFirstWeekday gives 6 for Saturday', () => {
  expect(locale.getFirstWeekday()).toBe(6)
})

test('applyDirection forces a new direction and reloads', async () => {
  I18nManager.isRTL = false

  await locale.applyDirection(true)

  expect(I18nManager.forceRTL).toHaveBeenCalledWith(true)
  expect(reloadAppAsync).toHaveBeenCalledTimes(1)
})

test('applyDirection overrides a right-to-left device for a left-to-right language', async () => {
  I18nManager.isRTL = true

  await locale.applyDirection(false)

  expect(I18nManager.allowRTL).toHaveBeenCalledWith(false)
  expect(I18nManager.forceRTL).toHaveBeenCalledWith(false)
})

test('applyDirection does not reload when the direction is unchanged', async () => {
  I18nManager.isRTL = true

  await locale.applyDirection(true)

  expect(reloadAppAsync).not.toHaveBeenCalled()
})
