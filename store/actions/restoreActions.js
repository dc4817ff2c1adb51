import { computeMergedState } from '../backup/mergeRecords'

export function createRestoreActions({ services: { clock }, get, commit }) {
  /** Merges the validated `records` of a backup. */
  async function mergeRecords(records) {
    const mergeState = () => computeMergedState(get(), records, clock.getTimeZone())
    // The app state comes last, since a change of language can reload the app.
    await commit({ ...mergeState(), appState: get().appState })
    await commit(mergeState())
  }

  return { mergeRecords }
}
