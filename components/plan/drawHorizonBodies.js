import { ClipOp, Skia } from '@shopify/react-native-skia'
import { clamp } from '../../utils/clamp'
import { drawMoonPhase } from '../drawing/drawMoonPhase'
import { createFillPaint, createStrokePaint } from '../drawing/paints'
import { applyOpacity, colors } from '../theme'
import { SCALE_LABEL_OFFSET } from './drawHorizonScales'

const MAX_MOON_RADIUS = 14
const MIN_MOON_RADIUS = 8
const SUN_RADIUS = 11
const SUNSET_RADIUS = 6.5
const PLANET_RADII = { venus: 2.6, mercury: 1.8 }

// Within this many points of the horizon, the sky is too bright for white on its own.
const BRIGHT_BAND_HEIGHT = 42
const SHADE_COLOR = 'rgba(40,24,64,0.45)'
const SUNSET_OUTLINE_COLOR = '#b45309'

const LABEL_GAP = 9
const MIN_LABEL_HEIGHT = 13

function isInBrightBand({ y }, view) {
  return view.horizonY - y < BRIGHT_BAND_HEIGHT
}

/** Labels a disc of `radius` at `point` on its right, or else on its left. */
function addBodyLabel({ view, labels }, text, point, radius, textOptions) {
  const y = Math.min(point.y, view.horizonY - MIN_LABEL_HEIGHT)
  labels.reserveCircle(point, radius)
  labels.addLabel(
    text,
    { ...textOptions, hasShadow: true, hasBacking: isInBrightBand(point, view) },
    [
      { x: point.x + radius + LABEL_GAP, y, anchorX: 0, anchorY: 0.5 },
      { x: point.x - radius - LABEL_GAP, y, anchorX: 1, anchorY: 0.5 },
    ]
  )
}

function drawTrack(canvas, { track, moon }, view, moonRadius) {
  const points = track.map(view.project)
  const pathBuilder = Skia.PathBuilder.Make()
  points.forEach(({ x, y }, index) => {
    // The path breaks where it passes behind the viewer and re-enters from the other side.
    const isConnected = index > 0 && Math.abs(x - points[index - 1].x) < 180 * view.pointsPerDeg
    if (isConnected) pathBuilder.lineTo(x, y)
    else pathBuilder.moveTo(x, y)
  })

  const { x, y } = view.project(moon)
  canvas.save()
  canvas.clipRect(
    Skia.XYWHRect(0, view.skyTop, view.width, view.horizonY - view.skyTop),
    ClipOp.Intersect,
    true
  )
  canvas.clipPath(Skia.Path.Circle(x, y, moonRadius + 4), ClipOp.Difference, true)
  canvas.drawPath(
    pathBuilder.build(),
    createStrokePaint(applyOpacity(colors.text, 0.55), 1, [3, 5])
  )
  canvas.restore()
}

/** The Moon is drawn far larger than life, and shrinks where that would push it under the horizon. */
export function drawMoon(canvas, scene, context) {
  const {
    view,
    formatters: { t, formatAngle },
  } = context
  const point = view.project(scene.moon)
  const radius = clamp(view.horizonY - point.y, MIN_MOON_RADIUS, MAX_MOON_RADIUS)

  drawTrack(canvas, scene, view, radius)
  if (isInBrightBand(point, view))
    canvas.drawCircle(point.x, point.y, radius, createFillPaint(SHADE_COLOR))
  if (scene.isOldMoon) {
    canvas.drawCircle(point.x, point.y, radius, createStrokePaint(colors.text, 1, [2, 4]))
    addBodyLabel(context, t('plan.horizon.oldMoon'), point, radius)
  } else {
    drawMoonPhase(canvas, { ...scene.moon, ...point, radius })
    const text = t('plan.horizon.altitude', { altitude: formatAngle(scene.moon.altitudeDeg) })
    addBodyLabel(context, text, point, radius, { weight: 'semibold' })
  }
}

export function addMoonBelowLabel({ view, labels, formatters: { t } }) {
  labels.addLabel(t('plan.horizon.moonBelow'), { hasBacking: true }, [
    { x: view.width / 2, y: view.horizonY - BRIGHT_BAND_HEIGHT / 2, anchorX: 0.5, anchorY: 0.5 },
  ])
}

export function drawSunsetPoint(canvas, azimuthDeg, { view, labels, formatters: { t } }) {
  const { x, y } = view.project({ azimuthDeg })
  canvas.drawCircle(x, y, SUNSET_RADIUS, createFillPaint(colors.sun))
  canvas.drawCircle(x, y, SUNSET_RADIUS, createStrokePaint(SUNSET_OUTLINE_COLOR, 1))
  labels.addLabel(t('evening.sunset'), { size: 11, color: colors.sun }, [
    { x, y: y + SCALE_LABEL_OFFSET, anchorX: 0.5, anchorY: 0 },
  ])
}

export function drawSun(canvas, sun, context) {
  const point = context.view.project(sun)
  canvas.drawCircle(point.x, point.y, SUN_RADIUS, createFillPaint(colors.sun))
  addBodyLabel(context, context.formatters.t('plan.horizon.sun'), point, SUN_RADIUS)
}

export function drawPlanet(canvas, { planet, ...position }, context) {
  const point = context.view.project(position)
  const radius = PLANET_RADII[planet]
  if (point.y < context.view.skyTop + LABEL_GAP) return
  canvas.drawCircle(point.x, point.y, radius, createFillPaint(colors.text))
  addBodyLabel(context, context.formatters.t(`evening.planets.${planet}`), point, radius, {
    size: 11,
  })
}
