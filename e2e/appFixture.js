// The Playwright fixture of the Chromium tests and of the screenshot scenes.
import { test as baseTest, expect } from '@playwright/test'
import { TOUCH_TARGET_SIZE } from '../components/theme'
import { DEVICE_STATE_KEY, STORAGE_KEY_PREFIX } from '../dev/browser/storageKeys'
import { DEFAULT_DEVICE_SETTINGS } from '../dev/fakes/device'
import { createI18n } from '../localization/i18n'
import { isRtlLanguage } from '../localization/languages'
import { buildAppState, buildStorageEntries, MAKKAH } from '../tests/records'
import { findLayoutFaults } from './findLayoutFaults'
import { findYogaFaults } from './findYogaFaults'

const DRAWING_DELAY_MS = 700
const PLAIN_SAFE_AREA = { top: 20, bottom: 0 }
const MAX_PLAIN_PHONE_WIDTH = 375

/** Runs in the page. Scrolls the view at its centre, and returns false if that is at its end. */
function scrollToNextPage() {
  let element = document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2)
  while (element && getComputedStyle(element).overflowY !== 'auto') element = element.parentElement
  if (!element) return false
  const previousScrollTop = element.scrollTop
  element.scrollTop += 0.9 * element.clientHeight
  return element.scrollTop > previousScrollTop
}

function createApp({ page, deviceDefaults, outputDirectory }) {
  const language = deviceDefaults.languageCodes?.[0] ?? 'en'

  async function launch(device, storageEntries) {
    const deviceState = {
      nowMs: DEFAULT_DEVICE_SETTINGS.nowMs,
      isClockRunning: false,
      isRtl: isRtlLanguage(language),
      ...(page.viewportSize().width <= MAX_PLAIN_PHONE_WIDTH && {
        safeAreaInsets: PLAIN_SAFE_AREA,
      }),
      ...deviceDefaults,
      ...device,
    }
    const entries = [
      [DEVICE_STATE_KEY, JSON.stringify(deviceState)],
      ...storageEntries.map(([key, value]) => [STORAGE_KEY_PREFIX + key, value]),
    ]
    // The script runs before every load, and must not undo the app's writes on a reload.
    await page.addInitScript((seedEntries) => {
      if (localStorage.length > 0) return
      for (const [key, value] of seedEntries) localStorage.setItem(key, value)
    }, entries)
    await page.goto('/')
    await page.waitForFunction(
      () => window.moonrimServices?.device.getState().isSplashScreenVisible === false,
      null,
      { timeout: 90_000 }
    )
  }

  /** Also fails the test, after it has finished, if the screen has a layout fault. */
  async function saveScreenshot(name) {
    await page.waitForTimeout(DRAWING_DELAY_MS)
    await page.screenshot({ path: `${outputDirectory}/${name}.png` })
    expect.soft(await page.evaluate(findLayoutFaults, TOUCH_TARGET_SIZE), name).toEqual([])
    expect.soft(await page.evaluate(findYogaFaults), name).toEqual([])
  }

  return {
    t: createI18n(language).t,
    outputDirectory,

    /** Starts the app as on first launch. `device` overrides the fake phone. */
    openNew: ({ device } = {}) => launch(device, []),

    /** Starts the app on Plan. The options are those of `renderApp`; capture files are not written. */
    open: ({ device, appState, places = [MAKKAH], ...records } = {}) =>
      launch(
        device,
        buildStorageEntries({
          appState: buildAppState({ activePlaceId: places[0].id, ...appState }),
          places,
          ...records,
        })
      ),

    /** Presses the control with `role` and the accessible `name`, a whole string or a pattern. */
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).last().click(),

    setDeviceState: (changes) =>
      page.evaluate((state) => window.moonrimServices.device.setState(state), changes),

    saveScreenshot,

    /** Saves `name`, then `name-2` and so on for each further page of the screen's scroll view. */
    async saveScrollingScreenshots(name) {
      await saveScreenshot(name)
      for (let pageNumber = 2; await page.evaluate(scrollToNextPage); pageNumber++) {
        await saveScreenshot(`${name}-${pageNumber}`)
      }
    },
  }
}

export const test = baseTest.extend({
  deviceDefaults: [{}, { option: true }],

  /** Drives the app in `page`. A console error or an uncaught exception fails the test. */
  async app({ page, deviceDefaults }, provideFixture, testInfo) {
    const errors = []
    page.on('pageerror', (error) => errors.push(error.message))
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text())
    })
    const outputDirectory = testInfo.project.name.replace('-', '/')

    await provideFixture(createApp({ page, deviceDefaults, outputDirectory }))

    expect(errors).toEqual([])
  },
})

export { expect }
