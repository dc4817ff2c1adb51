import { useEffect, useState } from 'react'
import { BACKUP_MIME_TYPE } from '../store/backup/backupFormat'
import { writeBackup } from '../store/backup/writeBackup'
import { useStoreApi } from './useAppStore'
import { useProgressTask } from './useProgressTask'
import { useServices } from './useServices'

/**
 * Writes a backup file on mount; unmounting cancels it.
 * Returns the `progress`, and at the end either the file's `uri` or an `error`.
 * `shareStatus` is idle, sharing or failed; a toast would be hidden behind the dialog.
 */
export function useBackup() {
  const services = useServices()
  const store = useStoreApi()
  const { progress, runTask } = useProgressTask()
  const [result, setResult] = useState({})
  const [shareStatus, setShareStatus] = useState('idle')

  useEffect(() => {
    runTask((onProgress) => writeBackup(store.getState(), services, onProgress)).then(
      (uri) => setResult({ uri }),
      (error) => setResult({ error })
    )
  }, [runTask, services, store])

  function shareBackup() {
    setShareStatus('sharing')
    services.sharing.shareFile(result.uri, BACKUP_MIME_TYPE).then(
      () => setShareStatus('idle'),
      () => setShareStatus('failed')
    )
  }

  return { ...result, progress, shareStatus, shareBackup }
}
