import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsRtl } from '../../hooks/useIsRtl'
import { formatMonthTitle, formatOtherCalendarRange } from '../../localization/calendarText'
import { addMonths } from '../../utils/dates'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Touchable } from '../ui/Touchable'

const SWIPE_SLOP = 20
const MIN_SWIPE_DISTANCE = 60

/** The title of `month` between arrows, over its grid, which also turns the month on a swipe. */
export function MonthPager({ system, month, days, onMonthChange, onTitlePress, children }) {
  const formatters = useFormatters()
  const { t } = formatters
  const isRtl = useIsRtl()
  const title = formatMonthTitle(system.id, month, formatters)
  const previousMonth = addMonths(month, -1)
  const nextMonth = addMonths(month, 1)

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) < MIN_SWIPE_DISTANCE) return
      const isForward = isRtl ? translationX > 0 : translationX < 0
      const targetMonth = isForward ? nextMonth : previousMonth
      if (system.isSupportedMonth(targetMonth)) onMonthChange(targetMonth)
    })

  return (
    <View className='gap-2.5'>
      <View className='flex-row items-center gap-1'>
        <IconButton
          icon='chevron-back'
          label={t('calendar.previousMonth')}
          isDisabled={!system.isSupportedMonth(previousMonth)}
          onPress={() => onMonthChange(previousMonth)}
        />
        <Touchable
          aria-label={t('calendar.picker.open', { month: title })}
          style={{ flex: 1 }}
          className='min-h-11 items-center justify-center'
          onPress={onTitlePress}
        >
          <View className='max-w-full flex-row items-center gap-1'>
            <AppText variant='heading' className='shrink text-center'>
              {title}
            </AppText>
            <Icon name='chevron-down' size={15} color={colors.accentText} />
          </View>
          <AppText variant='hint' className='text-center'>
            {formatOtherCalendarRange(system.id, days, formatters)}
          </AppText>
        </Touchable>
        <IconButton
          icon='chevron-forward'
          label={t('calendar.nextMonth')}
          isDisabled={!system.isSupportedMonth(nextMonth)}
          onPress={() => onMonthChange(nextMonth)}
        />
      </View>
      <GestureDetector gesture={swipe} touchAction='pan-y'>
        <View collapsable={false}>{children}</View>
      </GestureDetector>
    </View>
  )
}
