// The rules that sighting committees use beside Yallop's. docs/astronomy.md gives each one.
import { computeEveningGeometry } from './eveningGeometry'
import { computeMeanNoon, HOUR_MS } from './time'
import { computeVisibility } from './visibility'
import { computeWidthTermDeg } from './yallop'

const MAKKAH = { lat: 21.4225, lon: 39.8262, elevationM: 0 }

const ODEH_ZONES = [
  { result: 'naked_eye', minV: 5.65 },
  { result: 'optics_perhaps_eye', minV: 2 },
  { result: 'optics_only', minV: -0.96 },
]

/** `margin` is negative when `value` falls short of `limit`. */
function createMargin(quantity, value, limit) {
  return { quantity, value, limit, margin: value - limit }
}

function requireAll(margins) {
  const isMet = margins.every(({ margin }) => margin >= 0)
  return { result: isMet ? 'met' : 'not_met', isMet, margins }
}

/** The margin is to the next better zone, or to the limit of the best zone once it is reached. */
function evaluateOdeh({ atBestTime }) {
  const { arcvDeg, widthArcmin } = atBestTime.topocentric
  const v = arcvDeg - 7.1651 - computeWidthTermDeg(widthArcmin)
  const zone = ODEH_ZONES.find(({ minV }) => v >= minV)
  const targetZone = ODEH_ZONES.findLast(({ minV }) => v < minV) ?? zone
  return {
    result: zone?.result ?? 'not_visible',
    isMet: zone !== undefined,
    margins: [{ ...createMargin('v', v, targetZone.minV), targetResult: targetZone.result }],
  }
}

/** At sunset: the refracted topocentric altitude of the centre, and the geocentric elongation. */
function createSunsetRule({ minAltitudeDeg, minElongationDeg }) {
  return ({ atSunset }) =>
    requireAll([
      createMargin('altitudeDeg', atSunset.moon.altitudeDeg, minAltitudeDeg),
      createMargin('elongationDeg', atSunset.geocentric.arclDeg, minElongationDeg),
    ])
}

/** At Makkah on the same date. The age is negative when the conjunction follows the sunset. */
function evaluateUmmAlQura({ date }) {
  const makkahEvening = computeVisibility(MAKKAH, computeMeanNoon(Date.parse(date), MAKKAH.lon))
  const { sunset, conjunction, nextConjunction, lagMin } = makkahEvening
  const ageHours = (sunset - (nextConjunction ?? conjunction)) / HOUR_MS
  return requireAll([createMargin('ageHours', ageHours, 0), createMargin('lagMin', lagMin, 0)])
}

/**
 * `scope` says where a rule applies: 'local' at the observer, 'global' anywhere on Earth (so that
 * the result only says whether it is met here), 'makkah' at Makkah whatever the observer.
 */
const CRITERIA = [
  { id: 'odeh', scope: 'local', evaluate: evaluateOdeh },
  {
    id: 'mabims',
    scope: 'local',
    evaluate: createSunsetRule({ minAltitudeDeg: 3, minElongationDeg: 6.4 }),
  },
  {
    id: 'istanbul',
    scope: 'global',
    evaluate: createSunsetRule({ minAltitudeDeg: 5, minElongationDeg: 8 }),
  },
  { id: 'umm_al_qura', scope: 'makkah', evaluate: evaluateUmmAlQura },
]

/**
 * Returns `[{ id, scope, result, isMet, margins }]` for `evening`, a result of `computeVisibility`
 * with its `date`. Empty unless its visibilityStatus is 'new_crescent'.
 */
export function evaluateCriteria(observer, evening) {
  if (evening.visibilityStatus !== 'new_crescent') return []
  const inputs = { date: evening.date, ...computeEveningGeometry(observer, evening) }
  return CRITERIA.map(({ id, scope, evaluate }) => ({ id, scope, ...evaluate(inputs) }))
}
