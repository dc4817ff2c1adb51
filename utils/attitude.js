// From the motion sensor's raw angles to the direction of the rear camera. A basis holds the unit
// vectors `forward`, `up` (the top edge) and `right`, each as `[east, north, up]`.
import { asinDeg, atan2Deg, normalizeDeg, RADIANS_PER_DEGREE } from '../astronomy/angles'

/** Android computes in float32, which gives arbitrary angles within 0.06° of upright. */
const MIN_ANDROID_COS_BETA = 0.001

/**
 * `rotation` holds the Z-X-Y angles of DeviceMotion in radians, relative to magnetic north.
 * `declinationDeg` is positive east. The result is relative to true north.
 */
export function computeCameraBasis({ alpha, beta, gamma }, platform, declinationDeg) {
  // The world's X axis points north on iOS and east on Android.
  const yaw = alpha + (platform === 'ios' ? Math.PI / 2 : 0) - declinationDeg * RADIANS_PER_DEGREE
  const sinYaw = Math.sin(yaw)
  const cosYaw = Math.cos(yaw)
  const sinBeta = Math.sin(beta)
  const cosBeta = Math.cos(beta)
  const sinGamma = Math.sin(gamma)
  const cosGamma = Math.cos(gamma)
  return {
    forward: [
      -cosYaw * sinGamma - sinYaw * sinBeta * cosGamma,
      -sinYaw * sinGamma + cosYaw * sinBeta * cosGamma,
      -cosBeta * cosGamma,
    ],
    up: [-sinYaw * cosBeta, cosYaw * cosBeta, sinBeta],
    right: [
      cosYaw * cosGamma - sinYaw * sinBeta * sinGamma,
      sinYaw * cosGamma + cosYaw * sinBeta * sinGamma,
      -cosBeta * sinGamma,
    ],
  }
}

/** False for a missing sample, a non-finite angle, or a sample at Android's singularity. */
export function isReliableRotation(rotation, platform) {
  if (!rotation || !Number.isFinite(rotation.alpha + rotation.beta + rotation.gamma)) return false
  return platform !== 'android' || Math.abs(Math.cos(rotation.beta)) >= MIN_ANDROID_COS_BETA
}

/** The camera's pose. `rollDeg` is positive when the top edge leans to the user's right. */
export function convertBasisToPose({ forward, up, right }) {
  return {
    azimuthDeg: normalizeDeg(atan2Deg(forward[0], forward[1])),
    altitudeDeg: asinDeg(forward[2]),
    rollDeg: atan2Deg(-right[2], up[2]),
  }
}
