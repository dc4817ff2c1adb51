import { useCallback, useEffect, useRef, useState } from 'react'
import { BackupError } from '../store/backup/backupFormat'
import { yieldToEventLoop } from '../utils/yieldToEventLoop'
import { useServices } from './useServices'

const PROGRESS_STEP_COUNT = 500

/**
 * `runTask(task)` calls `task(onProgress)` with the screen kept awake. Awaiting
 * `onProgress(fraction)` lets the UI render, and rejects once the component has unmounted.
 */
export function useProgressTask() {
  const { keepAwake } = useServices()
  const [progress, setProgress] = useState(0)
  const isMountedRef = useRef(false)

  useEffect(() => {
    isMountedRef.current = true
    return () => {
      isMountedRef.current = false
    }
  }, [])

  const runTask = useCallback(
    async (task) => {
      let renderedStep = null
      async function reportProgress(fraction) {
        const step = Math.floor(fraction * PROGRESS_STEP_COUNT)
        if (step === renderedStep) return
        renderedStep = step
        setProgress(fraction)
        await yieldToEventLoop()
        if (!isMountedRef.current) throw new BackupError('cancelled', 'The component unmounted')
      }

      keepAwake.activate()
      try {
        await reportProgress(0)
        return await task(reportProgress)
      } finally {
        keepAwake.deactivate()
      }
    },
    [keepAwake]
  )

  return { progress, runTask }
}
