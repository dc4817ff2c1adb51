import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

import { network } from './network'

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: jest.fn(),
}))

test.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true }, true],
  [{ isConnected: true, isInternetReachable: false }, false],
  [{ isConnected: false, isInternetReachable: false }, false],
])('isOnline for %j is %s', async (state, expected) => {
  getNetworkStateAsync.mockResolvedValue(state)

  expect(await network.isOnline()).toBe(expected)
})

test('the listener gets a boolean', () => {
  const listener = jest.fn()
  network.addListener(listener)
  const [handleState] = addNetworkStateListener.mock.lastCall

  handleState({ isConnected: false })

  expect(listener).toHaveBeenCalledWith(false)
})
