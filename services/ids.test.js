import { ids } from './ids'

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }))

test('createId uses the native generator, since Hermes has no global crypto', () => {
  expect(ids.createId()).toBe('native-uuid')
})
