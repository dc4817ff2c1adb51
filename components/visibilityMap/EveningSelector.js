import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { formatCrescentName } from '../../localization/eveningText'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { SegmentedControl } from '../ui/SegmentedControl'

/** The width that a date needs to be shown with its month. */
const FULL_DATE_WIDTH = 125

/** Names the crescent of `lunation`, a result of `findMapEvenings`, and offers its evenings. */
export function EveningSelector({ lunation, timeZone, mapDate, onChange }) {
  const formatters = useFormatters()
  const { t, formatDate, formatDateTime } = formatters
  const hasMonth = !useIsNarrow(lunation.mapDates.length * FULL_DATE_WIDTH)
  const options = lunation.mapDates.map((date) => ({
    value: date,
    label: formatDate(date, { hasMonth }),
    spokenLabel: formatDate(date, { isLong: true }),
  }))

  return (
    <View className='gap-2'>
      <View accessible className='flex-row flex-wrap justify-center gap-x-2'>
        <AppText
          variant='hint'
          weight='semibold'
          color={colors.text}
          className='max-w-full text-center'
        >
          {formatCrescentName(lunation, formatters)}
        </AppText>
        <AppText variant='hint' className='max-w-full text-center'>
          {t('map.newMoon', {
            dateTime: formatDateTime(lunation.conjunction, timeZone, {
              hasWeekday: false,
              hasYear: true,
            }),
          })}
        </AppText>
      </View>
      <SegmentedControl
        label={t('map.evenings')}
        options={options}
        value={mapDate}
        onChange={onChange}
      />
    </View>
  )
}
