// Smooths the camera's basis vectors. The raw angles cannot be smoothed: two of them jump by 180°
// as an upright phone crosses the horizon.
import { computeCameraBasis, convertBasisToPose, isReliableRotation } from '../attitude'

const TIME_CONSTANT_S = 0.09

/** A vector that moves less than this, about 0.006°, moves no pixel. */
const MIN_VISIBLE_CHANGE = 1e-4

/** A change of about 30° in one sample is not noise, and distant vectors interpolate badly. */
const MAX_SMOOTHED_CHANGE = 0.5

function computeCrossProduct([ax, ay, az], [bx, by, bz]) {
  return [ay * bz - az * by, az * bx - ax * bz, ax * by - ay * bx]
}

function normalizeVector([x, y, z]) {
  const length = Math.hypot(x, y, z)
  return [x / length, y / length, z / length]
}

function mixVectors([ax, ay, az], [bx, by, bz], weight) {
  return [ax + weight * (bx - ax), ay + weight * (by - ay), az + weight * (bz - az)]
}

function computeDistance([ax, ay, az], [bx, by, bz]) {
  return Math.hypot(bx - ax, by - ay, bz - az)
}

/** An orthonormal basis at `weight` (0 to 1) of the way from `previous` to `next`. */
function mixBases(previous, next, weight) {
  const forward = normalizeVector(mixVectors(previous.forward, next.forward, weight))
  const right = normalizeVector(
    computeCrossProduct(forward, mixVectors(previous.up, next.up, weight))
  )
  return { forward, right, up: computeCrossProduct(right, forward) }
}

function measureChange(previous, next) {
  return Math.max(
    computeDistance(previous.forward, next.forward),
    computeDistance(previous.up, next.up)
  )
}

/**
 * Returns `filterRotation(rotation)`, which takes each raw sample and returns the smoothed true pose
 * `{ azimuthDeg, altitudeDeg, rollDeg }`, or null when the previous pose still holds.
 */
export function createPoseFilter(platform, declinationDeg) {
  let basis = null
  let reportedBasis = null
  let previousTimestampS = NaN

  return function filterRotation(rotation) {
    if (!isReliableRotation(rotation, platform)) return null

    const sampleBasis = computeCameraBasis(rotation, platform, declinationDeg)
    const elapsedS = rotation.timestamp - previousTimestampS
    previousTimestampS = rotation.timestamp
    // `elapsedS` is NaN for the first sample.
    const isContinuous = elapsedS >= 0 && measureChange(basis, sampleBasis) <= MAX_SMOOTHED_CHANGE
    basis = isContinuous
      ? mixBases(basis, sampleBasis, 1 - Math.exp(-elapsedS / TIME_CONSTANT_S))
      : sampleBasis

    if (reportedBasis && measureChange(reportedBasis, basis) < MIN_VISIBLE_CHANGE) return null
    reportedBasis = basis
    return convertBasisToPose(basis)
  }
}
