import * as Linking from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { notifications } from './notifications'

jest.mock('expo-linking', () => ({ sendIntent: jest.fn(), openSettings: jest.fn() }))
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  cancelScheduledNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(async () => [{ identifier: 'reminder-1' }]),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}))

const [foregroundHandler] = Notifications.setNotificationHandler.mock.lastCall
const DATA = { placeId: 'makkah', date: '2027-02-07' }
const RESPONSE = {
  notification: { date: 1000, request: { identifier: 'reminder-1', content: { data: DATA } } },
}

function emitResponse(response) {
  const [handleResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall
  handleResponse(response)
}

beforeEach(() => jest.clearAllMocks())

test('a notification shows and sounds while the app is in the foreground', async () => {
  expect(await foregroundHandler.handleNotification()).toEqual({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  })
})

test('schedule sends a date trigger under the given id', async () => {
  await notifications.schedule({
    id: 'reminder-1',
    fireAt: 5000,
    title: 'T',
    body: 'B',
    data: DATA,
  })

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: { title: 'T', body: 'B', data: DATA, sound: true },
    trigger: { type: 'date', date: 5000, channelId: 'reminders' },
  })
})

test('cancel cancels the request with that id', async () => {
  await notifications.cancel('reminder-1')

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder-1')
})

test('listScheduledIds returns the identifiers of pending requests', async () => {
  expect(await notifications.listScheduledIds()).toEqual(['reminder-1'])
})

test('configureChannel creates a high-importance channel on Android only', async () => {
  await notifications.configureChannel('Reminders')

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.OS === 'android' ? [['reminders', { name: 'Reminders', importance: 6 }]] : []
  )
})

test('openExactAlarmSettings opens the app settings when the intent has no handler', async () => {
  Linking.sendIntent.mockRejectedValueOnce(new Error('No activity found'))

  await notifications.openExactAlarmSettings()

  expect(Linking.openSettings).toHaveBeenCalledTimes(1)
})

test('a tap while the app runs delivers the data', () => {
  const listener = jest.fn()
  notifications.addResponseListener(listener)

  emitResponse(RESPONSE)

  expect(listener.mock.calls).toEqual([[DATA]])
})

test('a cold-start tap is delivered and then cleared', () => {
  const listener = jest.fn()
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE)

  notifications.addResponseListener(listener)

  expect(listener.mock.calls).toEqual([[DATA]])
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
})

test('a cold-start tap that also arrives as an event is delivered once', () => {
  const listener = jest.fn()
  Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE)
  notifications.addResponseListener(listener)

  emitResponse(RESPONSE)

  expect(listener).toHaveBeenCalledTimes(1)
})
