import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { AppText } from '../ui/AppText'

/** The column titles, from `firstDay` (0 for Sunday). Each cell says its own weekday aloud. */
export function WeekdayRow({ firstDay }) {
  const { t, formatWeekday } = useFormatters()
  const isNarrow = useIsNarrow()
  const initials = t('calendar.weekdayInitials', { returnObjects: true })
  const weekdays = initials.map((_, index) => (firstDay + index) % initials.length)

  return (
    <View aria-hidden className='flex-row pb-1.5'>
      {weekdays.map((weekday) => (
        <AppText key={weekday} variant='label' className='flex-1 text-center'>
          {isNarrow ? initials[weekday] : formatWeekday(weekday)}
        </AppText>
      ))}
    </View>
  )
}
