import { AppState } from 'react-native'

import { lifecycle } from './lifecycle'

function recordChanges(appStates) {
  const changes = []
  AppState.currentState = 'active'
  lifecycle.addListener((isForeground) => changes.push(isForeground))
  const [, handleChange] = AppState.addEventListener.mock.lastCall
  appStates.forEach(handleChange)
  return changes
}

test('leaving the app and returning reports one change each way', () => {
  expect(recordChanges(['inactive', 'background', 'inactive', 'active'])).toEqual([false, true])
})

test('an iOS permission prompt reports no change', () => {
  expect(recordChanges(['inactive', 'active'])).toEqual([])
})

test('isForeground is false in the background', () => {
  AppState.currentState = 'background'

  expect(lifecycle.isForeground()).toBe(false)
})
