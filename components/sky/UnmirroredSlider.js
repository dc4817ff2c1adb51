import { I18nManager, Platform } from 'react-native'
import { useServices } from '../../hooks/useServices'
import { isRtlLanguage, resolveLanguage } from '../../localization/languages'
import { AppSlider } from '../ui/AppSlider'

/**
 * A slider that grows to the right in every language; put it inside `LeftToRight`. The native
 * control ignores that layout direction: Android's follows I18nManager, and iOS's the language
 * that the system chose for the app.
 */
export function UnmirroredSlider(props) {
  const { locale } = useServices()
  const isNativeControlMirrored = Platform.select({
    android: I18nManager.isRTL,
    ios: isRtlLanguage(resolveLanguage(null, locale.getLanguageCodes())),
  })
  return <AppSlider inverted={isNativeControlMirrored} {...props} />
}
