import { buildLog, CRESCENT_TIME_MS } from '../tests/records'
import { DAY_MS } from '../utils/dates'
import { expect, test } from './appFixture'

const device = { nowMs: CRESCENT_TIME_MS }

test('a new log survives a reload, with its time in the zone of its place', async ({
  app,
  page,
}) => {
  await app.open({ device })
  await app.press('Log', 'tab')
  await app.press('New log')

  await page.getByLabel('Result', { exact: true }).selectOption('optics')
  await page.getByLabel('Optics', { exact: true }).selectOption('binoculars')
  await app.press('Save')
  await expect(page.getByText('Log saved')).toBeVisible()
  await page.reload()
  await app.press('Log', 'tab')

  await expect(page.getByRole('button', { name: /^Seen with optics.*18:35, Makkah/ })).toBeVisible()
})

test('a refused save scrolls to the invalid field', async ({ app, page }) => {
  await app.open({ device, logs: [buildLog({ firstSeenEyeAt: CRESCENT_TIME_MS })] })
  await app.press('Log', 'tab')
  await app.press(/^Seen by eye/)

  await page.getByLabel('Result', { exact: true }).selectOption('not_seen')
  await app.press('Save')

  await expect(page.getByText(/^The result is not “Seen by eye”/)).toBeInViewport()
})

test('a long list renders its later logs as it scrolls', async ({ app, page }) => {
  const logs = Array.from({ length: 300 }, (_, index) =>
    buildLog({ id: `log-${index}`, observedAt: CRESCENT_TIME_MS - index * DAY_MS })
  )
  await app.open({ device, logs })
  await app.press('Log', 'tab')
  const oldestCard = page.getByRole('button', { name: /14 April 2026/ })
  await page.getByRole('button', { name: /, Sunday 7 February 2027, 18:35/ }).hover()
  await expect(oldestCard).toHaveCount(0)

  await expect(async () => {
    await page.mouse.wheel(0, 10_000)
    await expect(oldestCard).toBeInViewport({ timeout: 300 })
  }).toPass({ intervals: [0] })
})
