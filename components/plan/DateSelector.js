import { useState } from 'react'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useNow'
import { addDays, MAX_DATE, MIN_DATE, splitDate } from '../../utils/dates'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { DateDialog } from '../ui/DateDialog'
import { IconButton } from '../ui/IconButton'
import { Touchable } from '../ui/Touchable'

const PILL_CLASS = 'rounded-full border border-hairline bg-black/40'

/** Steps or picks the plan date, and offers the way back to today. */
export function DateSelector({ date, timeZone, onChange }) {
  const { t, formatDate, formatHijriDate } = useFormatters()
  const today = useToday(timeZone)
  const [isPicking, setIsPicking] = useState(false)
  const hasYear = splitDate(date).year !== splitDate(today).year

  function confirmDate(pickedDate) {
    setIsPicking(false)
    onChange(pickedDate)
  }

  return (
    <View className='flex-row flex-wrap gap-2 px-4 pt-2.5'>
      <View className={`max-w-full grow basis-56 flex-row items-center ${PILL_CLASS}`}>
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
        isDisabled={date === today}
        className={`min-h-11 justify-center px-3.5 ${PILL_CLASS}`}
        onPress={() => onChange(today)}
      >
        <AppText variant='hint' weight='semibold' color={colors.text}>
          {t('common.today')}
        </AppText>
      </Touchable>
      {isPicking && (
        <DateDialog
          title={t('plan.chooseDate')}
          date={date}
          timeZone={timeZone}
          onConfirm={confirmDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </View>
  )
}
