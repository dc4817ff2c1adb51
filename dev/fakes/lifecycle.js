import { subscribeToField } from './device'

export function createFakeLifecycle(device) {
  return {
    isForeground: () => device.getState().isForeground,
    addListener: (listener) => subscribeToField(device, 'isForeground', listener),
  }
}
