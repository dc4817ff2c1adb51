import { expect, test } from '../../e2e/appFixture'
import { APIA, LONDON, MAKKAH, TROMSO } from '../../tests/records'

const SCENES = [
  ['crescent', MAKKAH, '2027-02-07'],
  ['conjunction-day', MAKKAH, '2027-03-08'],
  ['mid-month', MAKKAH, '2027-08-20'],
  ['late-crescent', LONDON, '2026-10-13'],
  ['polar', TROMSO, '2027-06-05'],
  ['date-line', APIA, '2027-02-07'],
  ['1900', MAKKAH, '1900-01-02'],
  ['2100', MAKKAH, '2100-12-31'],
]

async function openMap(app, page, place, planDate) {
  await app.open({ places: [place], appState: { planDate } })
  await app.press(app.t('plan.visibilityMap'))
  await expect(page.getByRole('button', { name: app.t('map.share') })).toBeEnabled()
}

for (const [name, place, planDate] of SCENES) {
  test(`map: ${name}`, async ({ app, page }) => {
    await openMap(app, page, place, planDate)
    await app.saveScrollingScreenshots(`map-${name}`)
  })
}

test('map: zoomed and tapped', async ({ app, page }) => {
  await openMap(app, page, MAKKAH, '2027-02-07')
  await app.press(app.t('places.map.zoomIn'))
  await app.press(app.t('places.map.zoomIn'))
  await page.getByTestId('band-map').click({ position: { x: 290, y: 90 } })
  await app.saveScreenshot('map-zoomed')
})

test('map: shared image', async ({ app, page }) => {
  await openMap(app, page, MAKKAH, '2027-02-07')
  await app.press(app.t('map.share'))
  await page.evaluate(() => {
    const [{ bytes }] = window.moonrimServices.device.getState().sharedItems
    const imageUrl = URL.createObjectURL(new Blob([bytes]))
    document.body.innerHTML = `<img src="${imageUrl}" style="width: 100%" />`
  })
  await app.saveScreenshot('map-shared-image')
})
