import { Skia } from '@shopify/react-native-skia'
import { areBoxesOverlapping, createLabelBox } from '../../utils/labelLayout'
import { drawLabel } from './labels'
import { createFillPaint } from './paints'

const BACKING_COLOR = 'rgba(12,9,28,0.6)'
const BACKING_PADDING = { x: 6, y: 2 }

function drawBacking(canvas, { x, y, width, height }) {
  const { x: paddingX, y: paddingY } = BACKING_PADDING
  const rect = Skia.XYWHRect(
    x - paddingX,
    y - paddingY,
    width + 2 * paddingX,
    height + 2 * paddingY
  )
  canvas.drawRRect(
    Skia.RRectXY(rect, rect.height / 2, rect.height / 2),
    createFillPaint(BACKING_COLOR)
  )
}

/** Collects the labels of a picture `width` points wide, most important first, and lets none overlap. */
export function createLabelLayer(createLabel, width) {
  const boxes = []

  function isFree(box) {
    const isInside = box.x >= 0 && box.x + box.width <= width
    return isInside && !boxes.some((other) => areBoxesOverlapping(box, other))
  }

  return {
    reserveCircle({ x, y }, radius) {
      boxes.push({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius })
    },

    /** Uses the first free one of `positions`, each `{ x, y, anchorX, anchorY }`, or omits the label. */
    addLabel(text, options, positions) {
      const label = createLabel(text, options)
      const freeBox = positions
        .map(({ x, y, anchorX, anchorY }) => createLabelBox(label, x, y, anchorX, anchorY))
        .find(isFree)
      if (freeBox) boxes.push({ ...freeBox, hasBacking: options.hasBacking })
    },

    draw(canvas) {
      for (const box of boxes) {
        if (box.hasBacking) drawBacking(canvas, box)
        if (box.label) drawLabel(canvas, box.label, box.x, box.y)
      }
    },
  }
}
