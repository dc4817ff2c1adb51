import { computeMoonPosition, computeSunPosition } from '../../astronomy/positions'
import { computeTurn } from './alignment'
import { roundToDigits } from '../rounding'

const POSITION_FUNCTIONS = { sun: computeSunPosition, moon: computeMoonPosition }

/** Higher than this, an aiming error of 1° is more than 3° of azimuth. */
const MAX_TARGET_ALTITUDE_DEG = 70

/** Those of 'sun' and 'moon' that can serve for calibration at `nowMs`. */
export function listCalibrationTargets(place, nowMs) {
  return Object.keys(POSITION_FUNCTIONS).filter((target) => {
    const { altitudeDeg } = POSITION_FUNCTIONS[target](place, nowMs)
    return altitudeDeg > 0 && altitudeDeg <= MAX_TARGET_ALTITUDE_DEG
  })
}

/** The tuning offsets that put the crosshair of `sensorPose` on `target`. They are not limited. */
export function computeCalibrationOffsets(sensorPose, target, place, nowMs) {
  const { rightDeg, upDeg } = computeTurn(sensorPose, POSITION_FUNCTIONS[target](place, nowMs))
  return { azOffsetDeg: roundToDigits(rightDeg, 1), pitchOffsetDeg: roundToDigits(upDeg, 1) }
}
