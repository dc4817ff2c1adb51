import { useMemo } from 'react'
import { computeMoonDay, computeMoonState, selectMoonInstant } from '../utils/moonDay'
import { useNow } from './useNow'

/** The Moon on `date` at `place`. When `date` is today, `moonState` follows the clock. */
export function useMoonDay(place, date) {
  const nowMs = useNow()
  const moonDay = useMemo(() => computeMoonDay(place, date), [place, date])
  const { timeSource, timeMs } = selectMoonInstant(place, date, nowMs)
  const moonState = useMemo(() => computeMoonState(place, timeMs), [place, timeMs])
  return { moonDay, moonState, timeSource }
}
