import { useEffect, useState } from 'react'
import { readBackup } from '../store/backup/readBackup'
import { previewRestore, restoreBackup } from '../store/backup/restoreBackup'
import { useStoreApi } from './useAppStore'
import { useProgressTask } from './useProgressTask'
import { useServices } from './useServices'

/**
 * The steps of a restore. `phase` is idle, picking, checking, preview (with `backup` and
 * `preview`), restoring or failed (with `error`). Unmounting cancels a step that is running.
 */
export function useRestore(onRestored) {
  const services = useServices()
  const store = useStoreApi()
  const { progress, runTask } = useProgressTask()
  const [step, setStep] = useState({ phase: 'idle' })
  const { files } = services
  const { uri, backup } = step

  // The picker returns a copy, which can be as large as the backup.
  useEffect(() => {
    if (uri) return () => files.deleteTemporaryFile(uri)
  }, [files, uri])

  function runReaderTask(fileUri, task) {
    return runTask(async (onProgress) => {
      const reader = files.openReader(fileUri)
      return task(reader, onProgress).finally(() => reader.close())
    })
  }

  async function checkFile(fileUri) {
    setStep({ phase: 'checking', uri: fileUri })
    const checkedBackup = await runReaderTask(fileUri, readBackup)
    const preview = previewRestore(store.getState(), checkedBackup, services)
    setStep({ phase: 'preview', uri: fileUri, backup: checkedBackup, preview })
  }

  async function chooseFile() {
    setStep({ phase: 'picking' })
    try {
      const file = await files.pickFile()
      if (file) await checkFile(file.uri)
      else setStep({ phase: 'idle' })
    } catch (error) {
      setStep({ phase: 'failed', error })
    }
  }

  async function confirmRestore() {
    setStep({ phase: 'restoring', uri })
    try {
      await runReaderTask(uri, (reader, onProgress) =>
        restoreBackup({ store, services, reader, backup, onProgress })
      )
      onRestored()
    } catch (error) {
      setStep({ phase: 'failed', error })
    }
  }

  return { ...step, progress, chooseFile, confirmRestore }
}
