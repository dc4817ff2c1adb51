import { Skia } from '@shopify/react-native-skia'
import { createMapScene, drawMapScene } from './mapScene'
import { computeMapHeight, projectPosition, WORLD_VIEWPORT } from './viewport'

const FRAME = { width: 1440, height: computeMapHeight(1440) }
const LAND_RED = 0x3f

function renderPixels() {
  const surface = Skia.Surface.Make(FRAME.width, FRAME.height)
  drawMapScene(surface.getCanvas(), createMapScene({}), FRAME, WORLD_VIEWPORT)
  return surface.makeImageSnapshot().readPixels()
}

const pixels = renderPixels()

test.each([
  ['Riyadh', 24.7, 46.7, true],
  ['central Java', -7.4, 110, true],
  ['Chukotka, east of the antimeridian', 66.5, -176, true],
  ['Antarctica', -85, 60, true],
  ['the Red Sea', 20, 38.7, false],
  ['the Caspian Sea', 42, 50.5, false],
  ['the Atlantic at the latitude of Chukotka', 66, 0, false],
])('the outline classifies %s as land or sea', (_name, lat, lon, isLand) => {
  const { x, y } = projectPosition(FRAME, WORLD_VIEWPORT, { lat, lon })

  const red = pixels[4 * (Math.floor(y) * FRAME.width + Math.floor(x))]

  expect(red === LAND_RED).toBe(isLand)
})
