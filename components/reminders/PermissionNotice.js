import { useTranslation } from 'react-i18next'
import { useServices } from '../../hooks/useServices'
import { Notice } from '../ui/Notice'

/** Warns that notifications are off. `permission` is the result of `usePermission`. */
export function PermissionNotice({ permission }) {
  const { t } = useTranslation()
  const { system } = useServices()
  const canPrompt = permission.status === 'undetermined'
  return (
    <Notice
      icon='notifications-off-outline'
      message={t('reminders.permission.message')}
      actionTitle={t(canPrompt ? 'reminders.permission.allow' : 'common.openSettings')}
      onAction={() => (canPrompt ? permission.requestPermission() : system.openSettings())}
    />
  )
}
