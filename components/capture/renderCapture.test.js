import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'
import { createFillPaint } from '../drawing/paints'
import { renderImage } from '../drawing/renderImage'
import { decodeStill, renderCapture } from './renderCapture'

const SIZE = { width: 390, height: 780 }
const EMPTY_CAPTION = { height: 0, draw: () => {} }
const EDGE_POINTS = { top: [0.5, 0.05], bottom: [0.5, 0.95], left: [0.05, 0.5], right: [0.95, 0.5] }

/** A photograph whose upper half, the sky, is blue and whose lower half is red. */
function createStill(width, height) {
  return decodeStill(
    renderImage({ width, height, scale: 1 }, (canvas) => {
      canvas.drawPaint(createFillPaint('red'))
      canvas.drawRect(Skia.XYWHRect(0, 0, width, height / 2), createFillPaint('blue'))
    })
  )
}

function readBlue(image, [xFraction, yFraction]) {
  const imageInfo = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  }
  return image.readPixels(
    Math.round(xFraction * image.width()),
    Math.round(yFraction * image.height()),
    imageInfo
  )[2]
}

test.each([
  { held: 'upright', stillSize: [300, 400], rollDeg: 0, skyEdge: 'top', groundEdge: 'bottom' },
  {
    held: 'top edge left',
    stillSize: [400, 300],
    rollDeg: -90,
    skyEdge: 'right',
    groundEdge: 'left',
  },
  {
    held: 'top edge right',
    stillSize: [400, 300],
    rollDeg: 90,
    skyEdge: 'left',
    groundEdge: 'right',
  },
  {
    held: 'upside down',
    stillSize: [300, 400],
    rollDeg: 175,
    skyEdge: 'bottom',
    groundEdge: 'top',
  },
])(
  'held $held, the sky of the still is at the $skyEdge as in the preview',
  ({ stillSize, rollDeg, skyEdge, groundEdge }) => {
    const still = createStill(...stillSize)

    const image = decodeStill(
      renderCapture({ size: SIZE, still, rollDeg, drawOverlay: () => {}, caption: EMPTY_CAPTION })
    )

    expect(readBlue(image, EDGE_POINTS[skyEdge])).toBeGreaterThan(240)
    expect(readBlue(image, EDGE_POINTS[groundEdge])).toBeLessThan(15)
  }
)

test('decodeStill throws for bytes that are no image', () => {
  expect(() => decodeStill(new Uint8Array(16))).toThrow('16 bytes')
})
