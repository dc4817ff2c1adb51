import { screen } from '@testing-library/react-native'
import { openLocationPicker, tapOutlineMap } from '../tests/locationPicker'
import { buildLog, LONDON, MAKKAH, readStoredRecords } from '../tests/records'
import {
  advanceTime,
  enterText,
  pressControl,
  renderNewApp,
  setDeviceState,
} from '../tests/renderApp'

const SEARCH_LABEL = 'Search for a city or coordinates'
const OFFLINE_NOTICE = 'Map unavailable offline'

async function readPlace(services, name) {
  return (await readStoredRecords(services, 'places')).find((place) => place.name === name)
}

test('Use is disabled until the first place is chosen', async () => {
  await renderNewApp()

  await pressControl('Pick on map')

  expect(screen.getByRole('button', { name: 'Use' })).toBeDisabled()
})

describe('map', () => {
  test.each([
    ['an API key', { hasMapApiKey: false }],
    ['a network', { hasMapApiKey: true, isOnline: false }],
  ])('says that it is unavailable without %s', async (_name, device) => {
    await openLocationPicker({ device })

    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen()
  })

  test('says that it is unavailable from the tile timeout until the tiles arrive', async () => {
    const services = await openLocationPicker({
      device: { hasMapApiKey: true, areMapTilesFailing: true },
    })
    expect(screen.queryByText(OFFLINE_NOTICE)).toBeNull()

    await advanceTime(8000)
    expect(screen.getByText(OFFLINE_NOTICE)).toBeOnTheScreen()

    await setDeviceState(services, { areMapTilesFailing: false })
    expect(screen.queryByText(OFFLINE_NOTICE)).toBeNull()
  })

  test('moving the pin leaves the place of an earlier log where it was', async () => {
    const services = await openLocationPicker({ logs: [buildLog()] })

    await tapOutlineMap({ lat: 69.65, lon: 18.96 })
    await pressControl('Use')

    expect(await readPlace(services, 'Makkah')).toEqual(MAKKAH)
    expect(await readPlace(services, '69.65°\u00a0N, 18.96°\u00a0E')).toMatchObject({
      timeZone: 'Europe/Oslo',
      isSaved: false,
    })
  })
})

describe('search', () => {
  test('a city becomes the place of Plan, with its own zone and elevation', async () => {
    const services = await openLocationPicker()

    await enterText(SEARCH_LABEL, 'jogja')
    await pressControl('Yogyakarta, Indonesia')
    await pressControl('Use')

    expect(screen.getByRole('button', { name: 'Change location' })).toBeOnTheScreen()
    expect(await readPlace(services, 'Yogyakarta')).toMatchObject({
      timeZone: 'Asia/Jakarta',
      elevationM: 110,
    })
  })

  test('finds a saved place without its diacritics', async () => {
    await openLocationPicker({ places: [MAKKAH, { ...LONDON, name: 'Toit de la mosquée' }] })

    await enterText(SEARCH_LABEL, 'MOSQUEE')

    expect(screen.getByRole('button', { name: /^Toit de la mosquée/ })).toBeOnTheScreen()
  })

  test('pasted coordinates place the pin', async () => {
    await openLocationPicker()

    await enterText(SEARCH_LABEL, '33°55′S 18°25′E')
    await pressControl(/Place the pin here/)

    expect(screen.getByText('Cape Town')).toBeOnTheScreen()
  })

  test('refused coordinates get their cause', async () => {
    await openLocationPicker()

    await enterText(SEARCH_LABEL, '106.8, -6.2')

    expect(screen.getByText('A latitude cannot be more than 90°.')).toBeOnTheScreen()
  })
})

test('coordinates can be entered without a minus key', async () => {
  await openLocationPicker()

  await pressControl('Coordinates')
  await enterText('Latitude', '٣٣٫٤٥')
  await pressControl('south', 'radio')
  await enterText('Longitude', '70,66')
  await pressControl('west', 'radio')
  await pressControl('Place pin')

  expect(screen.getByText('33.4500° S, 70.6600° W')).toBeOnTheScreen()
})

describe('current location', () => {
  const position = { lat: 51.5, lon: -0.12 }

  test('takes the zone of the device', async () => {
    const services = await openLocationPicker({ device: { position, timeZone: 'Europe/Dublin' } })

    await pressControl('Current location')
    await pressControl('Use')

    expect(await readPlace(services, 'London')).toMatchObject({
      ...position,
      timeZone: 'Europe/Dublin',
      isCurrent: true,
    })
  })

  test.each([
    ['denied', { permissions: { location: 'denied' } }],
    ['turned off', { isLocationAvailable: false }],
  ])('is disabled when location is %s', async (_name, device) => {
    await openLocationPicker({ device })

    expect(screen.getByRole('button', { name: 'Current location' })).toBeDisabled()
  })

  test('times out after 10 s and ignores the late position', async () => {
    const services = await openLocationPicker({ device: { position, isLocationHanging: true } })

    await pressControl('Current location')
    await advanceTime(10_000)
    await setDeviceState(services, { isLocationHanging: false })

    expect(screen.getByText(/not found in time/)).toBeOnTheScreen()
    expect(screen.queryByText('London')).toBeNull()
  })

  test('does not replace a pin that was placed while it was pending', async () => {
    const services = await openLocationPicker({ device: { position, isLocationHanging: true } })

    await pressControl('Current location')
    await tapOutlineMap({ lat: 30.05, lon: 31.25 })
    await setDeviceState(services, { isLocationHanging: false })

    expect(screen.getByText('Cairo')).toBeOnTheScreen()
  })
})
