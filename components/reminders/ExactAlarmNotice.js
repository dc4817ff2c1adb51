import { useTranslation } from 'react-i18next'
import { useServices } from '../../hooks/useServices'
import { Notice } from '../ui/Notice'

/** Android 12 and later only. The app cannot read whether exact alarms are already allowed. */
export function ExactAlarmNotice() {
  const { t } = useTranslation()
  const { notifications } = useServices()
  if (!notifications.hasExactAlarmSettings) return null
  return (
    <Notice
      tone='info'
      icon='alarm-outline'
      message={t('reminders.exactAlarms.explanation')}
      actionTitle={t('reminders.exactAlarms.action')}
      onAction={() => notifications.openExactAlarmSettings()}
    />
  )
}
