import { useCallback, useEffect, useState } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useIsForeground } from './useIsForeground'
import { useServices } from './useServices'

/**
 * Tracks the permission of `serviceName`: 'location', 'camera', 'photos' or 'notifications'.
 * `status` is null until it is known, and is read again on return from the system settings.
 */
export function usePermission(serviceName) {
  const service = useServices()[serviceName]
  // The notification interface alone names this member `permissionStatus`.
  const getStatus = service.getPermissionStatus ?? service.permissionStatus
  const isForeground = useIsForeground()
  const isFocused = useIsFocused()
  const [status, setStatus] = useState(null)

  useEffect(() => {
    if (isForeground && isFocused) getStatus().then(setStatus)
  }, [getStatus, isForeground, isFocused])

  const requestPermission = useCallback(async () => {
    const nextStatus = await service.requestPermission()
    setStatus(nextStatus)
    return nextStatus
  }, [service])

  return { status, requestPermission }
}
