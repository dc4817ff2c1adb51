import { useMemo } from 'react'
import { View } from 'react-native'
import { useAppStore } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { describeEvening } from '../../localization/eveningText'
import { computeEvening } from '../../utils/evening'
import { getEveningDate } from '../../utils/localTime'
import { CategoryBadge } from '../ui/CategoryBadge'
import { Row } from '../ui/Row'

/** The category that the log will be stored with: its own, until the time or the place changes. */
export function CategoryRow({ draft: { id, observedAt }, place }) {
  const formatters = useFormatters()
  const { t, formatDate } = formatters
  const storedLog = useAppStore((state) => state.logs[id])
  const evening = useMemo(
    () => computeEvening(place, getEveningDate(observedAt, place.timeZone)),
    [observedAt, place]
  )
  const isUnmoved = storedLog?.observedAt === observedAt && storedLog.placeId === place.id
  const category = isUnmoved ? storedLog.category : evening.category

  function getHeadline() {
    if (category === evening.category) return describeEvening(place, evening, formatters).headline
    return category === 'none' ? t('evening.noCategory') : t(`evening.categories.${category}`)
  }

  return (
    <Row
      leading={
        <View className='w-5 items-center'>
          <CategoryBadge category={category} size={26} />
        </View>
      }
      label={getHeadline()}
      hint={t('log.forecastFor', { date: formatDate(evening.date, { hasWeekday: false }) })}
    />
  )
}
