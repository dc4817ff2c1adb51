import { magvar, MODEL_EPOCH, MODEL_VALID_UNTIL } from 'magvar'
import { METRES_PER_KM } from '../../astronomy/units'
import { clamp } from '../clamp'

const MIN_MODEL_TIME_MS = Date.UTC(MODEL_EPOCH, 0, 1)
const MAX_MODEL_TIME_MS = Date.UTC(MODEL_VALID_UNTIL, 0, 1) - 1

/**
 * The angle from true north to magnetic north, positive east, by the World Magnetic Model. A
 * `timeMs` outside the model's five years gets the value at the nearer end of them.
 */
export function computeDeclinationDeg({ lat, lon, elevationM }, timeMs) {
  const modelTimeMs = clamp(timeMs, MIN_MODEL_TIME_MS, MAX_MODEL_TIME_MS)
  return magvar(lat, lon, elevationM / METRES_PER_KM, new Date(modelTimeMs))
}
