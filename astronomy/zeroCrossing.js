// Root finding for a smooth function of time, given as a curve: `sample(timeMs)` returns its
// `{ value, slope }`, and `maxCurvature` bounds the magnitude of its second derivative.
import { MINUTE_MS, SECOND_MS } from './time'

export const ASCENDING = 1
export const DESCENDING = -1

/** Convergence is quadratic: a step this short leaves about 0.1 s, unless the curve grazes zero. */
const FINAL_STEP_MS = 30 * SECOND_MS

/** The shortest time in which a curve at `distance` from zero can reach it. */
function computeSafeStepMs(distance, approachRate, maxCurvature) {
  const finalRate = Math.sqrt(approachRate * approachRate + 2 * maxCurvature * distance)
  return (finalRate - approachRate) / maxCurvature
}

/**
 * The zero nearest to `startMs` at which `curve` is ASCENDING or DESCENDING (`direction`), or null
 * if there is none up to `limitMs`. A `limitMs` before `startMs` searches backward.
 *
 * No step can pass a zero, so the search also finds a Moon that rises for a few minutes only.
 */
export function findZeroCrossing({ sample, maxCurvature }, direction, startMs, limitMs) {
  const timeSign = Math.sign(limitMs - startMs)
  let timeMs = startMs
  while (timeSign * (limitMs - timeMs) > 0) {
    const { value, slope } = sample(timeMs)
    const approachSign = value > 0 ? -timeSign : timeSign
    const stepMs = computeSafeStepMs(Math.abs(value), approachSign * slope, maxCurvature)
    timeMs += timeSign * stepMs
    if (stepMs > FINAL_STEP_MS) continue
    if (approachSign === direction) {
      return timeSign * (limitMs - timeMs) > 0 ? Math.round(timeMs) : null
    }
    // This zero has the other direction: resume beyond it.
    timeMs += timeSign * MINUTE_MS
  }
  return null
}
