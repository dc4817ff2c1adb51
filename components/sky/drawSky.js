// Paints Sky's overlay, for the live view on the UI thread and for a capture on the JavaScript one.
import { ClipOp, createPicture, PointMode, Skia } from '@shopify/react-native-skia'
import { layoutSky, MOON_RADIUS, PLANET_RADIUS, SUN_RADIUS } from '../../utils/sky/skyLayout'
import { drawLabel } from '../drawing/labels'

const SUNSET_MARKER_RADIUS = 6
const PLANET_DOT_RADIUS = 2
const TRACK_GAP_RADIUS = MOON_RADIUS + 5
const ARROW_SIZE = 11
const LABEL_PADDING = 4
const LABEL_CORNER_RADIUS = 6

/** In focal lengths. */
const SUN_GLOW_WIDTH = 0.5
const SUN_GLOW_HEIGHT = 0.2

/** The ends of a crosshair tick, as fractions of the ring's radius. */
const CROSSHAIR_TICK_START = 0.25
const CROSSHAIR_TICK_END = 0.55

/** `ends` holds two points a line. On a phone, Skia throws for an empty list. */
function drawLines(canvas, ends, paint) {
  'worklet'
  if (ends.length > 0) canvas.drawPoints(PointMode.Lines, ends, paint)
}

function createSquare(x, y, radius) {
  'worklet'
  return Skia.XYWHRect(x - radius, y - radius, 2 * radius, 2 * radius)
}

/** `offscreenDistance` is a distance from the crosshair that is off the screen at any roll. */
function drawTwilight(canvas, layout, { glowPaints, paints }, offscreenDistance) {
  'worklet'
  const { horizonY, glowTopY, sunGlowCenter, focalLength } = layout
  if (horizonY > -offscreenDistance) {
    canvas.save()
    canvas.translate(0, glowTopY)
    canvas.scale(1, horizonY - glowTopY)
    canvas.drawRect(
      Skia.XYWHRect(-offscreenDistance, 0, 2 * offscreenDistance, 1),
      glowPaints.twilight
    )
    canvas.restore()
  }
  if (sunGlowCenter) {
    canvas.save()
    canvas.translate(sunGlowCenter.x, sunGlowCenter.y)
    canvas.scale(SUN_GLOW_WIDTH * focalLength, SUN_GLOW_HEIGHT * focalLength)
    canvas.drawRect(Skia.XYWHRect(-1, -1, 2, 1), glowPaints.sun)
    canvas.restore()
  }
  if (horizonY < offscreenDistance) {
    canvas.drawRect(
      Skia.XYWHRect(
        -offscreenDistance,
        horizonY,
        2 * offscreenDistance,
        offscreenDistance - horizonY
      ),
      paints.ground
    )
  }
}

function drawTrack(canvas, { trackSegmentEnds, markers: { moon } }, paints) {
  'worklet'
  canvas.save()
  if (moon) {
    const gap = createSquare(moon.x, moon.y, TRACK_GAP_RADIUS)
    canvas.clipRRect(Skia.RRectXY(gap, TRACK_GAP_RADIUS, TRACK_GAP_RADIUS), ClipOp.Difference, true)
  }
  drawLines(canvas, trackSegmentEnds, paints.track)
  canvas.restore()
}

/** Over the camera image every marker is an open ring, so that it hides nothing real. */
function drawSunAndPlanets(canvas, { sun, sunsetPoint, planets }, { paints, isOverCamera }) {
  'worklet'
  const sunPaint = isOverCamera ? paints.sunRing : paints.sunFill
  if (sunsetPoint) {
    const oval = createSquare(sunsetPoint.x, sunsetPoint.y, SUNSET_MARKER_RADIUS)
    canvas.drawArc(oval, 180, 180, false, sunPaint)
  }
  if (sun) canvas.drawCircle(sun.x, sun.y, SUN_RADIUS, sunPaint)
  for (const { x, y } of planets) {
    if (isOverCamera) canvas.drawCircle(x, y, PLANET_RADIUS, paints.planetRing)
    else canvas.drawCircle(x, y, PLANET_DOT_RADIUS, paints.planetFill)
  }
}

function drawMoon(canvas, moon, { paints, moonPicture, isOverCamera }) {
  'worklet'
  if (isOverCamera) {
    canvas.drawCircle(moon.x, moon.y, MOON_RADIUS, paints.lineCasing)
    canvas.drawCircle(moon.x, moon.y, MOON_RADIUS, paints.line)
    canvas.drawCircle(moon.phaseX, moon.y, MOON_RADIUS + 3, paints.phaseBackdrop)
  }
  canvas.save()
  canvas.translate(moon.phaseX, moon.y)
  canvas.rotate(moon.brightLimbDeg, 0, 0)
  canvas.drawPicture(moonPicture)
  canvas.restore()
}

function drawArrow(canvas, { x, y, bearingDeg }, paints) {
  'worklet'
  const tip = { x: 0, y: -ARROW_SIZE }
  const ends = [
    [tip, { x: -ARROW_SIZE, y: 0 }],
    [tip, { x: ARROW_SIZE, y: 0 }],
    [tip, { x: 0, y: ARROW_SIZE }],
  ].flat()
  canvas.save()
  canvas.translate(x, y)
  canvas.rotate(bearingDeg, 0, 0)
  drawLines(canvas, ends, paints.arrowCasing)
  drawLines(canvas, ends, paints.arrow)
  canvas.restore()
}

/** A real horizon at dusk is as bright as the text, so each label over it has a dark backdrop. */
function drawLabels(canvas, labelBoxes, { paints, isOverCamera }) {
  'worklet'
  for (const { label, x, y, width, height } of labelBoxes) {
    if (isOverCamera) {
      const rect = Skia.XYWHRect(x - LABEL_PADDING, y, width + 2 * LABEL_PADDING, height)
      canvas.drawRRect(
        Skia.RRectXY(rect, LABEL_CORNER_RADIUS, LABEL_CORNER_RADIUS),
        paints.labelBackdrop
      )
    }
    drawLabel(canvas, label, x, y)
  }
}

/** The ring is the limit of "Aligned". Its ticks give way to the Moon once that is inside. */
function drawCrosshair(canvas, radius, status, paints) {
  'worklet'
  canvas.drawCircle(0, 0, radius, paints.lineCasing)
  canvas.drawCircle(0, 0, radius, paints.crosshair[status])
  if (status === 'aligned') return
  for (const sign of [-1, 1]) {
    const start = sign * CROSSHAIR_TICK_START * radius
    const end = sign * CROSSHAIR_TICK_END * radius
    canvas.drawLine(start, 0, end, 0, paints.line)
    canvas.drawLine(0, start, 0, end, paints.line)
  }
}

/** `aim` comes from `computeAim`, and `overlay` from `createSkyOverlay`. */
export function drawSky(canvas, aim, overlay) {
  'worklet'
  const { viewport, paints } = overlay
  const layout = layoutSky(aim, overlay)
  const { markers, horizonY } = layout
  const offscreenDistance = Math.hypot(viewport.width, viewport.height) / 2

  canvas.save()
  canvas.translate(viewport.width / 2, viewport.height / 2)
  canvas.save()
  canvas.rotate(-aim.pose.rollDeg, 0, 0)
  if (!overlay.isOverCamera) drawTwilight(canvas, layout, overlay, offscreenDistance)
  canvas.drawLine(-offscreenDistance, horizonY, offscreenDistance, horizonY, paints.horizon)
  drawLines(canvas, layout.ticks, paints.horizon)
  drawTrack(canvas, layout, paints)
  drawSunAndPlanets(canvas, markers, overlay)
  if (markers.moon) drawMoon(canvas, markers.moon, overlay)
  if (markers.arrow) drawArrow(canvas, markers.arrow, paints)
  drawLabels(canvas, layout.labelBoxes, overlay)
  canvas.restore()
  drawCrosshair(canvas, layout.crosshairRadius, aim.status, paints)
  canvas.restore()
}

/** One frame of the live view. It is empty while `aim` is null, before the first sensor sample. */
export function recordSkyFrame(aim, overlay) {
  'worklet'
  const { width, height } = overlay.viewport
  return createPicture(
    (canvas) => {
      if (aim) drawSky(canvas, aim, overlay)
    },
    { width, height }
  )
}
