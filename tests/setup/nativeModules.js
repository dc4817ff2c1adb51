// Replaces the native halves of the UI libraries with the mocks that they publish.
import './skia'

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'))
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
)

// Screens poll the clock and animate, so each test advances time itself.
jest.useFakeTimers()
