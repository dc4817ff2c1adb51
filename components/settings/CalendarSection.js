import { useNavigation } from '@react-navigation/native'
import { useActivePlace, useAppStore, useSetting } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useNow'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { Stepper } from '../ui/Stepper'

const MAX_HIJRI_ADJUST = 2

export function CalendarSection() {
  const navigation = useNavigation()
  const { t, formatHijriDate, formatSignedNumber } = useFormatters()
  const today = useToday(useActivePlace().timeZone)
  const hijriAdjust = useSetting('hijriAdjust')
  const updateSettings = useAppStore((state) => state.updateSettings)

  return (
    <Section title={t('settings.calendar')} hint={t('common.hijriEstimate')}>
      <Row
        label={t('settings.hijriAdjust')}
        hint={t('settings.hijriToday', { date: formatHijriDate(today) })}
      >
        <Stepper
          label={t('settings.hijriAdjust')}
          value={hijriAdjust}
          valueText={formatSignedNumber(hijriAdjust)}
          min={-MAX_HIJRI_ADJUST}
          max={MAX_HIJRI_ADJUST}
          onChange={(value) => updateSettings({ hijriAdjust: value })}
        />
      </Row>
      <Row
        label={t('settings.criterion.title')}
        value={t('settings.criterion.name')}
        onPress={() => navigation.navigate('Criterion')}
      />
    </Section>
  )
}
