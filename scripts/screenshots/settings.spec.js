import { test } from '../../e2e/appFixture'
import { buildReminder } from '../../tests/records'

const PERMISSIONS = { location: 'granted', camera: 'denied', notifications: 'granted' }

test.beforeEach(async ({ app }) => {
  await app.open({
    device: { permissions: PERMISSIONS },
    reminders: [buildReminder({ note: 'Bring binoculars' })],
  })
  await app.press(app.t('plan.settings'))
})

test('settings', async ({ app }) => {
  await app.saveScrollingScreenshots('settings')
})

test('settings: language', async ({ app }) => {
  await app.press(new RegExp(`^${app.t('settings.language')}`))
  await app.saveScreenshot('settings-language')
})

test('settings: criterion', async ({ app }) => {
  await app.press(new RegExp(`^${app.t('settings.criterion.title')}`))
  await app.saveScrollingScreenshots('settings-criterion')
})

test('settings: about', async ({ app }) => {
  await app.press(app.t('settings.about.title'))
  await app.saveScrollingScreenshots('settings-about')
})
