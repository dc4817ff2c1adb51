import { useCallback, useEffect, useRef, useState } from 'react'
import { useFocusEffect } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useCreatePinDraft } from '../../hooks/useCreatePinDraft'
import { useIsForeground } from '../../hooks/useIsForeground'
import { usePermission } from '../../hooks/usePermission'
import { useServices } from '../../hooks/useServices'
import { resolveWithin } from '../../utils/resolveWithin'
import { resolveTimeZone } from '../../utils/timeZones'
import { showToast } from '../ui/Toast'

const POSITION_TIMEOUT_MS = 10_000

/**
 * `locate()` asks for permission and one position, and resolves to `{ draft }` or `{ failure }`:
 * 'denied', 'unavailable', 'timeout' or 'failed', each with a toast, or 'cancelled' after `cancel()`
 * or once the screen loses focus. `blocker` is 'denied' or 'unavailable' while it cannot succeed.
 */
export function useCurrentLocation() {
  const { t } = useTranslation()
  const { clock, location } = useServices()
  const createPinDraft = useCreatePinDraft()
  const { status, requestPermission } = usePermission('location')
  const isForeground = useIsForeground()
  const [isAvailable, setIsAvailable] = useState(true)
  const [isLocating, setIsLocating] = useState(false)
  const requestIdRef = useRef(0)

  useEffect(() => {
    if (isForeground) location.isAvailable().then(setIsAvailable)
  }, [isForeground, location])

  const cancel = useCallback(() => {
    requestIdRef.current += 1
    setIsLocating(false)
  }, [])
  useFocusEffect(useCallback(() => cancel, [cancel]))

  async function findPosition() {
    if (!(await location.isAvailable())) {
      setIsAvailable(false)
      return { failure: 'unavailable' }
    }
    if ((await requestPermission()) !== 'granted') return { failure: 'denied' }
    const position = await resolveWithin(location.getCurrentPosition(), POSITION_TIMEOUT_MS)
    return position ? { position } : { failure: 'timeout' }
  }

  async function locate() {
    const requestId = ++requestIdRef.current
    setIsLocating(true)
    const { position, failure } = await findPosition().catch(() => ({ failure: 'failed' }))
    if (requestId !== requestIdRef.current) return { failure: 'cancelled' }
    setIsLocating(false)
    if (failure) {
      showToast(t(`places.currentLocation.${failure}`), 'warning')
      return { failure }
    }
    const timeZone = resolveTimeZone(clock.getTimeZone(), position.lon)
    return { draft: { ...createPinDraft(position), timeZone, isCurrent: true } }
  }

  const permissionBlocker = status === 'denied' ? 'denied' : null
  return { locate, cancel, isLocating, blocker: isAvailable ? permissionBlocker : 'unavailable' }
}
