// The camera preview and the gradient are native views that no Skia snapshot includes, so a capture
// paints its background again, under the same overlay code as the live view.
import { FilterMode, MipmapMode, Skia } from '@shopify/react-native-skia'
import { computeStillRotationDeg } from '../../utils/sky/stillRotation'
import { createVerticalGradientPaint } from '../drawing/gradients'
import { createFillPaint } from '../drawing/paints'
import { renderImage } from '../drawing/renderImage'
import { SKY_BACKGROUND_COLORS } from '../sky/skyTheme'
import { colors } from '../theme'

const IMAGE_WIDTH_PX = 1170

/** Returns an image that the caller disposes of. Throws if `bytes` are not an image. */
export function decodeStill(bytes) {
  const data = Skia.Data.fromBytes(bytes)
  const image = Skia.Image.MakeImageFromEncoded(data)
  if (image === null) throw new Error(`Camera still of ${bytes.length} bytes could not be decoded`)
  return image
}

/** Fills the view and crops about the centre, as the preview does. */
function drawStill(canvas, still, rollDeg, { width, height }) {
  const source = Skia.XYWHRect(0, 0, still.width(), still.height())
  const [shortSide, longSide] = [source.width, source.height].sort((a, b) => a - b)
  const scale = Math.max(width / shortSide, height / longSide)

  canvas.save()
  canvas.translate(width / 2, height / 2)
  canvas.rotate(computeStillRotationDeg(source, rollDeg), 0, 0)
  canvas.scale(scale, scale)
  canvas.translate(-source.width / 2, -source.height / 2)
  canvas.drawImageRectOptions(still, source, source, FilterMode.Linear, MipmapMode.None)
  canvas.restore()
}

function drawGradient(canvas, { height }) {
  canvas.drawPaint(createVerticalGradientPaint({ bottom: height, colors: SKY_BACKGROUND_COLORS }))
}

/**
 * The JPEG bytes of `still` (or of the gradient, when it is null), `drawOverlay(canvas)` and
 * `caption`, a result of `layoutCaption`. `rollDeg` is the phone's roll when `still` was taken.
 */
export function renderCapture({ size, still, rollDeg, drawOverlay, caption }) {
  const { width, height } = size
  return renderImage({ width, height, scale: IMAGE_WIDTH_PX / width }, (canvas) => {
    if (still) drawStill(canvas, still, rollDeg, size)
    else drawGradient(canvas, size)
    drawOverlay(canvas)

    const captionTop = height - caption.height
    canvas.drawRect(
      Skia.XYWHRect(0, captionTop, width, caption.height),
      createFillPaint(colors.toolbar)
    )
    caption.draw(canvas, captionTop)
  })
}
