// New and full moon: the instants at which the apparent geocentric longitudes of Moon and Sun
// differ by 0° and 180°.
import { normalizeDeg, normalizeSignedDeg } from './angles'
import { computeLunarArguments, computeMoonLongitudeAndDistance } from './moon'
import { computeSunEcliptic } from './sun'
import { computeJulianCenturies, DAY_MS, HOUR_MS, SECOND_MS } from './time'

const NEW_MOON_DEG = 0
const FULL_MOON_DEG = 180

// Mean lunation 0 and the mean synodic month (Meeus, equation 49.1).
const MEAN_NEW_MOON_EPOCH_MS = Date.UTC(2000, 0, 6, 14, 20)
const SYNODIC_MONTH_MS = 29.530588861 * DAY_MS

/** Upper bound of the time between a mean phase and the true one. */
const MAX_PHASE_OFFSET_MS = 16 * HOUR_MS

/** A step this short leaves an error under 2 s, even at the mean rate of the first step. */
const FINAL_STEP_MS = 10 * SECOND_MS

/** The Moon's longitude minus the Sun's: 0° at new moon, 90° at first quarter, up to 360°. */
export function computePhaseDeg(timeMs) {
  const centuries = computeJulianCenturies(timeMs)
  const moon = computeMoonLongitudeAndDistance(computeLunarArguments(centuries))
  return normalizeDeg(moon.longitudeDeg - computeSunEcliptic(centuries).longitudeDeg)
}

/** Secant search from the mean phase, so that every caller gets the same instant for an event. */
function findPhaseInLunation(lunationIndex, phaseDeg) {
  let timeMs = MEAN_NEW_MOON_EPOCH_MS + (lunationIndex + phaseDeg / 360) * SYNODIC_MONTH_MS
  let errorDeg = normalizeSignedDeg(computePhaseDeg(timeMs) - phaseDeg)
  let stepMs = (-errorDeg / 360) * SYNODIC_MONTH_MS
  while (Math.abs(stepMs) > FINAL_STEP_MS) {
    timeMs += stepMs
    const previousErrorDeg = errorDeg
    errorDeg = normalizeSignedDeg(computePhaseDeg(timeMs) - phaseDeg)
    stepMs *= errorDeg / (previousErrorDeg - errorDeg)
  }
  return Math.round(timeMs + stepMs)
}

/** Index of the last lunation whose mean phase `phaseDeg` is at or before `timeMs`. */
function computeLunationIndex(timeMs, phaseDeg) {
  return Math.floor((timeMs - MEAN_NEW_MOON_EPOCH_MS) / SYNODIC_MONTH_MS - phaseDeg / 360)
}

function findNextPhase(timeMs, phaseDeg) {
  const lunationIndex = computeLunationIndex(timeMs - MAX_PHASE_OFFSET_MS, phaseDeg) + 1
  const phaseMs = findPhaseInLunation(lunationIndex, phaseDeg)
  return phaseMs > timeMs ? phaseMs : findPhaseInLunation(lunationIndex + 1, phaseDeg)
}

/** The first new moon strictly after `timeMs`. */
export function findNextNewMoon(timeMs) {
  return findNextPhase(timeMs, NEW_MOON_DEG)
}

/** The first full moon strictly after `timeMs`. */
export function findNextFullMoon(timeMs) {
  return findNextPhase(timeMs, FULL_MOON_DEG)
}

/** The last new moon at or before `timeMs`. */
export function findPreviousNewMoon(timeMs) {
  const lunationIndex = computeLunationIndex(timeMs + MAX_PHASE_OFFSET_MS, NEW_MOON_DEG)
  const newMoonMs = findPhaseInLunation(lunationIndex, NEW_MOON_DEG)
  return newMoonMs <= timeMs ? newMoonMs : findPhaseInLunation(lunationIndex - 1, NEW_MOON_DEG)
}

/** Hours since the previous new moon. */
export function computeMoonAgeHours(timeMs) {
  return (timeMs - findPreviousNewMoon(timeMs)) / HOUR_MS
}
