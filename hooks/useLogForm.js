import { useState } from 'react'
import {
  attachCapture,
  convertDraftToLog,
  convertLogToDraft,
  createNewDraft,
} from '../store/forms/logDraft'
import { logSchema } from '../store/forms/logSchema'
import { validateForm } from '../store/forms/validateForm'
import { getCaptionTime } from '../utils/log/logs'
import { useActivePlace, useAppStore, useStoreApi } from './useAppStore'
import { useNow } from './useNow'
import { useServices } from './useServices'

function createInitialDraft({ logId, captureId, placeId, observedAt }, state, { clock, ids }) {
  if (state.logs[logId]) return convertLogToDraft(state.logs[logId])

  const capture = state.captures[captureId]
  // A preview describes another time than that at which it was taken, perhaps a future one.
  const timeMs = capture ? Math.min(getCaptionTime(capture), capture.createdAt) : observedAt
  return createNewDraft({
    id: ids.createId(),
    placeId: capture?.placeId ?? placeId ?? state.appState.activePlaceId,
    observedAt: Math.min(timeMs ?? Infinity, clock.now()),
  })
}

/**
 * The state of the Log Editor for its route `params`. `errors` maps fields to translation keys: a
 * future time shows at once, and the others from the first call of `saveDraft`.
 */
export function useLogForm(params) {
  const services = useServices()
  const store = useStoreApi()
  const nowMs = useNow()
  const [savedDraft, setSavedDraft] = useState(() =>
    createInitialDraft(params, store.getState(), services)
  )
  const [draft, setDraft] = useState(
    params.captureId ? attachCapture(savedDraft, params.captureId) : savedDraft
  )
  const [isStored, setIsStored] = useState(savedDraft.id === params.logId)
  const [isSubmitted, setIsSubmitted] = useState(false)
  // The store discards an unsaved place once nothing refers to it, and a draft does not count.
  const activePlace = useActivePlace()
  const place = useAppStore((state) => state.places[draft.placeId]) ?? activePlace
  const errors = validateForm(logSchema, draft, { nowMs })
  const hasChanges = JSON.stringify(draft) !== JSON.stringify(savedDraft)

  /** Stores a valid draft, and returns null. Otherwise returns the errors. */
  function saveDraft() {
    setIsSubmitted(true)
    if (Object.keys(errors).length > 0) return errors
    if (isStored && !hasChanges) return null

    const { captures, logs, saveLog } = store.getState()
    // Drops a capture that was deleted meanwhile, but not one that is merely unreadable.
    const captureIds = draft.captureIds.filter(
      (id) => captures[id] || logs[draft.id]?.captureIds.includes(id)
    )
    saveLog({ ...convertDraftToLog(draft), placeId: place.id, captureIds })
    setSavedDraft(draft)
    setIsStored(true)
    return null
  }

  return {
    draft,
    place,
    errors: isSubmitted ? errors : { observedAt: errors.observedAt },
    hasChanges,
    isStored,
    setDraft,
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    saveDraft,
  }
}
