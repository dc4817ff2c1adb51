import { categoryColors, colors } from '../components/theme'
import { CAMERA_PICTURE_COLORS } from '../dev/fakes/cameraPictureColors'
import { buildTuning } from '../tests/records'
import { expect, test } from './appFixture'

const DUSK_MS = Date.parse('2027-02-07T18:30:00+03:00')
const AIM_AT_MOON = { azimuthDeg: 252.3, altitudeDeg: 4.8, rollDeg: 0 }
const WHOLE_IMAGE = { left: 0, top: 0, right: 1, bottom: 1 }
/** Just below the horizon, where a capture without the camera picture is almost black. */
const HILLS_REGION = { ...WHOLE_IMAGE, top: 0.61, bottom: 0.66 }
const CAPTION_REGION = { ...WHOLE_IMAGE, top: 0.82 }
const CROSSHAIR_REGION = { left: 0.42, top: 0.46, right: 0.58, bottom: 0.54 }

/** Counts the pixels near `color` in `region` (in fractions) of the PNG or JPEG in `bytes`. */
function countPixels(page, bytes, color, region) {
  return page.evaluate(
    async ({ base64, color, region }) => {
      const blob = await (await fetch(`data:;base64,${base64}`)).blob()
      const bitmap = await createImageBitmap(blob)
      const { width, height } = bitmap
      const context = new OffscreenCanvas(width, height).getContext('2d')
      context.drawImage(bitmap, 0, 0)
      const { left, top, right, bottom } = region
      const { data } = context.getImageData(
        left * width,
        top * height,
        (right - left) * width,
        (bottom - top) * height
      )
      const channels = color.match(/\w\w/g).map((hex) => parseInt(hex, 16))
      let pixelCount = 0
      for (let offset = 0; offset < data.length; offset += 4) {
        if (channels.every((value, index) => Math.abs(data[offset + index] - value) < 24))
          pixelCount += 1
      }
      return pixelCount
    },
    { base64: Buffer.from(bytes).toString('base64'), color, region }
  )
}

async function openSky(app, { device, ...options } = {}) {
  await app.open({ device: { nowMs: DUSK_MS, aim: AIM_AT_MOON, ...device }, ...options })
  await app.press('Align in Sky')
}

async function saveCapture({ app, page }) {
  await app.press('Capture')
  await app.press('Save to Photos')
  await expect(page.getByText('Saved to Photos')).toBeVisible()
  return page.evaluate(() =>
    Array.from(window.moonrimServices.device.getState().savedPhotos[0].bytes)
  )
}

test('the live view draws the Moon marker under the crosshair', async ({ app, page }) => {
  await openSky(app)

  await expect
    .poll(async () =>
      countPixels(
        page,
        await page.getByTestId('sky-view').screenshot(),
        colors.moonLit,
        CROSSHAIR_REGION
      )
    )
    .toBeGreaterThan(5)
})

test('a saved capture holds the camera picture and the annotations', async ({ app, page }) => {
  await openSky(app, {
    device: { permissions: { camera: 'granted' } },
    tuning: buildTuning({ cameraOn: true }),
  })
  await expect(page.getByTestId('sky-gradient')).toHaveCount(0)
  await expect(page.getByText('Aligned')).toBeVisible()

  const bytes = await saveCapture({ app, page })

  expect(await countPixels(page, bytes, CAMERA_PICTURE_COLORS.hills, HILLS_REGION)).toBeGreaterThan(
    2000
  )
  expect(await countPixels(page, bytes, colors.accentText, CROSSHAIR_REGION)).toBeGreaterThan(500)
  expect(await countPixels(page, bytes, colors.text, CAPTION_REGION)).toBeGreaterThan(1000)
  expect(await countPixels(page, bytes, categoryColors.B, CAPTION_REGION)).toBeGreaterThan(200)
})

test('dragging the sky turns the simulated phone', async ({ app, page }) => {
  await openSky(app)
  await expect(page.getByText('Aligned')).toBeVisible()

  await page.mouse.move(300, 300)
  await page.mouse.down()
  await page.mouse.move(50, 300, { steps: 5 })
  await page.mouse.up()

  await expect(page.getByText('20° left')).toBeVisible()
})

test('an offset saved from the animated sheet survives a reload', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' })
  await openSky(app)
  await app.press('Tuning')
  await app.press('Increase Azimuth offset')
  await app.press('Save tuning')
  await expect(page.getByText('Save tuning')).toHaveCount(0)

  await page.reload()
  await app.press('Sky', 'tab')
  await app.press('Tuning')

  await expect(page.getByText('+0.5°')).toBeVisible()
})

test('the time slider runs from left to right in a right-to-left layout', async ({ app, page }) => {
  await openSky(app, { device: { isRtl: true } })
  const slider = page.getByRole('slider', { name: 'Time shown' })

  await slider.click({ position: { x: 2, y: 20 } })

  await expect(page.getByText('17:44')).toBeVisible()
  const sunsetBox = await page.getByText('Sunset 18:14').boundingBox()
  const moonsetBox = await page.getByText('Moonset 18:59').boundingBox()
  expect(sunsetBox.x).toBeLessThan(moonsetBox.x)
})
