import { normalizeDeg } from '../../astronomy/angles'
import { chooseTickStepDeg, listTicksDeg } from '../../utils/plan/horizonView'
import { createStrokePaint } from '../drawing/paints'
import { applyOpacity, colors } from '../theme'

const MIN_AZIMUTH_TICK_SPACING = 46
const MIN_ALTITUDE_TICK_SPACING = 40
const MINOR_TICK_COUNT = 5
const MAJOR_TICK_LENGTH = 7
const MINOR_TICK_LENGTH = 3
const ZENITH_ALTITUDE_DEG = 90

export const SCALE_LABEL_OFFSET = 10

export function drawAzimuthScale(canvas, { view, labels, formatters }) {
  const { formatAzimuth, formatCompassPoint } = formatters
  const stepDeg = chooseTickStepDeg(view, MIN_AZIMUTH_TICK_SPACING)
  const halfSpanDeg = Math.min(180, view.width / 2 / view.pointsPerDeg)
  const listAzimuths = (tickStepDeg) =>
    listTicksDeg(
      view.centreAzimuthDeg - halfSpanDeg,
      view.centreAzimuthDeg + halfSpanDeg,
      tickStepDeg
    )
  const minorPaint = createStrokePaint(applyOpacity(colors.text, 0.25), 1)
  const majorPaint = createStrokePaint(applyOpacity(colors.text, 0.6), 1)

  for (const azimuthDeg of listAzimuths(stepDeg / MINOR_TICK_COUNT)) {
    const { x, y } = view.project({ azimuthDeg })
    canvas.drawLine(x, y, x, y + MINOR_TICK_LENGTH, minorPaint)
  }
  for (const azimuthDeg of listAzimuths(stepDeg).map(normalizeDeg)) {
    const { x, y } = view.project({ azimuthDeg })
    const isCompassPoint = azimuthDeg % 45 === 0
    canvas.drawLine(x, y, x, y + MAJOR_TICK_LENGTH, majorPaint)
    labels.addLabel(
      isCompassPoint ? formatCompassPoint(azimuthDeg) : formatAzimuth(azimuthDeg),
      { size: 11, color: isCompassPoint ? colors.text : colors.textSecondary },
      [{ x, y: y + SCALE_LABEL_OFFSET, anchorX: 0.5, anchorY: 0 }]
    )
  }
}

export function drawAltitudeScale(canvas, { view, labels, formatters }) {
  const stepDeg = chooseTickStepDeg(view, MIN_ALTITUDE_TICK_SPACING)
  const maxAltitudeDeg = (view.horizonY - view.skyTop - SCALE_LABEL_OFFSET) / view.pointsPerDeg
  const paint = createStrokePaint(applyOpacity(colors.text, 0.5), 1)

  for (const altitudeDeg of listTicksDeg(
    stepDeg,
    Math.min(ZENITH_ALTITUDE_DEG, maxAltitudeDeg),
    stepDeg
  )) {
    const y = view.horizonY - altitudeDeg * view.pointsPerDeg
    canvas.drawLine(0, y, MAJOR_TICK_LENGTH, y, paint)
    labels.addLabel(formatters.formatDegrees(altitudeDeg), { size: 11, hasShadow: true }, [
      { x: SCALE_LABEL_OFFSET + 2, y, anchorX: 0, anchorY: 0.5 },
    ])
  }
}
