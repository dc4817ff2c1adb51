// The log as a spreadsheet. Column names and codes are the same in every language.
import Papa from 'papaparse'
import { computeObservation } from '../../astronomy/observation'
import { MINUTE_MS } from '../dates'
import { convertToHijri } from '../hijri'
import { getUtcOffsetMinutes } from '../localTime'
import { createAgeCalculator } from './logs'
import { roundToDigits } from '../rounding'
import { yieldToEventLoop } from '../yieldToEventLoop'

const COLUMNS = [
  'date',
  'time',
  'utc_offset_hours',
  'time_zone',
  'hijri_year',
  'hijri_month',
  'hijri_day',
  'place',
  'latitude',
  'longitude',
  'elevation_m',
  'result',
  'optics',
  'sky_condition',
  'first_seen_optics',
  'first_seen_eye',
  'last_seen',
  'witnesses',
  'captures',
  'notes',
  'yallop_category',
  'moon_age_hours',
  'moon_altitude_deg',
  'moon_azimuth_deg',
  'sun_altitude_deg',
  'elongation_deg',
  'illumination_pct',
]

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff'
const LINE_END = '\r\n'

/** Papa Parse's default pattern misses a formula that has several lines or leading spaces. */
const FORMULA_PATTERN = /^([\t\r]|\s*[=+\-@＝＋－＠])/

const BATCH_ROW_COUNT = 100

function formatLocalTime(timeMs, timeZone) {
  const offsetMin = getUtcOffsetMinutes(timeMs, timeZone)
  const isoText = new Date(timeMs + offsetMin * MINUTE_MS).toISOString()
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 16), offsetMin }
}

function buildPositionCells(place, timeMs) {
  const { moon, sun, elongationDeg, illumPct } = computeObservation(place, timeMs)
  return {
    place: place.name,
    latitude: roundToDigits(place.lat, 5),
    longitude: roundToDigits(place.lon, 5),
    elevation_m: Math.round(place.elevationM),
    moon_altitude_deg: roundToDigits(moon.altitudeDeg, 2),
    moon_azimuth_deg: roundToDigits(moon.azimuthDeg, 2),
    sun_altitude_deg: roundToDigits(sun.altitudeDeg, 2),
    elongation_deg: roundToDigits(elongationDeg, 2),
    illumination_pct: roundToDigits(illumPct, 2),
  }
}

function buildRow(log, place, hijriAdjust, computeAgeHours) {
  const { date, time, offsetMin } = formatLocalTime(log.observedAt, place.timeZone)
  const hijriDate = convertToHijri(date, hijriAdjust)
  const formatOptionalTime = (timeMs) =>
    Number.isFinite(timeMs) ? formatLocalTime(timeMs, place.timeZone).time : null
  return {
    date,
    time,
    utc_offset_hours: roundToDigits(offsetMin / 60, 2),
    time_zone: place.timeZone,
    hijri_year: hijriDate.year,
    hijri_month: hijriDate.month,
    hijri_day: hijriDate.day,
    result: log.result,
    optics: log.optics,
    sky_condition: log.skyCondition,
    first_seen_optics: formatOptionalTime(log.firstSeenOpticsAt),
    first_seen_eye: formatOptionalTime(log.firstSeenEyeAt),
    last_seen: formatOptionalTime(log.lastSeenAt),
    witnesses: log.witnessCount,
    captures: log.captureIds.length,
    notes: log.notes,
    yallop_category: log.category,
    moon_age_hours: roundToDigits(computeAgeHours(log.observedAt), 2),
    ...(!place.isMissing && buildPositionCells(place, log.observedAt)),
  }
}

/** Resolves to the CSV text of `logs`, in their order. It yields between batches of rows. */
export async function buildLogCsv(logs, places, hijriAdjust) {
  const computeAgeHours = createAgeCalculator()
  const parts = [BYTE_ORDER_MARK + COLUMNS.join(',')]
  for (let index = 0; index < logs.length; index += BATCH_ROW_COUNT) {
    if (index > 0) await yieldToEventLoop()
    const rows = logs
      .slice(index, index + BATCH_ROW_COUNT)
      .map((log) => buildRow(log, places[log.placeId], hijriAdjust, computeAgeHours))
    parts.push(
      Papa.unparse(rows, {
        columns: COLUMNS,
        header: false,
        newline: LINE_END,
        escapeFormulae: FORMULA_PATTERN,
      })
    )
  }
  return parts.join(LINE_END) + LINE_END
}
