// The phrases about a log that the list, the editor and the report have in common.

export function formatPlaceName(place, { t }) {
  return place.isMissing ? t('log.unknownPlace') : place.name
}

/** The coordinates to show under a place's name. Null if they are unknown, or are the name. */
export function formatPlaceHint(place, { formatCoordinates, isNamedByCoordinates }) {
  return place.isMissing || isNamedByCoordinates(place) ? null : formatCoordinates(place)
}

/** 'Clear, 4 of 5' */
export function describeSkyCondition(skyCondition, { t, formatNumber }) {
  return t(`log.skyConditions.${skyCondition}`, { rating: formatNumber(skyCondition) })
}

/** `conflict` is a result of `findSightingConflict`. */
export function describeSightingConflict(conflict, timeZone, formatters) {
  const { t, formatClockTime, formatDateTime } = formatters
  const { reason, timeMs, conjunctionMs } = conflict
  return t(`log.conflicts.${reason}`, {
    time: formatClockTime(timeMs, timeZone),
    conjunction: conjunctionMs && formatDateTime(conjunctionMs, timeZone),
  })
}
