import * as Linking from 'expo-linking'
import * as SplashScreen from 'expo-splash-screen'

import { system } from './system'

jest.mock('expo-application', () => ({ nativeApplicationVersion: '2.3.4' }))
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }))
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }))

test('importing the module keeps the splash screen visible', () => {
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1)
})

test('hideSplashScreen hides it', () => {
  system.hideSplashScreen()

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1)
})

test("openSettings opens the app's page in system settings", () => {
  system.openSettings()

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

test('getAppVersion returns the version of the installed binary', () => {
  expect(system.getAppVersion()).toBe('2.3.4')
})
