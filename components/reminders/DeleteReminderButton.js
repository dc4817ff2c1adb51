import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useAppStore'
import { DeleteButton } from '../ui/DeleteButton'
import { showToast } from '../ui/Toast'

export function DeleteReminderButton({ reminderId, onDeleted }) {
  const { t } = useTranslation()
  const deleteReminder = useAppStore((state) => state.deleteReminder)

  function handleDelete() {
    deleteReminder(reminderId)
    showToast(t('reminders.deletion.done'), 'success')
    onDeleted()
  }

  return (
    <DeleteButton
      title={t('reminders.deletion.action')}
      dialogTitle={t('reminders.deletion.title')}
      onDelete={handleDelete}
    />
  )
}
