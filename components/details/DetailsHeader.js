import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { AppText } from '../ui/AppText'

/** The place and the date that every figure of the screen belongs to. */
export function DetailsHeader({ place, evening }) {
  const {
    t,
    formatDate,
    formatHijriDate,
    formatUtcOffset,
    formatCoordinates,
    isNamedByCoordinates,
  } = useFormatters()
  return (
    <View accessible className='px-1 pb-1'>
      <View className='flex-row flex-wrap items-baseline justify-between gap-x-3'>
        <AppText variant='title' className='max-w-full'>
          {place.name}
        </AppText>
        {!isNamedByCoordinates(place) && (
          <AppText variant='hint'>{formatCoordinates(place)}</AppText>
        )}
      </View>
      <AppText variant='hint'>
        {t('details.subtitle', {
          date: formatDate(evening.date, { hasYear: true }),
          hijriDate: formatHijriDate(evening.date),
          utcOffset: formatUtcOffset(evening.sunset ?? evening.transit, place.timeZone),
        })}
      </AppText>
    </View>
  )
}
