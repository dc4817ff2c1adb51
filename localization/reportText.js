// A log as plain text for a messaging app: short lines, no markup, and the result first.
import { computeObservation } from '../astronomy/observation'
import { computeMoonAgeHours } from '../astronomy/phases'
import { computeEvening } from '../utils/evening'
import { getEveningDate, getLocalDate } from '../utils/localTime'
import { findSightingConflict, SIGHTING_TIME_FIELDS } from '../utils/log/logs'
import { describeSightingConflict, describeSkyCondition, formatPlaceName } from './logText'

const COORDINATE_FRACTION_DIGITS = 4

/** One line for each of the `[labelKey, value]` entries that has a value. */
function formatLines(entries, { t }) {
  return entries
    .filter(([, value]) => value)
    .map(([labelKey, value]) => t('report.line', { label: t(labelKey), value }))
}

function listContextLines({ observedAt }, place, observerName, formatters) {
  const { t, formatClockTime, formatCoordinates, formatDate, formatElevation } = formatters
  const { formatHijriDate, formatUtcOffset, isolateUserText } = formatters
  const date = getLocalDate(observedAt, place.timeZone)
  const time = t('report.timeInZone', {
    time: formatClockTime(observedAt, place.timeZone),
    utcOffset: formatUtcOffset(observedAt, place.timeZone),
  })
  const hasPosition = !place.isMissing
  return formatLines(
    [
      ['report.observer', isolateUserText(observerName.trim())],
      ['log.fields.place', isolateUserText(formatPlaceName(place, formatters))],
      ['report.coordinates', hasPosition && formatCoordinates(place, COORDINATE_FRACTION_DIGITS)],
      ['report.elevation', place.elevationM !== 0 && formatElevation(place.elevationM)],
      ['log.fields.date', formatDate(date, { isLong: true, hasYear: true })],
      ['report.hijriDate', formatHijriDate(date, { hasYear: true })],
      ['log.fields.time', time],
    ],
    formatters
  )
}

function listObservationLines(log, { timeZone }, formatters) {
  const { t, formatClockTime, formatNumber } = formatters
  const { witnessCount } = log
  const timeEntries = SIGHTING_TIME_FIELDS.map((field) => [
    `log.fields.${field}`,
    Number.isFinite(log[field]) && formatClockTime(log[field], timeZone),
  ])
  return formatLines(
    [
      ['log.fields.optics', t(`log.optics.${log.optics}`)],
      ['log.fields.skyCondition', describeSkyCondition(log.skyCondition, formatters)],
      ...timeEntries,
      ['report.witnesses', Number.isFinite(witnessCount) && formatNumber(witnessCount)],
      ['log.fields.notes', formatters.isolateUserText(log.notes.trim())],
    ],
    formatters
  )
}

function listComputedLines(log, place, formatters) {
  const { t, formatAge, formatAngle, formatClockTime, formatEveningTime } = formatters
  const { observedAt, category } = log
  const { timeZone } = place
  const { moon, sun, elongationDeg, illumPct } = computeObservation(place, observedAt)
  const evening = computeEvening(place, getEveningDate(observedAt, timeZone))
  const conflict = findSightingConflict(log, place)
  const formatEvent = (timeMs) =>
    timeMs !== null && formatEveningTime(timeMs, timeZone, evening.date)
  const categoryText =
    category !== 'none' &&
    t('report.categoryValue', { category, meaning: t(`evening.categories.${category}`) })

  return [
    t('report.computedHeading', { time: formatClockTime(observedAt, timeZone) }),
    ...formatLines(
      [
        ['report.moonAge', formatAge(computeMoonAgeHours(observedAt))],
        ['report.moonAltitude', formatAngle(moon.altitudeDeg)],
        ['report.moonAzimuth', formatters.formatAzimuth(moon.azimuthDeg)],
        ['report.sunAltitude', formatAngle(sun.altitudeDeg)],
        ['report.elongation', formatAngle(elongationDeg)],
        ['evening.illumination', formatters.formatIllumination(illumPct)],
        ['evening.sunset', formatEvent(evening.sunset)],
        ['evening.moonset', formatEvent(evening.moonset)],
        ['report.category', categoryText],
        ['report.caution', conflict && describeSightingConflict(conflict, timeZone, formatters)],
      ],
      formatters
    ),
  ]
}

/** The report of `log`. A place that is missing gives neither coordinates nor computed values. */
export function buildReportText({ log, place, observerName }, formatters) {
  const { t } = formatters
  const paragraphs = [
    [
      t('report.heading'),
      ...formatLines([['log.fields.result', t(`log.results.${log.result}`)]], formatters),
    ],
    listContextLines(log, place, observerName, formatters),
    listObservationLines(log, place, formatters),
  ]
  if (!place.isMissing) paragraphs.push(listComputedLines(log, place, formatters))
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n')
}
