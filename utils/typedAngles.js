// One latitude or longitude as people write it: '21,42', '-0.13', 'N 21° 25.35′', 'lon: 39:49:34'.
import { normalizeTypedText, parseTypedNumber } from './typedNumbers'

const MINUTES_PER_DEGREE = 60
const MAX_DEGREES = { lat: 90, lon: 180 }

const HEMISPHERES = [
  { axis: 'lat', sign: 1, words: ['n', 'north', 'nord', 'lu', 'ش', 'شمال', 'شمالا'] },
  { axis: 'lat', sign: -1, words: ['s', 'south', 'sud', 'ls', 'ج', 'جنوب', 'جنوبا'] },
  { axis: 'lon', sign: 1, words: ['e', 'east', 'est', 'bt', 'ق', 'شرق', 'شرقا'] },
  { axis: 'lon', sign: -1, words: ['w', 'west', 'ouest', 'bb', 'غ', 'غرب', 'غربا'] },
]
// These letters mean something else in other languages: O is west in French and east in German.
const LOCAL_LETTERS = { fr: { o: 'w' }, id: { u: 'n', t: 'e', b: 'w' } }
const AXIS_LABELS = {
  lat: ['lat', 'latitude', 'lintang'],
  lon: ['lon', 'lng', 'long', 'longitude', 'bujur'],
}

const WORD = '[a-z\\u0621-\\u064a]+'
const NUMBER = '\\d+(?:[.,]\\d+)?|\\.\\d+'
const LABEL_PATTERN = new RegExp(
  `^"?(${Object.values(AXIS_LABELS).flat().join('|')})(?![a-z])\\.?"? ?[:=]? ?`
)
const ANGLE_PATTERN = new RegExp(
  `^(?:(${WORD}) ?)?([+-])?(${NUMBER})` +
    `(?:(?: ?°|(?=[ :]))(?:[ :]?(${NUMBER})(?:(?: ?'|(?=[ :]))(?:[ :]?(${NUMBER})(?: ?")?)?)?)?)?` +
    `(?: ?(${WORD}))?$`
)

/** Lower case, with ASCII digits and the marks ° ' and ". */
export function normalizeAngleText(text) {
  return normalizeTypedText(text)
    .toLowerCase()
    .replace(/[\u0640\u064b]/g, '')
    .replace(/[º˚]| ?deg(rees?)?\b/g, '°')
    .replace(/[′’‘´`ʹʼ]/g, "'")
    .replace(/[″”“ʺ]|''/g, '"')
}

function findHemisphere(word, language) {
  const commonWord = LOCAL_LETTERS[language]?.[word] ?? word
  return HEMISPHERES.find(({ words }) => words.includes(commonWord))
}

function findLabelAxis(word) {
  return Object.keys(AXIS_LABELS).find((axis) => AXIS_LABELS[axis].includes(word))
}

/** The first word or symbol of normalised `text` that no angle can contain, or null. */
export function findUnknownText(text, language) {
  const tokens = text.match(new RegExp(`${WORD}|[^\\d\\s.,;:=/+°'"-]`, 'gu')) ?? []
  return tokens.find((token) => !findHemisphere(token, language) && !findLabelAxis(token)) ?? null
}

function findAngleError({ parts, signMark, hemisphere, labelAxis }) {
  if (parts.slice(0, -1).some((part) => !Number.isInteger(part))) return 'fractionNotLast'
  if (parts.slice(1).some((part) => part >= MINUTES_PER_DEGREE)) return 'minutesOutOfRange'
  if (!hemisphere) return null
  if (signMark && Number(`${signMark}1`) !== hemisphere.sign) return 'signConflict'
  return labelAxis && labelAxis !== hemisphere.axis ? 'axisConflict' : null
}

/**
 * Returns null unless normalised `text` has the form of one angle. `axis` is 'lat', 'lon' or
 * undefined as the text states it, `hasSign` tells whether it states a sign or hemisphere, and
 * `isUnmarked` whether only spaces separate degrees from minutes. `error` is a cause or null.
 */
export function matchAngle(text, language) {
  const [label = '', labelWord] = text.match(LABEL_PATTERN) ?? []
  const match = text.slice(label.length).match(ANGLE_PATTERN)
  if (!match) return null
  const [angleText, prefix, signMark, degrees, minutes, seconds, suffix] = match
  const word = prefix ?? suffix
  const hemisphere = word && findHemisphere(word, language)
  if ((prefix && suffix) || (word && !hemisphere)) return null

  const parts = [degrees, minutes, seconds]
    .filter(Boolean)
    .map((part) => Number(part.replace(',', '.')))
  const magnitude = parts.reduce((sum, part, index) => sum + part / MINUTES_PER_DEGREE ** index, 0)
  const isNegative = signMark === '-' || hemisphere?.sign === -1
  const labelAxis = findLabelAxis(labelWord)
  return {
    angleDeg: isNegative && magnitude > 0 ? -magnitude : magnitude,
    axis: hemisphere?.axis ?? labelAxis,
    hasSign: Boolean(signMark || hemisphere),
    isUnmarked: parts.length > 1 && !/[°:']/.test(angleText),
    error: findAngleError({ parts, signMark, hemisphere, labelAxis }),
  }
}

/** The cause for which an `angle` of `matchAngle` cannot be the `axis` of a position, or null. */
export function findAxisError(angle, axis) {
  if (angle.axis && angle.axis !== axis) return 'axisConflict'
  if (angle.error) return angle.error
  return Math.abs(angle.angleDeg) > MAX_DEGREES[axis] ? `${axis}OutOfRange` : null
}

/** Reads a field that holds only `axis`. Returns `{ angleDeg, hasSign }` or `{ error }`. */
export function readAngle(text, axis, language) {
  const angleText = normalizeAngleText(text)
  if (angleText === '') return { error: `${axis}Missing` }
  // Alone in a field, an unfinished '21.' or ',5' is unambiguous.
  const numberText =
    parseTypedNumber(angleText) === null
      ? angleText
      : angleText.replace(',', '.').replace(/\.$/, '')
  const angle = matchAngle(numberText, language)
  if (!angle) return { error: 'notOneNumber' }
  const error = findAxisError(angle, axis)
  return error ? { error } : { angleDeg: angle.angleDeg, hasSign: angle.hasSign }
}
