import { appendRecord } from './device'

export function createFakeAccessibility(device) {
  return {
    announce: (text) => appendRecord(device, 'announcements', text),
    getFontScale: () => device.getState().fontScale,
  }
}
