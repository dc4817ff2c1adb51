import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

import { keepAwake } from './keepAwake'

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}))

test('activate keeps the screen on', () => {
  keepAwake.activate()

  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1)
})

test('deactivate resolves when the activity is already destroyed', async () => {
  deactivateKeepAwake.mockRejectedValueOnce(
    new Error('The current activity is no longer available')
  )

  await expect(keepAwake.deactivate()).resolves.toBeUndefined()
})
