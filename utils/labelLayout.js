const LABEL_MARGIN = 3

export function areBoxesOverlapping(first, second) {
  'worklet'
  return (
    first.x < second.x + second.width + LABEL_MARGIN &&
    second.x < first.x + first.width + LABEL_MARGIN &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  )
}

/** The box of `label` whose anchor (0: left or top, 1: right or bottom) is at `x`, `y`. */
export function createLabelBox(label, x, y, anchorX, anchorY) {
  'worklet'
  const { width, height } = label
  return { label, x: x - anchorX * width, y: y - anchorY * height, width, height }
}

/** Drops each of `boxes`, most important first, that overlaps an earlier one or an obstacle. */
export function removeOverlappingBoxes(boxes, obstacles) {
  'worklet'
  const keptBoxes = []
  for (const box of boxes) {
    const isOverlapping = (other) => areBoxesOverlapping(box, other)
    if (!obstacles.some(isOverlapping) && !keptBoxes.some(isOverlapping)) keptBoxes.push(box)
  }
  return keptBoxes
}
