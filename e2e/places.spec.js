import { MAKKAH } from '../tests/records'
import { expect, test } from './appFixture'

const MOVE_DURATION_MS = 400
/** The width of the map after two presses of Zoom in. */
const ZOOMED_SPAN_DEG = 90

function getOutlineMap(page) {
  return page.getByRole('img', { name: /^Outline map/ })
}

async function openPicker(app) {
  await app.open()
  await app.press('Change location')
}

/** Taps the map at `widthFraction` from its left edge, and returns the longitude that the card then shows. */
async function tapLongitude(page, widthFraction) {
  const card = page.getByText(/^\d+\.\d{4}°.N, \d+\.\d{4}°.E$/)
  const previousText = await card.textContent()
  const { width, height } = await getOutlineMap(page).boundingBox()
  await getOutlineMap(page).click({ position: { x: width * widthFraction, y: height / 2 } })
  await expect(card).not.toHaveText(previousText)
  return Number((await card.textContent()).match(/([\d.]+)°.E/)[1])
}

test('a first launch goes from a searched city to a card that survives a reload', async ({
  app,
  page,
}) => {
  await app.openNew()
  await app.press('Pick on map')
  await page.getByRole('textbox').pressSequentially('مكة')
  await app.press('Makkah, Saudi Arabia')
  await app.press('Use')
  await expect(page.getByText('Seen in perfect conditions')).toBeVisible()

  await page.reload()

  await expect(page.getByText('Seen in perfect conditions')).toBeVisible()
  await expect(page.getByText('18:14').first()).toBeVisible()
})

test('a tap on the outline places the pin at that position', async ({ app, page }) => {
  await openPicker(app)
  const { width, height } = await getOutlineMap(page).boundingBox()

  // 25° S, 134° E is the middle of Australia.
  await getOutlineMap(page).click({
    position: { x: (width * (180 + 134)) / 360, y: (height * (90 + 25)) / 180 },
  })

  await expect(page.getByRole('button', { name: /^Time zone, Australia\/Darwin/ })).toBeVisible()
})

test('zooming centres the outline on the pin', async ({ app, page }) => {
  await openPicker(app)

  await app.press('Zoom in')
  await app.press('Zoom in')
  await page.waitForTimeout(MOVE_DURATION_MS)

  expect(await tapLongitude(page, 0.75)).toBeCloseTo(MAKKAH.lon + ZOOMED_SPAN_DEG / 4, 0)
})

test('a drag to the right brings the west into view', async ({ app, page }) => {
  await openPicker(app)
  await app.press('Zoom in')
  await app.press('Zoom in')
  await page.waitForTimeout(MOVE_DURATION_MS)
  const { x, y, width } = await getOutlineMap(page).boundingBox()

  await page.mouse.move(x + 100, y + 60)
  await page.mouse.down()
  await page.mouse.move(x + 100 + width / 4, y + 60, { steps: 20 })
  await page.mouse.up()

  expect(
    Math.abs((await tapLongitude(page, 0.5)) - (MAKKAH.lon - ZOOMED_SPAN_DEG / 4))
  ).toBeLessThan(3)
})

test('a pinch zooms the outline', async ({ app, page }) => {
  await openPicker(app)
  const { x, y, width, height } = await getOutlineMap(page).boundingBox()
  const session = await page.context().newCDPSession(page)
  const dispatchTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset) => ({ x: x + width / 2 + offset, y: y + height / 2 })),
    })

  await dispatchTouches('touchStart', [-20, 20])
  for (const offset of [30, 45, 60, 80, 100]) await dispatchTouches('touchMove', [-offset, offset])
  await dispatchTouches('touchEnd', [])

  await expect(page.getByRole('button', { name: 'Zoom out' })).toBeEnabled()
})
