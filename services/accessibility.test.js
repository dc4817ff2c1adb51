import { AccessibilityInfo, PixelRatio } from 'react-native'

import { accessibility } from './accessibility'

test('announce passes the text to the screen reader', () => {
  accessibility.announce('Aligned')

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Aligned', {
    queue: false,
  })
})

test('announce queues the text with isQueued', () => {
  accessibility.announce('Log saved', { isQueued: true })

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Log saved', {
    queue: true,
  })
})

test('getFontScale follows the system text size', () => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(1.5)

  expect(accessibility.getFontScale()).toBe(1.5)
})
