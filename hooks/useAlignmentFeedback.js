import { useEffect, useEffectEvent, useRef } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { describeFeedback } from '../localization/skyText'
import { computeAim, MAX_ALIGNED_OFFSET_DEG } from '../utils/sky/alignment'
import { useFormatters } from './useFormatters'
import { useServices } from './useServices'

/** An aim that oscillates at the limit of "Aligned" stays within this, and gets one tap only. */
const HAPTIC_RESET_OFFSET_DEG = MAX_ALIGNED_OFFSET_DEG + 1

const ANNOUNCEMENT_INTERVAL_MS = 2500

/** A turn or tilt is announced again when it changes by about this much. */
const ANNOUNCEMENT_STEPS_DEG = { aligned: Infinity, close: 3, far: 15 }

function roundAim({ status, offsetDeg, rightDeg, upDeg }) {
  const isAligned = status === 'aligned'
  return {
    status,
    // Adding 0 turns −0 into 0, which would otherwise count as a change.
    rightDeg: isAligned ? 0 : Math.round(rightDeg) + 0,
    upDeg: isAligned ? 0 : Math.round(upDeg) + 0,
    isHapticReset: offsetDeg > HAPTIC_RESET_OFFSET_DEG,
  }
}

function useAlignmentHaptic(aim, isActive) {
  const { haptics } = useServices()
  const hasTappedRef = useRef(false)

  useEffect(() => {
    if (!isActive || aim === null) return
    if (aim.isHapticReset) hasTappedRef.current = false
    if (aim.status === 'aligned' && !hasTappedRef.current) {
      hasTappedRef.current = true
      haptics.playTap()
    }
  }, [aim, isActive, haptics])
}

function isWorthAnnouncing(aim, announcedAim) {
  if (aim.status !== announcedAim?.status) return true
  const changeDeg = Math.hypot(aim.rightDeg - announcedAim.rightDeg, aim.upDeg - announcedAim.upDeg)
  return changeDeg >= ANNOUNCEMENT_STEPS_DEG[aim.status]
}

/** Leaves a screen reader time to finish each sentence, and is silent while the phone is still. */
function useAlignmentAnnouncements(aim, sentence, isActive) {
  const { accessibility } = useServices()
  const announcedAimRef = useRef(null)

  const announceChange = useEffectEvent(() => {
    if (aim === null || !isWorthAnnouncing(aim, announcedAimRef.current)) return
    announcedAimRef.current = aim
    accessibility.announce(sentence)
  })

  useEffect(() => {
    if (!isActive) return
    announcedAimRef.current = null
    const intervalId = setInterval(() => announceChange(), ANNOUNCEMENT_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [isActive])
}

/**
 * The `status` and the texts of `describeFeedback`, with their haptic tap and announcements. The
 * caller renders again only when a rounded value changes.
 */
export function useAlignmentFeedback({ poseStore, tuning, moon, previewTime, isActive }) {
  const aim = useStore(
    poseStore,
    useShallow(({ pose }) => pose && roundAim(computeAim(pose, tuning, moon)))
  )
  const feedback = describeFeedback(aim, { isMoonUp: moon.isUp, previewTime }, useFormatters())

  useAlignmentHaptic(aim, isActive)
  useAlignmentAnnouncements(aim, feedback.sentence, isActive)

  return { status: aim?.status ?? 'far', ...feedback }
}
