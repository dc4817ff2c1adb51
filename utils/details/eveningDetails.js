// Everything that the Evening details screen shows for one evening.
import { evaluateCriteria } from '../../astronomy/criteria'
import { computeEveningGeometry } from '../../astronomy/eveningGeometry'
import { computeMoonAppearance } from '../../astronomy/moonAppearance'
import { computeSunPosition } from '../../astronomy/positions'
import { computeMoonTrack } from '../../astronomy/track'
import { DAY_MS, MINUTE_MS } from '../dates'
import { computeEvening, findVenusNearMoon, getViewingTime, getVisibleBestTime } from '../evening'
import { computeViewingSteps } from './viewingSteps'

const CURVE_STEP_COUNT = 48

/** The altitude curves of a new crescent extend this far before sunset and after moonset. */
const CURVE_MARGIN_MS = 30 * MINUTE_MS

/** Beyond either limit the Moon is too far from the Sun for a close-up, and the curves span a day. */
const MAX_CLOSE_UP_ILLUMINATION_PCT = 10
const MAX_CLOSE_UP_LAG_MIN = 240

function getCurveBounds({ illumPct, lagMin, sunset, moonset, transit }) {
  const isCloseUp =
    lagMin !== null &&
    Math.abs(lagMin) <= MAX_CLOSE_UP_LAG_MIN &&
    illumPct <= MAX_CLOSE_UP_ILLUMINATION_PCT
  return isCloseUp
    ? [Math.min(sunset, moonset) - CURVE_MARGIN_MS, Math.max(sunset, moonset) + CURVE_MARGIN_MS]
    : [transit, transit + DAY_MS]
}

function computeAltitudeCurves(place, evening) {
  const [startMs, endMs] = getCurveBounds(evening)
  return computeMoonTrack(place, startMs, endMs, CURVE_STEP_COUNT).map(({ timeMs, ...moon }) => ({
    timeMs,
    moon,
    sun: computeSunPosition(place, timeMs),
  }))
}

/**
 * The geometry at sunset, or at the viewing time without a sunset, and at best time. A best time
 * after sunrise is left out unless the screen shows the q that was taken at it.
 */
function listInstants(place, evening) {
  const { atSunset, atBestTime } = computeEveningGeometry(place, {
    sunset: evening.sunset ?? getViewingTime(evening),
    bestTime:
      evening.visibilityStatus === 'new_crescent' ? evening.bestTime : getVisibleBestTime(evening),
  })
  const firstInstant = { event: evening.sunset === null ? 'evening' : 'sunset', ...atSunset }
  return atBestTime ? [firstInstant, { event: 'bestTime', ...atBestTime }] : [firstInstant]
}

/**
 * `instants` holds one or two results of `computeEveningGeometry`, each with its `event`: 'sunset',
 * 'bestTime' or 'evening'. `viewing` and `venus` may be null, and `criteria` empty.
 */
export function computeEveningDetails(place, date) {
  const evening = computeEvening(place, date)
  return {
    place,
    evening,
    appearance: computeMoonAppearance(place, getViewingTime(evening)),
    instants: listInstants(place, evening),
    altitudeCurves: computeAltitudeCurves(place, evening),
    viewing: computeViewingSteps(place, evening),
    criteria: evaluateCriteria(place, evening),
    venus: findVenusNearMoon(place, evening),
  }
}
