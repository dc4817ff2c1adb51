import * as Location from 'expo-location'

import { createPermission } from './permission'

export const location = {
  ...createPermission(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync
  ),
  isAvailable: () => Location.hasServicesEnabledAsync(),
  /** Has no timeout. Omits the altitude, which is ellipsoidal or 0 on Android. */
  async getCurrentPosition() {
    const { coords } = await Location.getCurrentPositionAsync({
      // Lower accuracies rely on the network, and may give no fix offline.
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: false,
    })
    return { lat: coords.latitude, lon: coords.longitude }
  },
}
