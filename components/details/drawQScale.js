import { Skia } from '@shopify/react-native-skia'
import { formatQ } from '../../localization/detailsText'
import { clamp } from '../../utils/clamp'
import { computeQScaleFraction, Q_SCALE_SEGMENTS } from '../../utils/details/qScale'
import { drawLabel } from '../drawing/labels'
import { createFillPaint } from '../drawing/paints'
import { LATIN_FAMILIES } from '../fonts'
import { applyOpacity, categoryColors, colors } from '../theme'

export const Q_SCALE_HEIGHT = 80

const INSET = 16
const BAR_TOP = 32
const BAR_HEIGHT = 26
const SEGMENT_GAP = 3
const SEGMENT_RADIUS = 7
const POINTER_SIZE = 6

function drawSegments(canvas, evening, { width, createLabel, formatters }) {
  const segmentWidth = (width - 2 * INSET) / Q_SCALE_SEGMENTS.length
  Q_SCALE_SEGMENTS.forEach(({ category, minQ }, index) => {
    const left = INSET + index * segmentWidth
    const color = categoryColors[category]
    const isCurrent = category === evening.category
    const rect = Skia.XYWHRect(
      left + SEGMENT_GAP / 2,
      BAR_TOP,
      segmentWidth - SEGMENT_GAP,
      BAR_HEIGHT
    )
    canvas.drawRRect(
      Skia.RRectXY(rect, SEGMENT_RADIUS, SEGMENT_RADIUS),
      createFillPaint(isCurrent ? color : applyOpacity(color, 0.14))
    )
    const letter = createLabel(category, {
      size: 13,
      color: isCurrent ? colors.background : color,
      fontFamily: LATIN_FAMILIES.semibold,
    })
    drawLabel(canvas, letter, left + segmentWidth / 2, BAR_TOP + BAR_HEIGHT / 2, 0.5, 0.5)

    if (index === 0) return
    const limit = createLabel(formatQ(minQ, formatters), { size: 10, color: colors.textSecondary })
    drawLabel(canvas, limit, left, BAR_TOP + BAR_HEIGHT + 5, 0.5, 0)
  })
}

function drawPointer(canvas, { q }, { width, createLabel, formatters }) {
  const x = INSET + computeQScaleFraction(q) * (width - 2 * INSET)
  const tipY = BAR_TOP - 2
  const baseY = tipY - POINTER_SIZE
  const triangle = Skia.Path.Polygon(
    [
      { x: x - POINTER_SIZE, y: baseY },
      { x: x + POINTER_SIZE, y: baseY },
      { x, y: tipY },
    ],
    true
  )
  canvas.drawPath(triangle, createFillPaint(colors.text))

  const text = formatters.t('details.scale.value', { q: formatQ(q, formatters) })
  const label = createLabel(formatters.keepOrder(text), { size: 14, weight: 'semibold' })
  const left = clamp(x - label.width / 2, INSET, width - INSET - label.width)
  drawLabel(canvas, label, left, baseY - 2, 0, 1)
}

/** The categories from F to A with their limits, and a pointer at the q of `evening`. */
export function drawQScale(canvas, evening, context) {
  drawSegments(canvas, evening, context)
  drawPointer(canvas, evening, context)
}
