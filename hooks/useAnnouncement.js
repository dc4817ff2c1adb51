// Screen reader announcements. `aria-live` and `role='alert'` announce nothing on iOS.
import { useEffect, useRef } from 'react'
import { useServices } from './useServices'

/** Announces each non-empty `text`, the first included, after the speech that is in progress. */
export function useAnnouncement(text) {
  const { accessibility } = useServices()

  useEffect(() => {
    if (text) accessibility.announce(text, { isQueued: true })
  }, [accessibility, text])
}

/** Announces `text` when it changes while `isEnabled`, interrupting the previous value. */
export function useChangeAnnouncement(text, isEnabled = true) {
  const { accessibility } = useServices()
  const previousTextRef = useRef(text)

  useEffect(() => {
    if (isEnabled && text !== previousTextRef.current) accessibility.announce(text)
    previousTextRef.current = text
  }, [accessibility, isEnabled, text])
}
