import { test } from '../../e2e/appFixture'
import { buildTuning, CAPE_TOWN, TROMSO } from '../../tests/records'

const DUSK_MS = Date.parse('2027-02-07T18:30:00+03:00')
const CAMERA_DEVICE = { nowMs: DUSK_MS, permissions: { camera: 'granted' } }

/** Magnetic, as the fake sensor takes it. */
const AIM_AT_MOON = { azimuthDeg: 252.3, altitudeDeg: 4.8, rollDeg: 0 }
const AIM_NEAR_MOON = { azimuthDeg: 247.5, altitudeDeg: 7, rollDeg: 0 }

async function openSky(app, options) {
  await app.open(options)
  await app.press(app.t('plan.alignInSky'))
}

/** Turns the phone, and holds it there until the smoothing has caught up. */
async function aimPhone({ app, page }, aim) {
  await app.setDeviceState({ aim })
  await page.evaluate(() => window.moonrimServices.motion.simulateSteadyAim())
}

test('aiming', async ({ app, page }) => {
  await openSky(app, { device: { nowMs: DUSK_MS, aim: AIM_NEAR_MOON } })
  await app.saveScreenshot('sky-close')
  await aimPhone({ app, page }, AIM_AT_MOON)
  await app.saveScreenshot('sky-aligned')
  await aimPhone({ app, page }, { azimuthDeg: 95, altitudeDeg: 12, rollDeg: 15 })
  await app.saveScreenshot('sky-moon-behind')
  await aimPhone({ app, page }, AIM_NEAR_MOON)
  await app.press(app.t('sky.capture'))
  await app.saveScreenshot('capture-gradient')
})

test('daylight, tuning and calibration', async ({ app, page }) => {
  await openSky(app, { device: { aim: { azimuthDeg: 243, altitudeDeg: 19, rollDeg: -8 } } })
  await app.press(app.t('sky.now'))
  await app.saveScreenshot('sky-sun-up')
  await app.press(app.t('sky.tuning.title'))
  await app.saveScreenshot('sky-tuning')
  await app.press(app.t('sky.calibration.title'))
  await app.saveScreenshot('sky-calibration')
  await aimPhone({ app, page }, { azimuthDeg: 190, altitudeDeg: 19, rollDeg: 0 })
  await app.press(app.t('sky.calibration.targets.sun'))
  await app.saveScreenshot('sky-calibration-refused')
})

test('camera', async ({ app }) => {
  await openSky(app, {
    device: { ...CAMERA_DEVICE, aim: AIM_NEAR_MOON },
    tuning: buildTuning({ cameraOn: true }),
  })
  await app.press(app.t('sky.now'))
  await app.saveScreenshot('sky-camera')
  await app.press(app.t('sky.capture'))
  await app.saveScreenshot('capture-camera')
})

test('Photos denied', async ({ app }) => {
  await openSky(app, { device: { nowMs: DUSK_MS, permissions: { photos: 'denied' } } })
  await app.press(app.t('sky.capture'))
  await app.press(app.t('capture.saveToPhotos'))
  await app.saveScreenshot('capture-photos-denied')
})

test('capture file missing', async ({ app, page }) => {
  await openSky(app, { device: { nowMs: DUSK_MS } })
  await page.evaluate(() => {
    window.moonrimServices.files.hasFile = () => false
  })
  await app.press(app.t('sky.capture'))
  await app.saveScreenshot('capture-missing')
})

test('camera denied', async ({ app }) => {
  await openSky(app, { device: { nowMs: DUSK_MS, permissions: { camera: 'denied' } } })
  await app.press(app.t('sky.tuning.title'))
  await app.saveScreenshot('sky-camera-denied')
})

test('motion unavailable', async ({ app }) => {
  await openSky(app, {
    device: { nowMs: Date.parse('2027-02-07T20:00:00+02:00'), isMotionAvailable: false },
    places: [CAPE_TOWN],
  })
  await app.saveScreenshot('sky-motion-unavailable')
  await app.press(app.t('sky.capture'))
  await app.saveScreenshot('capture-compass')
})

test('Moon below the horizon', async ({ app }) => {
  await openSky(app, {
    device: { nowMs: DUSK_MS, uses24HourClock: false, aim: { ...AIM_NEAR_MOON, altitudeDeg: 1 } },
    appState: { planDate: '2027-02-05', angleUnit: 'minutes' },
  })
  await app.saveScreenshot('sky-moon-down')
})

test('polar day', async ({ app }) => {
  await app.open({ places: [TROMSO], appState: { planDate: '2027-06-07' } })
  await app.press(app.t('common.tabs.Sky'), 'tab')
  await app.saveScreenshot('sky-polar-day')
})
