import { useCallback } from 'react'
import { MINUTE_MS } from '../utils/dates'
import { getLocalDate } from '../utils/localTime'
import { useServices } from './useServices'
import { useSyncWhileFocused } from './useSyncWhileFocused'

const POLL_INTERVAL_MS = 1000

/** `convertTime(nowMs)`. The caller renders again when that value changes while it is focused. */
function useClockValue(convertTime) {
  const { clock, lifecycle } = useServices()

  const subscribe = useCallback(
    (onChange) => {
      const intervalId = setInterval(onChange, POLL_INTERVAL_MS)
      const removeListener = lifecycle.addListener(onChange)
      return () => {
        clearInterval(intervalId)
        removeListener()
      }
    },
    [lifecycle]
  )

  return useSyncWhileFocused(subscribe, () => convertTime(clock.now()))
}

/** The clock, rounded down to `resolutionMs`. */
export function useNow(resolutionMs = MINUTE_MS) {
  return useClockValue((nowMs) => Math.floor(nowMs / resolutionMs) * resolutionMs)
}

export function useToday(timeZone) {
  return useClockValue((nowMs) => getLocalDate(nowMs, timeZone))
}
