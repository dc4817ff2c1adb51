import { createStrokePaint } from '../drawing/paints'
import { colors } from '../theme'

const STEP_CHOICES_DEG = [1, 2, 5, 10, 20, 30, 45, 90]
const MIN_LINE_SPACING = 30
const MIN_LINE_Y = 16
const LABEL_INSET = 16

/** Labelled lines at round altitudes above `horizonY`, for `scale` points to a degree. */
export function drawAltitudeGrid(canvas, labels, { width, horizonY, scale }, { formatDegrees }) {
  const stepDeg = STEP_CHOICES_DEG.find((choiceDeg) => choiceDeg * scale >= MIN_LINE_SPACING)
  const maxAltitudeDeg = Math.min(90, (horizonY - MIN_LINE_Y) / scale)
  const paint = createStrokePaint(colors.hairline, 1)
  for (let altitudeDeg = stepDeg; altitudeDeg <= maxAltitudeDeg; altitudeDeg += stepDeg) {
    const y = horizonY - altitudeDeg * scale
    canvas.drawLine(0, y, width, y, paint)
    const positions = [0, 1, 0.5].map((anchorX) => ({
      x: LABEL_INSET + anchorX * (width - 2 * LABEL_INSET),
      y,
      anchorX,
      anchorY: 1,
    }))
    labels.addLabel(formatDegrees(altitudeDeg), { size: 11, color: colors.textSoft }, positions)
  }
}
