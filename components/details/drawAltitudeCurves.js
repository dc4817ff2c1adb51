// The altitudes of the Sun and the Moon against time, with the instants of the table marked.
import { Skia } from '@shopify/react-native-skia'
import { createFillPaint, createStrokePaint } from '../drawing/paints'
import { createLabelLayer } from '../plan/createLabelLayer'
import { applyOpacity, colors } from '../theme'

export const ALTITUDE_CURVES_HEIGHT = 156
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
  return { horizonY, project }
}

export function drawAltitudeCurves(canvas, details, { width, height, createLabel, formatters }) {
  const { altitudeCurves, instants, place } = details
  const { horizonY, project } = createView(altitudeCurves, width, height)
  const labels = createLabelLayer(createLabel, width)
  const addTimeLabel = ({ timeMs }, x, anchorX, options) =>
    labels.addLabel(formatters.formatTime(timeMs, place.timeZone), options, [
      { x, y: height - 8, anchorX, anchorY: 1 },
    ])

  canvas.drawRect(Skia.XYWHRect(0, horizonY, width, height), createFillPaint(BELOW_HORIZON_COLOR))
  canvas.drawLine(0, horizonY, width, horizonY, createStrokePaint(colors.selection, 1))

  for (const instant of instants) {
    const { x } = project(instant, 'sun')
    const paint = createStrokePaint(colors.selection, 1, [2, 4])
    canvas.drawLine(x, 0, x, height - BOTTOM_INSET + DOT_RADIUS, paint)
    addTimeLabel(instant, x, 0.5, { size: 11, weight: 'semibold' })
  }
  addTimeLabel(altitudeCurves[0], TEXT_INSET / 2, 0, AXIS_LABEL_OPTIONS)
  addTimeLabel(altitudeCurves.at(-1), width - TEXT_INSET / 2, 1, AXIS_LABEL_OPTIONS)

  for (const [body, color] of Object.entries(BODY_COLORS)) {
    const points = altitudeCurves.map((point) => project(point, body))
    canvas.drawPath(Skia.Path.Polygon(points, false), createStrokePaint(color, 2))
    for (const point of points) labels.reserveCircle(point, DOT_RADIUS)
    for (const instant of instants) {
      const { x, y } = project(instant, body)
      canvas.drawCircle(x, y, DOT_RADIUS + 2, createFillPaint(colors.panel))
      canvas.drawCircle(x, y, DOT_RADIUS, createFillPaint(color))
    }
  }

  labels.addLabel(formatters.t('details.horizon'), AXIS_LABEL_OPTIONS, [
    { x: width - TEXT_INSET, y: horizonY - 2, anchorX: 1, anchorY: 1 },
    { x: TEXT_INSET, y: horizonY + 2, anchorX: 0, anchorY: 0 },
    { x: width / 2, y: horizonY - 2, anchorX: 0.5, anchorY: 1 },
    { x: width / 2, y: horizonY + 2, anchorX: 0.5, anchorY: 0 },
  ])
  labels.draw(canvas)
}
