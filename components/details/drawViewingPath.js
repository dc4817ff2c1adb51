// The Moon's path over the horizon, with its steps timed. Altitude and azimuth share one scale,
// unless the path is so wide that the picture would then reach past the zenith.
import { Skia } from '@shopify/react-native-skia'
import { createLabelLayer } from '../drawing/createLabelLayer'
import { drawMoonPhase } from '../drawing/drawMoonPhase'
import { drawTwilightSky } from '../drawing/drawTwilightSky'
import { createFillPaint, createStrokePaint } from '../drawing/paints'
import { applyOpacity, colors } from '../theme'
import { drawAltitudeGrid } from './drawAltitudeGrid'

export const VIEWING_PATH_HEIGHT = 210

const GROUND_HEIGHT = 26
const TOP_INSET = 24
const SIDE_INSET = 56
const MIN_SPAN_DEG = 4
const MOON_RADIUS = 11
const DOT_RADIUS = 3
const SUN_RADIUS = 7
const LABEL_GAP = 6

/** The sky is painted this dark whatever the time, so that white labels stay legible on it. */
const TWILIGHT_SUN_ALTITUDE_DEG = -10

function createView(track, width, height) {
  const horizonY = height - GROUND_HEIGHT
  const offsetsDeg = [0, ...track.map(({ sunsetOffsetDeg }) => sunsetOffsetDeg)]
  const minOffsetDeg = Math.min(...offsetsDeg)
  const maxOffsetDeg = Math.max(...offsetsDeg)
  const maxAltitudeDeg = Math.max(MIN_SPAN_DEG, ...track.map(({ altitudeDeg }) => altitudeDeg))
  const azimuthScale = Math.min(
    (horizonY - TOP_INSET) / maxAltitudeDeg,
    (width - 2 * SIDE_INSET) / (maxOffsetDeg - minOffsetDeg)
  )
  const scale = Math.max(azimuthScale, (horizonY - TOP_INSET) / 90)
  const project = ({ sunsetOffsetDeg, altitudeDeg }) => ({
    x: width / 2 + (sunsetOffsetDeg - (minOffsetDeg + maxOffsetDeg) / 2) * azimuthScale,
    y: horizonY - Math.max(0, altitudeDeg) * scale,
  })
  return { width, horizonY, scale, project }
}

function drawGround(canvas, labels, { width, horizonY, project }, { t }) {
  const { x } = project({ sunsetOffsetDeg: 0, altitudeDeg: 0 })
  canvas.drawLine(x, 0, x, horizonY, createStrokePaint(applyOpacity(colors.sun, 0.4), 1, [1, 5]))
  canvas.drawCircle(x, horizonY, SUN_RADIUS, createFillPaint(colors.sun))
  canvas.drawRect(Skia.XYWHRect(0, horizonY, width, GROUND_HEIGHT), createFillPaint(colors.ground))
  const y = horizonY + GROUND_HEIGHT / 2
  labels.addLabel(
    t('details.steps.sunsetPoint'),
    { size: 11, color: colors.sun },
    [0.5, 0.8, 0.2].map((anchorX) => ({ x, y, anchorX, anchorY: 0.5 }))
  )
}

/** The step with the Moon's picture comes first, and the round times last. */
function sortByImportance(steps, mainStep) {
  const otherSteps = steps.filter((step) => step !== mainStep)
  return [
    mainStep,
    ...otherSteps.filter(({ event }) => event !== null),
    ...otherSteps.filter(({ event }) => event === null),
  ]
}

function drawSteps(canvas, labels, { viewing, appearance, place }, view, { formatTime }) {
  const mainStep = viewing.steps.find(({ event }) => event === 'bestTime') ?? viewing.steps[0]
  const moon = view.project(mainStep)
  const marks = sortByImportance(viewing.steps, mainStep)
    .map((step) => ({
      ...view.project(step),
      timeMs: step.timeMs,
      isMain: step === mainStep,
      radius: step === mainStep ? MOON_RADIUS : DOT_RADIUS,
    }))
    .filter(
      ({ x, y, isMain }) => isMain || Math.hypot(x - moon.x, y - moon.y) > MOON_RADIUS + DOT_RADIUS
    )
  for (const mark of marks) labels.reserveCircle(mark, mark.radius)

  for (const { x, y, timeMs, isMain, radius } of marks) {
    if (isMain) drawMoonPhase(canvas, { ...appearance, x, y, radius })
    else canvas.drawCircle(x, y, radius, createFillPaint(colors.text))

    const gap = radius + LABEL_GAP
    const labelY = Math.min(y, view.horizonY - 2 * LABEL_GAP)
    labels.addLabel(
      formatTime(timeMs, place.timeZone),
      { size: isMain ? 13 : 11, weight: 'semibold', hasShadow: true },
      [
        { x: x + gap, y: labelY, anchorX: 0, anchorY: 0.5 },
        { x: x - gap, y: labelY, anchorX: 1, anchorY: 0.5 },
        { x, y: y - gap, anchorX: 0.5, anchorY: 1 },
      ]
    )
  }
}

/** `details` is a result of `computeEveningDetails` whose `viewing` is not null. */
export function drawViewingPath(canvas, details, { width, height, createLabel, formatters }) {
  const { track } = details.viewing
  const view = createView(track, width, height)
  const labels = createLabelLayer(createLabel, width)

  drawTwilightSky(canvas, { sunsetOffsetDeg: 0, altitudeDeg: TWILIGHT_SUN_ALTITUDE_DEG }, view)
  drawAltitudeGrid(canvas, labels, view, formatters)
  canvas.drawPath(
    Skia.Path.Polygon(track.map(view.project), false),
    createStrokePaint(applyOpacity(colors.text, 0.5), 1.2, [3, 4])
  )
  drawSteps(canvas, labels, details, view, formatters)
  drawGround(canvas, labels, view, formatters)
  labels.draw(canvas)
}
