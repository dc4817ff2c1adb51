import { test } from '../../e2e/appFixture'
import { buildPlace, buildReminder, LONDON, MAKKAH, TROMSO } from '../../tests/records'

const GRANTED = { permissions: { notifications: 'granted' } }
const DENIED = { permissions: { notifications: 'denied' } }
const LONG_NOTE =
  'Meet at the west gate of the observatory. Bring binoculars, the tripod, a red torch and a warm coat for each of the kids'

const buildPastReminder = (date) =>
  buildReminder({ id: `past-${date}`, date, fireAt: Date.parse(`${date}T17:25:00+03:00`) })

const REMINDERS = [
  buildReminder({ note: 'Bring binoculars' }),
  buildReminder({
    id: 'reminder-2',
    placeId: LONDON.id,
    date: '2027-03-09',
    fireAt: Date.parse('2027-03-09T17:25:00Z'),
  }),
  ...['2027-01-09', '2026-12-10', '2026-11-10'].map(buildPastReminder),
]

const EDITOR_SCENES = {
  new: {},
  'time-passed': { appState: { planDate: '2027-01-29' } },
  'no-sunset': { places: [TROMSO], appState: { planDate: '2027-06-21' } },
  denied: { device: DENIED },
  duplicate: { reminders: [buildReminder()], appState: { use24h: false } },
}

async function openSettings(app, page) {
  await app.press(app.t('plan.settings'))
  await page
    .getByText(app.t('reminders.title'), { exact: true })
    .evaluate((heading) => heading.scrollIntoView())
}

for (const [name, options] of Object.entries(EDITOR_SCENES)) {
  test(`reminders: editor, ${name}`, async ({ app }) => {
    await app.open(options)
    await app.press(app.t('plan.remindMe'))
    await app.saveScreenshot(`reminders-editor-${name}`)
  })
}

test('reminders: editing on Android with the longest text', async ({ app, page }) => {
  await app.open({
    device: { ...GRANTED, platform: 'android' },
    places: [buildPlace({ name: 'King Abdulaziz University Observatory 12' })],
    reminders: [buildReminder({ note: LONG_NOTE })],
  })
  await openSettings(app, page)
  await app.saveScreenshot('reminders-settings-android')
  await app.press(new RegExp(LONG_NOTE))
  await page.getByLabel(app.t('reminders.note')).fill(`${LONG_NOTE}, please`)
  await page.getByText(app.t('reminders.deletion.action')).scrollIntoViewIfNeeded()
  await app.saveScreenshot('reminders-editor-edit')
  await app.press(app.t('reminders.deletion.action'))
  await app.saveScreenshot('reminders-editor-delete')
})

test('reminders: list', async ({ app, page }) => {
  await app.open({
    device: GRANTED,
    appState: { remindEveryCrescent: true },
    places: [MAKKAH, LONDON],
    reminders: REMINDERS,
  })
  await openSettings(app, page)
  await app.saveScreenshot('reminders-settings')
})

test('reminders: saved while notifications are denied', async ({ app, page }) => {
  await app.open({ device: DENIED })
  await app.press(app.t('plan.remindMe'))
  await app.press(app.t('common.save'))
  await app.saveScreenshot('reminders-saved-denied')
  await page.reload()
  await openSettings(app, page)
  await app.saveScreenshot('reminders-settings-denied')
})
