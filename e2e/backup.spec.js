import { buildLog, LONDON } from '../tests/records'
import { expect, test } from './appFixture'

test('a downloaded backup brings back an erased log', async ({ app, page }) => {
  const log = buildLog({ placeId: LONDON.id, notes: 'رأيناه 🌙' })
  const readStoredLog = () =>
    page.evaluate(async () => {
      const [[, text]] = await window.moonrimServices.storage.multiGet(['log:log-1'])
      return JSON.parse(text)
    })
  await app.open({ places: [LONDON], logs: [log] })
  await app.press('Settings')
  await app.press(/^Back up/)
  const downloadPromise = page.waitForEvent('download')
  await app.press('Save or share')
  const backupPath = await (await downloadPromise).path()
  await page.evaluate(() => window.moonrimServices.storage.removeItem('log:log-1'))
  await page.reload()

  await app.press('Settings')
  await app.press(/^Restore a backup/)
  const chooserPromise = page.waitForEvent('filechooser')
  await app.press('Choose file')
  await (await chooserPromise).setFiles(backupPath)
  await app.press('Restore')

  await expect(page.getByText('Backup restored')).toBeVisible()
  expect(await readStoredLog()).toEqual(log)
})
