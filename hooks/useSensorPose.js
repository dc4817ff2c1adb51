import { useEffect, useState } from 'react'
import { createStore } from 'zustand/vanilla'
import { createPoseFilter } from '../utils/sky/poseFilter'
import { useServices } from './useServices'

const FIRST_SAMPLE_TIMEOUT_MS = 3000

/**
 * Runs the motion sensor while `isActive`. `poseStore` holds `{ pose }`: true, smoothed, without the
 * tuning offsets, and null before the first sample. It changes without rendering the caller.
 */
export function useSensorPose(isActive, declinationDeg) {
  const { motion } = useServices()
  const [poseStore] = useState(() => createStore(() => ({ pose: null })))
  const [isMotionUnavailable, setIsMotionUnavailable] = useState(false)

  useEffect(() => {
    if (!isActive) return
    const filterRotation = createPoseFilter(motion.platform, declinationDeg)
    let isCancelled = false
    let hasPose = false
    let removeListener

    const timeoutId = setTimeout(() => setIsMotionUnavailable(true), FIRST_SAMPLE_TIMEOUT_MS)

    function handleRotation(rotation) {
      const pose = filterRotation(rotation)
      if (pose === null) return
      poseStore.setState({ pose })
      if (hasPose) return
      hasPose = true
      clearTimeout(timeoutId)
      setIsMotionUnavailable(false)
    }

    motion.isAvailable().then((isAvailable) => {
      if (isCancelled) return
      if (isAvailable) removeListener = motion.addListener(handleRotation)
      else setIsMotionUnavailable(true)
    })

    return () => {
      isCancelled = true
      clearTimeout(timeoutId)
      removeListener?.()
    }
  }, [isActive, declinationDeg, motion, poseStore])

  return { poseStore, isMotionUnavailable }
}
