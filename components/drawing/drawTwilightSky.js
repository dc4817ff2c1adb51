import { ClipOp, Skia } from '@shopify/react-native-skia'
import { applyOpacity, SKY_STOP_POSITIONS } from '../theme'
import { createRadialGradientPaint, createVerticalGradientPaint } from './gradients'
import { computeSkyColors } from './skyColors'

const GLOW_COLOR = '#ffd489'
const GLOW_RADIUS = 190
const GLOW_FLATTENING = 0.4
const MAX_GLOW_OPACITY = 0.5

/** The afterglow is gone at the end of nautical twilight. */
const GLOW_END_SUN_ALTITUDE_DEG = 12

function drawGlow(canvas, sun, view) {
  const strength = Math.max(0, 1 - Math.abs(sun.altitudeDeg) / GLOW_END_SUN_ALTITUDE_DEG)
  const paint = createRadialGradientPaint({
    radius: GLOW_RADIUS,
    colors: [1, 0.35, 0].map((fraction) =>
      applyOpacity(GLOW_COLOR, fraction * strength * MAX_GLOW_OPACITY)
    ),
  })

  canvas.save()
  canvas.clipRect(Skia.XYWHRect(0, 0, view.width, view.horizonY), ClipOp.Intersect, false)
  canvas.translate(view.project(sun).x, view.horizonY)
  canvas.scale(1, GLOW_FLATTENING)
  canvas.drawCircle(0, 0, GLOW_RADIUS, paint)
  canvas.restore()
}

/** Fills `view` above its horizon with the sky of `sun`, a position that `view.project` accepts. */
export function drawTwilightSky(canvas, sun, view) {
  const paint = createVerticalGradientPaint({
    bottom: view.horizonY,
    colors: computeSkyColors(sun.altitudeDeg),
    positions: SKY_STOP_POSITIONS,
  })
  canvas.drawRect(Skia.XYWHRect(0, 0, view.width, view.horizonY), paint)
  drawGlow(canvas, sun, view)
}
