import { ClipOp, Skia } from '@shopify/react-native-skia'
import { clamp } from '../../utils/clamp'
import { createVerticalGradientPaint } from '../drawing/gradients'
import { drawLabel } from '../drawing/labels'
import { createFillPaint, createStrokePaint } from '../drawing/paints'
import { applyOpacity, colors } from '../theme'

const MARKER_RADIUS = 5
const MARKER_HALO_RADIUS = 9
const LABEL_HEIGHT = 15
const LABEL_SIZE = 11

/** Near the poles the altitude barely changes, and its curve should look that flat. */
const MIN_ALTITUDE_SPAN_DEG = 40

/** The part of the day below the horizon matters less, so it takes less room. */
const BELOW_HORIZON_SCALE = 0.3

const LINE_COLOR = applyOpacity(colors.text, 0.28)

function compressAltitude(altitudeDeg) {
  return altitudeDeg < 0 ? BELOW_HORIZON_SCALE * altitudeDeg : altitudeDeg
}

function createScales({ startMs, endMs, track }, { width, height }) {
  const levels = track.map(({ altitudeDeg }) => compressAltitude(altitudeDeg))
  const minLevel = Math.min(0, ...levels)
  const levelSpan = Math.max(MIN_ALTITUDE_SPAN_DEG, Math.max(0, ...levels) - minLevel)
  const plotWidth = width - 2 * MARKER_HALO_RADIUS
  const plotBottom = height - LABEL_HEIGHT - MARKER_RADIUS
  const plotHeight = plotBottom - LABEL_HEIGHT - MARKER_HALO_RADIUS
  return {
    getX: (timeMs) => MARKER_HALO_RADIUS + (plotWidth * (timeMs - startMs)) / (endMs - startMs),
    getY: (altitudeDeg) =>
      plotBottom - (plotHeight * (compressAltitude(altitudeDeg) - minLevel)) / levelSpan,
  }
}

function createAreaPaint(horizonY) {
  return createVerticalGradientPaint({
    bottom: horizonY,
    colors: [0.2, 0.02].map((opacity) => applyOpacity(colors.moonLit, opacity)),
  })
}

function drawTrack(canvas, track, { getX, getY }, width) {
  const horizonY = getY(0)
  const points = track.map(({ timeMs, altitudeDeg }) => Skia.Point(getX(timeMs), getY(altitudeDeg)))
  const [firstX, lastX] = [points[0].x, points.at(-1).x]
  const baseline = [Skia.Point(lastX, horizonY), Skia.Point(firstX, horizonY)]
  const curve = Skia.Path.Polygon(points, false)
  const area = Skia.Path.Polygon([...points, ...baseline], true)

  canvas.drawPath(curve, createStrokePaint(applyOpacity(colors.text, 0.4), 1, [1.5, 4]))
  canvas.drawLine(firstX, horizonY, lastX, horizonY, createStrokePaint(LINE_COLOR, 1))
  canvas.save()
  canvas.clipRect(Skia.XYWHRect(0, 0, width, horizonY), ClipOp.Intersect, true)
  canvas.drawPath(area, createAreaPaint(horizonY))
  canvas.drawPath(curve, createStrokePaint(colors.moonLit, 2))
  canvas.restore()
}

/** The label sits above the plot, where the curve cannot cross it, on a line to the marker. */
function drawMarker(canvas, marker, label, { getX, getY }, width) {
  const x = getX(marker.timeMs)
  const y = getY(marker.altitudeDeg)
  const color = marker.altitudeDeg < 0 ? colors.textSecondary : colors.moonLit
  const labelX = clamp(x, label.width / 2, width - label.width / 2)
  drawLabel(canvas, label, labelX, LABEL_HEIGHT / 2, 0.5, 0.5)
  canvas.drawLine(x, LABEL_HEIGHT, x, y, createStrokePaint(LINE_COLOR, 1))
  canvas.drawCircle(x, y, MARKER_HALO_RADIUS, createFillPaint(applyOpacity(color, 0.18)))
  canvas.drawCircle(x, y, MARKER_RADIUS, createFillPaint(color))
}

/**
 * Draws the altitude of `moonDay` against time. `ticks` are `{ timeMs, text }`, and `marker` is
 * `{ timeMs, altitudeDeg, text }`; it is left out when it falls outside the day.
 */
export function drawAltitudeCurve(canvas, createLabel, { moonDay, ticks, marker, ...layout }) {
  const scales = createScales(moonDay, layout)
  drawTrack(canvas, moonDay.track, scales, layout.width)

  for (const { timeMs, text } of ticks) {
    const label = createLabel(text, { size: LABEL_SIZE, color: colors.textSecondary })
    drawLabel(canvas, label, scales.getX(timeMs), layout.height, 0.5, 1)
  }

  if (marker.timeMs <= moonDay.endMs) {
    const label = createLabel(marker.text, { size: LABEL_SIZE, weight: 'semibold' })
    drawMarker(canvas, marker, label, scales, layout.width)
  }
}
