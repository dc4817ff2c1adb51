import { createFakeClock } from '../dev/fakes/clock'
import { createDevice } from '../dev/fakes/device'
import { createFakeFiles } from '../dev/fakes/files'
import { createFakeIds } from '../dev/fakes/ids'
import { createFakeStorage } from '../dev/fakes/storage'
import { createAppStore } from '../store/createAppStore'
import { buildAppState, MAKKAH, seedRecords } from './records'

/** Starts the app's store on `services`. A second call with the same services is a restart. */
export async function loadStore(services) {
  const store = createAppStore(services)
  await store.getState().load()
  return store
}

/** The fakes that the store uses, with the maps `entries` (storage) and `disk` (files). */
export function createStoreServices() {
  const device = createDevice()
  const entries = new Map()
  const disk = new Map()
  return {
    device,
    entries,
    disk,
    clock: createFakeClock(device),
    files: createFakeFiles(device, disk),
    ids: createFakeIds(),
    storage: createFakeStorage(device, entries),
  }
}

/**
 * A loaded store, onboarded at Makkah unless `records` overrides `appState` and `places`.
 * `rawEntries` maps storage keys to text that replaces the seeded values.
 */
export async function createTestStore({ rawEntries = {}, ...records } = {}) {
  const services = createStoreServices()
  await seedRecords(services, { appState: buildAppState(), places: [MAKKAH], ...records })
  await services.storage.multiSet(Object.entries(rawEntries))
  return {
    ...services,
    services,
    store: await loadStore(services),
    loadStateAfterRestart: async () => (await loadStore(services)).getState(),
  }
}
