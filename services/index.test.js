import { services } from '.'
import { createFakeServices } from '../dev/fakes'

jest.mock('@react-native-async-storage/async-storage', () => ({}))
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasMapApiKey: { ios: false, android: false } } },
}))
jest.mock('expo-media-library', () => ({}))
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }))
jest.mock('expo-sensors', () => ({}))
jest.mock('react-native-maps', () => ({}))

const { device, ...fakeServices } = createFakeServices()

function listMemberTypes(service) {
  return Object.entries(service)
    .filter(([name]) => !name.startsWith('simulate'))
    .map(([name, member]) => `${name}: ${typeof member}`)
    .sort()
}

test('there is one fake for each service', () => {
  expect(Object.keys(fakeServices).sort()).toEqual(Object.keys(services).sort())
})

test.each(Object.keys(services))('the real and the fake %s have the same members', (name) => {
  expect(listMemberTypes(fakeServices[name])).toEqual(listMemberTypes(services[name]))
})

test('the fake motion sensor follows the platform of the real one', () => {
  expect(device.getState().platform).toBe(services.motion.platform)
})
