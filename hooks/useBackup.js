import { useEffect, useState } from 'react'
import { writeBackup } from '../store/backup/writeBackup'
import { useStoreApi } from './useAppStore'
import { useProgressTask } from './useProgressTask'
import { useServices } from './useServices'

/**
 * Writes a backup file on mount; unmounting cancels it.
 * Returns the `progress`, and at the end either the file's `uri` or an `error`.
 */
export function useBackup() {
  const services = useServices()
  const store = useStoreApi()
  const { progress, runTask } = useProgressTask()
  const [result, setResult] = useState({})

  useEffect(() => {
    runTask((onProgress) => writeBackup(store.getState(), services, onProgress)).then(
      (uri) => setResult({ uri }),
      (error) => setResult({ error })
    )
  }, [runTask, services, store])

  return { progress, ...result }
}
