import { subscribeToField } from './device'

export function createFakeNetwork(device) {
  return {
    isOnline: async () => device.getState().isOnline,
    addListener: (listener) => subscribeToField(device, 'isOnline', listener),
  }
}
