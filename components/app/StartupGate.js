import { useCallback, useEffect, useState } from 'react'
import Ionicons from '@expo/vector-icons/Ionicons'
import { loadAsync as loadFonts } from 'expo-font'
import { useTranslation } from 'react-i18next'
import { useStoreApi } from '../../hooks/useAppStore'
import { useServices } from '../../hooks/useServices'
import { loadFontProvider } from '../drawing/loadFontProvider'
import { FontProviderContext } from '../drawing/useCreateLabel'
import { fontAssets } from '../fonts'
import { FailureScreen } from './FailureScreen'

async function loadStore(store) {
  await store.getState().load()
  store.getState().refreshPlanDate()
}

/** Keeps the splash screen up until the stored data and the fonts have loaded. */
export function StartupGate({ children }) {
  const { t } = useTranslation()
  const { system } = useServices()
  const store = useStoreApi()
  const [startup, setStartup] = useState(null)

  const startApp = useCallback(() => {
    Promise.all([
      loadFontProvider(),
      loadFonts({ ...fontAssets, ...Ionicons.font }),
      loadStore(store),
    ]).then(
      ([fontProvider]) => setStartup({ fontProvider }),
      (error) => setStartup({ error })
    )
  }, [store])

  useEffect(startApp, [startApp])

  useEffect(() => {
    if (startup) system.hideSplashScreen()
  }, [startup, system])

  if (!startup) return null
  if (startup.error) {
    const cause = startup.error.name === 'NewerStorageFormatError' ? 'newerFormat' : 'loadFailed'
    return (
      <FailureScreen
        title={t('common.storage.loadFailedTitle')}
        message={t(`common.storage.${cause}`)}
        onRetry={startApp}
      />
    )
  }
  return <FontProviderContext value={startup.fontProvider}>{children}</FontProviderContext>
}
