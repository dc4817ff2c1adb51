import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStore, useStoreApi } from '../../hooks/useAppStore'
import { useIsRtl } from '../../hooks/useIsRtl'
import { useServices } from '../../hooks/useServices'
import { showToast } from '../ui/Toast'

function useStorageToasts() {
  const { t } = useTranslation()
  const writeError = useAppStore((state) => state.writeError)
  const unreadableCount = useAppStore((state) => state.unreadableKeys.length)

  useEffect(() => {
    if (writeError) showToast(t('common.storage.writeFailed'), 'error')
  }, [writeError, t])

  useEffect(() => {
    if (unreadableCount > 0) {
      showToast(t('common.storage.unreadable', { count: unreadableCount }), 'warning')
    }
  }, [unreadableCount, t])
}

function useLifecycleActions() {
  const { lifecycle } = useServices()
  const { refreshPlanDate, flushWrites } = useStoreApi().getState()

  useEffect(
    () =>
      lifecycle.addListener((isForeground) => (isForeground ? refreshPlanDate() : flushWrites())),
    [lifecycle, refreshPlanDate, flushWrites]
  )
}

/** A change of direction reloads the app, so it waits until every change has been written. */
function useLayoutDirection() {
  const { locale } = useServices()
  const store = useStoreApi()
  const isRtl = useIsRtl()
  const hasWriteError = useAppStore((state) => state.writeError !== null)

  useEffect(() => {
    if (hasWriteError) return
    store
      .getState()
      .flushWrites()
      .then(() => {
        if (!store.getState().writeError) locale.applyDirection(isRtl)
      })
  }, [locale, store, isRtl, hasWriteError])
}

/** Connects the loaded store to the device for as long as the app runs. */
export function StoreEffects() {
  useStorageToasts()
  useLifecycleActions()
  useLayoutDirection()
  return null
}
