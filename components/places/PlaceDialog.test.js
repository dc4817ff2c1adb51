import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { Modal } from 'react-native'
import { openLocationPicker, tapOutlineMap } from '../../tests/locationPicker'
import { buildLog, buildReminder, LONDON, MAKKAH, readStoredRecords } from '../../tests/records'
import { advanceTime, enterText, pressControl } from '../../tests/renderApp'

const CAIRO_PIN = { lat: 30.05, lon: 31.25 }

function readPlaces(services) {
  return readStoredRecords(services, 'places')
}

describe('saving and editing', () => {
  test('a saved pin is listed and stored once, also after Use', async () => {
    const services = await openLocationPicker()
    await tapOutlineMap(CAIRO_PIN)

    await pressControl('Save place')
    await enterText('Name', ' Roof ')
    await pressControl('Save')
    expect(screen.getByRole('button', { name: 'Edit Roof' })).toBeOnTheScreen()
    await pressControl('Use')

    expect(await readPlaces(services)).toEqual([
      MAKKAH,
      expect.objectContaining({ name: 'Roof', isSaved: true, ...CAIRO_PIN }),
    ])
  })

  test('a name over the limit is refused and kept', async () => {
    await openLocationPicker()
    await pressControl('Edit place')

    await enterText('Name', 'a'.repeat(41))
    await pressControl('Save')

    expect(screen.getByText('A name can have up to 40 characters.')).toBeOnTheScreen()
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('a'.repeat(41))
  })

  test('an edit changes the name, zone and elevation of the same place', async () => {
    const services = await openLocationPicker({ appState: { elevationUnit: 'ft' } })
    await pressControl('Edit Makkah')

    await enterText('Name', 'Clock tower')
    await enterText('Elevation in feet', '2,500')
    fireEvent.press(
      within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name: /^Time zone/ })
    )
    await enterText('Search for a time zone', 'dubai')
    await pressControl(/^Asia\/Dubai/, 'radio')
    await pressControl('Save')

    expect(await readPlaces(services)).toMatchObject([
      { id: MAKKAH.id, name: 'Clock tower', timeZone: 'Asia/Dubai', elevationM: 762 },
    ])
  })

  test('Use keeps the zone and elevation that were set for an unsaved pin', async () => {
    const services = await openLocationPicker()
    await tapOutlineMap(CAIRO_PIN)

    await pressControl(/^Time zone/)
    await pressControl('UTC', 'radio')
    await pressControl(/^Elevation/)
    await enterText('Elevation in metres', '200')
    await pressControl('Done')
    await pressControl('Use')

    expect((await readPlaces(services))[1]).toMatchObject({
      timeZone: 'UTC',
      elevationM: 200,
      isSaved: false,
    })
  })

  test('the system Back asks before it discards an edit', async () => {
    await openLocationPicker()
    await pressControl('Edit place')
    await enterText('Name', 'Clock tower')

    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose())
    await pressControl('Keep editing')

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Clock tower')
  })
})

describe('deletion', () => {
  const londonLog = buildLog({ placeId: LONDON.id })

  async function startDeletingLondon(records) {
    const services = await openLocationPicker({ places: [MAKKAH, LONDON], ...records })
    await pressControl('Edit London')
    await pressControl('Delete place')
    return services
  }

  async function confirmDeletion() {
    await advanceTime(500)
    await pressControl('Delete')
  }

  test('cancels a pending reminder only after the confirmation that names it', async () => {
    const reminder = buildReminder({ placeId: LONDON.id, fireAt: Date.parse('2027-02-07T16:30Z') })
    const services = await startDeletingLondon({
      reminders: [reminder],
      device: { permissions: { notifications: 'granted' } },
    })
    expect(screen.getByText('1 pending reminder for it will be cancelled.')).toBeOnTheScreen()
    expect(await services.notifications.listScheduledIds()).toHaveLength(1)

    await confirmDeletion()

    expect(await services.notifications.listScheduledIds()).toEqual([])
    expect(await readPlaces(services)).toEqual([MAKKAH])
  })

  test('is refused while a log uses the place', async () => {
    await startDeletingLondon({ logs: [londonLog] })

    expect(screen.getByText(/^1 log uses this place/)).toBeOnTheScreen()
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull()
  })

  test('proceeds once the logs are reassigned', async () => {
    const services = await startDeletingLondon({ logs: [londonLog] })

    await pressControl('Reassign logs')
    await pressControl(/^Makkah/, 'radio')
    await pressControl('Reassign')
    await confirmDeletion()

    expect(await readStoredRecords(services, 'logs')).toMatchObject([{ placeId: MAKKAH.id }])
    expect(await readPlaces(services)).toEqual([MAKKAH])
  })

  test('proceeds once the logs are deleted, and keeps those of other places', async () => {
    const makkahLog = buildLog({ id: 'log-2' })
    const services = await startDeletingLondon({ logs: [londonLog, makkahLog] })

    await pressControl('Delete those logs')
    await confirmDeletion()
    await confirmDeletion()

    expect(await readStoredRecords(services, 'logs')).toEqual([makkahLog])
    expect(await readPlaces(services)).toEqual([MAKKAH])
  })

  test('a double tap does not delete the logs', async () => {
    const services = await startDeletingLondon({ logs: [londonLog] })

    await pressControl('Delete those logs')
    await pressControl('Delete')

    expect(await readStoredRecords(services, 'logs')).toEqual([londonLog])
  })

  test('only unsaves the active place', async () => {
    const services = await startDeletingLondon({ places: [LONDON] })

    await confirmDeletion()

    expect(await readPlaces(services)).toMatchObject([{ id: LONDON.id, isSaved: false }])
    expect(screen.getByRole('button', { name: 'Save place' })).toBeEnabled()
  })
})
