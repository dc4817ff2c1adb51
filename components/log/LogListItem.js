import { memo } from 'react'
import { useNavigation } from '@react-navigation/native'
import { View } from 'react-native'
import { useAppStore } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { formatCategory } from '../../localization/eveningText'
import { formatPlaceName } from '../../localization/logText'
import { splitDate } from '../../utils/dates'
import { getLocalDate } from '../../utils/localTime'
import { isSighting } from '../../utils/log/logs'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { CategoryBadge } from '../ui/CategoryBadge'
import { PANEL_CLASS } from '../ui/Panel'
import { Touchable } from '../ui/Touchable'
import { LogThumbnail } from './LogThumbnail'

function getLocalYear({ observedAt, placeId }, places) {
  return splitDate(getLocalDate(observedAt, places[placeId].timeZone)).year
}

function LogCard({ log, place }) {
  const formatters = useFormatters()
  const { t, formatClockDateTime } = formatters
  const navigation = useNavigation()
  const isNarrow = useIsNarrow()
  const { category, observedAt } = log
  const result = t(`log.results.${log.result}`)
  const placeName = formatPlaceName(place, formatters)
  const spokenParts = [
    result,
    formatClockDateTime(observedAt, place.timeZone, { isLong: true, hasYear: true }),
    placeName,
    formatCategory(category, formatters),
  ]
  const badge = <CategoryBadge category={category} />

  return (
    <Touchable
      aria-label={formatters.formatList(spokenParts)}
      pressedScale={0.985}
      className={`flex-row items-center gap-3 p-3 ${PANEL_CLASS}`}
      onPress={() => navigation.navigate('LogEditor', { logId: log.id })}
    >
      <View className='items-center gap-2'>
        <LogThumbnail log={log} place={place} />
        {isNarrow && badge}
      </View>
      <View className='flex-1 gap-px'>
        <AppText weight='semibold' color={isSighting(log) ? colors.accentText : colors.text}>
          {result}
        </AppText>
        <AppText variant='hint'>{formatClockDateTime(observedAt, place.timeZone)}</AppText>
        <AppText variant='hint'>{placeName}</AppText>
      </View>
      {!isNarrow && badge}
    </Touchable>
  )
}

/**
 * The card of `log`, under its year when `previousLog`, the one above it, is of another year. Each
 * item decides this itself, so that only the rendered logs need a zone lookup.
 */
export const LogListItem = memo(function LogListItem({ log, previousLog }) {
  const places = useAppStore((state) => state.places)
  const year = getLocalYear(log, places)
  const startsYear = !previousLog || getLocalYear(previousLog, places) !== year

  return (
    <View className='gap-2 px-4 pt-2.5'>
      {startsYear && (
        <AppText variant='label' role='heading' className='px-1 pt-2'>
          {year}
        </AppText>
      )}
      <LogCard log={log} place={places[log.placeId]} />
    </View>
  )
})
