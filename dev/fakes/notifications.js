import { appendRecord, subscribeToField } from './device'
import { createEmitter } from './emitter'
import { createFakePermission, isPermissionGranted } from './permission'

const IOS_PENDING_LIMIT = 64

/** A notification fires when `device.nowMs` reaches its `fireAt`, and shows only if permitted. */
export function createFakeNotifications(device) {
  const { getPermissionStatus, requestPermission } = createFakePermission(device, 'notifications')
  const responses = createEmitter()

  function removeNotification(field, id) {
    const notifications = device.getState()[field]
    device.setState({ [field]: notifications.filter((notification) => notification.id !== id) })
    return notifications.find((notification) => notification.id === id)
  }

  async function schedule({ id, fireAt, title, body, data }) {
    const { nowMs, platform } = device.getState()
    if (fireAt <= nowMs) {
      // Android accepts a past date and schedules nothing.
      if (platform === 'android') return id
      throw new RangeError(`fireAt ${fireAt} is not after the current time ${nowMs}`)
    }
    removeNotification('scheduledNotifications', id)
    const pendingCount = device.getState().scheduledNotifications.length
    if (platform === 'android' || pendingCount < IOS_PENDING_LIMIT) {
      appendRecord(device, 'scheduledNotifications', { id, fireAt, title, body, data })
    }
    return id
  }

  function simulateFire(id) {
    const notification = removeNotification('scheduledNotifications', id)
    if (!notification) throw new Error(`No scheduled notification has id "${id}"`)
    if (isPermissionGranted(device, 'notifications')) {
      appendRecord(device, 'deliveredNotifications', notification)
    }
  }

  function simulateTap(id) {
    if (device.getState().scheduledNotifications.some((pending) => pending.id === id)) {
      simulateFire(id)
    }
    const notification = removeNotification('deliveredNotifications', id)
    if (!notification) throw new Error(`No delivered notification has id "${id}"`)
    if (responses.hasListeners()) responses.emit(notification.data)
    else device.setState({ coldStartNotification: notification })
  }

  subscribeToField(device, 'nowMs', (nowMs) => {
    for (const { id, fireAt } of device.getState().scheduledNotifications) {
      if (fireAt <= nowMs) simulateFire(id)
    }
  })

  return {
    schedule,
    async cancel(notificationId) {
      removeNotification('scheduledNotifications', notificationId)
    },
    listScheduledIds: async () => device.getState().scheduledNotifications.map(({ id }) => id),
    permissionStatus: getPermissionStatus,
    requestPermission,
    configureChannel: async (name) => device.setState({ notificationChannelName: name }),
    get hasExactAlarmSettings() {
      return device.getState().platform === 'android'
    },
    openExactAlarmSettings: async () => appendRecord(device, 'openedSettings', 'exactAlarms'),
    addResponseListener(listener) {
      const { coldStartNotification } = device.getState()
      device.setState({ coldStartNotification: null })
      if (coldStartNotification) listener(coldStartNotification.data)
      return responses.addListener(listener)
    },
    simulateFire,
    /** Fires the notification if it is pending. With no listener yet, the tap is a cold start. */
    simulateTap,
  }
}
