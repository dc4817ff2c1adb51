export const RADIANS_PER_DEGREE = Math.PI / 180
export const ARCMINUTES_PER_DEGREE = 60
export const ARCSECONDS_PER_DEGREE = 3600

export function sinDeg(angleDeg) {
  return Math.sin(angleDeg * RADIANS_PER_DEGREE)
}

export function cosDeg(angleDeg) {
  return Math.cos(angleDeg * RADIANS_PER_DEGREE)
}

/** `sine` is clamped to ±1, which rounding can exceed. */
export function asinDeg(sine) {
  return Math.asin(Math.max(-1, Math.min(1, sine))) / RADIANS_PER_DEGREE
}

export function acosDeg(cosine) {
  return 90 - asinDeg(cosine)
}

export function atan2Deg(y, x) {
  return Math.atan2(y, x) / RADIANS_PER_DEGREE
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDeg(angleDeg) {
  return ((angleDeg % 360) + 360) % 360
}

/** Returns the equivalent angle in [−180, 180). */
export function normalizeSignedDeg(angleDeg) {
  return normalizeDeg(angleDeg + 180) - 180
}

/** Great-circle angle between two `{ azimuthDeg, altitudeDeg }` positions. */
export function computeSeparationDeg(positionA, positionB) {
  return acosDeg(
    sinDeg(positionA.altitudeDeg) * sinDeg(positionB.altitudeDeg) +
      cosDeg(positionA.altitudeDeg) *
        cosDeg(positionB.altitudeDeg) *
        cosDeg(positionB.azimuthDeg - positionA.azimuthDeg)
  )
}
