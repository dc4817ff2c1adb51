import { test } from '../../e2e/appFixture'
import { buildLog, buildPlace, buildReminder, CAPE_TOWN, LONDON, MAKKAH } from '../../tests/records'

const LONG_NAMED_PLACE = buildPlace({
  id: 'observatory',
  name: 'Observatorium Bosscha, atap gedung utara',
  lat: -6.8245,
  lon: 107.6156,
  timeZone: 'America/Argentina/Buenos_Aires',
})

async function openPicker(app, options) {
  await app.open({ places: [MAKKAH, LONDON, CAPE_TOWN], ...options })
  await app.press(app.t('plan.changeLocation'))
}

function fillField(page, label, text) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(text)
}

test('first place', async ({ app }) => {
  await app.openNew()
  await app.press(app.t('onboarding.pickOnMap'))
  await app.saveScreenshot('places-empty')
})

test('search', async ({ app, page }) => {
  const search = (text) => fillField(page, app.t('places.search.label'), text)
  await openPicker(app)
  await app.saveScrollingScreenshots('places-saved')
  await search('lon')
  await app.saveScreenshot('places-search')
  await search('Tromsø')
  await app.saveScreenshot('places-search-no-match')
  await search('21°25′21″N 39°49′34″E')
  await app.saveScreenshot('places-search-coordinates')
  await search('21,4,39')
  await app.saveScreenshot('places-search-refused')
  await search('jogja')
  await page.keyboard.press('Enter')
  await app.saveScreenshot('places-city')
})

test('forms', async ({ app, page }) => {
  await openPicker(app)
  await app.press(app.t('places.coordinates.title'))
  await fillField(page, app.t('places.coordinates.lat'), '95')
  await app.press(app.t('places.coordinates.confirm'))
  await app.saveScreenshot('places-coordinates-invalid')
  await fillField(page, app.t('places.coordinates.lat'), '27.5')
  await app.press(app.t('places.coordinates.confirm'))
  await app.saveScreenshot('places-pin')
  await app.press(app.t('places.savePlace'))
  await fillField(page, app.t('places.name'), '')
  await fillField(page, app.t('places.elevationField.m'), '12000')
  await app.press(app.t('common.save'))
  await app.saveScreenshot('places-save-invalid')
  await app.press(new RegExp(`^${app.t('places.timeZone')}`))
  await fillField(page, app.t('places.timeZoneSearch.label'), 'san')
  await app.saveScreenshot('places-time-zone')
})

test('deletion', async ({ app }) => {
  await openPicker(app, {
    logs: [buildLog(), buildLog({ id: 'log-2' })],
    reminders: [buildReminder()],
  })
  await app.press(app.t('places.editPlace'))
  await app.saveScreenshot('places-edit')
  await app.press(app.t('places.deletion.action'))
  await app.saveScreenshot('places-delete-refused')
  await app.press(app.t('places.deletion.reassign'))
  await app.press(/^London/, 'radio')
  await app.saveScreenshot('places-reassign')
  await app.press(app.t('places.deletion.confirmReassign'))
  await app.saveScreenshot('places-delete')
})

test('location denied, longest name', async ({ app, page }) => {
  await openPicker(app, {
    places: [LONG_NAMED_PLACE, MAKKAH],
    device: { permissions: { location: 'denied' } },
  })
  await page.getByRole('button', { name: /^Makkah/ }).scrollIntoViewIfNeeded()
  await app.saveScreenshot('places-denied')
})

test('map tiles', async ({ app }) => {
  await openPicker(app, { device: { hasMapApiKey: true } })
  await app.saveScreenshot('places-online')
})
