import { useCallback, useSyncExternalStore } from 'react'
import { MINUTE_MS } from '../utils/dates'
import { getLocalDate } from '../utils/localTime'
import { useServices } from './useServices'

const POLL_INTERVAL_MS = 1000

/** The clock, rounded down to `resolutionMs`. The caller renders again when that value changes. */
export function useNow(resolutionMs = MINUTE_MS) {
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

  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.now() / resolutionMs) * resolutionMs
  )
}

export function useToday(timeZone) {
  return getLocalDate(useNow(), timeZone)
}
