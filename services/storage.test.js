import AsyncStorage from '@react-native-async-storage/async-storage'

import { storage } from './storage'

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock')
)

function buildEntries(entryCount) {
  return Array.from({ length: entryCount }, (_, index) => [`log:${index}`, `value ${index}`])
}

beforeEach(async () => {
  await AsyncStorage.clear()
  jest.clearAllMocks()
})

test('multiGet returns every entry in order, across batches', async () => {
  const entries = buildEntries(601)
  await storage.multiSet(entries)

  expect(await storage.multiGet(await storage.getAllKeys())).toEqual(entries)
})

test('multiGet asks for at most 250 keys at a time', async () => {
  await storage.multiGet(buildEntries(601).map(([key]) => key))

  expect(AsyncStorage.multiGet.mock.calls.map(([keys]) => keys.length)).toEqual([250, 250, 101])
})

test('multiSet does not pass on an empty array, which the library refuses', async () => {
  await storage.multiSet([])

  expect(AsyncStorage.multiSet).not.toHaveBeenCalled()
})

test('removeItem removes only its key', async () => {
  await storage.setItem('log:1', 'first')
  await storage.setItem('log:2', 'second')

  await storage.removeItem('log:1')

  expect(await storage.getAllKeys()).toEqual(['log:2'])
})

test('a failed write rejects', async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))

  await expect(storage.setItem('log:1', 'value')).rejects.toThrow('disk is full')
})
