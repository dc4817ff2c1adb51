import { test } from '../../e2e/appFixture'
import { CAPE_TOWN, JAKARTA, LONDON, MAKKAH, REYKJAVIK, TROMSO } from '../../tests/records'

const SCENES = [
  ['crescent', MAKKAH, '2027-02-07'],
  ['marginal', JAKARTA, '2027-10-30'],
  ['venus', MAKKAH, '2026-01-19'],
  ['southern', CAPE_TOWN, '2027-02-08'],
  ['short-lag', LONDON, '2026-10-12'],
  ['before-conjunction', MAKKAH, '2027-02-05'],
  ['moonset-before-sunset', LONDON, '2027-02-06'],
  ['waxing', MAKKAH, '2027-01-18'],
  ['moonrise-after-sunset', MAKKAH, '2027-01-29'],
  ['waning', REYKJAVIK, '2027-07-26'],
  ['circumpolar', REYKJAVIK, '2027-01-18'],
  ['never-rises', REYKJAVIK, '2027-01-31'],
  ['polar-day', TROMSO, '2027-06-21'],
  ['polar-night', TROMSO, '2027-01-10'],
  ['1900', MAKKAH, '1900-01-02'],
  ['2100', MAKKAH, '2100-12-31'],
]

/** Makes the window as tall as the screen's content, so that one picture holds all of it. */
async function fitWindowToContent(page, lastText) {
  const { y, height } = await page.getByText(lastText).boundingBox()
  const { width } = page.viewportSize()
  await page.setViewportSize({ width, height: Math.ceil(y + height) + 50 })
}

for (const [name, place, planDate] of SCENES) {
  test(`details: ${name}`, async ({ app, page }) => {
    await app.open({ places: [place], appState: { planDate } })
    await app.press(app.t('plan.details'))
    await fitWindowToContent(page, app.t('details.frames.explanation'))
    await app.saveScreenshot(`details-${name}`)
  })
}
