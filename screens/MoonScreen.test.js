// Expected times and figures are from astronomy-engine 2.1.19.
import { screen } from '@testing-library/react-native'
import { BERLIN, CAPE_TOWN, TROMSO } from '../tests/records'
import { openTab, pressControl, renderApp, setDeviceState, advanceTime } from '../tests/renderApp'

async function openMoon(options) {
  const services = await renderApp(options)
  await openTab('Moon')
  return services
}

test('shows the Moon at sunset of the plan date', async () => {
  await openMoon({ appState: { planDate: '2027-02-11' } })

  expect(screen.getByText('Thu 11 Feb · 4 Ramadan · at sunset')).toBeOnTheScreen()
  expect(screen.getByText('23%')).toBeOnTheScreen()
  expect(screen.getByText(/^Waxing crescent · 5.0.days old$/)).toBeOnTheScreen()
  expect(screen.getByText(/^387,4\d\d.km$/)).toBeOnTheScreen()
})

test.each([
  ['moonrise', '09:29'],
  ['transit', '15:55'],
  ['moonset', '22:27'],
  ['next full moon', '21 Feb, 02:24'],
  ['next new moon', '8 Mar, 12:30'],
])('shows the %s in the zone of the place', async (_, expectedText) => {
  await openMoon({ appState: { planDate: '2027-02-11' }, device: { timeZone: 'America/New_York' } })

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

test('follows the clock through the conjunction when the plan date is today', async () => {
  const services = await openMoon({
    appState: { planDate: '2027-02-06' },
    device: { nowMs: Date.parse('2027-02-06T14:56Z') },
  })
  expect(screen.getByText(/· now$/)).toBeOnTheScreen()
  expect(screen.getByText(/^Waning crescent/)).toBeOnTheScreen()

  await setDeviceState(services, { nowMs: Date.parse('2027-02-06T16:56Z') })
  await advanceTime(1000)

  expect(screen.getByText(/^Waxing crescent · 1.0.h old$/)).toBeOnTheScreen()
})

test('says that a date has no moonset', async () => {
  await openMoon({ places: [BERLIN], appState: { planDate: '2027-02-12' } })

  expect(screen.getByText('None this day')).toBeOnTheScreen()
  expect(screen.queryByText('00:31')).toBeNull()
})

test('names the instant and the Moon’s absence on a polar day', async () => {
  await openMoon({ places: [TROMSO], appState: { planDate: '2027-06-19' } })

  expect(screen.getByText(/at 18:4\d, as there is no sunset$/)).toBeOnTheScreen()
  expect(screen.getByText('The Moon stays below the horizon all day.')).toBeOnTheScreen()
})

test('describes the image with its tilt', async () => {
  await openMoon({ places: [CAPE_TOWN], appState: { planDate: '2027-02-08' } })

  expect(
    screen.getByRole('img', { name: /from Cape Town: Waxing crescent.* 8 o’clock/ })
  ).toBeOnTheScreen()
})

test('applies the day adjustment', async () => {
  await openMoon({ appState: { planDate: '2027-02-11', hijriAdjust: 1 } })

  expect(screen.getByText(/· 5 Ramadan · at sunset/)).toBeOnTheScreen()
})

test('Next day moves the plan date', async () => {
  await openMoon()

  await pressControl('Next day')
  await openTab('Plan')

  expect(screen.getByRole('button', { name: /Choose a date.* 8 Feb/ })).toBeOnTheScreen()
})

test.each([
  ['1900-01-01', 'Previous day'],
  ['2100-12-31', 'Next day'],
])('on %s, %s is disabled', async (planDate, name) => {
  await openMoon({ appState: { planDate } })

  expect(screen.getByRole('button', { name })).toBeDisabled()
})
