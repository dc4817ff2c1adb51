import { useMemo, useState } from 'react'
import { reminderSchema } from '../store/forms/reminderSchema'
import { validateForm } from '../store/forms/validateForm'
import { computeEvening } from '../utils/evening'
import { computeFireTime, DEFAULT_OFFSET_MIN } from '../utils/reminders'
import { useActivePlace, useAppStore, useStoreApi } from './useAppStore'
import { useNow } from './useNow'
import { useServices } from './useServices'

/** A new draft has its id from the start, so that saving it twice stores one record. */
function createDraft(reminderId, { reminders, appState }, ids) {
  const { id, placeId, date, offsetMin, note } = reminders[reminderId] ?? {
    id: ids.createId(),
    placeId: appState.activePlaceId,
    date: appState.planDate,
    offsetMin: DEFAULT_OFFSET_MIN,
    note: '',
  }
  return { id, placeId, date, offsetMin, note }
}

/** The state of the Reminder Editor. `errors` maps `fireAt` and `note` to translation keys. */
export function useReminderForm(reminderId) {
  const { clock, ids } = useServices()
  const store = useStoreApi()
  const [initialDraft] = useState(() => createDraft(reminderId, store.getState(), ids))
  const [draft, setDraft] = useState(initialDraft)

  // The draft's place may be unreadable, or discarded by a tap on a notification.
  const draftPlace = useAppStore((state) => state.places[draft.placeId])
  const activePlace = useActivePlace()
  const place = draftPlace && !draftPlace.isMissing ? draftPlace : activePlace

  const evening = useMemo(() => computeEvening(place, draft.date), [place, draft.date])
  const fireAt = computeFireTime(evening, draft.offsetMin)
  const values = { ...draft, placeId: place.id, note: draft.note.trim(), fireAt }
  const validateAt = (nowMs) => validateForm(reminderSchema, values, { nowMs })

  return {
    draft,
    place,
    evening,
    fireAt,
    errors: validateAt(useNow()),
    hasChanges: Object.keys(draft).some((field) => draft[field] !== initialDraft[field]),
    updateDraft: (changes) => setDraft((current) => ({ ...current, ...changes })),
    /** Reads the clock anew. Returns the translation key of an error, or null. */
    findError: () => Object.values(validateAt(clock.now()))[0] ?? null,
    saveDraft: () => store.getState().saveReminder(values),
  }
}
