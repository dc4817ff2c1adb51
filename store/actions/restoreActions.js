import { computeMergedState } from '../backup/mergeRecords'

export function createRestoreActions({ services: { clock }, get, commit }) {
  /** Merges the validated `records` of a backup. */
  function mergeRecords(records) {
    return commit(computeMergedState(get(), records, clock.getTimeZone()))
  }

  return { mergeRecords }
}
