import { subscribeToField } from './device'
import { createFakePermission, throwUnlessGranted } from './permission'

function waitUntilHangEnds(device) {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToField(device, 'isLocationHanging', () => {
      unsubscribe()
      resolve()
    })
  })
}

/** While `isLocationHanging` is true a request stays pending; clearing it gives a late result. */
export function createFakeLocation(device) {
  return {
    ...createFakePermission(device, 'location'),
    isAvailable: async () => device.getState().isLocationAvailable,
    async getCurrentPosition() {
      throwUnlessGranted(device, 'location')
      if (!device.getState().isLocationAvailable) throw new Error('Location services are disabled')
      if (device.getState().isLocationHanging) await waitUntilHangEnds(device)
      return device.getState().position
    },
  }
}
