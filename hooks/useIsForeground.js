import { useSyncExternalStore } from 'react'
import { useServices } from './useServices'

export function useIsForeground() {
  const { lifecycle } = useServices()
  return useSyncExternalStore(lifecycle.addListener, lifecycle.isForeground)
}
