import { computeMergedState } from '../backup/mergeRecords'

export function createRestoreActions({ services: { clock }, get, commit }) {
  /** Merges the validated `records` of a backup. A plan date that has passed becomes today. */
  async function mergeRecords(records) {
    const mergedState = computeMergedState(get(), records, clock.getTimeZone())
    await Promise.all([commit(mergedState), get().refreshPlanDate()])
  }

  return { mergeRecords }
}
