// The span of Sky's time slider. Its value is whole minutes from the start, because the native
// slider holds a float32, in which an instant would move in steps of 131 s.
import { clamp } from '../clamp'
import { HOUR_MS, MINUTE_MS } from '../dates'
import { getMoonsetAfterSunset, getViewingTime } from '../evening'
import { convertLocalTimeToInstant, getDayBounds, roundToMinute } from '../localTime'

const LEAD_BEFORE_SUNSET_MS = 30 * MINUTE_MS
const TAIL_AFTER_MOONSET_MS = 10 * MINUTE_MS
const SPAN_WITHOUT_MOONSET_MS = 3 * HOUR_MS
const POLAR_START_HOUR = 15

/** Returns `{ startMs, endMs }`, both on a whole minute. */
export function computeSkyTimeRange(evening, timeZone) {
  const { date, sunset } = evening
  if (sunset === null) {
    return {
      startMs: convertLocalTimeToInstant({ date, hour: POLAR_START_HOUR }, timeZone),
      endMs: getDayBounds(date, timeZone).endMs,
    }
  }
  const moonset = getMoonsetAfterSunset(evening)
  return {
    startMs: roundToMinute(sunset - LEAD_BEFORE_SUNSET_MS),
    endMs: roundToMinute(
      moonset === null ? sunset + SPAN_WITHOUT_MOONSET_MS : moonset + TAIL_AFTER_MOONSET_MS
    ),
  }
}

/** The slider's value for `timeMs`. An instant outside the range gets the nearer end. */
export function convertTimeToSliderValue({ startMs, endMs }, timeMs) {
  return Math.round((clamp(timeMs, startMs, endMs) - startMs) / MINUTE_MS)
}

/** The minute of the evening's viewing time gives that exact instant, so that Sky agrees with Plan. */
export function convertSliderValueToTime({ startMs }, evening, sliderValue) {
  const timeMs = startMs + Math.round(sliderValue) * MINUTE_MS
  const viewingTimeMs = getViewingTime(evening)
  return roundToMinute(viewingTimeMs) === timeMs ? viewingTimeMs : timeMs
}
