import './global.css'
import { useState } from 'react'
import { StatusBar } from 'expo-status-bar'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { ErrorBoundary } from './components/app/ErrorBoundary'
import { LocalizationProvider } from './components/app/LocalizationProvider'
import { StartupGate } from './components/app/StartupGate'
import { StoreEffects } from './components/app/StoreEffects'
import { colors } from './components/theme'
import { ToastHost } from './components/ui/Toast'
import { StoreContext } from './hooks/useAppStore'
import { ServicesContext } from './hooks/useServices'
import { RootNavigator } from './navigation/RootNavigator'
import { createAppStore } from './store/createAppStore'

/**
 * `services` holds everything that touches the device. The entry point chooses the real or the fake
 * ones, and provides the safe area.
 */
export function App({ services }) {
  const [store] = useState(() => createAppStore(services))

  return (
    <ServicesContext value={services}>
      <StoreContext value={store}>
        <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
          <KeyboardProvider>
            <LocalizationProvider>
              <StatusBar style='light' />
              <StartupGate>
                <ErrorBoundary>
                  <RootNavigator />
                  <StoreEffects />
                </ErrorBoundary>
              </StartupGate>
              <ToastHost />
            </LocalizationProvider>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </StoreContext>
    </ServicesContext>
  )
}
