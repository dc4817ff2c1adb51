import { PNG } from 'pngjs'
import { CAPE_TOWN, LONDON } from '../tests/records'
import { expect, test } from './appFixture'

const MIN_LIT_LEVEL = 100

/** The clock hour from the centre of `image` to the centroid of its lit pixels; null if none is lit. */
async function measureBrightLimbHour(image) {
  const { data, width, height } = PNG.sync.read(await image.screenshot())
  let right = 0
  let up = 0
  for (let index = 0; index < width * height; index++) {
    if (data[4 * index] < MIN_LIT_LEVEL) continue
    right += (index % width) - width / 2
    up += height / 2 - Math.floor(index / width)
  }
  if (right === 0 && up === 0) return null
  return (Math.round((6 * Math.atan2(right, up)) / Math.PI) + 12) % 12
}

for (const [place, expectedHour] of [
  [LONDON, 5],
  [CAPE_TOWN, 8],
]) {
  test(`the young Moon from ${place.name} is lit at ${expectedHour} o’clock`, async ({
    app,
    page,
  }) => {
    await app.open({ places: [place], appState: { planDate: '2027-02-08' } })

    await app.press('Moon', 'tab')

    const image = page.getByRole('img', { name: /^The Moon from/ })
    await expect.poll(() => measureBrightLimbHour(image)).toBe(expectedHour)
  })
}
