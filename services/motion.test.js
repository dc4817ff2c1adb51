import { DeviceMotion } from 'expo-sensors'

import { motion } from './motion'

jest.mock('expo-sensors', () => ({
  DeviceMotion: {
    isAvailableAsync: jest.fn(async () => false),
    setUpdateInterval: jest.fn(),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
}))

beforeEach(() => jest.clearAllMocks())

test('addListener sets an interval of one display frame', () => {
  motion.addListener(jest.fn())

  expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(16)
})

test.each([
  ['the raw rotation', { alpha: 1, beta: 0.5, gamma: -2, timestamp: 12.5 }],
  ['undefined before the rotation sensor reports', undefined],
])('the listener gets %s', (_, rotation) => {
  const listener = jest.fn()
  motion.addListener(listener)
  const [handleMeasurement] = DeviceMotion.addListener.mock.lastCall

  handleMeasurement({ rotation, orientation: 0 })

  expect(listener.mock.calls).toEqual([[rotation]])
})

test('unsubscribing removes the sensor subscription', () => {
  const unsubscribe = motion.addListener(jest.fn())

  unsubscribe()

  expect(DeviceMotion.addListener.mock.results[0].value.remove).toHaveBeenCalledTimes(1)
})

test('isAvailable is false without the sensors', async () => {
  expect(await motion.isAvailable()).toBe(false)
})
