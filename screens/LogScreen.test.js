import { screen } from '@testing-library/react-native'
import { renderLogTab } from '../tests/logEditor'
import { buildCapture, buildLog, JAKARTA, LONDON, MAKKAH } from '../tests/records'
import { DAY_MS } from '../utils/dates'

function listCardLabels() {
  return screen
    .getAllByRole('button', { name: /^(Seen|Not seen|Clouded out)/ })
    .map((card) => card.props.accessibilityLabel)
}

test('an empty log says so and offers a new one', async () => {
  await renderLogTab()

  expect(screen.getByText('No observations yet')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'New log' })).toBeOnTheScreen()
})

test('logs are listed newest first, each in the zone of its place', async () => {
  const londonLog = buildLog({
    id: 'log-2',
    placeId: LONDON.id,
    observedAt: Date.parse('2026-06-16T22:05:00+01:00'),
    result: 'clouded',
    category: 'A',
  })

  await renderLogTab({ places: [MAKKAH, LONDON], logs: [londonLog, buildLog()] })

  expect(listCardLabels()).toEqual([
    'Seen by eye, Sunday 7 February 2027, 18:35, Makkah, Category B',
    'Clouded out, Tuesday 16 June 2026, 22:05, London, Category A',
  ])
})

test('a year has one heading, and begins in the zone of the place', async () => {
  const observedAt = Date.parse('2027-01-01T00:30:00+07:00')
  const logs = [buildLog(), buildLog({ id: 'log-2', placeId: JAKARTA.id, observedAt })]

  await renderLogTab({ places: [MAKKAH, JAKARTA], logs })

  expect(screen.getAllByRole('heading', { name: /^20\d\d$/ })).toHaveLength(1)
})

test('the header shows the evenings, the sightings and the youngest crescent', async () => {
  const observedAt = Date.parse('2027-01-08T18:10:00+03:00')

  await renderLogTab({
    logs: [buildLog(), buildLog({ id: 'log-2', observedAt, result: 'clouded' })],
  })

  expect(screen.root).toHaveTextContent(/Evenings2Seen1Youngest23\.6 h/)
})

test('a log with a capture shows it as its thumbnail', async () => {
  await renderLogTab({
    logs: [buildLog({ captureIds: ['capture-1'] })],
    captures: [buildCapture()],
  })

  expect(screen.getByLabelText(/^Sky capture/)).toBeOnTheScreen()
})

test('a long log renders only its first cards', async () => {
  const logs = Array.from({ length: 500 }, (_, index) =>
    buildLog({ id: `log-${index}`, observedAt: buildLog().observedAt - index * DAY_MS })
  )

  await renderLogTab({ logs })

  expect(listCardLabels().length).toBeLessThan(50)
})

describe('with an unreadable place', () => {
  const records = {
    places: [MAKKAH, { ...LONDON, lat: 'north' }],
    logs: [buildLog({ placeId: LONDON.id })],
  }

  test('its log is still listed', async () => {
    await renderLogTab(records)

    expect(listCardLabels()).toEqual([expect.stringContaining('Unknown place')])
  })

  test('a notice says that it was kept', async () => {
    await renderLogTab(records)

    expect(screen.getByRole('alert')).toHaveTextContent(/^1 saved item could not be read/)
  })
})
