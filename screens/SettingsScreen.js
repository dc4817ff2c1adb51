import { useTranslation } from 'react-i18next'
import { BackupSection } from '../components/backup/BackupSection'
import { ExportSection } from '../components/log/ExportSection'
import { RemindersSection } from '../components/reminders/RemindersSection'
import { CalendarSection } from '../components/settings/CalendarSection'
import { DisplaySection } from '../components/settings/DisplaySection'
import { PermissionsSection } from '../components/settings/PermissionsSection'
import { Row } from '../components/ui/Row'
import { Section } from '../components/ui/Section'
import { StackScreen } from '../components/ui/StackScreen'

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  return (
    <StackScreen title={t('settings.title')}>
      <DisplaySection />
      <CalendarSection />
      <RemindersSection />
      <PermissionsSection />
      <BackupSection />
      <ExportSection />
      <Section title={t('common.appName')}>
        <Row
          icon='information-circle-outline'
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </Section>
    </StackScreen>
  )
}
