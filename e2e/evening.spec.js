import { expect, test } from './appFixture'

const parseTime = (time) => Date.parse(`2027-02-07T${time}+03:00`)
const MID_MONTH_MS = Date.parse('2027-01-25T13:00+03:00')
/** Magnetic, as the fake sensor takes it. */
const AIM_AT_MOON = { azimuthDeg: 252.3, altitudeDeg: 4.8, rollDeg: 0 }

function readDeviceField(page, field) {
  return page.evaluate((name) => window.moonrimServices.device.getState()[name], field)
}

test('an evening in Makkah goes from first launch to a shared report', async ({ app, page }) => {
  await app.openNew({ device: { nowMs: MID_MONTH_MS, timeZone: 'America/Los_Angeles' } })

  await test.step('plan', async () => {
    await app.press('Pick on map')
    await page.getByRole('textbox').fill('Mecca')
    await app.press('Makkah, Saudi Arabia')
    await app.press('Use')
    await expect(page.getByText('Moon not in the evening sky')).toBeVisible()

    await app.press(/^Next: Ramadan crescent/)

    await expect(page.getByTestId('visibility-card')).toContainText(/18:14.*18:34.*18:59/)
  })

  await test.step('remind', async () => {
    await app.press('Remind me')
    await app.press('Save')
    await expect(page.getByText('Reminder set for Sun 7 Feb, 17:44')).toBeVisible()
    await app.press('Next day')
    await app.press('Log', 'tab')

    await app.setDeviceState({ nowMs: parseTime('17:44') })
    const [{ id, title }] = await readDeviceField(page, 'deliveredNotifications')
    await page.evaluate(
      (tappedId) => window.moonrimServices.notifications.simulateTap(tappedId),
      id
    )

    expect(title).toBe('Ramadan crescent tonight in Makkah')
    await expect(page.getByText('Ramadan crescent · first evening')).toBeVisible()
  })

  await test.step('align', async () => {
    await app.setDeviceState({ nowMs: parseTime('18:35') })
    await app.press('Align in Sky')
    await app.press('Now')

    await app.setDeviceState({ aim: AIM_AT_MOON })

    await expect(page.getByLabel('Aligned, The Moon is inside the ring')).toBeVisible()
  })

  await test.step('capture and log', async () => {
    await app.press('Capture')
    await app.press('Attach to log')
    await page.getByLabel('Result', { exact: true }).selectOption('naked_eye')
    await app.press('Save')

    await app.press(/^Seen by eye.*18:35, Makkah/)

    await expect(page.getByRole('button', { name: /^View the capture of/ })).toBeVisible()
  })

  await test.step('report', async () => {
    await app.press('Report')
    await app.press('Share report')

    const [{ text }] = await readDeviceField(page, 'sharedItems')
    expect(text.split('\n')).toEqual(
      expect.arrayContaining([
        'Result: Seen by eye',
        'Place: Makkah',
        'Time: 18:35 (UTC+3)',
        'Yallop category: B (Seen in perfect conditions)',
      ])
    )
  })
})
