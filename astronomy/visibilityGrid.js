// Yallop's q over the world, by the searches and formulas of `computeVisibility` on one shared
// interpolant. Each cell uses the evening of the date in local mean time.
import { RADIANS_PER_DEGREE } from './angles'
import { createInterpolant, interpolateEphemeris } from './interpolant'
import { findNextNewMoon } from './phases'
import { createMoonCurve, createSunCurve, findSet } from './riseSet'
import { createSite, rotateEphemerisToLocal } from './site'
import { computeMeanNoon, HOUR_MS, SOLAR_RATE_DEG_PER_MS } from './time'
import { BEFORE_CONJUNCTION_WINDOW_MS, SEARCH_WINDOW_MS } from './visibility'
import { computeBestTime, computeYallop } from './yallop'

/** Within this latitude the Sun and the Moon set every day. */
export const MAX_LATITUDE_DEG = 60

/** The first sunset comes 3 hours after the date begins in UTC, and the last moonset 56 after. */
const INTERPOLANT_CENTER_OFFSET_MS = 30 * HOUR_MS

/**
 * One cell further east, sunset comes earlier by the time that the Earth takes to turn, within
 * 0.3%. A search that starts this much earlier is before it, and ends in one or two steps.
 */
const MAX_SUNSET_ADVANCE_RATIO = 1.01

function listAxisValues(limitDeg, stepDeg) {
  const count = Math.floor((2 * limitDeg) / stepDeg) + 1
  return Array.from({ length: count }, (_, index) => index * stepDeg - limitDeg)
}

/** How far `sunset` is outside the window before `conjunction`, in degrees of longitude. */
function computeConjunctionMarginDeg(sunset, conjunction) {
  const marginMs = Math.max(
    sunset - conjunction,
    conjunction - BEFORE_CONJUNCTION_WINDOW_MS - sunset
  )
  return marginMs * SOLAR_RATE_DEG_PER_MS
}

/** The sunset at each of `sites`, which run eastward along one parallel from −180°. */
function findRowSunsets(interpolant, sites, dateStartMs, stepDeg) {
  const maxAdvanceMs = (MAX_SUNSET_ADVANCE_RATIO * stepDeg) / SOLAR_RATE_DEG_PER_MS
  const sunsets = []
  let startMs = computeMeanNoon(dateStartMs, sites[0].lon)
  for (const site of sites) {
    const sunset = findSet(createSunCurve(interpolant, site), startMs, startMs + SEARCH_WINDOW_MS)
    sunsets.push(sunset)
    startMs = sunset - maxAdvanceMs
  }
  return sunsets
}

/** Where the Moon is down at sunset, q is taken at sunset, which continues it without a step. */
function computeCell(interpolant, conjunction, site, sunset) {
  const moonCurve = createMoonCurve(interpolant, site)
  const horizonMarginDeg = moonCurve.sample(sunset).value / RADIANS_PER_DEGREE
  const moonset =
    horizonMarginDeg > 0 ? findSet(moonCurve, sunset, sunset + SEARCH_WINDOW_MS) : sunset
  const ephemeris = interpolateEphemeris(interpolant, computeBestTime(sunset, moonset))
  return {
    q: computeYallop(rotateEphemerisToLocal(ephemeris, site)).q,
    horizonMarginDeg,
    conjunctionMarginDeg: computeConjunctionMarginDeg(sunset, conjunction),
  }
}

function hasCategory({ horizonMarginDeg, conjunctionMarginDeg }) {
  return horizonMarginDeg > 0 && conjunctionMarginDeg > 0
}

/**
 * Prepares the grid of `date`, so that the caller can spread its rows over several frames.
 * `latitudes` run from −60° to 60° and `longitudes` from −180° to 180°.
 *
 * `computeRow(latitude)` returns four arrays with one value for each longitude:
 * - `qValues`: NaN where the category is 'none'.
 * - `extendedQValues`: q continued into those cells, so that contours reach their edge.
 * - `horizonMarginsDeg`: positive where the Moon is up at sunset.
 * - `conjunctionMarginsDeg`: positive where the evening is not 'before_conjunction'.
 *
 * A cell has a category where both margins are positive. Each is smooth at its zero contour.
 */
export function createVisibilityGrid(date, stepDeg) {
  const dateStartMs = Date.parse(date)
  const interpolant = createInterpolant(dateStartMs + INTERPOLANT_CENTER_OFFSET_MS)
  const conjunction = findNextNewMoon(dateStartMs)
  const longitudes = listAxisValues(180, stepDeg)

  function computeRow(lat) {
    const sites = longitudes.map((lon) => createSite({ lat, lon }))
    const cells = findRowSunsets(interpolant, sites, dateStartMs, stepDeg).map((sunset, index) =>
      computeCell(interpolant, conjunction, sites[index], sunset)
    )
    return {
      qValues: cells.map((cell) => (hasCategory(cell) ? cell.q : NaN)),
      extendedQValues: cells.map((cell) => cell.q),
      horizonMarginsDeg: cells.map((cell) => cell.horizonMarginDeg),
      conjunctionMarginsDeg: cells.map((cell) => cell.conjunctionMarginDeg),
    }
  }

  return { latitudes: listAxisValues(MAX_LATITUDE_DEG, stepDeg), longitudes, computeRow }
}

/** The whole grid at once: `qValues[latitudeIndex][longitudeIndex]`. */
export function computeVisibilityGrid(date, stepDeg) {
  const { latitudes, longitudes, computeRow } = createVisibilityGrid(date, stepDeg)
  return { latitudes, longitudes, qValues: latitudes.map((lat) => computeRow(lat).qValues) }
}
