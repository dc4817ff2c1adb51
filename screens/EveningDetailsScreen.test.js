// Expected figures are published values, or come from astronomy-engine 2.1.19.
import { screen } from '@testing-library/react-native'
import { buildPlace, LONDON, MAKKAH, REYKJAVIK, TROMSO } from '../tests/records'
import { pressControl, renderApp } from '../tests/renderApp'

const MERAUKE = buildPlace({ name: 'Merauke', lat: -8.5, lon: 140.4, timeZone: 'Asia/Jayapura' })

async function openDetails(place, planDate, settings) {
  await renderApp({ places: [place], appState: { planDate, ...settings } })
  await pressControl('Evening details')
}

describe('at Makkah on 2027-02-07', () => {
  beforeEach(() => openDetails(MAKKAH, '2027-02-07'))

  test('shows q on the scale from F to A', () => {
    expect(screen.getByRole('img', { name: /q is \+0\.07\d, in category B/ })).toBeOnTheScreen()
  })

  test('gives ARCV in both frames of reference, with an explanation', () => {
    expect(screen.getByTestId('figure-arcv')).toHaveTextContent(
      /10\.9\d°geocentric10\.0\d°topocentricHow much higher the Moon is than the Sun/
    )
  })

  test('lists where to look at best time, relative to the sunset point', () => {
    expect(
      screen.getByLabelText(/^18:34, Best time, Altitude 4\.8°, Direction 2\.1° right/)
    ).toBeOnTheScreen()
  })

  test('gives the Moon’s altitude and azimuth at sunset and at best time', () => {
    const rows = screen.getAllByLabelText(/^Moon, Altitude/)

    expect(rows).toHaveLength(2)
    expect(rows[0]).toHaveTextContent(/9\.1\d°25[34]\.\d\d°/)
    expect(rows[1]).toHaveTextContent(/4\.8\d°25[56]\.\d\d°/)
  })

  test('does not mention Venus, which is a morning star', () => {
    expect(screen.queryByText(/Venus/)).toBeNull()
  })
})

describe('at Merauke on 2024-04-09, with altitude 4.88° and elongation 8.39°', () => {
  beforeEach(() => openDetails(MERAUKE, '2024-04-09'))

  test('MABIMS is met', () => {
    expect(screen.getByTestId('criterion-mabims')).toHaveTextContent(/MetAltitude 1\.9° over/)
  })

  test('Istanbul is not met here, by the missing altitude', () => {
    expect(screen.getByTestId('criterion-istanbul')).toHaveTextContent(
      /Not met hereAltitude 0\.1° short.*Elongation 0\.4° over/
    )
  })

  test('Umm al-Qura is judged at Makkah', () => {
    expect(screen.getByTestId('criterion-umm_al_qura')).toHaveTextContent(/Met at Makkah/)
  })

  test('the screen says that it does not announce the month', () => {
    expect(screen.getByText(/does not announce the start of a month/)).toBeOnTheScreen()
  })
})

test('warns of Venus 5.6° from the Moon at Makkah on 2026-01-19', async () => {
  await openDetails(MAKKAH, '2026-01-19')

  expect(screen.getByText(/Venus is 5\.6° from the Moon/)).toBeOnTheScreen()
})

test('follows the angle unit of Settings', async () => {
  await openDetails(MAKKAH, '2027-02-07', { angleUnit: 'minutes' })

  expect(screen.getByTestId('figure-arcv')).toHaveTextContent(/10°\s5\d′geocentric/)
})

test.each([
  ['polar_day', TROMSO, '2027-06-21', 'The Sun does not set', false],
  ['polar_night', TROMSO, '2027-01-10', 'The Sun does not rise', false],
  ['before_conjunction', MAKKAH, '2027-02-05', /The new moon is on Sat 6 Feb/, false],
  ['moonrise_after_sunset', MAKKAH, '2027-01-29', /It rises at 01:0\d next day/, false],
  ['moon_never_rises', REYKJAVIK, '2027-01-31', /It stays below the horizon/, false],
  ['moonset_before_sunset', LONDON, '2027-02-06', /It sets before the Sun/, false],
  ['moon_circumpolar', REYKJAVIK, '2027-01-18', 'The Moon does not set tonight', true],
  ['waning_moon', REYKJAVIK, '2027-07-26', /not a new crescent/, true],
  ['waxing_moon', MAKKAH, '2027-01-18', /The new crescent is past/, true],
])('%s gives the reason and positions, without q or criteria', async (...testCase) => {
  const [, place, date, reason, hasSteps] = testCase

  await openDetails(place, date)

  expect(screen.getByText(reason)).toBeOnTheScreen()
  expect(screen.getByRole('heading', { name: 'Sun and Moon' })).toBeOnTheScreen()
  expect(screen.queryAllByRole('heading', { name: 'Where to look' })).toHaveLength(Number(hasSteps))
  expect(screen.queryByTestId(/^figure-q$|^criterion-/)).toBeNull()
})

test.each(['1900-01-02', '2100-12-31'])('judges the crescent of %s', async (date) => {
  await openDetails(MAKKAH, date)

  expect(screen.getAllByTestId(/^criterion-/)).toHaveLength(4)
})
