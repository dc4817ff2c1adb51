// Expected times and categories come from astronomy-engine 2.1.19.
import { Skia } from '@shopify/react-native-skia'
import { fireEvent, screen } from '@testing-library/react-native'
import { APIA, LONDON, MAKKAH, TROMSO } from '../tests/records'
import { advanceTime, pressControl, renderApp } from '../tests/renderApp'
import { tapWorldMap } from '../tests/worldMap'

async function openMap({ place = MAKKAH, planDate = '2027-02-07', device } = {}) {
  const services = await renderApp({ places: [place], appState: { planDate }, device })
  await pressControl('Where it can be seen')
  return services
}

/** Under fake timers a grid takes one slice: `openMap` runs the preview's, and this the next. */
function computeFinalBands() {
  return advanceTime(1)
}

const tapMap = (position) => tapWorldMap(/categories/, position)

const getPointCard = () => screen.getByTestId('map-point')
const getSelectedEvening = () => screen.getByRole('radio', { checked: true })

test('shows the result at the active place before any band is computed', async () => {
  await renderApp()

  fireEvent.press(screen.getByRole('button', { name: 'Where it can be seen' }))

  expect(screen.getByLabelText('Working out the map')).toBeOnTheScreen()
  expect(getPointCard()).toHaveTextContent(/Makkah.*Seen in perfect conditionsBest time 18:34/)
  await advanceTime()
})

test('tells a screen reader which categories the map has', async () => {
  await openMap()

  expect(
    screen.getByRole('img', { name: /Sunday 7 February.*categories A, B, C, D, E, F/ })
  ).toBeOnTheScreen()
})

test('shows the next conjunction on a mid-month date', async () => {
  await openMap({ planDate: '2027-01-22' })

  expect(screen.getByText('New moon 6 Feb 2027, 18:56')).toBeOnTheScreen()
  expect(getSelectedEvening()).toHaveAccessibleName('Sunday 7 February')
})

test('shows the result of another evening', async () => {
  await openMap()

  await pressControl('Saturday 6 February', 'radio')

  expect(getPointCard()).toHaveTextContent(/Moon not in the evening sky/)
})

test('plans the chosen evening', async () => {
  await openMap()
  await pressControl('Monday 8 February', 'radio')

  await pressControl('Plan Mon 8 Feb')

  expect(screen.queryByTestId('map-point')).toBeNull()
  expect(screen.getByText('Easily seen by eye')).toBeOnTheScreen()
})

test('gives the result of a tapped point in its own zone', async () => {
  await openMap({ planDate: '2026-02-18' })

  await tapMap({ lat: 33.57, lon: -7.59 })

  expect(getPointCard()).toHaveTextContent(/CasablancaUTCEasily seen by eyeBest time 18:50/)
})

test('returns from a tapped point to the active place', async () => {
  await openMap()
  await tapMap(LONDON)

  await pressControl('Back to Makkah')

  expect(getPointCard()).toHaveTextContent(/Makkah/)
})

test('gives the result of a place beyond the bands', async () => {
  await openMap({ place: TROMSO, planDate: '2027-06-05' })

  expect(getPointCard()).toHaveTextContent(/The Sun does not set.*bands, which end at 60°/)
})

test('names the civil date of a place across the date line', async () => {
  await openMap({ place: APIA, planDate: '2027-02-08' })

  expect(getPointCard()).toHaveTextContent(/Best time 19:24.*the evening of Mon 8 Feb/)
})

test.each([
  ['1900-01-01', 3],
  ['2100-12-31', 2],
])('offers only supported evenings on %s', async (planDate, eveningCount) => {
  await openMap({ planDate })

  expect(screen.getAllByRole('radio')).toHaveLength(eveningCount)
})

test('does not share the preview of the bands', async () => {
  await openMap()

  expect(screen.getByRole('button', { name: 'Share the map' })).toBeDisabled()
})

test('shares the map as an image while offline', async () => {
  const { device } = await openMap({ device: { isOnline: false } })
  await computeFinalBands()

  await pressControl('Share the map')

  const [{ uri, mimeType, bytes }] = device.getState().sharedItems
  expect(uri).toMatch(/moonrim-map-2027-02-07\.jpg$/)
  expect(mimeType).toBe('image/jpeg')
  expect(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)).width()).toBe(1800)
})

test('reports a map that could not be shared', async () => {
  await openMap({ device: { isFileWriteFailing: true } })
  await computeFinalBands()

  await pressControl('Share the map')

  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen()
})
