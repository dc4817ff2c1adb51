import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { StatStrip } from '../ui/StatStrip'

/** The next new and full moon, the sooner one first, over the Moon's distance. */
export function NextPhasesPanel({ moonState, timeZone }) {
  const { t, formatDateTime, formatDistance } = useFormatters()
  const stats = moonState.nextPhases.map(({ phaseName, timeMs }) => ({
    label: t(`moon.nextPhases.${phaseName}`),
    value: formatDateTime(timeMs, timeZone, { hasWeekday: false }),
  }))

  return (
    <Section>
      <View className='px-3 py-2.5'>
        <StatStrip stats={stats} />
      </View>
      <Row label={t('moon.distance')} value={formatDistance(moonState.distanceKm)} />
    </Section>
  )
}
