// The perspective projection of Sky. Points are in the level frame: the origin is the crosshair, x
// runs to the right along the horizon and y downwards. Rotating it by −roll gives the screen.
import { RADIANS_PER_DEGREE } from '../../astronomy/angles'

/** The cosine of 84°: further from the crosshair than that, no field of view reaches. */
const MIN_DEPTH = 0.1
const MAX_ALTITUDE_OFFSET_DEG = 84

export function convertToRadians(angleDeg) {
  'worklet'
  return angleDeg * RADIANS_PER_DEGREE
}

/** `fovDeg` is vertical. `halfWidth` and `halfHeight` bound the rolled screen in the level frame. */
export function createProjection(pose, { width, height, fovDeg }) {
  'worklet'
  const sinRoll = Math.sin(convertToRadians(pose.rollDeg))
  const cosRoll = Math.cos(convertToRadians(pose.rollDeg))
  return {
    azimuthDeg: pose.azimuthDeg,
    altitudeDeg: pose.altitudeDeg,
    sinAltitude: Math.sin(convertToRadians(pose.altitudeDeg)),
    cosAltitude: Math.cos(convertToRadians(pose.altitudeDeg)),
    sinRoll,
    cosRoll,
    focalLength: height / 2 / Math.tan(convertToRadians(fovDeg / 2)),
    halfWidth: (width * Math.abs(cosRoll) + height * Math.abs(sinRoll)) / 2,
    halfHeight: (height * Math.abs(cosRoll) + width * Math.abs(sinRoll)) / 2,
  }
}

/** Returns `{ x, y }`, or null for a position beside or behind the camera. */
export function projectPosition(projection, azimuthDeg, altitudeDeg) {
  'worklet'
  const { sinAltitude, cosAltitude, focalLength } = projection
  const turn = convertToRadians(azimuthDeg - projection.azimuthDeg)
  const altitude = convertToRadians(altitudeDeg)
  const ahead = Math.cos(altitude) * Math.cos(turn)
  const above = Math.sin(altitude)
  const depth = ahead * cosAltitude + above * sinAltitude
  if (depth < MIN_DEPTH) return null
  return {
    x: (focalLength * Math.cos(altitude) * Math.sin(turn)) / depth,
    y: (focalLength * (ahead * sinAltitude - above * cosAltitude)) / depth,
  }
}

/** The y of `altitudeDeg` straight above or below the crosshair. It is finite at any angle. */
export function projectAltitude(projection, altitudeDeg) {
  'worklet'
  const offsetDeg = projection.altitudeDeg - altitudeDeg
  const limitedDeg = Math.min(
    Math.max(offsetDeg, -MAX_ALTITUDE_OFFSET_DEG),
    MAX_ALTITUDE_OFFSET_DEG
  )
  return projection.focalLength * Math.tan(convertToRadians(limitedDeg))
}

/** A point of the level frame along the screen's axes, still relative to the crosshair. */
export function convertToScreenAxes({ sinRoll, cosRoll }, { x, y }) {
  'worklet'
  return { x: x * cosRoll + y * sinRoll, y: y * cosRoll - x * sinRoll }
}
