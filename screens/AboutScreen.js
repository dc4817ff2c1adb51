import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../components/ui/AppText'
import { PhaseGlyph } from '../components/ui/PhaseGlyph'
import { Row } from '../components/ui/Row'
import { Section } from '../components/ui/Section'
import { StackScreen } from '../components/ui/StackScreen'
import { Wordmark } from '../components/ui/Wordmark'
import { useServices } from '../hooks/useServices'

const PRIVACY_ICONS = {
  privacyData: 'lock-closed-outline',
  privacySensors: 'camera-outline',
  privacyMap: 'map-outline',
}

export function AboutScreen() {
  const { t } = useTranslation()
  const { system } = useServices()
  const sources = Object.values(t('settings.about.sources', { returnObjects: true }))

  return (
    <StackScreen title={t('settings.about.title')}>
      <View className='items-center gap-2 py-4'>
        <PhaseGlyph size={64} illumPct={9} brightLimbDeg={150} />
        <Wordmark size={30} />
        <AppText variant='hint'>
          {t('settings.about.version', { version: system.getAppVersion() })}
        </AppText>
      </View>
      <Section title={t('settings.about.privacy')}>
        {Object.entries(PRIVACY_ICONS).map(([key, icon]) => (
          <Row
            key={key}
            icon={icon}
            label={t(`settings.about.${key}Title`)}
            hint={t(`settings.about.${key}`)}
          />
        ))}
      </Section>
      <Section title={t('settings.about.credits')}>
        {sources.map(({ name, use }) => (
          <Row key={name} label={name} hint={use} />
        ))}
      </Section>
    </StackScreen>
  )
}
