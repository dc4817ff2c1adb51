import { test } from '../../e2e/appFixture'
import { buildPlace, CAPE_TOWN, LONDON, MAKKAH, REYKJAVIK, TROMSO } from '../../tests/records'

const LONG_NAMED_PLACE = buildPlace({ name: 'King Abdulaziz University Observatory 12' })

const EVENINGS = {
  'first-crescent': [MAKKAH, '2027-02-07'],
  'cape-town': [CAPE_TOWN, '2027-02-08'],
  london: [LONDON, '2027-02-08'],
  'venus-nearby': [MAKKAH, '2026-01-19'],
  'very-low': [MAKKAH, '2027-03-08'],
  gibbous: [MAKKAH, '2027-01-18'],
  'before-conjunction': [MAKKAH, '2027-02-05'],
  'old-moon': [TROMSO, '2027-08-29'],
  'moonset-before-sunset': [LONDON, '2027-02-06'],
  'moonrise-after-sunset': [MAKKAH, '2027-01-29'],
  waning: [REYKJAVIK, '2027-07-26'],
  circumpolar: [REYKJAVIK, '2027-01-18'],
  'never-rises': [REYKJAVIK, '2027-01-31'],
  'polar-day': [TROMSO, '2027-06-21'],
  'polar-night': [TROMSO, '2027-01-10'],
  'last-date': [MAKKAH, '2100-12-31'],
}

for (const [name, [place, planDate]] of Object.entries(EVENINGS)) {
  test(`plan: ${name}`, async ({ app }) => {
    await app.open({ places: [place], appState: { planDate } })
    await app.saveScreenshot(`plan-${name}`)
  })
}

test('plan: longest text', async ({ app }) => {
  await app.open({
    places: [LONG_NAMED_PLACE],
    appState: { planDate: '2026-11-21', use24h: false, angleUnit: 'minutes' },
  })
  await app.saveScrollingScreenshots('plan-longest-text')
})

test('plan: date picker', async ({ app }) => {
  await app.open()
  await app.press(new RegExp(app.t('plan.chooseDate')))
  await app.saveScreenshot('plan-date-picker')
})

test('plan: shared image', async ({ app, page }) => {
  await app.open()
  const download = page.waitForEvent('download')
  await app.press(app.t('plan.share'))
  await (await download).saveAs(`${app.outputDirectory}/plan-shared-image.jpg`)
})
