import { useState } from 'react'
import { AppText } from '../components/ui/AppText'
import { Button } from '../components/ui/Button'
import { Section } from '../components/ui/Section'
import { StackScreen } from '../components/ui/StackScreen'
import { TextField } from '../components/ui/TextField'
import { useShare } from '../components/ui/useShare'
import { useAppStore, useSetting } from '../hooks/useAppStore'
import { useFormatters } from '../hooks/useFormatters'
import { buildReportText } from '../localization/reportText'
import { MAX_OBSERVER_NAME_LENGTH, reportSchema } from '../store/forms/logSchema'
import { validateForm } from '../store/forms/validateForm'

function findNameErrorKey(observerName) {
  return validateForm(reportSchema, { observerName }).observerName
}

export function ReportScreen({ route }) {
  const formatters = useFormatters()
  const { t, formatNumber } = formatters
  const { shareText } = useShare()
  const log = useAppStore((state) => state.logs[route.params.logId])
  const place = useAppStore((state) => state.places[log.placeId])
  const updateSettings = useAppStore((state) => state.updateSettings)
  const [observerName, setObserverName] = useState(useSetting('observerName'))
  const errorKey = findNameErrorKey(observerName)
  const reportText = buildReportText({ log, place, observerName }, formatters)

  function changeName(name) {
    setObserverName(name)
    if (!findNameErrorKey(name)) updateSettings({ observerName: name.trim() })
  }

  return (
    <StackScreen
      title={t('report.title')}
      footer={
        <Button
          icon='share-outline'
          title={t('report.share')}
          isDisabled={Boolean(errorKey)}
          onPress={() => shareText(reportText)}
        />
      }
    >
      <TextField
        icon='person-outline'
        label={t('report.name')}
        hint={t('report.nameHint')}
        autoComplete='name'
        autoCapitalize='words'
        value={observerName}
        error={errorKey && t(errorKey, { limit: formatNumber(MAX_OBSERVER_NAME_LENGTH) })}
        onChangeText={changeName}
      />
      <Section title={t('report.preview')}>
        <AppText selectable className='p-4'>
          {reportText}
        </AppText>
      </Section>
    </StackScreen>
  )
}
