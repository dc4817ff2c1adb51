/** Below this illumination the Moon is within about 5° of the Sun, and no crescent forms. */
export const MIN_CRESCENT_ILLUM_PCT = 0.2
const MIN_CRESCENT_WIDTH = 1.3
const MIN_CRESCENT_WIDTH_FRACTION = 0.13

/**
 * The SVG path of the lit part of a disc of `radius` centred on the origin, with the bright limb at
 * 12 o'clock. A thin crescent is widened until it is legible.
 */
export function createPhasePath(radius, illumPct) {
  'worklet'
  if (illumPct < MIN_CRESCENT_ILLUM_PCT) return 'M 0 0'
  const minWidth = Math.max(MIN_CRESCENT_WIDTH, MIN_CRESCENT_WIDTH_FRACTION * radius)
  const litWidth = Math.max(minWidth, (2 * radius * illumPct) / 100)
  const terminatorRadius = Math.abs(radius - litWidth).toFixed(3)
  const sweepFlag = litWidth < radius ? 0 : 1
  const limb = `A ${radius} ${radius} 0 0 1 ${radius} 0`
  const terminator = `A ${radius} ${terminatorRadius} 0 0 ${sweepFlag} ${-radius} 0`
  return `M ${-radius} 0 ${limb} ${terminator} Z`
}
