// The sentences and figures of the Evening details screen.
import { normalizeSignedDeg } from '../astronomy/angles'
import { findNearestCategory } from '../utils/qScale'

const Q_FRACTION_DIGITS = 3
const MIN_SIDE_OFFSET_DEG = 0.05

const ANGLE_FORMAT = {
  formatValue: (value, { formatAngle }) => formatAngle(value, 2),
  formatMargin: (margin, { formatAngle }) => formatAngle(margin),
  formatLimit: (limit, { formatDegrees }) => formatDegrees(limit, Number.isInteger(limit) ? 0 : 1),
  minMargin: 0.05,
}

function createUniformFormat(format, minMargin) {
  return { formatValue: format, formatMargin: format, formatLimit: format, minMargin }
}

/** How each quantity of a criterion reads. A margin under `minMargin` would round to zero. */
const QUANTITY_FORMATS = {
  altitudeDeg: ANGLE_FORMAT,
  elongationDeg: ANGLE_FORMAT,
  v: createUniformFormat((value, { formatNumber }) => formatNumber(value, 2), 0.005),
  ageHours: createUniformFormat((value, { formatHours }) => formatHours(value), 0.05),
  lagMin: createUniformFormat((value, { formatDuration }) => formatDuration(value), 0.5),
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

/** For one of a criterion's `margins`: 'Altitude 0.4° short', and '4.62°, needs 5°'. */
export function describeMargin({ quantity, value, limit, margin, targetResult }, formatters) {
  const { t } = formatters
  const { formatValue, formatMargin, formatLimit, minMargin } = QUANTITY_FORMATS[quantity]
  const [shortKey, overKey] =
    Math.abs(margin) < minMargin ? ['justShort', 'justOver'] : ['short', 'over']
  return {
    summary: t(`details.criteria.margins.${margin < 0 ? shortKey : overKey}`, {
      quantity: t(`details.criteria.quantities.${quantity}`),
      margin: formatMargin(Math.abs(margin), formatters),
    }),
    detail: t(targetResult ? 'details.criteria.targetLimit' : 'details.criteria.limit', {
      value: formatValue(value, formatters),
      limit: formatLimit(limit, formatters),
      result:
        targetResult && formatCriterionResult({ scope: 'local', result: targetResult }, formatters),
    }),
  }
}

/** '2.1° right' of the sunset point. */
export function formatSunsetOffset(offsetDeg, { t, formatAngle }) {
  const sunsetOffsetDeg = normalizeSignedDeg(offsetDeg)
  if (Math.abs(sunsetOffsetDeg) < MIN_SIDE_OFFSET_DEG) return t('details.steps.above')
  return t(sunsetOffsetDeg < 0 ? 'details.steps.left' : 'details.steps.right', {
    offset: formatAngle(Math.abs(sunsetOffsetDeg)),
  })
}

/** 'At best time, 18:34', for one of the `instants` of `computeEveningDetails`. */
export function formatInstant({ event, timeMs }, timeZone, date, { t, formatEveningTime }) {
  return t(`details.atEvent.${event}`, { time: formatEveningTime(timeMs, timeZone, date) })
}

/**
 * `[{ id, value, frame, alternative }]` at `instant`. `frame` says whether `value` is geocentric or
 * topocentric, and `alternative`, if not null, gives the other one.
 */
export function listFigures(evening, instant, formatters) {
  const { t, formatAngle, formatNumber, keepOrder } = formatters
  const arcs = ['arcl', 'arcv', 'daz'].map((id) => ({
    id,
    value: formatAngle(instant.geocentric[`${id}Deg`], 2),
    frame: t('details.frames.geocentric'),
    alternative: t('details.frames.topocentricValue', {
      value: formatAngle(instant.topocentric[`${id}Deg`], 2),
    }),
  }))
  if (evening.visibilityStatus !== 'new_crescent') return arcs

  const width = {
    id: 'width',
    value: keepOrder(`${formatNumber(evening.widthArcmin, 2)}′`),
    frame: t('details.frames.topocentric'),
    alternative: null,
  }
  const q = {
    id: 'q',
    value: formatQ(evening.q, formatters),
    frame: t('details.figures.q.frame'),
    alternative: null,
  }
  return [...arcs, width, q]
}
