import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useActivePlace, useAppStore, useSetting } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { useOpenPlan } from '../../hooks/useOpenPlan'
import { useServices } from '../../hooks/useServices'
import { formatReminderNotification } from '../../localization/reminderText'
import { showToast } from '../ui/Toast'

/** Reconciles at start, on each return to the foreground, and when any input of it changes. */
function useNotificationReconciliation() {
  const { lifecycle } = useServices()
  const formatters = useFormatters()
  const reconcileNotifications = useAppStore((state) => state.reconcileNotifications)
  const reminders = useAppStore((state) => state.reminders)
  const places = useAppStore((state) => state.places)
  const permissionStatus = useAppStore((state) => state.permissionStatuses.notifications)
  const hijriAdjust = useSetting('hijriAdjust')
  const activePlace = useActivePlace()
  const monthlyPlace = useSetting('remindEveryCrescent') ? activePlace : null

  useEffect(() => {
    const options = {
      channelName: formatters.t('reminders.title'),
      formatContent: (reminder) => formatReminderNotification(reminder, hijriAdjust, formatters),
    }
    reconcileNotifications(options)
    return lifecycle.addListener((isForeground) => {
      if (isForeground) reconcileNotifications(options)
    })
  }, [
    lifecycle,
    reconcileNotifications,
    formatters,
    hijriAdjust,
    reminders,
    places,
    monthlyPlace,
    permissionStatus,
  ])
}

function useScheduleErrorToast() {
  const { t } = useTranslation()
  const scheduleError = useAppStore((state) => state.scheduleError)

  useEffect(() => {
    if (scheduleError) showToast(t('reminders.scheduleFailed'), 'error')
  }, [scheduleError, t])
}

function useNotificationResponse() {
  const { notifications } = useServices()
  const planNotifiedEvening = useAppStore((state) => state.planNotifiedEvening)
  const openPlan = useOpenPlan()

  useEffect(
    () =>
      notifications.addResponseListener((data) => {
        planNotifiedEvening(data)
        openPlan()
      }),
    [notifications, planNotifiedEvening, openPlan]
  )
}

/** Connects the reminders to the phone's notifications for as long as the app runs. */
export function ReminderEffects() {
  useNotificationReconciliation()
  useScheduleErrorToast()
  useNotificationResponse()
  return null
}
