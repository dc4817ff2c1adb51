// Plan's picture of the horizon. The screen and the shared image both draw it with `drawHorizon`.
import { ClipOp, Skia } from '@shopify/react-native-skia'
import { createHorizonView } from '../../utils/horizonView'
import { drawMoonPhase } from '../drawing/drawMoonPhase'
import { createFillPaint, createStrokePaint } from '../drawing/paints'
import { applyOpacity, colors } from '../theme'
import { createLabelLayer } from './createLabelLayer'
import { drawGround, drawSky } from './drawHorizonBackdrop'
import { drawAltitudeScale, drawAzimuthScale, SCALE_LABEL_OFFSET } from './drawHorizonScales'

export const SKY_HEIGHT = 132
export const GROUND_HEIGHT = 34

const MOON_RADIUS = 14
const SUN_RADIUS = 6.5
const PLANET_RADII = { venus: 2.6, mercury: 1.8 }
const LABEL_GAP = 7

/** Label positions beside a body at `x`, `y`, in order of preference. */
function listSidePositions({ x, y }, radius) {
  return [
    { x: x + radius + LABEL_GAP, y, anchorX: 0, anchorY: 0.5 },
    { x: x - radius - LABEL_GAP, y, anchorX: 1, anchorY: 0.5 },
  ]
}

function drawTrack(canvas, { track, moon }, view) {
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
  canvas.clipRect(Skia.XYWHRect(0, view.skyTop, view.width, SKY_HEIGHT), ClipOp.Intersect, true)
  canvas.clipPath(Skia.Path.Circle(x, y, MOON_RADIUS + 4), ClipOp.Difference, true)
  canvas.drawPath(
    pathBuilder.build(),
    createStrokePaint(applyOpacity(colors.text, 0.55), 1, [3, 5])
  )
  canvas.restore()
}

function drawMoon(canvas, { moon, isOldMoon }, view, labels, { t, formatAngle }) {
  const point = view.project(moon)
  if (isOldMoon) {
    canvas.drawCircle(point.x, point.y, MOON_RADIUS, createStrokePaint(colors.text, 1, [2, 4]))
  } else {
    drawMoonPhase(canvas, { ...moon, ...point, radius: MOON_RADIUS })
  }

  const text = isOldMoon
    ? t('plan.horizon.oldMoon')
    : t('plan.horizon.altitude', { altitude: formatAngle(moon.altitudeDeg) })
  // Near the horizon the sky is too bright for white text, so the label stays above that band.
  const labelPoint = { x: point.x, y: Math.min(point.y, view.horizonY - 3 * MOON_RADIUS) }
  labels.reserveCircle(point, MOON_RADIUS)
  labels.addLabel(
    text,
    { weight: 'semibold', hasShadow: true },
    listSidePositions(labelPoint, MOON_RADIUS)
  )
}

function drawSun(canvas, { sun, sunsetAzimuthDeg }, view, labels, { t }) {
  const hasSunset = sunsetAzimuthDeg !== null
  if (!hasSunset && sun.altitudeDeg < 0) return

  const point = view.project(hasSunset ? { azimuthDeg: sunsetAzimuthDeg } : sun)
  canvas.drawCircle(
    point.x,
    point.y,
    hasSunset ? SUN_RADIUS : MOON_RADIUS,
    createFillPaint(colors.sun)
  )
  if (hasSunset) {
    labels.addLabel(t('evening.sunset'), { size: 11, color: colors.sun }, [
      { x: point.x, y: point.y + SCALE_LABEL_OFFSET, anchorX: 0.5, anchorY: 0 },
    ])
  } else {
    labels.reserveCircle(point, MOON_RADIUS)
    labels.addLabel(
      t('plan.horizon.sun'),
      { hasShadow: true },
      listSidePositions(point, MOON_RADIUS)
    )
  }
}

function drawPlanets(canvas, { planets }, view, labels, { t }) {
  for (const { planet, ...position } of planets) {
    const point = view.project(position)
    if (point.y < view.skyTop) continue
    canvas.drawCircle(point.x, point.y, PLANET_RADII[planet], createFillPaint(colors.text))
    labels.addLabel(
      t(`evening.planets.${planet}`),
      { size: 11, hasShadow: true },
      listSidePositions(point, 0)
    )
  }
}

/**
 * Paints `scene` on `width` points. The sky starts `headerHeight` above the area that holds the
 * bodies, behind the caller's header; the ground ends SKY_HEIGHT + GROUND_HEIGHT below that area's top.
 */
export function drawHorizon(canvas, scene, { width, headerHeight, createLabel, formatters }) {
  const horizonY = headerHeight + SKY_HEIGHT
  const view = createHorizonView(scene, { width, skyHeight: SKY_HEIGHT, horizonY })
  const labels = createLabelLayer(createLabel, width)

  drawSky(canvas, scene, view)
  if (scene.isMoonUp) {
    drawTrack(canvas, scene, view)
    drawMoon(canvas, scene, view, labels, formatters)
  }
  drawSun(canvas, scene, view, labels, formatters)
  drawPlanets(canvas, scene, view, labels, formatters)
  drawGround(canvas, view, GROUND_HEIGHT)
  drawAzimuthScale(canvas, view, labels.addLabel, formatters)
  drawAltitudeScale(canvas, view, labels.addLabel, formatters)
  labels.draw(canvas)
}
