import { useMemo, useState } from 'react'
import { computeCalendarMonth } from '../utils/calendar/calendarMonth'
import { createCalendarSystem } from '../utils/calendar/calendarSystems'
import { clampDate } from '../utils/dates'
import { useSetting } from './useAppStore'

/**
 * The month that the Calendar shows: the one that holds an anchor date, at first `initialDate`.
 * A change of calendar keeps the anchor, so that both views show the same part of the year.
 */
export function useCalendarMonth(place, initialDate) {
  const hijriAdjust = useSetting('hijriAdjust')
  const [calendarId, setCalendarId] = useState('gregorian')
  const [anchorDate, setAnchorDate] = useState(initialDate)

  const system = useMemo(
    () => createCalendarSystem(calendarId, hijriAdjust),
    [calendarId, hijriAdjust]
  )
  const month = useMemo(() => system.getMonth(anchorDate), [system, anchorDate])
  const { days, lunations } = useMemo(
    () => computeCalendarMonth(place, system, month),
    [place, system, month]
  )

  const showDate = (date) => setAnchorDate(clampDate(date))
  const showMonth = (nextMonth) => showDate(system.getMiddleDate(nextMonth))

  return { system, month, days, lunations, setCalendarId, showDate, showMonth }
}
