import { AccessibilityInfo, PixelRatio } from 'react-native'

import { accessibility } from './accessibility'

test('announce passes the text to the screen reader', () => {
  accessibility.announce('Aligned')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Aligned')
})

test('getFontScale follows the system text size', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.5)

  expect(accessibility.getFontScale()).toBe(1.5)
})
