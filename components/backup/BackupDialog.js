import { useAppStore } from '../../hooks/useAppStore'
import { useBackup } from '../../hooks/useBackup'
import { useFormatters } from '../../hooks/useFormatters'
import { BACKUP_MIME_TYPE, getErrorCode } from '../../store/backup/backupFormat'
import { selectStoredRecords } from '../../store/selectors'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'
import { Dialog } from '../ui/Dialog'
import { Notice } from '../ui/Notice'
import { useShare } from '../ui/useShare'
import { formatLimits } from './formatLimits'
import { ItemList, LISTED_COLLECTIONS } from './ItemList'
import { ProgressBar } from './ProgressBar'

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

/** Writes a backup as it opens. It stays open under the share sheet, which iOS requires. */
export function BackupDialog({ onClose }) {
  const formatters = useFormatters()
  const { t } = formatters
  const { progress, uri, error } = useBackup()
  const { shareFile } = useShare()
  const closeTitle = t(uri || error ? 'common.close' : 'common.cancel')
  const closeButton = <Button variant='secondary' title={closeTitle} onPress={onClose} />

  if (error) {
    const message = t(`backup.backUpErrors.${getErrorCode(error)}`, formatLimits(formatters))
    return (
      <Dialog title={t('backup.backUpFailedTitle')} actions={closeButton} onClose={onClose}>
        <Notice tone='error' message={message} />
      </Dialog>
    )
  }
  if (!uri) {
    return (
      <Dialog title={t('backup.writing')} actions={closeButton} onClose={onClose}>
        <ProgressBar label={t('backup.writing')} progress={progress} />
      </Dialog>
    )
  }
  return (
    <Dialog
      title={t('backup.readyTitle')}
      message={t('backup.readyMessage')}
      actions={
        <ButtonRow>
          {closeButton}
          <Button title={t('backup.share')} onPress={() => shareFile(uri, BACKUP_MIME_TYPE)} />
        </ButtonRow>
      }
      onClose={onClose}
    >
      <BackupContents />
    </Dialog>
  )
}
