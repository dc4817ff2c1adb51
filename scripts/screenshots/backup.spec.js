import { expect, test } from '../../e2e/appFixture'
import { writeBackupBytes } from '../../tests/backups'
import { createTestStore } from '../../tests/createTestStore'
import {
  buildAppState,
  buildCapture,
  buildLog,
  buildReminder,
  buildTuning,
  LONDON,
  MAKKAH,
} from '../../tests/records'

const buildLogs = (length) => Array.from({ length }, (_, index) => buildLog({ id: `log-${index}` }))

/** A backup with something of every kind, and one capture without its image. */
async function buildFullBackup() {
  const phone = await createTestStore({
    appState: buildAppState({ hijriAdjust: 1, updatedAt: Date.parse('2027-01-01') }),
    tuning: buildTuning(),
    places: [MAKKAH, LONDON],
    logs: buildLogs(128).map((log) => ({ ...log, updatedAt: log.updatedAt + 1 })),
    captures: [buildCapture(), buildCapture({ id: 'capture-2' })],
    reminders: [buildReminder()],
  })
  phone.files.deleteFile('captures/capture-2.jpg')
  return writeBackupBytes(phone)
}

async function openSettings(app, options) {
  await app.open(options)
  await app.press(app.t('plan.settings'))
}

const pressRow = (app, key) => app.press(new RegExp(`^${app.t(key)}`))

async function chooseFile({ app, page }, bytes) {
  const chooserPromise = page.waitForEvent('filechooser')
  await app.press(app.t('backup.chooseFile'))
  const file = { name: 'backup.zip', mimeType: 'application/zip', buffer: Buffer.from(bytes) }
  await (await chooserPromise).setFiles(file)
}

test('backup', async ({ app, page }) => {
  await openSettings(app, { logs: buildLogs(128), captures: [buildCapture()] })
  await page
    .getByText(app.t('backup.restoreHint'))
    .evaluate((row) => row.scrollIntoView({ block: 'center' }))
  await app.saveScreenshot('backup-section')

  await pressRow(app, 'backup.backUp')
  await expect(page.getByText(app.t('backup.readyTitle'))).toBeVisible()
  await app.saveScreenshot('backup-ready')

  await app.press(app.t('common.close'))
  await app.setDeviceState({ isFileWriteFailing: true })
  await pressRow(app, 'backup.backUp')
  await app.saveScreenshot('backup-failed')
})

test('backup in progress', async ({ app, page }) => {
  await openSettings(app, { logs: buildLogs(128) })
  // Stalls the backup after two of its three entries: it resumes on a timer without a delay.
  await page.evaluate(() => {
    const { setTimeout: startTimer, moonrimServices } = window
    const { createTemporaryWriter } = moonrimServices.files
    moonrimServices.files.createTemporaryWriter = (fileName) => {
      let timerCount = 0
      window.setTimeout = (callback, delayMs) =>
        delayMs === undefined && ++timerCount > 1 ? 0 : startTimer(callback, delayMs)
      return createTemporaryWriter(fileName)
    }
  })
  await pressRow(app, 'backup.backUp')
  await app.saveScreenshot('backup-progress')
})

test('restore', async ({ app, page }) => {
  const bytes = await buildFullBackup()
  await openSettings(app, { logs: buildLogs(3) })
  await pressRow(app, 'backup.restore')
  await app.saveScreenshot('backup-restore-start')

  await chooseFile({ app, page }, bytes.slice(0, -100))
  await app.saveScreenshot('backup-restore-refused')

  await chooseFile({ app, page }, bytes)
  await app.saveScreenshot('backup-restore-preview')

  await app.press(app.t('backup.confirm'))
  await app.saveScreenshot('backup-restored')

  await pressRow(app, 'backup.restore')
  await chooseFile({ app, page }, bytes)
  await app.saveScreenshot('backup-restore-up-to-date')
})
