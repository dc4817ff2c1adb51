import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { ConfirmDialog } from './ConfirmDialog'

/** Calls `onDelete` after a confirmation with `dialogTitle` and an optional `dialogMessage`. */
export function DeleteButton({ title, dialogTitle, dialogMessage, onDelete }) {
  const { t } = useTranslation()
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDeletion() {
    setIsConfirming(false)
    onDelete()
  }

  return (
    <>
      <Button
        variant='danger'
        icon='trash-outline'
        title={title}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={dialogTitle}
          message={dialogMessage}
          confirmTitle={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
