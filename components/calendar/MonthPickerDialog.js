import { useState } from 'react'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { formatMonthName } from '../../localization/calendarText'
import { compareMonths } from '../../utils/calendar/calendarSystems'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Button } from '../ui/Button'
import { Dialog } from '../ui/Dialog'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Touchable } from '../ui/Touchable'
import { PickerOption } from './PickerOption'
import { YearList } from './YearList'

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => index + 1)

function YearStepper({ year, minYear, maxYear, onChange, onYearPress }) {
  const { t } = useFormatters()
  return (
    <View className='flex-row items-center'>
      <IconButton
        icon='chevron-back'
        label={t('calendar.picker.previousYear')}
        isDisabled={year <= minYear}
        onPress={() => onChange(year - 1)}
      />
      <Touchable
        aria-label={t('calendar.picker.openYears', { year })}
        style={{ flex: 1 }}
        className='min-h-11 flex-row items-center justify-center gap-1'
        onPress={onYearPress}
      >
        <AppText variant='title' isTabular>
          {year}
        </AppText>
        <Icon name='chevron-down' size={17} color={colors.accentText} />
      </Touchable>
      <IconButton
        icon='chevron-forward'
        label={t('calendar.picker.nextYear')}
        isDisabled={year >= maxYear}
        onPress={() => onChange(year + 1)}
      />
    </View>
  )
}

function MonthOptions({ system, year, selectedMonth, onSelect }) {
  const formatters = useFormatters()
  const columnCount = useIsNarrow() ? 1 : 2
  return (
    <View className='flex-row flex-wrap'>
      {MONTH_NUMBERS.map((month) => (
        <PickerOption
          key={month}
          title={formatMonthName(system.id, month, formatters)}
          columnCount={columnCount}
          isSelected={compareMonths({ year, month }, selectedMonth) === 0}
          isDisabled={!system.isSupportedMonth({ year, month })}
          onPress={() => onSelect({ year, month })}
        />
      ))}
    </View>
  )
}

/** Asks for any supported `{ year, month }` of the calendar `system`, starting from `month`. */
export function MonthPickerDialog({ system, month, onSelect, onClose }) {
  const { t } = useFormatters()
  const [year, setYear] = useState(month.year)
  const [isChoosingYear, setIsChoosingYear] = useState(false)
  const yearRange = { minYear: system.minMonth.year, maxYear: system.maxMonth.year }

  function selectYear(nextYear) {
    setYear(nextYear)
    setIsChoosingYear(false)
  }

  return (
    <Dialog
      title={t(isChoosingYear ? 'calendar.picker.yearTitle' : 'calendar.picker.title')}
      isScrollable={!isChoosingYear}
      actions={<Button variant='secondary' title={t('common.cancel')} onPress={onClose} />}
      onClose={onClose}
    >
      {isChoosingYear ? (
        <YearList {...yearRange} selectedYear={year} onSelect={selectYear} />
      ) : (
        <>
          <YearStepper
            {...yearRange}
            year={year}
            onChange={setYear}
            onYearPress={() => setIsChoosingYear(true)}
          />
          <MonthOptions system={system} year={year} selectedMonth={month} onSelect={onSelect} />
        </>
      )}
    </Dialog>
  )
}
