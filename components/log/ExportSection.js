import { useState } from 'react'
import { ActivityIndicator } from 'react-native'
import { useAppStore, useStoreApi } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { useServices } from '../../hooks/useServices'
import { selectLogsNewestFirst } from '../../store/selectors'
import { getLocalDate } from '../../utils/localTime'
import { buildLogCsv } from '../../utils/log/logCsv'
import { colors } from '../theme'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { useShare } from '../ui/useShare'

/** The card of Settings that shares every log as one CSV file. */
export function ExportSection() {
  const { t, formatNumber } = useFormatters()
  const { clock } = useServices()
  const { shareNewFile } = useShare()
  const store = useStoreApi()
  const logCount = Object.keys(useAppStore((state) => state.logs)).length
  const [isExporting, setIsExporting] = useState(false)

  function buildCsv() {
    const state = store.getState()
    setIsExporting(true)
    return buildLogCsv(
      selectLogsNewestFirst(state),
      state.places,
      state.appState.hijriAdjust
    ).finally(() => setIsExporting(false))
  }

  function exportLogs() {
    const today = getLocalDate(clock.now(), clock.getTimeZone())
    shareNewFile(`moonrim-log-${today}.csv`, 'text/csv', buildCsv)
  }

  return (
    <Section title={t('log.export.title')}>
      {logCount === 0 ? (
        <Row
          icon='grid-outline'
          label={t('log.export.action')}
          labelColor={colors.textSecondary}
          hint={t('log.export.empty')}
        />
      ) : (
        <Row
          icon={isExporting ? undefined : 'grid-outline'}
          leading={<ActivityIndicator color={colors.textSecondary} />}
          label={t('log.export.action')}
          hint={t('log.export.hint', { count: logCount, number: formatNumber(logCount) })}
          trailingIcon='share-outline'
          isDisabled={isExporting}
          onPress={exportLogs}
        />
      )}
    </Section>
  )
}
