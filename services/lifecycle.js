import { AppState } from 'react-native'

// iOS is 'inactive' under a permission prompt or Control Centre, while the app is still visible.
function isForegroundState(appState) {
  return appState !== 'background'
}

export const lifecycle = {
  isForeground: () => isForegroundState(AppState.currentState),
  addListener(listener) {
    let isForeground = isForegroundState(AppState.currentState)
    const subscription = AppState.addEventListener('change', (appState) => {
      if (isForegroundState(appState) === isForeground) return
      isForeground = !isForeground
      listener(isForeground)
    })
    return () => subscription.remove()
  },
}
