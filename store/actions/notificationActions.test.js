import { createFakeNotifications } from '../../dev/fakes/notifications'
import { setPermissionStatus } from '../../dev/fakes/permission'
import { createStoreServices, loadStore } from '../../tests/createTestStore'
import {
  buildAppState,
  buildPlace,
  buildReminder,
  CRESCENT_DATE,
  LONDON,
  MAKKAH,
  seedRecords,
  TROMSO,
} from '../../tests/records'
import { addDays, DAY_MS, MINUTE_MS } from '../../utils/dates'

const FIRE_AT = Date.parse('2027-02-07T17:44:00+03:00')
const MONTHLY_APP_STATE = buildAppState({ remindEveryCrescent: true })
const OPTIONS = {
  channelName: 'Reminders',
  formatContent: ({ place, note }) => ({ title: place.name, body: note }),
}

async function createScenario(records) {
  const services = createStoreServices()
  const { device } = services
  const notifications = createFakeNotifications(device)
  setPermissionStatus(device, 'notifications', 'granted')
  await seedRecords(services, { appState: buildAppState(), places: [MAKKAH], ...records })
  const { getState } = await loadStore({ ...services, notifications })
  const listPending = () => device.getState().scheduledNotifications

  return {
    device,
    notifications,
    getState,
    /** Resolves to the pending notifications. */
    reconcile: () => getState().reconcileNotifications(OPTIONS).then(listPending),
    /** Moves the clock to `nowMs` while the notifications stay pending, as inexact alarms do. */
    delayDeliveryUntil(nowMs) {
      const scheduledNotifications = listPending()
      device.setState({ nowMs })
      device.setState({ scheduledNotifications })
    },
  }
}

describe('stored reminders', () => {
  test('a pending reminder has one notification however often it is reconciled', async () => {
    const { reconcile } = await createScenario({ reminders: [buildReminder({ note: 'Tripod' })] })
    await reconcile()

    expect(await reconcile()).toMatchObject([{ id: 'reminder-1', fireAt: FIRE_AT, body: 'Tripod' }])
  })

  test('nothing is scheduled without permission', async () => {
    const { device, reconcile } = await createScenario({ reminders: [buildReminder()] })
    setPermissionStatus(device, 'notifications', 'denied')

    expect(await reconcile()).toEqual([])
  })

  test('a reminder whose place is unreadable is not scheduled', async () => {
    const { reconcile } = await createScenario({ reminders: [buildReminder({ placeId: 'lost' })] })

    expect(await reconcile()).toEqual([])
  })

  test('a fired reminder is not scheduled again', async () => {
    const { device, getState, reconcile } = await createScenario({ reminders: [buildReminder()] })
    await reconcile()
    device.setState({ nowMs: FIRE_AT })

    expect(await reconcile()).toEqual([])
    expect(getState().scheduleError).toBeNull()
  })

  test('only the soonest 64 are scheduled', async () => {
    const reminders = Array.from({ length: 70 }, (_, index) =>
      buildReminder({ id: `reminder-${index}`, date: addDays(CRESCENT_DATE, 69 - index) })
    )
    const { device, reconcile } = await createScenario({ reminders })
    device.setState({ platform: 'android' })

    const pending = await reconcile()

    expect(pending).toHaveLength(64)
    expect(pending.at(-1).data.date).toBe(addDays(CRESCENT_DATE, 63))
  })

  test('a zone across the date line moves the reminder by a day', async () => {
    // Sunset at Apia on 8 February 2027 is at 05:59:54 UTC (DE421).
    const fireAt = Date.parse('2027-02-08T05:30:00Z')
    const apia = buildPlace({ id: 'apia', lat: -13.83, lon: -171.76, timeZone: 'Pacific/Apia' })
    const { getState, reconcile } = await createScenario({
      places: [MAKKAH, apia],
      reminders: [buildReminder({ placeId: apia.id, date: '2027-02-08', fireAt })],
    })

    await getState().updatePlace(apia.id, { timeZone: 'Pacific/Pago_Pago' })

    expect(await reconcile()).toMatchObject([{ fireAt: fireAt + DAY_MS }])
  })
})

describe('monthly reminders', () => {
  test('12 are scheduled, from 30 minutes before the sunset of the next first crescent', async () => {
    const { reconcile } = await createScenario({ appState: MONTHLY_APP_STATE })

    const pending = await reconcile()

    expect(pending).toHaveLength(12)
    expect(pending[0].fireAt).toBe(FIRE_AT)
  })

  test('a lunation without a first crescent does not count towards the 12', async () => {
    const { reconcile } = await createScenario({
      appState: { ...MONTHLY_APP_STATE, activePlaceId: TROMSO.id },
      places: [TROMSO],
    })

    expect(await reconcile()).toHaveLength(12)
  })

  test('a delivered one is replaced by a later one', async () => {
    const { device, reconcile } = await createScenario({ appState: MONTHLY_APP_STATE })
    await reconcile()
    device.setState({ nowMs: FIRE_AT })

    const pending = await reconcile()

    expect(pending).toHaveLength(12)
    expect(pending[0].data.date).toBe('2027-03-09')
  })

  test.each([
    ['the same place', MAKKAH, 1],
    ['a place 100 m away', buildPlace({ id: 'nearby', lat: MAKKAH.lat + 0.001 }), 1],
    ['another city', LONDON, 2],
  ])('with a stored reminder at %s', async (_, place, expectedCount) => {
    const { reconcile } = await createScenario({
      appState: MONTHLY_APP_STATE,
      places: [MAKKAH, place],
      reminders: [buildReminder({ placeId: place.id })],
    })

    const pending = await reconcile()

    expect(pending.filter(({ data }) => data.date === CRESCENT_DATE)).toHaveLength(expectedCount)
  })

  test('they follow the active place', async () => {
    const { getState, reconcile } = await createScenario({
      appState: MONTHLY_APP_STATE,
      places: [MAKKAH, LONDON],
    })
    await reconcile()

    await getState().activatePlace(LONDON)

    expect((await reconcile()).map(({ title }) => title)).toEqual(Array(12).fill('London'))
  })
})

describe('a notification that an inexact alarm delays', () => {
  test.each([
    ['stored', { reminders: [buildReminder()] }],
    ['monthly', { appState: MONTHLY_APP_STATE }],
  ])('stays pending for a %s reminder', async (_, records) => {
    const { reconcile, delayDeliveryUntil } = await createScenario(records)
    await reconcile()
    delayDeliveryUntil(FIRE_AT + 20 * MINUTE_MS)

    expect((await reconcile())[0]).toMatchObject({ fireAt: FIRE_AT })
  })

  test('is cancelled when its reminder is deleted', async () => {
    const { getState, reconcile, delayDeliveryUntil } = await createScenario({
      reminders: [buildReminder()],
    })
    await reconcile()
    delayDeliveryUntil(FIRE_AT + 20 * MINUTE_MS)

    await getState().deleteReminder('reminder-1')

    expect(await reconcile()).toEqual([])
  })
})

test('a deletion during a slow schedule call leaves no notification', async () => {
  const { device, notifications, getState, reconcile } = await createScenario({
    reminders: [buildReminder()],
  })
  const { schedule } = notifications
  let secondRun
  notifications.schedule = async (request) => {
    await getState().deleteReminder(request.id)
    secondRun = reconcile()
    await new Promise((resolve) => setTimeout(resolve))
    return schedule(request)
  }

  await reconcile()
  await secondRun

  expect(device.getState().scheduledNotifications).toEqual([])
})

describe('a failed schedule call', () => {
  async function createFailingScenario() {
    const scenario = await createScenario({ appState: MONTHLY_APP_STATE })
    jest.spyOn(scenario.notifications, 'schedule').mockRejectedValueOnce(new Error('Rejected'))
    return scenario
  }

  test('does not stop the others', async () => {
    const { reconcile } = await createFailingScenario()

    expect(await reconcile()).toHaveLength(11)
  })

  test('sets scheduleError until a run succeeds', async () => {
    const { getState, reconcile } = await createFailingScenario()

    await reconcile()
    expect(getState().scheduleError).toBeInstanceOf(Error)
    await reconcile()
    expect(getState().scheduleError).toBeNull()
  })
})

test('planNotifiedEvening restores a discarded place as an unsaved one', async () => {
  const { getState, reconcile } = await createScenario({
    appState: { ...MONTHLY_APP_STATE, planDate: '2027-01-20' },
    places: [{ ...MAKKAH, isSaved: false }, LONDON],
  })
  const [{ data }] = await reconcile()
  await getState().activatePlace(LONDON)

  await getState().planNotifiedEvening(data)

  const { appState, places } = getState()
  expect(appState.planDate).toBe(CRESCENT_DATE)
  expect(places[appState.activePlaceId]).toMatchObject({ lat: MAKKAH.lat, isSaved: false })
})
