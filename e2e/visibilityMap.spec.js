import { PNG } from 'pngjs'
import { projectPosition, WORLD_VIEWPORT } from '../components/worldMap/viewport'
import { expect, test } from './appFixture'

/** Open sea on 2027-02-07, clear of letters, with the range of hues of each band's colour. */
const SEA_POINTS = [
  { category: 'A', lat: 25, lon: -45, minHueDeg: 150, maxHueDeg: 175 },
  { category: 'B', lat: -5, lon: -10, minHueDeg: 75, maxHueDeg: 100 },
  { category: 'C', lat: 3, lon: 62, minHueDeg: 35, maxHueDeg: 55 },
]

function computeHueDeg([red, green, blue]) {
  return (Math.atan2(Math.sqrt(3) * (green - blue), 2 * red - green - blue) * 180) / Math.PI
}

async function readHueDeg(map, { x, y }) {
  const { data, width } = PNG.sync.read(await map.screenshot())
  const offset = 4 * (Math.round(y) * width + Math.round(x))
  return computeHueDeg(data.subarray(offset, offset + 3))
}

async function openMap(app, page) {
  await app.open({ device: { isOnline: false } })
  await app.press('Where it can be seen')
  await expect(page.getByRole('button', { name: 'Share the map' })).toBeEnabled()
  return page.getByTestId('band-map')
}

test('the colour under a tap is that of the category which the tap gives', async ({
  app,
  page,
}) => {
  const map = await openMap(app, page)
  const frame = await map.boundingBox()

  for (const { category, minHueDeg, maxHueDeg, ...position } of SEA_POINTS) {
    const point = projectPosition(frame, WORLD_VIEWPORT, position)
    await map.click({ position: point })

    await expect(page.getByTestId('map-point').getByLabel(`Category ${category}`)).toBeVisible()
    const hueDeg = await readHueDeg(map, point)
    expect(hueDeg).toBeGreaterThan(minHueDeg)
    expect(hueDeg).toBeLessThan(maxHueDeg)
  }
})

test('a tap after a zoom and a drag finds the place under it', async ({ app, page }) => {
  const map = await openMap(app, page)
  const { x, y, width, height } = await map.boundingBox()
  const center = { x: x + width / 2, y: y + height / 2 }
  await app.press('Zoom in')
  await app.press('Zoom in')

  // The zoom centres on Makkah, in band B. At zoom 4, 170 points are 39° of longitude: India.
  await page.mouse.move(center.x + 85, center.y)
  await page.mouse.down()
  await page.mouse.move(center.x - 85, center.y, { steps: 20 })
  await page.mouse.up()
  await page.mouse.click(center.x, center.y)

  await expect(page.getByTestId('map-point')).toContainText('UTC+5:30Optics may be needed')
})

test('the shared image holds the bands', async ({ app, page }) => {
  await openMap(app, page)

  await app.press('Share the map')

  const pacificColor = await page.evaluate(async () => {
    const [{ bytes }] = window.moonrimServices.device.getState().sharedItems
    const bitmap = await createImageBitmap(new Blob([bytes]))
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')
    context.drawImage(bitmap, 0, 0)
    return [...context.getImageData(0.05 * bitmap.width, 0.37 * bitmap.height, 1, 1).data]
  })
  expect(computeHueDeg(pacificColor)).toBeGreaterThan(SEA_POINTS[0].minHueDeg)
  expect(computeHueDeg(pacificColor)).toBeLessThan(SEA_POINTS[0].maxHueDeg)
})
