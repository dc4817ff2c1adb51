import { AccessibilityInfo, PixelRatio } from 'react-native'

export const accessibility = {
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
  getFontScale: () => PixelRatio.getFontScale(),
}
