import { useAppStore } from '../../hooks/useAppStore'
import { useBackup } from '../../hooks/useBackup'
import { useFormatters } from '../../hooks/useFormatters'
import { getErrorCode } from '../../store/backup/backupFormat'
import { selectStoredRecords } from '../../store/selectors'
import { Notice } from '../ui/Notice'
import { formatLimits } from './formatLimits'
import { ItemList, LISTED_COLLECTIONS } from './ItemList'
import { ProgressBar } from './ProgressBar'
import { StepDialog } from './StepDialog'

function BackupContents() {
  const { t, formatNumber } = useFormatters()
  const state = useAppStore((currentState) => currentState)
  const unreadableCount = state.unreadableKeys.length
  const items = LISTED_COLLECTIONS.map((kind) => [
    kind,
    formatNumber(selectStoredRecords(state, kind).length),
  ])
  return (
    <>
      <ItemList items={items} />
      {unreadableCount > 0 && (
        <Notice message={t('backup.unreadable', { count: unreadableCount })} />
      )}
    </>
  )
}

/** Writes a backup as it opens. */
export function BackupDialog({ onClose }) {
  const formatters = useFormatters()
  const { t } = formatters
  const { progress, uri, error, shareStatus, shareBackup } = useBackup()

  if (error) {
    const message = t(`backup.backUpErrors.${getErrorCode(error)}`, formatLimits(formatters))
    return (
      <StepDialog
        title={t('backup.backUpFailedTitle')}
        closeTitle={t('common.close')}
        onClose={onClose}
      >
        <Notice tone='error' message={message} />
      </StepDialog>
    )
  }
  if (!uri) {
    return (
      <StepDialog title={t('backup.writing')} closeTitle={t('common.cancel')} onClose={onClose}>
        <ProgressBar label={t('backup.writing')} progress={progress} />
      </StepDialog>
    )
  }
  return (
    <StepDialog
      title={t('backup.readyTitle')}
      message={t('backup.readyMessage')}
      closeTitle={t('common.close')}
      action={{ title: t('backup.share'), isBusy: shareStatus === 'sharing', onPress: shareBackup }}
      onClose={onClose}
    >
      {shareStatus === 'failed' && <Notice tone='error' message={t('common.shareFailed')} />}
      <BackupContents />
    </StepDialog>
  )
}
