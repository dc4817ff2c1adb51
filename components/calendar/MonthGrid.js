import { createContext, memo, useContext } from 'react'
import { useWindowDimensions } from 'react-native'
import { Calendar } from 'react-native-calendars'
import { useServices } from '../../hooks/useServices'
import { getWeekday } from '../../utils/dates'
import { findProxyMonth } from '../../utils/calendar/proxyMonth'
import { SCREEN_MARGIN, TOUCH_TARGET_SIZE } from '../theme'
import { DayCell } from './DayCell'
import { WeekdayRow } from './WeekdayRow'

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 }
const MIN_GRID_WIDTH = 7 * TOUCH_TARGET_SIZE

// The library passes its day component no props of ours.
const GridContext = createContext(null)

/** Of the library's props, which all describe the proxy month, only the day number is used. */
function ProxyDay({ date: proxyDate }) {
  const { calendarId, days, today, planDate, onSelect } = useContext(GridContext)
  const day = days[proxyDate.day - 1]
  return (
    <DayCell
      calendarId={calendarId}
      day={day}
      isToday={day.date === today}
      isPlanDate={day.date === planDate}
      onSelect={onSelect}
    />
  )
}

/** The `days` of a month of either calendar, in weeks that start on the device's first weekday. */
export const MonthGrid = memo(function MonthGrid({ calendarId, days, today, planDate, onSelect }) {
  const { locale } = useServices()
  const contentWidth = useWindowDimensions().width - 2 * SCREEN_MARGIN
  const proxyDate = findProxyMonth(getWeekday(days[0].date), days.length)
  // On a small phone the grid extends into the margins, so that a cell keeps its touch size.
  const width = Math.max(contentWidth, MIN_GRID_WIDTH)

  return (
    <GridContext value={{ calendarId, days, today, planDate, onSelect }}>
      {/* The library reads `current` only on mount. */}
      <Calendar
        key={proxyDate}
        current={proxyDate}
        firstDay={locale.getFirstWeekday()}
        hideExtraDays
        disableMonthChange
        customHeader={WeekdayRow}
        dayComponent={ProxyDay}
        theme={THEME}
        style={{ width, alignSelf: 'center', paddingLeft: 0, paddingRight: 0 }}
      />
    </GridContext>
  )
})
