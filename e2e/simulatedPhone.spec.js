import { expect, test } from './appFixture'

const MORE_THAN_LOCAL_STORAGE_QUOTA_BYTES = 12_000_000

async function waitForRestart(page, restart) {
  await Promise.all([page.waitForEvent('load'), restart()])
  await page.waitForFunction(() => window.moonrimServices)
}

test('a capture larger than the localStorage quota survives a restart', async ({ app, page }) => {
  await app.open()
  const fileUri = await page.evaluate(
    (size) => window.moonrimServices.files.writeCapture('large.jpg', new Uint8Array(size)),
    MORE_THAN_LOCAL_STORAGE_QUOTA_BYTES
  )

  await waitForRestart(page, () =>
    page.evaluate(() => window.moonrimServices.simulator.restartApp())
  )

  const size = await page.evaluate((uri) => window.moonrimServices.files.getFileSize(uri), fileUri)
  expect(size).toBe(MORE_THAN_LOCAL_STORAGE_QUOTA_BYTES)
})

test('sharing a capture downloads it under its own name', async ({ app, page }) => {
  await app.open()
  const download = page.waitForEvent('download')

  await page.evaluate(() => {
    const { files, sharing } = window.moonrimServices
    const fileUri = files.writeCapture('crescent.jpg', Uint8Array.of(1, 2, 3))
    return sharing.shareFile(files.resolveUri(fileUri), 'image/jpeg')
  })

  expect((await download).suggestedFilename()).toBe('crescent.jpg')
})

test('an Arabic device restarts the app right to left', async ({ app, page }) => {
  await app.open({ device: { languageCodes: ['ar'], isRtl: false } })

  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl')
})

test('dragging the sky downwards raises the aim', async ({ app, page }) => {
  await app.open({ device: { aim: { altitudeDeg: 5 } } })
  await app.press('Sky', 'tab')

  await page.getByTestId('sky-view').hover({ position: { x: 100, y: 300 } })
  await page.mouse.down()
  await page.mouse.move(100, 400)
  await page.mouse.up()

  const aim = await page.evaluate(() => window.moonrimServices.device.getState().aim)
  expect(aim.altitudeDeg).toBeGreaterThan(10)
})

test.describe('in a desktop window', () => {
  test.use({ viewport: { width: 1280, height: 720 } })

  const findPhoneButton = (page, name) => page.frameLocator('iframe').getByRole('button', { name })

  test('the panel loads sample data into the framed app, and erases it', async ({ app, page }) => {
    await page.goto('/')

    await app.press('Load sample data')
    await expect(findPhoneButton(page, app.t('plan.changeLocation'))).toBeVisible()

    await app.press('Erase all')
    await expect(findPhoneButton(page, app.t('onboarding.pickOnMap'))).toBeVisible()
  })

  test('the panel fires a scheduled notification', async ({ app, page }) => {
    await page.goto('/')
    await expect(findPhoneButton(page, app.t('onboarding.pickOnMap'))).toBeVisible()
    await page.frames()[1].evaluate(async () => {
      const { clock, notifications } = window.moonrimServices
      await notifications.requestPermission()
      await notifications.schedule({ id: '1', fireAt: clock.now() + 3_600_000, title: 'Sunset' })
    })

    await app.press('Fire now')

    await expect(page.getByRole('button', { name: 'Tap', exact: true })).toBeVisible()
  })
})
