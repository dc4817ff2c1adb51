import * as Location from 'expo-location'

import { location } from './location'

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  hasServicesEnabledAsync: jest.fn(async () => false),
  getCurrentPositionAsync: jest.fn(async () => ({
    coords: { latitude: 21.4, longitude: 39.8, altitude: 0 },
  })),
}))

test('getCurrentPosition returns the coordinates without the altitude', async () => {
  expect(await location.getCurrentPosition()).toEqual({ lat: 21.4, lon: 39.8 })
})

test('getCurrentPosition asks for a satellite fix and no system dialog', async () => {
  await location.getCurrentPosition()

  expect(Location.getCurrentPositionAsync).toHaveBeenLastCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false,
  })
})

test('requestPermission asks for foreground access', async () => {
  await location.requestPermission()

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalledTimes(1)
})

test('isAvailable is false when location services are off', async () => {
  expect(await location.isAvailable()).toBe(false)
})
