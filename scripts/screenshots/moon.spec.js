import { test } from '../../e2e/appFixture'
import { BERLIN, CAPE_TOWN, LONDON, TROMSO } from '../../tests/records'
import { addDays } from '../../utils/dates'

// One date in each phase of the lunation of February 2027.
const PHASE_DATES = [
  '2027-02-06',
  '2027-02-09',
  '2027-02-14',
  '2027-02-17',
  '2027-02-20',
  '2027-02-24',
  '2027-02-27',
  '2027-03-04',
]

const SCENES = {
  sunset: { appState: { planDate: '2027-02-11' } },
  now: {},
  'no-moonset': { places: [BERLIN], appState: { planDate: '2027-02-12', use24h: false } },
  'polar-day': { places: [TROMSO], appState: { planDate: '2027-06-19' } },
  'always-up': { places: [TROMSO], appState: { planDate: '2027-02-15' } },
  'first-date': { appState: { planDate: '1900-01-01', angleUnit: 'minutes' } },
}

for (const [name, options] of Object.entries(SCENES)) {
  test(`Moon: ${name}`, async ({ app }) => {
    await app.open(options)
    await app.press(app.t('common.tabs.Moon'), 'tab')
    await app.saveScrollingScreenshots(`moon-${name}`)
  })
}

for (const place of [LONDON, CAPE_TOWN]) {
  test(`Moon: eight phases from ${place.name}`, async ({ app }) => {
    await app.open({ places: [place], appState: { planDate: PHASE_DATES[0] } })
    await app.press(app.t('common.tabs.Moon'), 'tab')
    for (let date = PHASE_DATES[0]; date <= PHASE_DATES.at(-1); date = addDays(date, 1)) {
      if (PHASE_DATES.includes(date)) await app.saveScreenshot(`moon-phase-${place.id}-${date}`)
      await app.press(app.t('moon.nextDay'))
    }
  })
}
