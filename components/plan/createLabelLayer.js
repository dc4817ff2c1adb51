import { drawLabel } from '../drawing/labels'

const LABEL_MARGIN = 3

function doBoxesOverlap(first, second) {
  return (
    first.x < second.x + second.width + LABEL_MARGIN &&
    second.x < first.x + first.width + LABEL_MARGIN &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  )
}

/** Collects the labels of a picture `width` points wide, most important first, and lets none overlap. */
export function createLabelLayer(createLabel, width) {
  const boxes = []

  function isFree(box) {
    const isInside = box.x >= 0 && box.x + box.width <= width
    return isInside && !boxes.some((other) => doBoxesOverlap(box, other))
  }

  return {
    reserveCircle({ x, y }, radius) {
      boxes.push({ x: x - radius, y: y - radius, width: 2 * radius, height: 2 * radius })
    },

    /** Uses the first free one of `positions`, each `{ x, y, anchorX, anchorY }`, or omits the label. */
    addLabel(text, options, positions) {
      const label = createLabel(text, options)
      const freeBox = positions
        .map(({ x, y, anchorX, anchorY }) => ({
          x: x - anchorX * label.width,
          y: y - anchorY * label.height,
          width: label.width,
          height: label.height,
        }))
        .find(isFree)
      if (freeBox) boxes.push({ ...freeBox, label })
    },

    draw(canvas) {
      for (const { label, x, y } of boxes) {
        if (label) drawLabel(canvas, label, x, y)
      }
    },
  }
}
