import { reconcilePlaces } from '../placeReferences'
import { createStorageWriter } from './createStorageWriter'
import { readStorage } from './readStorage'

/** Without its active place the app asks for one again, rather than plan for another place. */
function repairAppState({ appState, places }) {
  if (!appState.onboarded || (places[appState.activePlaceId] && appState.planDate)) return appState
  return { ...appState, onboarded: false, activePlaceId: null, planDate: null }
}

export function createPersistence({ services: { storage, files, clock }, set, get }) {
  let writeState = null
  let lastFlush = Promise.resolve()
  const obsoleteFileUris = []

  /** Rejects when storage cannot be read. Nothing is written until a load has succeeded. */
  async function load() {
    const contents = await readStorage(storage)
    const state = { ...contents.state, appState: repairAppState(contents.state) }
    writeState = createStorageWriter(storage, { ...contents, state })
    set({ ...state, places: reconcilePlaces(state, clock.getTimeZone()) })
  }

  async function writePendingChanges() {
    if (!writeState) return
    const fileCount = obsoleteFileUris.length
    try {
      await writeState(get())
      for (const fileUri of obsoleteFileUris.splice(0, fileCount)) files.deleteFile(fileUri)
      if (get().writeError) set({ writeError: null })
    } catch (cause) {
      set({ writeError: new Error('Failed to persist the state', { cause }) })
    }
  }

  /** Never rejects: each failure sets a new `writeError`, and a success clears it. */
  function flushWrites() {
    lastFlush = lastFlush.then(writePendingChanges)
    return lastFlush
  }

  /** Applies `changes` in memory at once. `fileUris` are deleted once the changes are stored. */
  function commit(changes, fileUris = []) {
    const places = reconcilePlaces({ ...get(), ...changes }, clock.getTimeZone())
    obsoleteFileUris.push(...fileUris)
    set({ ...changes, places })
    return flushWrites()
  }

  return { load, flushWrites, commit }
}
