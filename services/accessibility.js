import { AccessibilityInfo, PixelRatio } from 'react-native'

export const accessibility = {
  /** With `isQueued`, VoiceOver finishes its current speech first. */
  announce: (text, { isQueued = false } = {}) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: isQueued }),
  getFontScale: () => PixelRatio.getFontScale(),
}
