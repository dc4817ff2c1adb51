import { useSyncExternalStore } from 'react'
import { useIsFocused } from '@react-navigation/native'

const skipSubscription = () => () => {}

/**
 * `useSyncExternalStore` that subscribes only while the caller's screen is focused. A hidden tab or
 * a covered screen does no work on a change, and reads the latest value when it regains focus.
 */
export function useSyncWhileFocused(subscribe, getSnapshot) {
  return useSyncExternalStore(useIsFocused() ? subscribe : skipSubscription, getSnapshot)
}
