// A search evaluates the ephemeris dozens of times within a day or two. Quartics through five
// evaluations of the series serve it at a fraction of the cost.
import { SIDEREAL_RATE_DEG_PER_MS } from './earthOrientation'
import { computeEphemeris } from './ephemeris'
import { HOUR_MS } from './time'

const NODE_SPACING_MS = 17 * HOUR_MS
const NODE_OFFSETS = [-2, -1, 0, 1, 2]
const CENTER_NODE_INDEX = NODE_OFFSETS.indexOf(0)

/** Coefficients of the quartic through the values at NODE_OFFSETS, by central differences. */
function fitQuartic([minus2, minus1, center, plus1, plus2]) {
  return {
    c0: center,
    c1: (minus2 - 8 * minus1 + 8 * plus1 - plus2) / 12,
    c2: (-minus2 + 16 * minus1 - 30 * center + 16 * plus1 - plus2) / 24,
    c3: (-minus2 + 2 * minus1 - 2 * plus1 + plus2) / 12,
    c4: (minus2 - 4 * minus1 + 6 * center - 4 * plus1 + plus2) / 24,
  }
}

function evaluateQuartic({ c0, c1, c2, c3, c4 }, x) {
  return c0 + x * (c1 + x * (c2 + x * (c3 + x * c4)))
}

function evaluateQuarticSlope({ c1, c2, c3, c4 }, x) {
  return c1 + x * (2 * c2 + x * (3 * c3 + x * 4 * c4))
}

function createTrajectory(nodeVectors, centerMs, centerSiderealDeg) {
  const [x, y, z] = ['x', 'y', 'z'].map((axis) => fitQuartic(nodeVectors.map((node) => node[axis])))
  return {
    /** The geocentric vector, in km. */
    getPosition(timeMs) {
      const offset = (timeMs - centerMs) / NODE_SPACING_MS
      return {
        x: evaluateQuartic(x, offset),
        y: evaluateQuartic(y, offset),
        z: evaluateQuartic(z, offset),
      }
    },
    /** In km per millisecond. */
    getVelocity(timeMs) {
      const offset = (timeMs - centerMs) / NODE_SPACING_MS
      return {
        x: evaluateQuarticSlope(x, offset) / NODE_SPACING_MS,
        y: evaluateQuarticSlope(y, offset) / NODE_SPACING_MS,
        z: evaluateQuarticSlope(z, offset) / NODE_SPACING_MS,
      }
    },
    getSiderealDeg(timeMs) {
      return centerSiderealDeg + SIDEREAL_RATE_DEG_PER_MS * (timeMs - centerMs)
    },
  }
}

/** Returns the `{ sun, moon }` trajectories, valid for 36 hours on each side of `centerMs`. */
export function createInterpolant(centerMs) {
  const nodes = NODE_OFFSETS.map((offset) => computeEphemeris(centerMs + offset * NODE_SPACING_MS))
  const { siderealDeg } = nodes[CENTER_NODE_INDEX]
  const [sun, moon] = ['sun', 'moon'].map((body) =>
    createTrajectory(
      nodes.map((node) => node[body]),
      centerMs,
      siderealDeg
    )
  )
  return { sun, moon }
}

/** The interpolated counterpart of `computeEphemeris`. */
export function interpolateEphemeris({ sun, moon }, timeMs) {
  return {
    sun: sun.getPosition(timeMs),
    moon: moon.getPosition(timeMs),
    siderealDeg: sun.getSiderealDeg(timeMs),
  }
}
