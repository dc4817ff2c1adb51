import { useMemo } from 'react'
import { I18nextProvider } from 'react-i18next'
import { useSetting } from '../../hooks/useAppStore'
import { FormattersContext } from '../../hooks/useFormatters'
import { useIsForeground } from '../../hooks/useIsForeground'
import { useServices } from '../../hooks/useServices'
import { createFormatters } from '../../localization/formatters'
import { createI18n } from '../../localization/i18n'
import { resolveLanguage } from '../../localization/languages'

/** Publishes the translations and formatters that follow from the settings and the device. */
export function LocalizationProvider({ children }) {
  const { locale } = useServices()
  // Renders again on return from the system settings, where the device's formats can change.
  useIsForeground()
  const language = resolveLanguage(useSetting('language'), locale.getLanguageCodes())
  const use24h = useSetting('use24h') ?? locale.uses24HourClock()
  const angleUnit = useSetting('angleUnit')
  const elevationUnit = useSetting('elevationUnit')
  const hijriAdjust = useSetting('hijriAdjust')

  const i18n = useMemo(() => createI18n(language), [language])
  const formatters = useMemo(
    () => createFormatters(i18n, { use24h, angleUnit, elevationUnit, hijriAdjust }),
    [i18n, use24h, angleUnit, elevationUnit, hijriAdjust]
  )

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  )
}
