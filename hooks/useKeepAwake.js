import { useEffect } from 'react'
import { useServices } from './useServices'

export function useKeepAwake(isActive) {
  const { keepAwake } = useServices()

  useEffect(() => {
    if (!isActive) return
    keepAwake.activate()
    return () => {
      keepAwake.deactivate()
    }
  }, [isActive, keepAwake])
}
