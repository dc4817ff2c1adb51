// The dial of an ordinary compass, with magnetic north at the top and the horizon at its rim.
import { cosDeg, normalizeDeg, sinDeg } from '../../astronomy/angles'
import { createLabelBox, removeOverlappingBoxes } from '../../utils/labelLayout'
import { drawMoonPhase } from '../drawing/drawMoonPhase'
import { drawLabel } from '../drawing/labels'
import { createFillPaint, createStrokePaint } from '../drawing/paints'
import { applyOpacity, colors } from '../theme'

const LABEL_RING_WIDTH = 34
const LABEL_DISTANCE = 20
const TICK_STEP_DEG = 5
const LABEL_STEP_DEG = 30
const ALTITUDE_RINGS_DEG = [30, 60]
const MOON_RADIUS = 11
const SUN_RADIUS = 5

/** The distance from the centre, which is the zenith. A body that is down sits on the rim. */
function convertAltitudeToDistance(altitudeDeg, radius) {
  return radius * (1 - Math.max(altitudeDeg, 0) / 90)
}

function getDialPoint(bearingDeg, distance) {
  return { x: distance * sinDeg(bearingDeg), y: -distance * cosDeg(bearingDeg) }
}

function drawRadialLine(canvas, bearingDeg, startDistance, endDistance, paint) {
  const start = getDialPoint(bearingDeg, startDistance)
  const end = getDialPoint(bearingDeg, endDistance)
  canvas.drawLine(start.x, start.y, end.x, end.y, paint)
}

function drawDial(canvas, radius, createLabel, { formatAzimuth, formatCompassPoint }) {
  const gridPaint = createStrokePaint(colors.hairline, 1)
  const tickPaint = createStrokePaint(applyOpacity(colors.text, 0.45), 1)
  canvas.drawCircle(0, 0, radius, createFillPaint(applyOpacity(colors.text, 0.04)))
  canvas.drawCircle(0, 0, radius, tickPaint)
  for (const altitudeDeg of ALTITUDE_RINGS_DEG) {
    canvas.drawCircle(0, 0, convertAltitudeToDistance(altitudeDeg, radius), gridPaint)
  }

  for (let bearingDeg = 0; bearingDeg < 360; bearingDeg += TICK_STEP_DEG) {
    const hasLabel = bearingDeg % LABEL_STEP_DEG === 0
    drawRadialLine(canvas, bearingDeg, radius - (hasLabel ? 8 : 4), radius, tickPaint)
    if (!hasLabel) continue

    const isCardinal = bearingDeg % 90 === 0
    if (isCardinal) drawRadialLine(canvas, bearingDeg, 0, radius, gridPaint)
    const label = isCardinal
      ? createLabel(formatCompassPoint(bearingDeg), {
          size: 14,
          weight: 'semibold',
          color: bearingDeg === 0 ? colors.danger : colors.text,
        })
      : createLabel(formatAzimuth(bearingDeg), { size: 11, color: colors.textSecondary })
    const { x, y } = getDialPoint(bearingDeg, radius + LABEL_DISTANCE)
    drawLabel(canvas, label, x, y, 0.5, 0.5)
  }
}

/** The label goes on the side of `point` that faces the centre, above or below it. */
function createMarkerLabelBox(label, { x, y }, isAbove) {
  const offset = isAbove ? -MOON_RADIUS / 2 : MOON_RADIUS / 2
  const inwardX = x - Math.sign(x) * (MOON_RADIUS + 2)
  return createLabelBox(label, inwardX, y + offset, x > 0 ? 1 : 0, isAbove ? 1 : 0)
}

/** Draws `scene` in a square of `size` whose top left corner is the origin. */
export function drawCompassPlot(canvas, { scene, declinationDeg, size, createLabel, formatters }) {
  const { t, formatAzimuth } = formatters
  const { moon, sun, sunsetPoint } = scene
  const radius = size / 2 - LABEL_RING_WIDTH
  const projectBody = ({ azimuthDeg, altitudeDeg }) =>
    getDialPoint(azimuthDeg - declinationDeg, convertAltitudeToDistance(altitudeDeg, radius))
  const moonBearingDeg = normalizeDeg(moon.azimuthDeg - declinationDeg)
  const moonPoint = projectBody(moon)
  const sunMarker = sun.isUp ? sun : sunsetPoint
  const sunPoint = sunMarker && projectBody(sunMarker)
  const isMoonAbove = sunPoint === null || moonPoint.y <= sunPoint.y

  canvas.save()
  canvas.translate(size / 2, size / 2)
  drawDial(canvas, radius, createLabel, formatters)
  drawRadialLine(canvas, moonBearingDeg, 0, radius, createStrokePaint(colors.accentText, 2))
  canvas.drawCircle(0, 0, 3, createFillPaint(colors.accentText))

  const moonLabel = createLabel(t('sky.compass.moon', { bearing: formatAzimuth(moonBearingDeg) }), {
    size: 13,
    weight: 'semibold',
    hasShadow: true,
  })
  const labelBoxes = [createMarkerLabelBox(moonLabel, moonPoint, isMoonAbove)]
  canvas.drawCircle(moonPoint.x, moonPoint.y, MOON_RADIUS, createFillPaint(colors.panel))
  drawMoonPhase(canvas, { ...moon, ...moonPoint, radius: MOON_RADIUS })
  if (sunPoint) {
    const sunLabel = createLabel(t(sun.isUp ? 'sky.sun' : 'evening.sunset'), { color: colors.sun })
    labelBoxes.push(createMarkerLabelBox(sunLabel, sunPoint, !isMoonAbove))
    canvas.drawCircle(sunPoint.x, sunPoint.y, SUN_RADIUS, createFillPaint(colors.sun))
  }
  for (const { label, x, y } of removeOverlappingBoxes(labelBoxes, []))
    drawLabel(canvas, label, x, y)
  canvas.restore()
}
