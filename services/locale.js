import { reloadAppAsync } from 'expo'
import { getCalendars, getLocales } from 'expo-localization'
import { I18nManager } from 'react-native'

// Android 14 and earlier report Indonesian by its withdrawn ISO 639 code.
const CURRENT_LANGUAGE_CODES = { in: 'id' }

export const locale = {
  /** The device's languages, most preferred first. */
  getLanguageCodes: () =>
    getLocales().map(({ languageCode }) => CURRENT_LANGUAGE_CODES[languageCode] ?? languageCode),
  uses24HourClock: () => getCalendars()[0].uses24hourClock,
  /** 0 is Sunday; expo-localization counts from 1. */
  getFirstWeekday: () => getCalendars()[0].firstWeekday - 1,
  /** Persists the layout direction, and reloads the app if that changes it. */
  async applyDirection(isRtl) {
    // Without allowRTL(false), a right-to-left device would mirror the app in any language.
    I18nManager.allowRTL(isRtl)
    I18nManager.forceRTL(isRtl)
    if (I18nManager.isRTL !== isRtl) await reloadAppAsync('Layout direction changed')
  },
}
