import { nativeApplicationVersion } from 'expo-application'
import * as Linking from 'expo-linking'
import * as SplashScreen from 'expo-splash-screen'

// Must run before the first render, which would otherwise hide the splash screen.
SplashScreen.preventAutoHideAsync()

export const system = {
  openSettings: () => Linking.openSettings(),
  getAppVersion: () => nativeApplicationVersion,
  hideSplashScreen: () => SplashScreen.hide(),
}
