// Maps a horizon scene onto a picture, with one scale for both axes so that angles look true.
import { normalizeSignedDeg } from '../../astronomy/angles'

const WEST_AZIMUTH_DEG = 270
const MAX_POINTS_PER_DEG = 10.5
const EMPTY_SKY_POINTS_PER_DEG = 5

// Room for a body's disc and label between its centre and the edge of the picture.
const SIDE_MARGIN = 64
const TOP_MARGIN = 24

const TICK_STEPS_DEG = [5, 10, 15, 30, 45, 90]

function listFramedPositions({ sun, moon, isMoonUp, sunsetAzimuthDeg }) {
  const positions = []
  if (sunsetAzimuthDeg !== null) positions.push({ azimuthDeg: sunsetAzimuthDeg, altitudeDeg: 0 })
  else if (sun.altitudeDeg > 0) positions.push(sun)
  if (isMoonUp) positions.push(moon)
  return positions.length > 0 ? positions : [{ azimuthDeg: WEST_AZIMUTH_DEG, altitudeDeg: 0 }]
}

/**
 * Frames the sunset point (or the Sun of a polar day) and the Moon in `width` by `skyHeight`
 * points above `horizonY`. `project(position)` returns `{ x, y }`.
 */
export function createHorizonView(scene, { width, skyHeight, horizonY }) {
  const positions = listFramedPositions(scene)
  const spanDeg = normalizeSignedDeg(positions.at(-1).azimuthDeg - positions[0].azimuthDeg)
  const centreAzimuthDeg = positions[0].azimuthDeg + spanDeg / 2
  const maxAltitudeDeg = Math.max(1, ...positions.map((position) => position.altitudeDeg))
  const pointsPerDeg = Math.min(
    scene.isMoonUp ? MAX_POINTS_PER_DEG : EMPTY_SKY_POINTS_PER_DEG,
    (skyHeight - TOP_MARGIN) / maxAltitudeDeg,
    (width - 2 * SIDE_MARGIN) / Math.abs(spanDeg)
  )

  return {
    width,
    horizonY,
    skyTop: horizonY - skyHeight,
    centreAzimuthDeg,
    pointsPerDeg,
    project: ({ azimuthDeg, altitudeDeg = 0 }) => ({
      x: width / 2 + normalizeSignedDeg(azimuthDeg - centreAzimuthDeg) * pointsPerDeg,
      y: horizonY - altitudeDeg * pointsPerDeg,
    }),
  }
}

/** The smallest round step, in degrees, whose ticks are at least `minSpacing` points apart. */
export function chooseTickStepDeg({ pointsPerDeg }, minSpacing) {
  return (
    TICK_STEPS_DEG.find((stepDeg) => stepDeg * pointsPerDeg >= minSpacing) ?? TICK_STEPS_DEG.at(-1)
  )
}

/** The multiples of `stepDeg` from `startDeg` to `endDeg`. */
export function listTicksDeg(startDeg, endDeg, stepDeg) {
  const firstIndex = Math.ceil(startDeg / stepDeg)
  const tickCount = Math.floor(endDeg / stepDeg) - firstIndex + 1
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * stepDeg)
}
