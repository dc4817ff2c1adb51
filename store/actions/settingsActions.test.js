import { createTestStore } from '../../tests/createTestStore'
import { buildAppState, LONDON, MAKKAH, NEW_YORK } from '../../tests/records'

test('updateSettings persists', async () => {
  const { store, loadStateAfterRestart } = await createTestStore()

  await store.getState().updateSettings({ hijriAdjust: -2, elevationUnit: 'ft' })

  const { appState } = await loadStateAfterRestart()
  expect(appState).toMatchObject({ hijriAdjust: -2, elevationUnit: 'ft', onboarded: true })
})

test('saveTuning persists', async () => {
  const { store, loadStateAfterRestart } = await createTestStore()

  await store.getState().saveTuning({ azOffsetDeg: 5 })

  expect((await loadStateAfterRestart()).tuning).toMatchObject({ azOffsetDeg: 5, fovDeg: 60 })
})

describe('planEvening', () => {
  test('sets the place and the date', async () => {
    const { store } = await createTestStore({ places: [MAKKAH, LONDON] })

    await store.getState().planEvening(LONDON.id, '2027-03-09')

    const expectedPlan = { activePlaceId: LONDON.id, planDate: '2027-03-09' }
    expect(store.getState().appState).toMatchObject(expectedPlan)
  })

  test('changes nothing for a deleted place', async () => {
    const { store } = await createTestStore()

    await store.getState().planEvening(LONDON.id, '2027-03-09')

    expect(store.getState().appState).toEqual(buildAppState())
  })
})

describe('refreshPlanDate', () => {
  async function getRefreshedDate({ planDate, lastUsed, now, place = MAKKAH }) {
    const lastUsedAt = Date.parse(lastUsed)
    const appState = buildAppState({ activePlaceId: place.id, planDate, lastUsedAt })
    const { store, device } = await createTestStore({ appState, places: [place] })
    device.setState({ nowMs: Date.parse(now) })
    await store.getState().refreshPlanDate()
    return store.getState().appState.planDate
  }

  const laterDay = { lastUsed: '2027-02-07T20:00+03:00', now: '2027-02-09T08:00+03:00' }

  test('moves a past date to today on a later day', async () => {
    expect(await getRefreshedDate({ ...laterDay, planDate: '2027-02-07' })).toBe('2027-02-09')
  })

  test('keeps a future date on a later day', async () => {
    expect(await getRefreshedDate({ ...laterDay, planDate: '2027-03-09' })).toBe('2027-03-09')
  })

  test('keeps a past date that was chosen on the same day', async () => {
    const sameDay = { lastUsed: '2027-02-07T08:00+03:00', now: '2027-02-07T23:00+03:00' }

    expect(await getRefreshedDate({ ...sameDay, planDate: '2024-04-09' })).toBe('2024-04-09')
  })

  test("counts days in the place's zone, not in the device's", async () => {
    const evening = { lastUsed: '2027-02-07T09:00-05:00', now: '2027-02-07T21:00-05:00' }

    const planDate = await getRefreshedDate({ ...evening, planDate: '2027-02-07', place: NEW_YORK })

    expect(planDate).toBe('2027-02-07')
  })
})
