import { createStoreServices, createTestStore, loadStore } from '../../tests/createTestStore'
import formatOneEntries from '../../tests/fixtures/storage-format-1.json'
import { buildAppState, buildLog, buildPlace, LONDON, MAKKAH } from '../../tests/records'
import { createAppStore } from '../createAppStore'

const CORRUPT_TEXT = '{"id":"log-2","notes":"Seen at 18:3'

describe('load', () => {
  test('starts an empty app without writing', async () => {
    const services = createStoreServices()

    const store = await loadStore(services)

    expect(store.getState().appState.onboarded).toBe(false)
    expect(services.entries.size).toBe(0)
  })

  test('opens every record of storage format 1', async () => {
    const services = createStoreServices()
    await services.storage.multiSet(Object.entries(formatOneEntries))

    const state = (await loadStore(services)).getState()

    expect(state.unreadableKeys).toEqual([])
    expect(state.appState).toMatchObject({ onboarded: true, hijriAdjust: -1, observerName: 'راصد' })
    expect(state.tuning.azOffsetDeg).toBe(5)
    expect(Object.values(state.places)).toMatchObject([{ name: 'مكة', elevationM: 277 }])
    expect(Object.values(state.captures)).toMatchObject([{ savedToPhotos: true }])
    expect(Object.values(state.logs)).toMatchObject([{ result: 'naked_eye', witnessCount: 3 }])
    expect(Object.values(state.reminders)).toMatchObject([{ note: 'Bring the tripod' }])
  })

  test('accepts notes longer than the form allows', async () => {
    const log = buildLog({ notes: 'x'.repeat(5000) })

    const { store } = await createTestStore({ logs: [log] })

    expect(store.getState().logs[log.id]).toEqual(log)
  })

  test('ignores the keys of other libraries', async () => {
    const { store } = await createTestStore({ rawEntries: { 'expo:id': 'x', locale: 'en' } })

    expect(store.getState().unreadableKeys).toEqual([])
  })

  test('never writes defaults over data after a failed read', async () => {
    const { services, device, entries } = await createTestStore({ logs: [buildLog()] })
    const entriesBefore = new Map(entries)
    const store = createAppStore(services)
    device.setState({ isStorageReadFailing: true })

    await expect(store.getState().load()).rejects.toThrow('isStorageReadFailing')
    await store.getState().activatePlace(LONDON)

    expect(entries).toEqual(entriesBefore)
  })

  test('refuses a newer storage format and never writes over it', async () => {
    const { services, entries } = await createTestStore()
    entries.set('formatVersion', '2')
    const entriesBefore = new Map(entries)
    const store = createAppStore(services)

    await expect(store.getState().load()).rejects.toHaveProperty('name', 'NewerStorageFormatError')
    await store.getState().updateSettings({ hijriAdjust: 1 })

    expect(entries).toEqual(entriesBefore)
  })
})

describe('a corrupt value', () => {
  test.each([
    ['truncated JSON', CORRUPT_TEXT],
    ['null', 'null'],
    ['an empty string', ''],
    ['a field of the wrong type', JSON.stringify(buildLog({ id: 'log-2', notes: 7 }))],
    [
      'an instant beyond the range of Date',
      JSON.stringify(buildLog({ id: 'log-2', observedAt: 1e16 })),
    ],
    ['the id of another record', JSON.stringify(buildLog({ notes: 'Other' }))],
  ])('affects only itself when it is %s', async (_, text) => {
    const log = buildLog()

    const { store } = await createTestStore({ logs: [log], rawEntries: { 'log:log-2': text } })

    expect(store.getState().logs).toEqual({ [log.id]: log })
    expect(store.getState().unreadableKeys).toEqual(['log:log-2'])
  })

  test('survives saving and deleting a record with its id', async () => {
    const { store, entries } = await createTestStore({ rawEntries: { 'log:log-2': CORRUPT_TEXT } })

    await store.getState().saveLog(buildLog({ id: 'log-2' }))
    await store.getState().deleteLog('log-2')

    expect(entries.get('log:log-2')).toBe(CORRUPT_TEXT)
  })

  test('stops the clean-up of unreferenced places', async () => {
    const { store, entries } = await createTestStore({
      places: [MAKKAH, { ...LONDON, isSaved: false }],
      rawEntries: { 'log:log-2': CORRUPT_TEXT },
    })

    await store.getState().saveLog(buildLog())

    expect(entries.has('place:london')).toBe(true)
  })

  test('in appState leaves the records readable', async () => {
    const { store } = await createTestStore({ logs: [buildLog()], rawEntries: { appState: '{' } })

    expect(Object.keys(store.getState().logs)).toEqual(['log-1'])
  })

  test('in appState is kept while new settings persist beside it', async () => {
    const { store, entries, loadStateAfterRestart } = await createTestStore({
      rawEntries: { appState: '{' },
    })

    await store.getState().activatePlace(MAKKAH)

    expect(entries.get('appState')).toBe('{')
    expect(await loadStateAfterRestart()).toMatchObject({
      appState: { onboarded: true, activePlaceId: MAKKAH.id },
      unreadableKeys: [],
    })
  })

  test('in the active place asks for a place again and keeps the preferences', async () => {
    const { store } = await createTestStore({
      appState: buildAppState({ hijriAdjust: 1 }),
      places: [buildPlace({ timeZone: 'Mars/Olympus' }), LONDON],
    })

    expect(store.getState().appState).toMatchObject({
      onboarded: false,
      activePlaceId: null,
      hijriAdjust: 1,
    })
  })
})

describe('a log whose place is absent', () => {
  const log = buildLog({ placeId: LONDON.id, category: 'C' })

  test('refers to a place marked as missing', async () => {
    const { store } = await createTestStore({ logs: [log] })

    expect(store.getState().places[LONDON.id].isMissing).toBe(true)
  })

  test('does not store the missing place', async () => {
    const { store, entries } = await createTestStore({ logs: [log] })

    await store.getState().saveLog({ id: log.id, notes: 'Edited' })

    expect(entries.has('place:london')).toBe(false)
  })

  test('keeps its category when its time changes', async () => {
    const { store } = await createTestStore({ logs: [log] })

    const savedLog = await store.getState().saveLog({ id: log.id, observedAt: 0 })

    expect(savedLog.category).toBe('C')
  })
})
