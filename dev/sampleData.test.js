import { createAppStore } from '../store/createAppStore'
import { createFakeServices } from './fakes'
import { addSampleData } from './sampleData'

async function loadState(services) {
  const store = createAppStore(services)
  await store.getState().load()
  return store.getState()
}

test('sample data opens as an onboarded app with logs in the past', async () => {
  const services = createFakeServices()

  await addSampleData(services)

  const { appState, logs, unreadableKeys } = await loadState(services)
  const pastLogs = Object.values(logs).filter((log) => log.observedAt < services.clock.now())
  expect([appState.onboarded, pastLogs.length, unreadableKeys]).toEqual([true, 4, []])
})

test('adding sample data twice adds no record', async () => {
  const services = createFakeServices()
  await addSampleData(services)
  const expectedKeys = await services.storage.getAllKeys()

  await addSampleData(services)

  expect(await services.storage.getAllKeys()).toEqual(expectedKeys)
})
