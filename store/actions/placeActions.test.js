import { createTestStore } from '../../tests/createTestStore'
import {
  buildCapture,
  buildLog,
  buildReminder,
  CRESCENT_DATE,
  LONDON,
  MAKKAH,
} from '../../tests/records'
import { selectActivePlace, selectSavedPlaces } from '../selectors'

const PIN = {
  name: 'Auckland',
  lat: -36.85,
  lon: 174.76,
  elevationM: 0,
  timeZone: 'Pacific/Auckland',
}

describe('activatePlace', () => {
  test("completes onboarding with today in the place's zone", async () => {
    const { store } = await createTestStore({ appState: null, places: [] })

    await store.getState().activatePlace(PIN)

    // 17:00 on 7 February in Makkah is 03:00 on the next day in Auckland.
    expect(store.getState().appState).toMatchObject({ onboarded: true, planDate: '2027-02-08' })
  })

  test('keeps the plan date', async () => {
    const { store } = await createTestStore()

    await store.getState().activatePlace(PIN)

    expect(store.getState().appState.planDate).toBe(CRESCENT_DATE)
  })

  test('leaves a pin out of the saved places', async () => {
    const { store } = await createTestStore()

    await store.getState().activatePlace(PIN)

    expect(selectActivePlace(store.getState())).toMatchObject(PIN)
    expect(selectSavedPlaces(store.getState())).toEqual([MAKKAH])
  })

  test('discards the previous pin when nothing refers to it', async () => {
    const { store, loadStateAfterRestart } = await createTestStore()
    await store.getState().activatePlace(PIN)

    await store.getState().activatePlace(MAKKAH)

    expect((await loadStateAfterRestart()).places).toEqual({ [MAKKAH.id]: MAKKAH })
  })

  test('keeps the previous pin when a log refers to it', async () => {
    const { store } = await createTestStore()
    const pin = await store.getState().activatePlace(PIN)
    await store.getState().saveLog(buildLog({ placeId: pin.id }))

    await store.getState().activatePlace(MAKKAH)

    expect(store.getState().places[pin.id]).toEqual(pin)
  })

  test('creates a new place for a new position', async () => {
    const { store } = await createTestStore()

    const place = await store.getState().activatePlace({ ...MAKKAH, lat: 22 })

    expect(place.id).not.toBe(MAKKAH.id)
    expect(store.getState().places[MAKKAH.id]).toEqual(MAKKAH)
  })
})

test('savePlace names the active pin without copying it', async () => {
  const { store } = await createTestStore()
  const pin = await store.getState().activatePlace(PIN)

  await store.getState().savePlace({ ...pin, name: 'Mount Eden' })

  expect(selectActivePlace(store.getState())).toMatchObject({ name: 'Mount Eden', isSaved: true })
})

test('updatePlace changes the name, zone and elevation but not the position', async () => {
  const { store } = await createTestStore()
  const changes = { name: 'Roof', timeZone: 'Asia/Aden', elevationM: 300 }

  await store.getState().updatePlace(MAKKAH.id, { ...changes, lat: 0 })

  expect(store.getState().places[MAKKAH.id]).toMatchObject({ ...changes, lat: MAKKAH.lat })
})

describe('deletePlace', () => {
  const places = [MAKKAH, LONDON]

  test('removes an unused place', async () => {
    const { store, loadStateAfterRestart } = await createTestStore({ places })

    await store.getState().deletePlace(LONDON.id)

    expect((await loadStateAfterRestart()).places).toEqual({ [MAKKAH.id]: MAKKAH })
  })

  test('refuses a place that a log uses', async () => {
    const { store } = await createTestStore({ places, logs: [buildLog({ placeId: LONDON.id })] })

    await expect(store.getState().deletePlace(LONDON.id)).rejects.toThrow('referenced by 1 logs')
    expect(store.getState().places[LONDON.id]).toEqual(LONDON)
  })

  test('only unsaves the active place', async () => {
    const { store } = await createTestStore()

    await store.getState().deletePlace(MAKKAH.id)

    expect(selectActivePlace(store.getState())).toMatchObject({ name: 'Makkah', isSaved: false })
  })

  test('only unsaves a place that a capture refers to', async () => {
    const captures = [buildCapture({ placeId: LONDON.id })]
    const { store } = await createTestStore({ places, captures })

    await store.getState().deletePlace(LONDON.id)

    expect(store.getState().places[LONDON.id]).toMatchObject({ name: 'London', isSaved: false })
  })

  test('deletes only its own pending reminders', async () => {
    const reminders = [
      buildReminder({ id: 'pending', placeId: LONDON.id }),
      buildReminder({ id: 'fired', placeId: LONDON.id, fireAt: 0 }),
      buildReminder({ id: 'elsewhere' }),
    ]
    const { store } = await createTestStore({ places, reminders })

    await store.getState().deletePlace(LONDON.id)

    expect(Object.keys(store.getState().reminders)).toEqual(['fired', 'elsewhere'])
  })
})
