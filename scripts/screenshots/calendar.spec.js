import { test } from '../../e2e/appFixture'
import { LONDON, TROMSO } from '../../tests/records'

async function openCalendar(app, options) {
  await app.open(options)
  await app.press(app.t('common.tabs.Moon'), 'tab')
  await app.press(app.t('moon.calendar'))
}

function showIslamicView(app) {
  return app.press(app.t('calendar.systems.islamic'), 'radio')
}

test('Calendar: both views and the month picker', async ({ app }) => {
  await openCalendar(app, { appState: { planDate: '2027-02-11' }, device: { firstWeekday: 6 } })
  await app.saveScreenshot('calendar-gregorian')
  await showIslamicView(app)
  await app.saveScreenshot('calendar-islamic')

  const month = app.t('calendar.monthTitle', { month: app.t('format.hijriMonths.8'), year: 1448 })
  await app.press(app.t('calendar.picker.open', { month }))
  await app.saveScreenshot('calendar-month-picker')
  await app.press(app.t('calendar.picker.openYears', { year: 1448 }))
  await app.saveScreenshot('calendar-year-picker')
})

test('Calendar: no first crescent', async ({ app }) => {
  await openCalendar(app, { places: [TROMSO], appState: { planDate: '2027-07-20' } })
  await app.saveScrollingScreenshots('calendar-polar')
})

test('Calendar: the last supported month', async ({ app }) => {
  await openCalendar(app, {
    places: [LONDON],
    appState: { planDate: '2100-12-31', hijriAdjust: 2 },
  })
  await showIslamicView(app)
  await app.saveScreenshot('calendar-last-month')
})
