// A position as people type and paste it. A comma may be a decimal mark or a separator, and a space
// may separate minutes or the two angles, so every way to cut the text in two is tried. The text is
// accepted only if exactly one cut gives two angles.
import { findAxisError, findUnknownText, matchAngle, normalizeAngleText } from './typedAngles'

const MAX_COORDINATES_LENGTH = 120

const LINK_PATTERN = /^(https?:\/\/|geo:)/
const LINK_NUMBER = '(-?\\d+(?:\\.\\d+)?)'
const LINK_PAIR = `${LINK_NUMBER}(?:,|%2c)(?:\\+|%20)?${LINK_NUMBER}(?=$|[,;&?/#(])`
// A link's pin comes before the centre of its view, which follows '@'.
const LINK_POSITION_PATTERNS = [
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}`,
  `[?&]mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `[?&](?:q|query|ll|coordinate)=${LINK_PAIR}`,
  `/maps/(?:place|search)/${LINK_PAIR}`,
  `(?:^geo:|/@)${LINK_PAIR}`,
].map((source) => new RegExp(source))

const SEPARATOR_PATTERN = /^ ?[,;/]? ?/

function findLinkCoordinates(link) {
  const match = LINK_POSITION_PATTERNS.map((pattern) => link.match(pattern)).find(Boolean)
  return match ? `${match[1]}; ${match[2]}` : null
}

/** Removes surrounding brackets and quotes, and the punctuation of a sentence around the position. */
function removeEnclosure(text) {
  return text
    .replace(/^[([{<« ]+|[)\]}>» .,;]+$/g, '')
    .replace(/^(["'])(?![a-z]+\1)(.*)\1$/, '$2')
    .trim()
}

/** The two angles on either side of `index`, or null if the text cannot be cut there. */
function cutAngles(text, index, language) {
  const [separator] = text.slice(index).match(SEPARATOR_PATTERN)
  const angles = [text.slice(0, index), text.slice(index + separator.length)].map((half) =>
    matchAngle(half, language)
  )
  if (angles.includes(null)) return null
  const needsAxes = separator === '' || angles.some((angle) => angle.isUnmarked)
  if (needsAxes && !angles.every((angle) => angle.axis)) return null
  // In '21.4,39,8' the decimal mark is the point, so there are three numbers.
  const hasSurplusComma = separator === ',' && text.includes('.') && text.split(',').length > 2
  return hasSurplusComma ? null : angles
}

/** Latitude comes first, unless both angles state their axes. */
function buildReading([first, second]) {
  const [latAngle, lonAngle] =
    first.axis === 'lon' && second.axis === 'lat' ? [second, first] : [first, second]
  const error = findAxisError(latAngle, 'lat') ?? findAxisError(lonAngle, 'lon')
  return error ? { error } : { position: { lat: latAngle.angleDeg, lon: lonAngle.angleDeg } }
}

function listReadings(text, language) {
  const cuts = Array.from({ length: text.length }, (_, index) => cutAngles(text, index, language))
  return cuts.filter(Boolean).map(buildReading)
}

/** True for text such as '21° 25', whose minutes a cut would take for a longitude. */
function isDegreesAndMinutes(text, language) {
  return text.includes('°') && matchAngle(text, language)?.error === null
}

/**
 * Returns `{ position }`, or `{ error }` with the cause of the refusal; the cause 'unknownText'
 * comes with `unknownText`. `language` adds its own hemisphere letters.
 */
export function readCoordinates(typedText, language) {
  const normalizedText = normalizeAngleText(typedText)
  const isLink = LINK_PATTERN.test(normalizedText)
  const coordinatesText = isLink ? findLinkCoordinates(normalizedText) : normalizedText
  if (coordinatesText === null) return { error: 'linkWithoutPosition' }
  if (coordinatesText.length > MAX_COORDINATES_LENGTH) return { error: 'tooLong' }

  const text = removeEnclosure(coordinatesText)
  const unknownText = findUnknownText(text, language)
  if (unknownText) return { error: 'unknownText', unknownText }
  if (isDegreesAndMinutes(text, language)) return { error: 'oneNumber' }

  const readings = listReadings(text, language)
  const consistentReadings = readings.filter(({ error }) => error !== 'axisConflict')
  if (consistentReadings.length > 1) return { error: 'ambiguous' }
  if (consistentReadings.length === 1) return consistentReadings[0]
  if (matchAngle(text, language)?.isUnmarked === false) return { error: 'oneNumber' }
  return readings[0] ?? { error: 'notTwoNumbers' }
}

/** Returns `{ lat, lon }`, or null where `readCoordinates` gives a cause. */
export function parseCoordinates(text) {
  return readCoordinates(text).position ?? null
}
