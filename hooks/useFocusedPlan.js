import { selectActivePlace } from '../store/selectors'
import { useStoreApi } from './useAppStore'
import { useSyncWhileFocused } from './useSyncWhileFocused'

/** The active `place` and the `planDate`, for a tab that must not recompute while it is hidden. */
export function useFocusedPlan() {
  const { subscribe, getState } = useStoreApi()
  return {
    place: useSyncWhileFocused(subscribe, () => selectActivePlace(getState())),
    planDate: useSyncWhileFocused(subscribe, () => getState().appState.planDate),
  }
}
