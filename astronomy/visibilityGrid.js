// Yallop's q over the world, by the searches and formulas of `computeVisibility` on one shared
// interpolant. Each cell uses the evening of the date in local mean time.
import { RADIANS_PER_DEGREE } from './angles'
import { createInterpolant, interpolateEphemeris } from './interpolant'
import { findNextNewMoon } from './phases'
import { createMoonCurve, createSunCurve, findSet } from './riseSet'
import { createSite, rotateEphemerisToLocal } from './site'
import { computeMeanNoon, DAY_MS, HOUR_MS } from './time'
import { BEFORE_CONJUNCTION_WINDOW_MS, SEARCH_WINDOW_MS } from './visibility'
import { computeBestTime, computeYallop } from './yallop'

/** Within this latitude the Sun and the Moon set every day. */
const MAX_LATITUDE_DEG = 60

/** The first sunset comes 3 hours after the date begins in UTC, and the last moonset 56 after. */
const INTERPOLANT_CENTER_OFFSET_MS = 30 * HOUR_MS

/** The Earth's turn in a millisecond, which expresses a time as a distance across the map. */
const ROTATION_DEG_PER_MS = 360 / DAY_MS

function listAxisValues(limitDeg, stepDeg) {
  const count = Math.floor((2 * limitDeg) / stepDeg) + 1
  return Array.from({ length: count }, (_, index) => index * stepDeg - limitDeg)
}

/** How far `sunset` is outside the window before `conjunction`. Negative inside it. */
function computeConjunctionMarginDeg(sunset, conjunction) {
  const marginMs = Math.max(
    sunset - conjunction,
    conjunction - BEFORE_CONJUNCTION_WINDOW_MS - sunset
  )
  return marginMs * ROTATION_DEG_PER_MS
}

function computeCell(interpolant, conjunction, site, localNoonMs) {
  const sunCurve = createSunCurve(interpolant, site)
  const sunset = findSet(sunCurve, localNoonMs, localNoonMs + SEARCH_WINDOW_MS)
  const moonCurve = createMoonCurve(interpolant, site)
  const horizonMarginDeg = moonCurve.sample(sunset).value / RADIANS_PER_DEGREE
  const moonset =
    horizonMarginDeg > 0 ? findSet(moonCurve, sunset, sunset + SEARCH_WINDOW_MS) : sunset
  const ephemeris = interpolateEphemeris(interpolant, computeBestTime(sunset, moonset))
  return {
    q: computeYallop(rotateEphemerisToLocal(ephemeris, site)).q,
    marginDeg: Math.min(horizonMarginDeg, computeConjunctionMarginDeg(sunset, conjunction)),
  }
}

/**
 * Prepares the grid of `date`, so that the caller can spread its rows over several frames.
 * `latitudes` run from −60° to 60° and `longitudes` from −180° to 180°.
 *
 * `computeRow(latitude)` returns three arrays with one value for each longitude:
 * - `qValues`: NaN where the category is 'none'.
 * - `extendedQValues`: q continued into those cells, so that contours reach their edge.
 * - `marginsDeg`: continuous, and positive exactly where there is a category. Its zero contour is
 *   that edge.
 */
export function createVisibilityGrid(date, stepDeg) {
  const dateStartMs = Date.parse(date)
  const interpolant = createInterpolant(dateStartMs + INTERPOLANT_CENTER_OFFSET_MS)
  const conjunction = findNextNewMoon(dateStartMs)
  const longitudes = listAxisValues(180, stepDeg)

  function computeRow(lat) {
    const cells = longitudes.map((lon) => {
      const localNoonMs = computeMeanNoon(dateStartMs, lon)
      return computeCell(interpolant, conjunction, createSite({ lat, lon }), localNoonMs)
    })
    return {
      qValues: cells.map(({ q, marginDeg }) => (marginDeg > 0 ? q : NaN)),
      extendedQValues: cells.map(({ q }) => q),
      marginsDeg: cells.map(({ marginDeg }) => marginDeg),
    }
  }

  return { latitudes: listAxisValues(MAX_LATITUDE_DEG, stepDeg), longitudes, computeRow }
}

/** The whole grid at once: `qValues[latitudeIndex][longitudeIndex]`. */
export function computeVisibilityGrid(date, stepDeg) {
  const { latitudes, longitudes, computeRow } = createVisibilityGrid(date, stepDeg)
  return { latitudes, longitudes, qValues: latitudes.map((lat) => computeRow(lat).qValues) }
}
