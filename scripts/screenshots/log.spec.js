import { test } from '../../e2e/appFixture'
import { buildCapture, buildLog, buildPlace, MAKKAH } from '../../tests/records'

const TAIF = buildPlace({
  id: 'taif',
  name: 'Taif ridge',
  lat: 21.36,
  lon: 40.28,
  elevationM: 2100,
})
const AFTER_MOONSET_MS = Date.parse('2027-02-07T19:30:00+03:00')
const AIM_AT_MOON = { azimuthDeg: 252.7, altitudeDeg: 4.8, rollDeg: 0 }

const LOGS = [
  buildLog({
    result: 'optics',
    optics: 'binoculars',
    notes: 'Very thin, just above a band of haze. Lost it in the dust before it set.',
    firstSeenOpticsAt: Date.parse('2027-02-07T18:31:00+03:00'),
    lastSeenAt: Date.parse('2027-02-07T18:48:00+03:00'),
    witnessCount: 3,
  }),
  buildLog({
    id: 'log-2',
    placeId: TAIF.id,
    observedAt: Date.parse('2027-01-09T18:20:00+03:00'),
    category: 'A',
  }),
  buildLog({
    id: 'log-3',
    placeId: TAIF.id,
    observedAt: Date.parse('2027-01-08T18:10:00+03:00'),
    result: 'not_seen',
    category: 'D',
  }),
  buildLog({
    id: 'log-4',
    observedAt: Date.parse('2026-12-10T18:05:00+03:00'),
    result: 'clouded',
    category: 'A',
  }),
]

async function openLogTab(app, records) {
  await app.open({ device: { nowMs: AFTER_MOONSET_MS }, places: [MAKKAH, TAIF], ...records })
  await app.press(app.t('common.tabs.Log'), 'tab')
}

function openLog(app, result) {
  return app.press(new RegExp(`^${app.t(`log.results.${result}`)}`))
}

function pressRow(app, labelKey) {
  return app.press(new RegExp(`^${app.t(labelKey)}`))
}

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView())
}

test('list', async ({ app }) => {
  await openLogTab(app, { logs: LOGS })
  await app.saveScreenshot('log-list')
})

test('unreadable records', async ({ app }) => {
  const corruptPlace = { ...TAIF, lat: 'north' }
  await openLogTab(app, { logs: LOGS, places: [MAKKAH, corruptPlace] })
  await app.saveScreenshot('log-unreadable')
  await openLog(app, 'naked_eye')
  await app.saveScreenshot('log-editor-unknown-place')
})

test('first log', async ({ app, page }) => {
  await openLogTab(app)
  await app.saveScreenshot('log-empty')
  await app.press(app.t('log.new'))
  await app.saveScreenshot('log-editor-new')

  await pressRow(app, 'log.fields.time')
  await app.saveScreenshot('log-editor-time')
  await app.press(app.t('common.cancel'))
  await pressRow(app, 'log.fields.place')
  await app.saveScreenshot('log-editor-place')
  await app.press(app.t('common.cancel'))

  await page.getByLabel(app.t('log.fields.result'), { exact: true }).selectOption('optics')
  await app.press(app.t('common.save'))
  await app.saveScreenshot('log-editor-invalid')
})

test('editor and report', async ({ app, page }) => {
  await openLogTab(app, { logs: LOGS })
  await openLog(app, 'optics')
  await app.saveScreenshot('log-editor')

  await pressRow(app, 'log.details.title')
  await scrollToText(page, app.t('log.details.title'))
  await app.saveScreenshot('log-editor-details')

  await app.press(app.t('log.delete.action'))
  await app.saveScreenshot('log-editor-delete')
  await app.press(app.t('common.cancel'))

  await app.press(app.t('log.report'))
  await page.getByLabel(app.t('report.name')).fill('Test observer')
  await app.saveScrollingScreenshots('log-report')
})

test('captures', async ({ app, page }) => {
  await app.open({
    device: { nowMs: AFTER_MOONSET_MS },
    places: [MAKKAH, TAIF],
    logs: [LOGS[0], { ...LOGS[1], captureIds: ['missing-file'] }],
    captures: [buildCapture({ id: 'missing-file' }), buildCapture({ id: 'unattached' })],
  })
  await app.press(app.t('plan.alignInSky'))
  await app.setDeviceState({ aim: AIM_AT_MOON })
  await page.evaluate(() => window.moonrimServices.motion.simulateSteadyAim())
  await app.press(app.t('sky.capture'))
  await app.press(app.t('log.attach.action'))
  await app.saveScreenshot('log-attach')

  await openLog(app, 'optics')
  await app.saveScreenshot('log-editor-capture')

  await pressRow(app, 'log.captures.add')
  await app.saveScreenshot('log-editor-stored-captures')
  await app.press(new RegExp(app.t('log.captures.delete', { dateTime: '.*' })))
  await app.saveScreenshot('log-editor-delete-capture')
  await app.press(app.t('common.delete'))
  await app.press(app.t('common.close'))

  await app.press(app.t('common.save'))
  await app.saveScreenshot('log-list-captures')
})
