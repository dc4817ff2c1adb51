import { screen } from '@testing-library/react-native'
import { strFromU8 } from 'fflate'
import { createI18n } from '../localization/i18n'
import { buildLog, buildPlace, buildReminder, readStoredRecords } from './records'
import { enterText, openTab, pressControl, renderApp, renderNewApp } from './renderApp'
import { aimAtBody } from './skyActions'

const DIRECTION_MARKS = /[\u200e\u200f\u2066-\u2069]/g
const ARABIC_DEVICE = { languageCodes: ['ar'], isRtl: true }
const AFTER_MOONSET_MS = Date.parse('2027-02-07T20:00+03:00')
const { t } = createI18n('ar')

function renderArabicApp({ device, ...options } = {}) {
  return renderApp({ device: { ...ARABIC_DEVICE, ...device }, ...options })
}

function removeDirectionMarks(text) {
  return text.replace(DIRECTION_MARKS, '')
}

async function selectArabic() {
  await pressControl('Settings')
  await pressControl(/^Language/)
  await pressControl('العربية', 'radio')
}

async function shareReport(options) {
  const { device } = await renderArabicApp({ device: { nowMs: AFTER_MOONSET_MS }, ...options })
  await openTab(t('common.tabs.Log'))
  await pressControl(new RegExp(`^${t('log.results.naked_eye')}`))
  await pressControl(t('log.report'))
  await pressControl(t('report.share'))
  return device.getState().sharedItems[0].text
}

describe('direction', () => {
  test('an Arabic device gives Arabic text, and one reload into right to left', async () => {
    const { device } = await renderApp({ device: { languageCodes: ['ar'] } })

    expect(screen.getByRole('tab', { name: 'القمر' })).toBeOnTheScreen()
    expect(device.getState()).toMatchObject({ isRtl: true, reloadCount: 1 })
  })

  test('choosing Arabic stores the language before the app reloads', async () => {
    const services = await renderApp()
    let storedAtReload
    services.device.subscribe(({ reloadCount }) => {
      if (reloadCount === 1) storedAtReload ??= services.storage.multiGet(['appState'])
    })

    await selectArabic()

    const [[, appState]] = await storedAtReload
    expect(JSON.parse(appState).language).toBe('ar')
    expect(services.device.getState().isRtl).toBe(true)
  })

  test('the app does not reload while the language cannot be stored', async () => {
    const { device } = await renderApp()
    device.setState({ isStorageFailing: true })

    await selectArabic()

    expect(device.getState().reloadCount).toBe(0)
  })

  test('choosing English on an Arabic device returns to left to right', async () => {
    const { device } = await renderArabicApp()
    await pressControl(t('plan.settings'))
    await pressControl(new RegExp(`^${t('settings.language')}`))

    await pressControl('English', 'radio')

    expect(device.getState()).toMatchObject({ isRtl: false, reloadCount: 1 })
  })
})

describe('text that leaves the app', () => {
  test('a notification is in Arabic, with ASCII digits', async () => {
    const { device } = await renderArabicApp({
      device: { permissions: { notifications: 'granted' } },
      reminders: [buildReminder()],
    })

    const [{ title, body }] = device.getState().scheduledNotifications
    expect(removeDirectionMarks(title)).toBe('هلال رمضان الليلة في Makkah')
    expect(removeDirectionMarks(body)).toContain('أفضل وقت 18:34 · ارتفاعه 5°')
  })

  test('each line of a report starts with an Arabic letter, which sets its direction', async () => {
    const report = await shareReport({ logs: [buildLog({ notes: 'Thin haze.' })] })

    expect(report.split('\n').filter((line) => /^[^\u0620-\u064a]/.test(line))).toEqual([])
  })

  test('a report isolates its coordinates, its UTC offset and a Latin place name', async () => {
    const report = await shareReport({
      places: [buildPlace({ name: 'Al Hada, K.S.A.' })],
      logs: [buildLog()],
    })

    expect(report).toContain('المكان: \u2068Al Hada, K.S.A.\u2069')
    expect(report).toContain('\u206621.4225°\u2069\u00a0شمالًا، \u206639.8262°\u2069\u00a0شرقًا')
    expect(report).toContain('\u2066UTC+3\u2069')
  })

  test('the CSV is the same as in English', async () => {
    async function exportCsv(language) {
      const { t: translate } = createI18n(language)
      const { device } = await renderApp({ appState: { language }, logs: [buildLog()] })
      await pressControl(translate('plan.settings'))
      await pressControl(new RegExp(`^${translate('log.export.action')}`))
      screen.unmount()
      return strFromU8(device.getState().sharedItems[0].bytes)
    }

    expect(await exportCsv('ar')).toBe(await exportCsv('en'))
  })

  test('a place named by its coordinates is stored without direction marks', async () => {
    const services = await renderNewApp({
      device: { ...ARABIC_DEVICE, position: { lat: 23.5, lon: 50.25 } },
    })

    await pressControl(t('onboarding.useMyLocation'))

    expect(await readStoredRecords(services, 'places')).toMatchObject([
      { name: '23.50°\u00a0N, 50.25°\u00a0E' },
    ])
  })
})

test.each([
  ['-33.92, 18.42', 'ltr'],
  ['مكة', 'rtl'],
])('a field that holds %s runs %s', async (text, expectedDirection) => {
  await renderArabicApp()
  await pressControl(t('plan.changeLocation'))

  await enterText(t('places.search.label'), text)

  expect(screen.getByLabelText(t('places.search.label'))).toHaveStyle({
    direction: expectedDirection,
    writingDirection: expectedDirection,
  })
})

test('coordinates copied from an Arabic report can be pasted into the search', async () => {
  const services = await renderArabicApp()
  await pressControl(t('plan.changeLocation'))

  await enterText(
    t('places.search.label'),
    '\u206633.9249°\u2069\u00a0جنوبًا، \u206618.4241°\u2069\u00a0شرقًا'
  )
  await pressControl(new RegExp(t('places.search.placePin')))
  await pressControl(t('places.use'))

  expect(await readStoredRecords(services, 'places')).toContainEqual(
    expect.objectContaining({ lat: -33.9249, lon: 18.4241 })
  )
})

test('the crescent of Dhu al-Hijjah is named in the genitive', async () => {
  await renderArabicApp({ appState: { planDate: '2027-05-01' } })

  expect(screen.getByText('التالي: هلال ذي الحجة')).toBeOnTheScreen()
})

test.each([
  [1, 'رصد واحد'],
  [2, 'رصدان'],
  [3, '3 أرصاد'],
  [11, '11 رصدًا'],
  [100, '100 رصد'],
])('a count of %i logs reads %s', async (logCount, expectedText) => {
  const logs = Array.from({ length: logCount }, (_, index) => buildLog({ id: `log-${index}` }))
  await renderArabicApp({ logs })

  await pressControl(t('plan.settings'))

  expect(
    screen.getByText(`${expectedText}، لجداول البيانات`, { normalizer: removeDirectionMarks })
  ).toBeOnTheScreen()
})

test.each([
  { rightDeg: 20, expectedCommand: 'استدر يسارًا' },
  { rightDeg: -20, expectedCommand: 'استدر يمينًا' },
])(
  'aiming $rightDeg° right of the Moon gives the turn that it gives in English',
  async ({ rightDeg, expectedCommand }) => {
    const services = await renderArabicApp()
    await pressControl(t('plan.alignInSky'))

    await aimAtBody(services, 'Moon', { rightDeg })

    expect(screen.getByText(expectedCommand)).toBeOnTheScreen()
  }
)
