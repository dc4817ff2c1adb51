const RADIANS_PER_DEGREE = Math.PI / 180
const GIMBAL_LOCK_TOLERANCE = 1e-9

function normalizeRadians(angle) {
  return Math.atan2(Math.sin(angle), Math.cos(angle))
}

/**
 * The raw Z-X-Y angles, in radians, that DeviceMotion reports for a rear camera direction: the
 * inverse of `computeCameraBasis`. Alpha is 0 with the top edge north on Android, west on iOS.
 */
export function convertAimToRotation({ azimuthDeg, altitudeDeg, rollDeg }, platform) {
  const azimuth = azimuthDeg * RADIANS_PER_DEGREE
  const altitude = altitudeDeg * RADIANS_PER_DEGREE
  const roll = rollDeg * RADIANS_PER_DEGREE

  // Components of the top edge along the azimuth, to the right of it, and towards the zenith.
  const topAhead = -Math.sin(altitude) * Math.cos(roll)
  const topRight = Math.sin(roll)
  const topUp = Math.cos(altitude) * Math.cos(roll)
  const topHorizontal = Math.hypot(topAhead, topRight)

  // Exactly upright, alpha and gamma turn about one axis: alpha takes the whole heading.
  const isGimbalLocked = topHorizontal < GIMBAL_LOCK_TOLERANCE
  const topAzimuth = isGimbalLocked ? azimuth : azimuth + Math.atan2(topRight, topAhead)

  return {
    alpha: normalizeRadians(-topAzimuth - (platform === 'ios' ? Math.PI / 2 : 0)),
    beta: Math.atan2(topUp, topHorizontal),
    gamma: isGimbalLocked ? 0 : Math.atan2(Math.cos(altitude) * topRight, -Math.sin(altitude)),
  }
}
