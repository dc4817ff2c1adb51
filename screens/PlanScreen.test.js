import { Skia } from '@shopify/react-native-skia'
import { act, screen } from '@testing-library/react-native'
import { buildPlace, CAPE_TOWN, MAKKAH, REYKJAVIK, TROMSO } from '../tests/records'
import {
  advanceTime,
  pressButtonTwice,
  pressControl,
  renderApp,
  setDeviceState,
} from '../tests/renderApp'

function renderPlan(place, planDate, options) {
  return renderApp({ places: [place], appState: { planDate }, ...options })
}

function getCard() {
  return screen.getByTestId('visibility-card')
}

describe('the visibility card', () => {
  test("shows the times in the place's zone, whatever the zone of the device", async () => {
    await renderPlan(buildPlace({ lat: 21.4, lon: 39.8 }), '2027-02-07', {
      device: { timeZone: 'America/Los_Angeles' },
    })

    expect(getCard()).toHaveTextContent(/Sunset18:14Best time18:34Moonset18:59/)
  })

  test('shows lag, age and illumination', async () => {
    await renderPlan(MAKKAH, '2027-02-07')

    expect(getCard()).toHaveTextContent(/Lag45 minAge23.3 hIllumination0.9%/)
  })

  test('labels a moonset after midnight', async () => {
    await renderPlan(MAKKAH, '2027-01-18')

    expect(getCard()).toHaveTextContent(/Moonset03:4\dnext day/)
  })

  test.each([
    ['a polar day', TROMSO, '2027-06-21'],
    ['a circumpolar Moon', REYKJAVIK, '2027-01-18'],
    ['a best time after sunrise', REYKJAVIK, '2027-07-26'],
  ])('hides the best time for %s', async (_, place, date) => {
    await renderPlan(place, date)

    expect(screen.queryByText('Best time')).toBeNull()
  })

  test('names a first crescent', async () => {
    await renderPlan(CAPE_TOWN, '2027-02-08')

    expect(screen.getByText('Ramadan crescent · first evening')).toBeOnTheScreen()
  })
})

describe('notices', () => {
  test('a Moon below 2° at best time is called very low', async () => {
    await renderPlan(MAKKAH, '2027-03-08')

    expect(screen.getByText(/The Moon is very low/)).toBeOnTheScreen()
  })

  test('a Moon above 2° at best time is not called very low', async () => {
    await renderPlan(MAKKAH, '2026-01-19')

    expect(screen.queryByText(/The Moon is very low/)).toBeNull()
  })

  test('Venus near the Moon is pointed out', async () => {
    await renderPlan(MAKKAH, '2026-01-19')

    expect(screen.getByText(/Venus is 5.6° from the Moon/)).toBeOnTheScreen()
  })
})

describe('changing the date', () => {
  test('the next first crescent is one tap away', async () => {
    await renderPlan(MAKKAH, '2027-01-18')

    await pressControl(/^Next: Ramadan crescent/)

    expect(screen.getByText('Sun 7 Feb')).toBeOnTheScreen()
  })

  test('a first crescent offers no next one', async () => {
    await renderPlan(MAKKAH, '2027-02-07')

    expect(screen.queryByText(/^Next:/)).toBeNull()
  })

  test('the strip lists the next three evenings with their categories', async () => {
    await renderPlan(MAKKAH, '2027-02-05')

    const evenings = screen.getAllByRole('button', { name: /^\w+ \d+ February, / })

    expect(evenings.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Saturday 6 February, No category',
      'Sunday 7 February, Category B',
      'Monday 8 February, Category A',
    ])
  })

  test('an evening of the strip becomes the plan date', async () => {
    await renderPlan(MAKKAH, '2027-02-07')

    await pressControl(/^Tuesday 9 February/)

    expect(screen.getByText('Tue 9 Feb')).toBeOnTheScreen()
  })

  test("the picker's instant is read in the place's zone", async () => {
    const { dateTimePicker } = await renderPlan(MAKKAH, '2027-02-07')
    await pressControl(/^Choose a date/)

    act(() => dateTimePicker.simulateSelection(Date.parse('2027-03-08T22:00:00Z')))
    await pressControl('Done')

    expect(screen.getByText('Tue 9 Mar')).toBeOnTheScreen()
  })

  test("Today is the date in the place's zone", async () => {
    await renderPlan(MAKKAH, '2027-03-01', {
      device: { nowMs: Date.parse('2027-02-07T22:00:00Z') },
    })

    await pressControl('Today')

    expect(screen.getByText('Mon 8 Feb')).toBeOnTheScreen()
  })

  test.each([
    ['Previous day', '1900-01-01'],
    ['Next day', '2100-12-31'],
  ])('"%s" is disabled on %s', async (name, date) => {
    await renderPlan(MAKKAH, date)

    expect(screen.getByRole('button', { name })).toBeDisabled()
  })

  test('a past plan date becomes today when the app resumes on a later day', async () => {
    const services = await renderPlan(MAKKAH, '2027-02-07')
    await pressControl('Previous day')
    await setDeviceState(services, { isForeground: false })

    await setDeviceState(services, {
      isForeground: true,
      nowMs: Date.parse('2027-02-10T09:00:00Z'),
    })

    expect(screen.getByText('Wed 10 Feb')).toBeOnTheScreen()
  })
})

describe('sharing', () => {
  test('the plan is shared as an image 1,200 pixels wide', async () => {
    const { device } = await renderApp()

    await pressControl('Share the plan')

    const [{ bytes }] = device.getState().sharedItems
    expect(Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes)).width()).toBe(1200)
  })

  test('a double tap opens one share sheet', async () => {
    const { device } = await renderApp()

    await pressButtonTwice('Share the plan')

    expect(device.getState().sharedItems).toHaveLength(1)
  })

  test('a failed file write shows a toast', async () => {
    const services = await renderApp()
    await setDeviceState(services, { isFileWriteFailing: true })

    await pressControl('Share the plan')
    await advanceTime()

    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen()
  })
})

test('the picture of the horizon has a description', async () => {
  await renderApp()

  expect(
    screen.getByRole('img', {
      name: 'The sky at 18:34. The Moon is 0.9% lit. 5° up, 2° right of the sunset point.',
    })
  ).toBeOnTheScreen()
})
