import { ARCMINUTES_PER_DEGREE, RADIANS_PER_DEGREE } from './angles'

const MIN_FORMULA_ALTITUDE_DEG = -1
const ZENITH_CORRECTION_ARCMIN = 0.0019279

/** Sæmundsson's formula for 10 °C and 1010 hPa (Meeus, equation 16.4). */
function computeSaemundssonDeg(altitudeDeg) {
  const tangent = Math.tan((altitudeDeg + 10.3 / (altitudeDeg + 5.11)) * RADIANS_PER_DEGREE)
  return (1.02 / tangent + ZENITH_CORRECTION_ARCMIN) / ARCMINUTES_PER_DEGREE
}

/**
 * The angle that the atmosphere adds to `airlessAltitudeDeg`. Below −1°, where the formula does
 * not hold, it falls linearly to zero at the nadir, so that a setting body's path has no step.
 */
export function computeRefractionDeg(airlessAltitudeDeg) {
  if (airlessAltitudeDeg >= MIN_FORMULA_ALTITUDE_DEG) {
    return computeSaemundssonDeg(airlessAltitudeDeg)
  }
  const taper = (airlessAltitudeDeg + 90) / (MIN_FORMULA_ALTITUDE_DEG + 90)
  return taper * computeSaemundssonDeg(MIN_FORMULA_ALTITUDE_DEG)
}
