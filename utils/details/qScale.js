// Yallop's q on a scale that gives each category the same width, from F at 0 to A at 1.
import { classifyYallop, YALLOP_CATEGORIES } from '../../astronomy/yallop'
import { clamp } from '../clamp'

/** The q at the ends of the scale. Categories F and A continue beyond them. */
const MIN_SCALE_Q = -1
const MAX_SCALE_Q = 1

/** `[{ category, minQ, maxQ }]` from F to A. */
export const Q_SCALE_SEGMENTS = YALLOP_CATEGORIES.map(({ category, minQ }, index) => ({
  category,
  minQ: Math.max(minQ, MIN_SCALE_Q),
  maxQ: YALLOP_CATEGORIES[index - 1]?.minQ ?? MAX_SCALE_Q,
})).reverse()

function findSegmentIndex(q) {
  return Q_SCALE_SEGMENTS.findIndex(({ category }) => category === classifyYallop(q))
}

export function computeQScaleFraction(q) {
  const index = findSegmentIndex(q)
  const { minQ, maxQ } = Q_SCALE_SEGMENTS[index]
  const segmentFraction = clamp((q - minQ) / (maxQ - minQ), 0, 1)
  return (index + segmentFraction) / Q_SCALE_SEGMENTS.length
}

/** The adjacent category nearest to `q`, and `margin`: positive above it, negative short of it. */
export function findNearestCategory(q) {
  const index = findSegmentIndex(q)
  const worse = Q_SCALE_SEGMENTS[index - 1]
  const better = Q_SCALE_SEGMENTS[index + 1]
  return !better || (worse && q - worse.maxQ < better.minQ - q)
    ? { category: worse.category, margin: q - worse.maxQ }
    : { category: better.category, margin: q - better.minQ }
}
