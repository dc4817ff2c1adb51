import { useFormatters } from '../../hooks/useFormatters'
import { useRestore } from '../../hooks/useRestore'
import { useServices } from '../../hooks/useServices'
import { getErrorCode } from '../../store/backup/backupFormat'
import { getLocalDate } from '../../utils/localTime'
import { Notice } from '../ui/Notice'
import { showToast } from '../ui/Toast'
import { formatLimits } from './formatLimits'
import { ProgressBar } from './ProgressBar'
import { RestorePreview } from './RestorePreview'
import { StepDialog } from './StepDialog'

/** Returns the props of `StepDialog` for the current phase. */
function describePhase(restore, formatters, timeZone) {
  const { phase, progress, backup, preview, error } = restore
  const { t, formatDate } = formatters
  const chooseAction = {
    title: t('backup.chooseFile'),
    isBusy: phase === 'picking',
    onPress: restore.chooseFile,
  }

  switch (phase) {
    case 'checking':
    case 'restoring': {
      const title = t(`backup.${phase}`)
      return { title, children: <ProgressBar label={title} progress={progress} /> }
    }
    case 'preview': {
      const dateOptions = { hasWeekday: false, hasYear: true, isLong: true }
      const date = formatDate(getLocalDate(backup.createdAt, timeZone), dateOptions)
      if (!preview.hasChanges) {
        const message = t('backup.upToDateMessage', { date })
        return { title: t('backup.upToDateTitle'), message, closeTitle: t('common.close') }
      }
      return {
        title: t('backup.previewTitle'),
        message: t('backup.previewMessage', { date }),
        children: <RestorePreview preview={preview} />,
        action: { title: t('backup.confirm'), onPress: restore.confirmRestore },
      }
    }
    case 'failed': {
      const code = getErrorCode(error)
      const message = t(`backup.restoreErrors.${code}`, formatLimits(formatters))
      return {
        title: t(
          code === 'saveIncomplete' ? 'backup.restoreIncompleteTitle' : 'backup.restoreFailedTitle'
        ),
        children: <Notice tone='error' message={message} />,
        closeTitle: t('common.close'),
        action: chooseAction,
      }
    }
    default:
      return {
        title: t('backup.restore'),
        message: t('backup.chooseMessage'),
        action: chooseAction,
      }
  }
}

export function RestoreDialog({ onClose }) {
  const formatters = useFormatters()
  const { t } = formatters
  const { clock } = useServices()
  const restore = useRestore(() => {
    onClose()
    showToast(t('backup.restored'), 'success')
  })

  return (
    <StepDialog
      closeTitle={t('common.cancel')}
      onClose={restore.phase === 'restoring' ? undefined : onClose}
      {...describePhase(restore, formatters, clock.getTimeZone())}
    />
  )
}
