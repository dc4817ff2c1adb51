import * as Linking from 'expo-linking'
import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { createPermission } from './permission'

const CHANNEL_ID = 'reminders'
const EXACT_ALARM_SETTINGS_ACTION = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM'
const FIRST_API_LEVEL_WITH_EXACT_ALARM_SETTINGS = 31

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
})

const { getPermissionStatus, requestPermission } = createPermission(
  Notifications.getPermissionsAsync,
  Notifications.requestPermissionsAsync
)

function addResponseListener(listener) {
  let lastResponseKey = null

  // A cold-start tap can arrive both as the last response and as an event.
  function handleResponse({ notification: { request, date } }) {
    Notifications.clearLastNotificationResponse()
    const responseKey = `${request.identifier} ${date}`
    if (responseKey === lastResponseKey) return
    lastResponseKey = responseKey
    listener(request.content.data)
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
  const coldStartResponse = Notifications.getLastNotificationResponse()
  if (coldStartResponse) handleResponse(coldStartResponse)
  return () => subscription.remove()
}

export const notifications = {
  /** Resolves to `id`, replacing a pending notification with it. iOS rejects a past `fireAt`. */
  schedule: ({ id, fireAt, title, body, data }) =>
    Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: fireAt,
        channelId: CHANNEL_ID,
      },
    }),
  cancel: (notificationId) => Notifications.cancelScheduledNotificationAsync(notificationId),
  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync()
    return requests.map(({ identifier }) => identifier)
  },
  permissionStatus: getPermissionStatus,
  requestPermission,
  /** Creates or renames the Android channel. Call it before requesting permission. */
  async configureChannel(name) {
    if (Platform.OS !== 'android') return
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: Notifications.AndroidImportance.HIGH,
    })
  },
  hasExactAlarmSettings:
    Platform.OS === 'android' && Platform.Version >= FIRST_API_LEVEL_WITH_EXACT_ALARM_SETTINGS,
  // Some manufacturers' builds lack the screen; the app's own settings also lead to the switch.
  openExactAlarmSettings: () =>
    Linking.sendIntent(EXACT_ALARM_SETTINGS_ACTION).catch(() => Linking.openSettings()),
  addResponseListener,
}
