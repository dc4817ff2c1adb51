import { useEffect, useEffectEvent, useState } from 'react'

/**
 * `closeEditor()` sets `isClosing`, and calls `navigateAway` once after that render, in which the
 * caller releases its `UnsavedChangesGuard`.
 */
export function useCloseEditor(navigateAway) {
  const [isClosing, setIsClosing] = useState(false)
  const handleClosing = useEffectEvent(navigateAway)

  useEffect(() => {
    if (isClosing) handleClosing()
  }, [isClosing])

  return { isClosing, closeEditor: () => setIsClosing(true) }
}
