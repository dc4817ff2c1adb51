import { test } from '../../e2e/appFixture'

test('onboarding', async ({ app }) => {
  await app.openNew()
  await app.saveScreenshot('onboarding')
})

test('onboarding: location denied', async ({ app }) => {
  await app.openNew({ device: { permissionAnswers: { location: 'denied' } } })
  await app.press(app.t('onboarding.useMyLocation'))
  await app.saveScreenshot('onboarding-denied')
})

test('onboarding: locating', async ({ app }) => {
  await app.openNew({ device: { isLocationHanging: true } })
  await app.press(app.t('onboarding.useMyLocation'))
  await app.saveScreenshot('onboarding-locating')
})

test('app: unreadable storage', async ({ app }) => {
  await app.open({ device: { isStorageReadFailing: true } })
  await app.saveScreenshot('app-unreadable-storage')
})

test('app: failed write', async ({ app }) => {
  await app.open({ device: { isStorageFailing: true } })
  await app.press(app.t('plan.nextDay'))
  await app.saveScreenshot('app-failed-write')
})
