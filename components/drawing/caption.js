// The caption of every image that leaves the app: the plan, a capture and the visibility map.
import { Skia } from '@shopify/react-native-skia'
import { LATIN_FAMILIES, WORDMARK, WORDMARK_FAMILY } from '../fonts'
import { applyOpacity, categoryColors, colors } from '../theme'
import { drawLabel } from './labels'
import { createFillPaint, createStrokePaint } from './paints'

const PADDING = 18
const BADGE_SIZE = 44
const BADGE_GAP = 12
const LINE_GAP = 3

/** The left edge of a box that is `inset` from the side of the image where lines of text start. */
export function computeBoxLeft({ width, isRtl }, inset, boxWidth) {
  return isRtl ? width - inset - boxWidth : inset
}

/** Draws the Yallop letter in a square of `size` whose top left corner is `x`, `y`. */
export function drawCategoryBadge(canvas, createLabel, { category, x, y, size }) {
  const color = categoryColors[category]
  const square = Skia.RRectXY(Skia.XYWHRect(x, y, size, size), 0.3 * size, 0.3 * size)
  const letter = createLabel(category, {
    size: size / 2,
    color,
    fontFamily: LATIN_FAMILIES.semibold,
  })
  canvas.drawRRect(square, createFillPaint(applyOpacity(color, 0.12)))
  canvas.drawRRect(square, createStrokePaint(applyOpacity(color, 0.45), 1))
  drawLabel(canvas, letter, x + size / 2, y + size / 2, 0.5, 0.5)
}

/**
 * Lays out `title` and `lines` beside the badge of `category` (absent for 'none'), over the app's
 * wordmark. Returns the `height`, and `draw(canvas, top)`, which paints no background.
 */
export function layoutCaption(createLabel, { title, lines, category = 'none', width, isRtl }) {
  const hasBadge = category !== 'none'
  const textInset = PADDING + (hasBadge ? BADGE_SIZE + BADGE_GAP : 0)
  const maxWidth = width - textInset - PADDING
  const labels = [
    createLabel(title, { size: 17, weight: 'semibold', maxWidth }),
    ...lines.map((line) => createLabel(line, { size: 13, color: colors.textSoft, maxWidth })),
  ]
  const wordmark = createLabel(WORDMARK, {
    size: 13,
    color: colors.textSecondary,
    fontFamily: WORDMARK_FAMILY,
  })
  const textHeight = labels.reduce((sum, label) => sum + label.height + LINE_GAP, 0)
  const height = 2 * PADDING + Math.max(textHeight, BADGE_SIZE) + wordmark.height
  const page = { width, isRtl }

  function draw(canvas, top) {
    let y = top + PADDING
    if (hasBadge) {
      drawCategoryBadge(canvas, createLabel, {
        category,
        x: computeBoxLeft(page, PADDING, BADGE_SIZE),
        y,
        size: BADGE_SIZE,
      })
    }
    for (const label of labels) {
      drawLabel(canvas, label, computeBoxLeft(page, textInset, label.width), y)
      y += label.height + LINE_GAP
    }
    const wordmarkLeft = computeBoxLeft(page, width - PADDING - wordmark.width, wordmark.width)
    drawLabel(canvas, wordmark, wordmarkLeft, top + height - PADDING + LINE_GAP, 0, 1)
  }

  return { height, draw }
}
