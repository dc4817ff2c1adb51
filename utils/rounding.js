/** About 0.1 m of latitude. A map reports many more digits, which are not significant. */
const COORDINATE_FRACTION_DIGITS = 6

export function roundToDigits(value, fractionDigits) {
  return Number(value.toFixed(fractionDigits))
}

/** Rounds a latitude or a longitude to the precision that a place keeps. */
export function roundCoordinate(angleDeg) {
  return roundToDigits(angleDeg, COORDINATE_FRACTION_DIGITS)
}
