import { version } from '../../package.json'
import { appendRecord } from './device'

export function createFakeSystem(device) {
  return {
    openSettings: async () => appendRecord(device, 'openedSettings', 'app'),
    getAppVersion: () => version,
    hideSplashScreen: () => device.setState({ isSplashScreenVisible: false }),
  }
}
