import { ClipOp, Skia, TileMode } from '@shopify/react-native-skia'
import { createShaderPaint } from '../drawing/paints'
import { computeSkyColors } from '../drawing/skyColors'
import { applyOpacity, colors, SKY_STOP_POSITIONS } from '../theme'

const GLOW_COLOR = '#ffd489'
const GLOW_RADIUS = 190
const GLOW_FLATTENING = 0.4
const MAX_GLOW_OPACITY = 0.5

/** The afterglow is gone at the end of nautical twilight. */
const GLOW_END_SUN_ALTITUDE_DEG = 12

function fillVerticalGradient(canvas, { width, top, bottom }, stops, positions = null) {
  const shader = Skia.Shader.MakeLinearGradient(
    Skia.Point(0, top),
    Skia.Point(0, bottom),
    stops.map((color) => Skia.Color(color)),
    positions,
    TileMode.Clamp
  )
  canvas.drawRect(Skia.XYWHRect(0, top, width, bottom - top), createShaderPaint(shader))
}

function drawGlow(canvas, sun, view) {
  const strength = Math.max(0, 1 - Math.abs(sun.altitudeDeg) / GLOW_END_SUN_ALTITUDE_DEG)
  const stops = [1, 0.35, 0].map((fraction) =>
    Skia.Color(applyOpacity(GLOW_COLOR, fraction * strength * MAX_GLOW_OPACITY))
  )
  const shader = Skia.Shader.MakeRadialGradient(
    Skia.Point(0, 0),
    GLOW_RADIUS,
    stops,
    null,
    TileMode.Clamp
  )

  canvas.save()
  canvas.clipRect(Skia.XYWHRect(0, 0, view.width, view.horizonY), ClipOp.Intersect, false)
  canvas.translate(view.project(sun).x, view.horizonY)
  canvas.scale(1, GLOW_FLATTENING)
  canvas.drawCircle(0, 0, GLOW_RADIUS, createShaderPaint(shader))
  canvas.restore()
}

export function drawSky(canvas, { sun }, view) {
  const bounds = { width: view.width, top: 0, bottom: view.horizonY }
  fillVerticalGradient(canvas, bounds, computeSkyColors(sun.altitudeDeg), SKY_STOP_POSITIONS)
  drawGlow(canvas, sun, view)
}

/** Covers whatever was drawn below the horizon. */
export function drawGround(canvas, view, groundHeight) {
  const bounds = { width: view.width, top: view.horizonY, bottom: view.horizonY + groundHeight }
  fillVerticalGradient(canvas, bounds, [colors.ground, colors.background])
}
