import { BlurStyle, ImageFormat, Skia } from '@shopify/react-native-skia'

import { createVerticalGradientPaint } from '../../components/drawing/gradients'
import { createFillPaint } from '../../components/drawing/paints'
import { CAMERA_PICTURE_COLORS } from './cameraPictureColors'

const WIDTH = 900
const HEIGHT = 1200
const JPEG_QUALITY = 90
/** Where the horizon lies when the camera points about 5° up. */
const HORIZON_Y = 705
const SKY_COLOR_STOPS = [0, 0.35, 0.62, 0.8, 0.92, 1]

const CLOUD_BLUR = 4
const CLOUD_RECTS = [
  { x: 90, y: 628, width: 290, height: 7 },
  { x: 200, y: 644, width: 210, height: 5 },
  { x: 560, y: 655, width: 280, height: 6 },
]
const HILL_LAYERS = [
  { color: CAMERA_PICTURE_COLORS.distantHills, baseY: HORIZON_Y, amplitude: 9, phase: 1 },
  { color: CAMERA_PICTURE_COLORS.hills, baseY: HORIZON_Y + 26, amplitude: 13, phase: 4 },
]
const RIDGE_STEP = 4

const TOWN_BASE_Y = 830
const HOUSE_WIDTH = 25
const HOUSE_HEIGHTS = [22, 36, 28, 48, 18, 32, 42, 24, 54, 30, 20]
const WINDOW_SIZE = 3
const MOSQUE_X = 320
/** A dome and a minaret, with the origin at the base of the dome's axis. */
const MOSQUE_PATH =
  'M-46 0V-52H-30C-36-78-12-88-1-98V-108H1V-98C12-88 36-78 30-52H46V0Z' +
  'M54 0V-96H51V-101H55V-124H53V-128H56L59-150L62-128H65V-124H63V-101H67V-96H64V0Z'

function drawSky(canvas) {
  canvas.drawPaint(
    createVerticalGradientPaint({
      bottom: HORIZON_Y,
      colors: CAMERA_PICTURE_COLORS.sky,
      positions: SKY_COLOR_STOPS,
    })
  )

  const cloudPaint = createFillPaint(CAMERA_PICTURE_COLORS.cloud)
  cloudPaint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, CLOUD_BLUR, true))
  for (const rect of CLOUD_RECTS) canvas.drawOval(rect, cloudPaint)
}

/** The ridge is a sum of sine waves whose periods have no common multiple within the picture. */
function drawHills(canvas, { color, baseY, amplitude, phase }) {
  let outline = `M0 ${HEIGHT}`
  for (let x = 0; x <= WIDTH; x += RIDGE_STEP) {
    const offset = Math.sin(x / 97 + phase) + Math.sin(x / 37 + phase) / 2 + Math.sin(x / 11) / 8
    outline += `L${x} ${baseY + amplitude * offset}`
  }
  canvas.drawPath(Skia.Path.MakeFromSVGString(`${outline}V${HEIGHT}Z`), createFillPaint(color))
}

function drawTown(canvas) {
  const wallPaint = createFillPaint(CAMERA_PICTURE_COLORS.town)
  const windowPaint = createFillPaint(CAMERA_PICTURE_COLORS.window)
  canvas.save()
  canvas.translate(MOSQUE_X, TOWN_BASE_Y)
  canvas.drawPath(Skia.Path.MakeFromSVGString(MOSQUE_PATH), wallPaint)
  canvas.restore()

  for (let index = 0; index < WIDTH / HOUSE_WIDTH; index++) {
    const left = index * HOUSE_WIDTH
    const height = HOUSE_HEIGHTS[index % HOUSE_HEIGHTS.length]
    canvas.drawRect(Skia.XYWHRect(left, TOWN_BASE_Y - height, HOUSE_WIDTH, HEIGHT), wallPaint)
    // The remainders scatter the lit windows.
    const x = left + WINDOW_SIZE * (1 + (height % 5))
    const y = TOWN_BASE_Y - height + WINDOW_SIZE * (3 + ((index * index) % 17))
    canvas.drawRect(Skia.XYWHRect(x, y, WINDOW_SIZE, WINDOW_SIZE), windowPaint)
  }
}

let encodedPicture = null

/** A 3:4 JPEG of a town below hills at dusk, as `{ bytes, dataUri }`. */
export function getCameraPicture() {
  if (encodedPicture === null) {
    const surface = Skia.Surface.Make(WIDTH, HEIGHT)
    const canvas = surface.getCanvas()
    drawSky(canvas)
    for (const layer of HILL_LAYERS) drawHills(canvas, layer)
    drawTown(canvas)
    const image = surface.makeImageSnapshot()
    encodedPicture = {
      bytes: image.encodeToBytes(ImageFormat.JPEG, JPEG_QUALITY),
      dataUri: `data:image/jpeg;base64,${image.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY)}`,
    }
  }
  return encodedPicture
}
