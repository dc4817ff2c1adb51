import { useState } from 'react'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useToday } from '../../hooks/useNow'
import { addDays, isSameYear, MAX_DATE, MIN_DATE } from '../../utils/dates'
import { EveningDateDialog } from '../evening/EveningDateDialog'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Touchable } from '../ui/Touchable'

const PILL_CLASS = 'rounded-[23px] border border-hairline bg-black/40'
const MIN_WIDTH_WITH_TODAY_TITLE = 360

/** Steps or picks the plan date, and offers the way back to today. */
export function DateSelector({ date, timeZone, onChange }) {
  const { t, formatDate, formatHijriDate } = useFormatters()
  const today = useToday(timeZone)
  const [isPicking, setIsPicking] = useState(false)
  const isNarrow = useIsNarrow(MIN_WIDTH_WITH_TODAY_TITLE)
  const hasYear = !isSameYear(date, today)

  return (
    <View className='flex-row gap-2 px-4 pt-2.5'>
      <View className={`flex-1 flex-row items-center ${PILL_CLASS}`}>
        <IconButton
          variant='plain'
          icon='chevron-back'
          label={t('plan.previousDay')}
          isDisabled={date <= MIN_DATE}
          onPress={() => onChange(addDays(date, -1))}
        />
        <Touchable
          aria-label={t('plan.dateButton', {
            date: formatDate(date, { isLong: true, hasYear: true }),
            hijriDate: formatHijriDate(date),
          })}
          style={{ flex: 1 }}
          className='min-h-11 flex-row flex-wrap content-center items-center justify-center gap-x-2'
          onPress={() => setIsPicking(true)}
        >
          <AppText weight='semibold' className='max-w-full text-center'>
            {formatDate(date, { hasYear })}
          </AppText>
          <AppText variant='hint' color={colors.textSoft} className='max-w-full text-center'>
            {formatHijriDate(date)}
          </AppText>
        </Touchable>
        <IconButton
          variant='plain'
          icon='chevron-forward'
          label={t('plan.nextDay')}
          isDisabled={date >= MAX_DATE}
          onPress={() => onChange(addDays(date, 1))}
        />
      </View>
      {/* Always present, so that the arrows stay under the finger while the date steps. */}
      <Touchable
        aria-label={t('common.today')}
        isDisabled={date === today}
        className={`min-h-11 min-w-11 items-center justify-center ${PILL_CLASS}`}
        onPress={() => onChange(today)}
      >
        {isNarrow ? (
          <Icon name='today-outline' />
        ) : (
          <AppText variant='hint' weight='semibold' color={colors.text} className='px-3.5'>
            {t('common.today')}
          </AppText>
        )}
      </Touchable>
      {isPicking && (
        <EveningDateDialog
          date={date}
          timeZone={timeZone}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </View>
  )
}
