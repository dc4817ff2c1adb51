import { useMemo } from 'react'
import { useAppStore } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { summarizeLogs } from '../../utils/log/logSummary'
import { Panel } from '../ui/Panel'
import { StatStrip } from '../ui/StatStrip'

export function LogSummary({ logs }) {
  const { t, formatAge, formatNumber } = useFormatters()
  const places = useAppStore((state) => state.places)
  const { eveningCount, sightingCount, youngestAgeHours } = useMemo(
    () => summarizeLogs(logs, places),
    [logs, places]
  )

  return (
    <Panel className='p-3'>
      <StatStrip
        stats={[
          { label: t('log.summary.evenings'), value: formatNumber(eveningCount) },
          { label: t('log.summary.seen'), value: formatNumber(sightingCount) },
          {
            label: t('log.summary.youngest'),
            value: youngestAgeHours === null ? t('log.summary.none') : formatAge(youngestAgeHours),
          },
        ]}
      />
    </Panel>
  )
}
