import { useTranslation } from 'react-i18next'
import { Text } from 'react-native'
import { WORDMARK, WORDMARK_FAMILY } from '../fonts'
import { colors } from '../theme'

/** The app's name as a logo, `size` points tall in every language and at every text size. */
export function Wordmark({ size }) {
  const { t } = useTranslation()
  return (
    <Text
      role='heading'
      aria-label={t('common.appName')}
      allowFontScaling={false}
      style={{
        color: colors.text,
        fontFamily: WORDMARK_FAMILY,
        fontSize: size,
        letterSpacing: size / 14,
      }}
    >
      {WORDMARK}
    </Text>
  )
}
