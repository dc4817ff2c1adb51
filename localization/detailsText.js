// The sentences and figures of the Evening details screen.
import { normalizeSignedDeg } from '../astronomy/angles'
import { findNearestCategory } from '../utils/details/qScale'

const Q_FRACTION_DIGITS = 3
const MIN_SIDE_OFFSET_DEG = 0.05

/** Further from the sunset point than this, a compass point is the easier guide. */
const MAX_SIDE_OFFSET_DEG = 90

const ANGLE_FORMAT = {
  formatMargin: (margin, { formatAngle }) => formatAngle(margin),
  minMargin: 0.05,
  formatValue: (value, { formatAngle }) => formatAngle(value, 2),
  formatLimit: (limit, { formatDegrees }) => formatDegrees(limit, Number.isInteger(limit) ? 0 : 1),
}

const formatV = (v, { formatNumber }) => formatNumber(v, 2)

/**
 * How each quantity of a criterion reads. A margin under `minMargin` would round to zero. A
 * quantity whose limit is zero has no `formatValue`, since its value is its margin.
 */
const QUANTITY_FORMATS = {
  altitudeDeg: ANGLE_FORMAT,
  elongationDeg: ANGLE_FORMAT,
  v: { formatMargin: formatV, minMargin: 0.005, formatValue: formatV, formatLimit: formatV },
  ageHours: { formatMargin: (hours, { formatHours }) => formatHours(hours), minMargin: 0.05 },
  lagMin: { formatMargin: (lagMin, { formatDuration }) => formatDuration(lagMin), minMargin: 0.5 },
}

export function formatQ(q, { formatSignedNumber }) {
  return formatSignedNumber(q, Q_FRACTION_DIGITS)
}

/** How far `q` is from the nearest other category. */
export function describeQMargin(q, { t, formatNumber }) {
  const { category, margin } = findNearestCategory(q)
  const magnitude = Math.max(Math.abs(margin), 10 ** -Q_FRACTION_DIGITS)
  return t(margin > 0 ? 'details.scale.above' : 'details.scale.short', {
    category,
    margin: formatNumber(magnitude, Q_FRACTION_DIGITS),
  })
}

export function formatCriterionResult({ scope, result }, { t }) {
  return t(`details.criteria.results.${scope}.${result}`)
}

/** For one of a criterion's `margins`: 'Altitude 0.4° short', and '4.62°, needs 5°' or null. */
export function describeMargin({ quantity, value, limit, margin, targetResult }, formatters) {
  const { t } = formatters
  const { formatValue, formatMargin, formatLimit, minMargin } = QUANTITY_FORMATS[quantity]
  const [shortKey, overKey] =
    Math.abs(margin) < minMargin ? ['justShort', 'justOver'] : ['short', 'over']
  const summary = t(`details.criteria.margins.${quantity}.${margin < 0 ? shortKey : overKey}`, {
    margin: formatMargin(Math.abs(margin), formatters),
    target: targetResult && t(`details.criteria.results.local.${targetResult}`),
  })
  const detail = formatValue
    ? t('details.criteria.limit', {
        value: formatValue(value, formatters),
        limit: formatLimit(limit, formatters),
      })
    : null
  return { summary, detail }
}

/** '2.1° right' of the sunset point, or a compass point, for a step of `computeViewingSteps`. */
export function formatStepDirection({ sunsetOffsetDeg, azimuthDeg }, formatters) {
  const { t, formatAngle, formatCompassPoint } = formatters
  const offsetDeg = normalizeSignedDeg(sunsetOffsetDeg)
  if (Math.abs(offsetDeg) > MAX_SIDE_OFFSET_DEG) return formatCompassPoint(azimuthDeg)
  if (Math.abs(offsetDeg) < MIN_SIDE_OFFSET_DEG) return t('details.steps.above')
  return t(offsetDeg < 0 ? 'details.steps.left' : 'details.steps.right', {
    offset: formatAngle(Math.abs(offsetDeg)),
  })
}

/** 'At best time, 18:34', for one of the `instants` of `computeEveningDetails`. */
export function formatInstant({ event, timeMs }, timeZone, date, { t, formatEveningTime }) {
  return t(`details.atEvent.${event}`, { time: formatEveningTime(timeMs, timeZone, date) })
}

/** `[{ id, values }]` at `instant`. A value is `{ text, frame }`, and the one in q comes first. */
export function listFigures(evening, instant, formatters) {
  const { formatAngle, formatNumber, keepOrder } = formatters
  const arcs = ['arcl', 'arcv', 'daz'].map((id) => ({
    id,
    values: ['geocentric', 'topocentric'].map((frame) => ({
      text: formatAngle(instant[frame][`${id}Deg`], 2),
      frame,
    })),
  }))
  if (evening.visibilityStatus !== 'new_crescent') return arcs

  const widthText = keepOrder(`${formatNumber(evening.widthArcmin, 2)}′`)
  return [
    ...arcs,
    { id: 'width', values: [{ text: widthText, frame: 'topocentric' }] },
    { id: 'q', values: [{ text: formatQ(evening.q, formatters), frame: 'geocentric' }] },
  ]
}
