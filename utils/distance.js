import { computeSeparationDeg } from '../astronomy/angles'

/** Along a great circle of the Earth's mean sphere. */
export const KM_PER_DEGREE = 111.2

function convertToDirection({ lat, lon }) {
  return { altitudeDeg: lat, azimuthDeg: lon }
}

/** The great-circle distance between two `{ lat, lon }` positions. */
export function computeDistanceKm(first, second) {
  return KM_PER_DEGREE * computeSeparationDeg(convertToDirection(first), convertToDirection(second))
}
