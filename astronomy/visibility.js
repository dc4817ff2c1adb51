// One evening at one site. docs/astronomy.md defines each field and each visibilityStatus.
import { computeIlluminationPct, isMoonWaxing } from './illumination'
import { createInterpolant, interpolateEphemeris } from './interpolant'
import { findPreviousNewMoon } from './phases'
import { createMoonCurve, createSunCurve, findRise, findSet, isAboveHorizon } from './riseSet'
import { computeDazDeg, createSite, rotateEphemerisToLocal } from './site'
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time'
import { estimateSolarTransit, refineTransit } from './transit'
import { classifyYallop, computeBestTime, computeYallop } from './yallop'

/** A rise or set further away than this belongs to another evening. */
export const SEARCH_WINDOW_MS = DAY_MS

/** An evening this close to the next conjunction shows the old Moon, if any. */
export const BEFORE_CONJUNCTION_WINDOW_MS = 48 * HOUR_MS

/** Without a sunset, the evening's figures are taken this long after the solar transit. */
export const POLAR_EVENING_OFFSET_MS = 6 * HOUR_MS

const MAX_NEW_CRESCENT_WIDTH_ARCMIN = 3

const NO_MOON_EVENTS = { isMoonUp: false, moonset: null, moonrise: null }
const NO_CRESCENT = {
  bestTime: null,
  arcvDeg: null,
  arclDeg: null,
  dazDeg: null,
  widthArcmin: null,
  q: null,
  category: 'none',
}

function findSunEvents(sunCurve, transit) {
  const sunset = findSet(sunCurve, transit, transit + SEARCH_WINDOW_MS)
  if (sunset === null) {
    return { sunset, sunrise: null, isPolarDay: isAboveHorizon(sunCurve, transit) }
  }
  // The search starts clear of the sunset, which is itself a zero of the curve.
  const sunrise = findRise(sunCurve, sunset + MINUTE_MS, sunset + SEARCH_WINDOW_MS)
  return { sunset, sunrise, isPolarDay: false }
}

function findMoonEventsAtSunset(moonCurve, sunset) {
  const isMoonUp = isAboveHorizon(moonCurve, sunset)
  return {
    isMoonUp,
    moonset: findSet(moonCurve, sunset, sunset + (isMoonUp ? 1 : -1) * SEARCH_WINDOW_MS),
    moonrise: isMoonUp ? null : findRise(moonCurve, sunset, sunset + SEARCH_WINDOW_MS),
  }
}

/** `nextConjunction` is null unless it is within BEFORE_CONJUNCTION_WINDOW_MS of `timeMs`. */
function findConjunctions(timeMs) {
  const latestMs = findPreviousNewMoon(timeMs + BEFORE_CONJUNCTION_WINDOW_MS)
  if (latestMs <= timeMs) return { conjunction: latestMs, nextConjunction: null }
  return { conjunction: findPreviousNewMoon(timeMs), nextConjunction: latestMs }
}

/** The visibilityStatus of an evening that has no category, or null if it has one. */
function getNoCrescentStatus(sunEvents, moonEvents, nextConjunction) {
  const { sunset, sunrise, isPolarDay } = sunEvents
  const { isMoonUp, moonset, moonrise } = moonEvents
  if (sunset === null) return isPolarDay ? 'polar_day' : 'polar_night'
  if (nextConjunction !== null) return 'before_conjunction'
  if (isMoonUp) return moonset === null ? 'moon_circumpolar' : null
  if (moonrise !== null && (sunrise === null || moonrise < sunrise)) return 'moonrise_after_sunset'
  return moonset === null ? 'moon_never_rises' : 'moonset_before_sunset'
}

function getCrescentStatus(sunsetEphemeris, widthArcmin) {
  if (!isMoonWaxing(sunsetEphemeris)) return 'waning_moon'
  return widthArcmin > MAX_NEW_CRESCENT_WIDTH_ARCMIN ? 'waxing_moon' : 'new_crescent'
}

function computeCrescent(interpolant, site, bestTime) {
  const localVectors = rotateEphemerisToLocal(interpolateEphemeris(interpolant, bestTime), site)
  const { arcvDeg, arclDeg, widthArcmin, q } = computeYallop(localVectors)
  const dazDeg = computeDazDeg(localVectors)
  return { bestTime, arcvDeg, arclDeg, dazDeg, widthArcmin, q, category: classifyYallop(q) }
}

/**
 * The evening that follows the solar transit nearest to `localNoonMs`, for any latitude and for
 * 1900 to 2100. An event that does not occur is null, and so are `bestTime`, `q` and the inputs
 * of `q` when `category` is 'none'.
 */
export function computeVisibility(observer, localNoonMs) {
  const site = createSite(observer)
  const transitEstimateMs = estimateSolarTransit(site.lon, localNoonMs)
  // The searches reach from one window before the transit to two windows after it.
  const interpolant = createInterpolant(transitEstimateMs + SEARCH_WINDOW_MS / 2)
  const transit = refineTransit(interpolant.sun, site.lon, transitEstimateMs)

  const sunEvents = findSunEvents(createSunCurve(interpolant, site), transit)
  const { sunset, sunrise } = sunEvents
  const moonEvents =
    sunset === null
      ? NO_MOON_EVENTS
      : findMoonEventsAtSunset(createMoonCurve(interpolant, site), sunset)
  const { moonset, moonrise } = moonEvents

  const eveningMs = sunset ?? transit + POLAR_EVENING_OFFSET_MS
  const ephemeris = interpolateEphemeris(interpolant, eveningMs)
  const { conjunction, nextConjunction } = findConjunctions(eveningMs)

  const noCrescentStatus = getNoCrescentStatus(sunEvents, moonEvents, nextConjunction)
  const crescent =
    noCrescentStatus === null
      ? computeCrescent(interpolant, site, computeBestTime(sunset, moonset))
      : NO_CRESCENT

  return {
    ...crescent,
    visibilityStatus: noCrescentStatus ?? getCrescentStatus(ephemeris, crescent.widthArcmin),
    transit,
    sunset,
    sunrise,
    moonset,
    moonrise,
    lagMin: moonset === null ? null : (moonset - sunset) / MINUTE_MS,
    conjunction,
    nextConjunction,
    ageHours: (eveningMs - conjunction) / HOUR_MS,
    illumPct: computeIlluminationPct(ephemeris),
  }
}
