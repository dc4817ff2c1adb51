import { DeviceMotion } from 'expo-sensors'
import { Platform } from 'react-native'

const UPDATE_INTERVAL_MS = 16

/** Requests no permission: DeviceMotion needs none, and its request prompts for the pedometer. */
export const motion = {
  platform: Platform.OS,
  isAvailable: () => DeviceMotion.isAvailableAsync(),
  /**
   * `listener` gets `{ alpha, beta, gamma, timestamp }` in radians and seconds, relative to
   * magnetic north; on Android it gets undefined until the rotation sensor reports.
   */
  addListener(listener) {
    DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS)
    const subscription = DeviceMotion.addListener(({ rotation }) => listener(rotation))
    return () => subscription.remove()
  },
}
