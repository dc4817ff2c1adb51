import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useAppStore'
import { Button } from '../ui/Button'
import { ConfirmDialog } from '../ui/ConfirmDialog'

export function DeleteLogButton({ logId, onDeleted }) {
  const { t } = useTranslation()
  const deleteLog = useAppStore((state) => state.deleteLog)
  const hasCaptures = useAppStore((state) => state.logs[logId]?.captureIds.length > 0)
  const [isConfirming, setIsConfirming] = useState(false)

  function confirmDeletion() {
    setIsConfirming(false)
    deleteLog(logId)
    onDeleted()
  }

  return (
    <>
      <Button
        variant='danger'
        icon='trash-outline'
        title={t('log.delete.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('log.delete.title')}
          message={t(hasCaptures ? 'log.delete.messageWithCaptures' : 'log.delete.message')}
          confirmTitle={t('common.delete')}
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
