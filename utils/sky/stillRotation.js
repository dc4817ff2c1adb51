const UPSIDE_DOWN_ROLL_DEG = 135

/**
 * The clockwise turn that fits a camera still to the portrait screen. The still follows the phone's
 * physical orientation, although the app is locked to portrait.
 */
export function computeStillRotationDeg({ width, height }, rollDeg) {
  if (width > height) return rollDeg < 0 ? 90 : -90
  return Math.abs(rollDeg) > UPSIDE_DOWN_ROLL_DEG ? 180 : 0
}
