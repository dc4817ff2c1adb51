import { ImageFormat, Skia } from '@shopify/react-native-skia'

import { createVerticalGradientPaint } from '../../components/drawing/gradients'
import { createFillPaint } from '../../components/drawing/paints'
import { CAMERA_PICTURE_COLORS } from './cameraPictureColors'

const WIDTH = 900
const HEIGHT = 1200
const JPEG_QUALITY = 90
const BUILDING_HEIGHTS = [330, 410, 360, 470, 380, 440, 340, 500, 390, 350]
const BUILDING_WIDTH = WIDTH / BUILDING_HEIGHTS.length
const FLOOR_HEIGHT = 56
const WINDOW_SIZE = 18

function drawSky(canvas) {
  const { zenith, horizon } = CAMERA_PICTURE_COLORS
  const bottom = HEIGHT - Math.min(...BUILDING_HEIGHTS)
  canvas.drawPaint(createVerticalGradientPaint({ bottom, colors: [zenith, horizon] }))
}

function drawSkyline(canvas) {
  const wallPaint = createFillPaint(CAMERA_PICTURE_COLORS.skyline)
  const windowPaint = createFillPaint(CAMERA_PICTURE_COLORS.window)
  BUILDING_HEIGHTS.forEach((height, index) => {
    const left = index * BUILDING_WIDTH
    const top = HEIGHT - height
    canvas.drawRect(Skia.XYWHRect(left, top, BUILDING_WIDTH, height), wallPaint)
    for (const floor of [1, 3]) {
      const x = left + WINDOW_SIZE * floor
      const y = top + FLOOR_HEIGHT * floor
      canvas.drawRect(Skia.XYWHRect(x, y, WINDOW_SIZE, WINDOW_SIZE), windowPaint)
    }
  })
}

let encodedPicture = null

/** A 3:4 JPEG of a skyline with lit windows under a teal dusk, as `{ bytes, dataUri }`. */
export function getCameraPicture() {
  if (encodedPicture === null) {
    const surface = Skia.Surface.Make(WIDTH, HEIGHT)
    drawSky(surface.getCanvas())
    drawSkyline(surface.getCanvas())
    const image = surface.makeImageSnapshot()
    encodedPicture = {
      bytes: image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
      dataUri: `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`,
    }
  }
  return encodedPicture
}
