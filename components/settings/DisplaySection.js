import { useAppStore, useSetting } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { SegmentedControl } from '../ui/SegmentedControl'
import { LanguageRow } from './LanguageRow'

const SAMPLE_ANGLE_DEG = 4.8

function SegmentedSetting({ name, label, options, value }) {
  const updateSettings = useAppStore((state) => state.updateSettings)
  return (
    <Row label={label}>
      <SegmentedControl
        isCompact
        label={label}
        options={options}
        value={value}
        onChange={(nextValue) => updateSettings({ [name]: nextValue })}
      />
    </Row>
  )
}

export function DisplaySection() {
  const { t, use24h, formatDegrees, formatDegreesAndMinutes } = useFormatters()
  const angleUnit = useSetting('angleUnit')
  const elevationUnit = useSetting('elevationUnit')

  const timeOptions = [
    { value: true, label: t('settings.use24h') },
    { value: false, label: t('settings.use12h') },
  ]
  const angleOptions = [
    {
      value: 'decimal',
      label: formatDegrees(SAMPLE_ANGLE_DEG, 1),
      spokenLabel: t('settings.angleUnits.decimal'),
    },
    {
      value: 'minutes',
      label: formatDegreesAndMinutes(SAMPLE_ANGLE_DEG),
      spokenLabel: t('settings.angleUnits.minutes'),
    },
  ]
  const elevationOptions = ['m', 'ft'].map((value) => ({
    value,
    label: t(`settings.elevationSymbols.${value}`),
    spokenLabel: t(`settings.elevationUnits.${value}`),
  }))

  return (
    <Section title={t('settings.display')}>
      <LanguageRow />
      <SegmentedSetting
        name='use24h'
        label={t('settings.timeFormat')}
        options={timeOptions}
        value={use24h}
      />
      <SegmentedSetting
        name='angleUnit'
        label={t('settings.angleUnit')}
        options={angleOptions}
        value={angleUnit}
      />
      <SegmentedSetting
        name='elevationUnit'
        label={t('settings.elevationUnit')}
        options={elevationOptions}
        value={elevationUnit}
      />
    </Section>
  )
}
