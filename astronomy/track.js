import { createInterpolant } from './interpolant'
import { convertToPosition } from './positions'
import { createSite } from './site'

/**
 * The Moon's position, with its `timeMs`, at `stepCount` + 1 evenly spaced instants from `startMs`
 * to `endMs`. Valid for an interval of up to 72 hours.
 */
export function computeMoonTrack(observer, startMs, endMs, stepCount) {
  const site = createSite(observer)
  const { moon } = createInterpolant((startMs + endMs) / 2)
  return Array.from({ length: stepCount + 1 }, (_, index) => {
    const timeMs = startMs + ((endMs - startMs) * index) / stepCount
    const position = convertToPosition(moon.getPosition(timeMs), site, moon.getSiderealDeg(timeMs))
    return { timeMs, ...position }
  })
}
