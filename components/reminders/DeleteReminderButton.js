import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useAppStore'
import { Button } from '../ui/Button'
import { ConfirmDialog } from '../ui/ConfirmDialog'
import { showToast } from '../ui/Toast'

export function DeleteReminderButton({ reminderId, onDeleted }) {
  const { t } = useTranslation()
  const deleteReminder = useAppStore((state) => state.deleteReminder)
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDeletion() {
    setIsConfirming(false)
    deleteReminder(reminderId)
    showToast(t('reminders.deletion.done'), 'success')
    onDeleted()
  }

  return (
    <>
      <Button
        variant='danger'
        icon='trash-outline'
        title={t('reminders.deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('reminders.deletion.title')}
          confirmTitle={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
