import { useFormatters } from '../../hooks/useFormatters'
import { getEventDate } from '../../utils/localTime'
import { Panel } from '../ui/Panel'
import { StatStrip } from '../ui/StatStrip'

/** The next new and full moon, the sooner one first, and the Moon's distance. */
export function NextPhasesPanel({ moonState, timeZone }) {
  const { t, formatDate, formatDistance, formatTime } = useFormatters()
  const phaseStats = moonState.nextPhases.map(({ phaseName, timeMs }) => ({
    label: t(`moon.nextPhases.${phaseName}`),
    value: formatDate(getEventDate(timeMs, timeZone)),
    hint: formatTime(timeMs, timeZone),
  }))
  const distanceStat = { label: t('moon.distance'), value: formatDistance(moonState.distanceKm) }

  return (
    <Panel className='px-4 py-3'>
      <StatStrip stats={[...phaseStats, distanceStat]} />
    </Panel>
  )
}
