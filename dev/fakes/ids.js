// Shared by every instance, so that two simulated phones never produce the same id.
let idCount = 0

/** Sequential ids in the UUID v4 format. */
export function createFakeIds() {
  return {
    createId() {
      idCount += 1
      return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`
    },
  }
}
