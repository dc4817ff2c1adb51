import { loadStore } from '../tests/createTestStore'
import { createFakeServices } from './fakes'
import { addSampleData } from './sampleData'

test('sample data opens as an onboarded app with logs in the past', async () => {
  const services = createFakeServices()

  await addSampleData(services)

  const { appState, logs, unreadableKeys } = (await loadStore(services)).getState()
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
