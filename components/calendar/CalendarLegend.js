import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { categoryColors, colors } from '../theme'
import { AppText } from '../ui/AppText'
import { calendarColors } from './calendarColors'

const ENTRIES = [
  { labelKey: 'common.today', size: 12, borderRadius: 6, backgroundColor: colors.text },
  {
    labelKey: 'calendar.planDate',
    size: 12,
    borderRadius: 3,
    backgroundColor: calendarColors.planDateCell,
  },
  {
    labelKey: 'calendar.visibleEvening',
    size: 5,
    borderRadius: 3,
    backgroundColor: categoryColors.A,
  },
]

/** Explains the marks of the grid. A screen reader gets the same facts from each cell. */
export function CalendarLegend() {
  const { t } = useTranslation()
  return (
    <View aria-hidden className='flex-row flex-wrap justify-center gap-x-4'>
      {ENTRIES.map(({ labelKey, size, ...style }) => (
        <View key={labelKey} className='flex-row items-center gap-1.5'>
          <View style={{ width: size, height: size, ...style }} />
          <AppText variant='caption'>{t(labelKey)}</AppText>
        </View>
      ))}
    </View>
  )
}
