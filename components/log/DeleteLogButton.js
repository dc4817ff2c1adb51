import { useTranslation } from 'react-i18next'
import { useAppStore } from '../../hooks/useAppStore'
import { DeleteButton } from '../ui/DeleteButton'

export function DeleteLogButton({ logId, onDeleted }) {
  const { t } = useTranslation()
  const deleteLog = useAppStore((state) => state.deleteLog)
  const hasCaptures = useAppStore((state) => state.logs[logId]?.captureIds.length > 0)

  function handleDelete() {
    deleteLog(logId)
    onDeleted()
  }

  return (
    <DeleteButton
      title={t('log.delete.action')}
      dialogTitle={t('log.delete.title')}
      dialogMessage={t(hasCaptures ? 'log.delete.messageWithCaptures' : 'log.delete.message')}
      onDelete={handleDelete}
    />
  )
}
