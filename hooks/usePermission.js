import { useCallback, useEffect } from 'react'
import { useIsFocused } from '@react-navigation/native'
import { useAppStore } from './useAppStore'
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
  const status = useAppStore((state) => state.permissionStatuses[serviceName] ?? null)
  const setPermissionStatus = useAppStore((state) => state.setPermissionStatus)
  const setStatus = useCallback(
    (nextStatus) => setPermissionStatus(serviceName, nextStatus),
    [serviceName, setPermissionStatus]
  )

  useEffect(() => {
    if (isForeground && isFocused) getStatus().then(setStatus)
  }, [getStatus, isForeground, isFocused, setStatus])

  const requestPermission = useCallback(async () => {
    const nextStatus = await service.requestPermission()
    setStatus(nextStatus)
    return nextStatus
  }, [service, setStatus])

  return { status, requestPermission }
}
