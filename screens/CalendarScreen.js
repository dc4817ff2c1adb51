import { useState } from 'react'
import { CalendarLegend } from '../components/calendar/CalendarLegend'
import { CrescentRow } from '../components/calendar/CrescentRow'
import { MonthGrid } from '../components/calendar/MonthGrid'
import { MonthPager } from '../components/calendar/MonthPager'
import { MonthPickerDialog } from '../components/calendar/MonthPickerDialog'
import { AppText } from '../components/ui/AppText'
import { IconButton } from '../components/ui/IconButton'
import { Section } from '../components/ui/Section'
import { SegmentedControl } from '../components/ui/SegmentedControl'
import { StackScreen } from '../components/ui/StackScreen'
import { useActivePlace, useSetting } from '../hooks/useAppStore'
import { useCalendarMonth } from '../hooks/useCalendarMonth'
import { useFormatters } from '../hooks/useFormatters'
import { useToday } from '../hooks/useNow'
import { useOpenPlan } from '../hooks/useOpenPlan'
import { useServices } from '../hooks/useServices'
import { formatMonthTitle } from '../localization/calendarText'
import { CALENDAR_IDS } from '../utils/calendar/calendarSystems'

export function CalendarScreen() {
  const formatters = useFormatters()
  const { t } = formatters
  const { accessibility } = useServices()
  const openPlan = useOpenPlan()
  const place = useActivePlace()
  const planDate = useSetting('planDate')
  const today = useToday(place.timeZone)
  const { system, month, days, lunations, setCalendarId, showDate, showMonth } = useCalendarMonth(
    place,
    planDate
  )
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function announceMonth(shownMonth) {
    accessibility.announce(formatMonthTitle(system.id, shownMonth, formatters))
  }

  function selectMonth(nextMonth) {
    setIsPickerOpen(false)
    showMonth(nextMonth)
    announceMonth(nextMonth)
  }

  function showToday() {
    showDate(today)
    announceMonth(system.getMonth(today))
  }

  return (
    <StackScreen
      title={t('calendar.title')}
      action={
        <IconButton icon='today-outline' label={t('calendar.goToToday')} onPress={showToday} />
      }
      footer={
        <AppText variant='hint' className='text-center'>
          {t('common.hijriEstimate')}
        </AppText>
      }
    >
      <SegmentedControl
        label={t('calendar.systemLabel')}
        options={CALENDAR_IDS.map((id) => ({ value: id, label: t(`calendar.systems.${id}`) }))}
        value={system.id}
        onChange={setCalendarId}
      />
      <MonthPager
        system={system}
        month={month}
        days={days}
        onMonthChange={selectMonth}
        onTitlePress={() => setIsPickerOpen(true)}
      >
        <MonthGrid
          calendarId={system.id}
          days={days}
          today={today}
          planDate={planDate}
          onSelect={openPlan}
        />
      </MonthPager>
      <CalendarLegend />
      {lunations.length > 0 && (
        <Section>
          {lunations.map((lunation) => (
            <CrescentRow
              key={lunation.conjunction}
              place={place}
              lunation={lunation}
              onSelect={openPlan}
            />
          ))}
        </Section>
      )}
      {isPickerOpen && (
        <MonthPickerDialog
          system={system}
          month={month}
          onSelect={selectMonth}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </StackScreen>
  )
}
