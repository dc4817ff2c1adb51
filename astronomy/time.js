// Instants are Unix milliseconds, read as UT1 (within 0.9 s of UTC). The series run on
// Terrestrial Time (TT).
import { DELTA_T_SECONDS, FIRST_YEAR } from './tables/deltaT'

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
export const J2000_MS = Date.UTC(2000, 0, 1, 12)

/** The Earth's rotation relative to the mean Sun. */
export const SOLAR_RATE_DEG_PER_MS = 360 / DAY_MS

const JULIAN_YEAR_MS = 365.25 * DAY_MS
export const JULIAN_CENTURY_MS = 100 * JULIAN_YEAR_MS

const DELTA_T_START_MS = Date.UTC(FIRST_YEAR, 0, 1)
const DELTA_T_LAST_INDEX = DELTA_T_SECONDS.length - 1

/** TT − UT1, interpolated between yearly observations and held constant outside them. */
export function computeDeltaTSeconds(timeMs) {
  const years = Math.max(0, (timeMs - DELTA_T_START_MS) / JULIAN_YEAR_MS)
  if (years >= DELTA_T_LAST_INDEX) return DELTA_T_SECONDS[DELTA_T_LAST_INDEX]
  const index = Math.floor(years)
  const yearlyChange = DELTA_T_SECONDS[index + 1] - DELTA_T_SECONDS[index]
  return DELTA_T_SECONDS[index] + (years - index) * yearlyChange
}

/** Julian centuries of TT since J2000: the argument named `centuries` in this directory. */
export function computeJulianCenturies(timeMs) {
  return (timeMs + computeDeltaTSeconds(timeMs) * SECOND_MS - J2000_MS) / JULIAN_CENTURY_MS
}

/** 12:00 local mean time at `lon`, on the date that starts at `dateStartMs` in UTC. */
export function computeMeanNoon(dateStartMs, lon) {
  return dateStartMs + ((180 - lon) / 360) * DAY_MS
}
