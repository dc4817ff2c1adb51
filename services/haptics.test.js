import { impactAsync } from 'expo-haptics'

import { haptics } from './haptics'

jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Medium: 'medium' },
  impactAsync: jest.fn(),
}))

test('playTap plays one medium impact', () => {
  haptics.playTap()

  expect(impactAsync.mock.calls).toEqual([['medium']])
})
