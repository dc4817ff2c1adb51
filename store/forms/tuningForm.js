import { number } from 'yup'

/** In degrees. The field of view is vertical. */
export const TUNING_RANGES = {
  azOffsetDeg: { min: -30, max: 30, step: 0.5 },
  pitchOffsetDeg: { min: -15, max: 15, step: 0.5 },
  fovDeg: { min: 40, max: 80, step: 1 },
}

/** The name of the first of `angles` that is outside its range, or null. */
export function findOutOfRangeField(angles) {
  const field = Object.keys(angles).find((name) => {
    const { min, max } = TUNING_RANGES[name]
    return !number().required().min(min).max(max).isValidSync(angles[name])
  })
  return field ?? null
}
