import { useTranslation } from 'react-i18next'
import { isRtlLanguage } from '../localization/languages'

export function useIsRtl() {
  return isRtlLanguage(useTranslation().i18n.language)
}
