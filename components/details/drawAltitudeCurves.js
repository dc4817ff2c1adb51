// The altitudes of the Sun and the Moon against time, with the instants of the table marked.
import { Skia } from '@shopify/react-native-skia'
import { createLabelLayer } from '../drawing/createLabelLayer'
import { createFillPaint, createStrokePaint } from '../drawing/paints'
import { applyOpacity, colors } from '../theme'
import { drawAltitudeGrid } from './drawAltitudeGrid'

export const ALTITUDE_CURVES_HEIGHT = 170
export const BODY_COLORS = { sun: colors.sun, moon: colors.moonLit }

const TOP_INSET = 18
const BOTTOM_INSET = 32
const TEXT_INSET = 16
const DOT_RADIUS = 4
const BELOW_HORIZON_COLOR = applyOpacity(colors.background, 0.45)
const AXIS_LABEL_OPTIONS = { size: 11, color: colors.textSecondary }

function createView(curves, width, height) {
  const startMs = curves[0].timeMs
  const endMs = curves.at(-1).timeMs
  const altitudesDeg = curves.flatMap(({ sun, moon }) => [sun.altitudeDeg, moon.altitudeDeg])
  const minAltitudeDeg = Math.min(0, ...altitudesDeg)
  const maxAltitudeDeg = Math.max(0, ...altitudesDeg)
  const scale = (height - TOP_INSET - BOTTOM_INSET) / (maxAltitudeDeg - minAltitudeDeg)
  const horizonY = TOP_INSET + maxAltitudeDeg * scale
  const project = (point, body) => ({
    x: (width * (point.timeMs - startMs)) / (endMs - startMs),
    y: horizonY - point[body].altitudeDeg * scale,
  })
  return { width, horizonY, scale, project }
}

function drawHorizon(canvas, { width, horizonY }, height) {
  canvas.drawRect(Skia.XYWHRect(0, horizonY, width, height), createFillPaint(BELOW_HORIZON_COLOR))
  canvas.drawLine(0, horizonY, width, horizonY, createStrokePaint(colors.selection, 1))
}

function addHorizonLabel(labels, { width, horizonY }, { t }) {
  const positions = [1, 0, 0.5].flatMap((anchorX) => {
    const x = TEXT_INSET + anchorX * (width - 2 * TEXT_INSET)
    return [1, 0].map((anchorY) => ({ x, y: horizonY, anchorX, anchorY }))
  })
  labels.addLabel(t('details.horizon'), AXIS_LABEL_OPTIONS, positions)
}

function drawTimeAxis(canvas, labels, details, { width, project }, { height, formatters }) {
  const { altitudeCurves, instants, place } = details
  const addTimeLabel = ({ timeMs }, x, anchorX, options) =>
    labels.addLabel(formatters.formatTime(timeMs, place.timeZone), options, [
      { x, y: height - TEXT_INSET / 2, anchorX, anchorY: 1 },
    ])

  const paint = createStrokePaint(colors.selection, 1, [2, 4])
  for (const instant of instants) {
    const { x } = project(instant, 'sun')
    canvas.drawLine(x, 0, x, height - BOTTOM_INSET + DOT_RADIUS, paint)
    addTimeLabel(instant, x, 0.5, { size: 11, weight: 'semibold' })
  }
  addTimeLabel(altitudeCurves[0], TEXT_INSET, 0, AXIS_LABEL_OPTIONS)
  addTimeLabel(altitudeCurves.at(-1), width - TEXT_INSET, 1, AXIS_LABEL_OPTIONS)
}

function drawCurve(canvas, body, { altitudeCurves, instants }, { project }) {
  const points = altitudeCurves.map((point) => project(point, body))
  canvas.drawPath(Skia.Path.Polygon(points, false), createStrokePaint(BODY_COLORS[body], 2))
  for (const instant of instants) {
    const { x, y } = project(instant, body)
    canvas.drawCircle(x, y, DOT_RADIUS + 2, createFillPaint(colors.panel))
    canvas.drawCircle(x, y, DOT_RADIUS, createFillPaint(BODY_COLORS[body]))
  }
}

export function drawAltitudeCurves(canvas, details, context) {
  const { width, height, createLabel, formatters } = context
  const bodies = Object.keys(BODY_COLORS)
  const view = createView(details.altitudeCurves, width, height)
  const labels = createLabelLayer(createLabel, width)
  for (const point of details.altitudeCurves) {
    for (const body of bodies) labels.reserveCircle(view.project(point, body), 1)
  }

  drawHorizon(canvas, view, height)
  drawTimeAxis(canvas, labels, details, view, context)
  addHorizonLabel(labels, view, formatters)
  drawAltitudeGrid(canvas, labels, view, formatters)
  for (const body of bodies) drawCurve(canvas, body, details, view)
  labels.draw(canvas)
}
