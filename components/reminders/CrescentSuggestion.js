import { useMemo } from 'react'
import { useSetting } from '../../hooks/useAppStore'
import { useToday } from '../../hooks/useNow'
import { findNextFirstCrescent } from '../../utils/lunations'
import { NextCrescent } from '../evening/NextCrescent'

/** Offers the next first crescent in one tap, unless `date` already is that evening. */
export function CrescentSuggestion({ place, date, onSelect }) {
  const hijriAdjust = useSetting('hijriAdjust')
  const today = useToday(place.timeZone)
  const fromDate = date > today ? date : today
  const lunation = useMemo(
    () => findNextFirstCrescent(place, fromDate, hijriAdjust),
    [place, fromDate, hijriAdjust]
  )

  if (!lunation || lunation.firstCrescent.date === date) return null
  return <NextCrescent lunation={lunation} planDate={date} onSelect={onSelect} />
}
