import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { formatCrescentName } from '../../localization/eveningText'
import { AppText } from '../ui/AppText'
import { SegmentedControl } from '../ui/SegmentedControl'

/** More dates than this fit on one line only without their month. */
const MAX_FULL_DATE_COUNT = 3

/** Names the crescent of `lunation`, a result of `findMapEvenings`, and offers its evenings. */
export function EveningSelector({ lunation, timeZone, mapDate, onChange }) {
  const formatters = useFormatters()
  const { t, formatDate, formatDateTime } = formatters
  const hasMonth = lunation.mapDates.length <= MAX_FULL_DATE_COUNT
  const options = lunation.mapDates.map((date) => ({
    value: date,
    label: formatDate(date, { hasMonth }),
    spokenLabel: formatDate(date, { isLong: true }),
  }))

  return (
    <View className='gap-2'>
      <AppText variant='hint' className='text-center'>
        {t('map.lunation', {
          crescentName: formatCrescentName(lunation, formatters),
          dateTime: formatDateTime(lunation.conjunction, timeZone, {
            hasWeekday: false,
            hasYear: true,
          }),
        })}
      </AppText>
      <SegmentedControl
        label={t('map.evenings')}
        options={options}
        value={mapDate}
        onChange={onChange}
      />
    </View>
  )
}
