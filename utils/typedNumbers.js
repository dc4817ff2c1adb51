// Numbers as people type and paste them, on any keyboard.
import { removeInvisibleMarks } from './text'

const ARABIC_INDIC_ZERO = 0x0660
const PERSIAN_ZERO = 0x06f0

const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([ ,.'’])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/

/** Gives ASCII digits, signs and separators, single spaces, and no invisible direction marks. */
export function normalizeTypedText(text) {
  return removeInvisibleMarks(text)
    .replace(/[٠-٩]/g, (digit) => digit.charCodeAt(0) - ARABIC_INDIC_ZERO)
    .replace(/[۰-۹]/g, (digit) => digit.charCodeAt(0) - PERSIAN_ZERO)
    .replace(/[\uff01-\uff5e]/g, (fullWidthCharacter) => fullWidthCharacter.normalize('NFKC'))
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\u066b/g, '.')
    .replace(/[\u060c\u066c]/g, ',')
    .replace(/\u061b/g, ';')
    .replace(/\s+/g, ' ')
    .trim()
}

function normalizeNumberText(text) {
  return normalizeTypedText(text).replace(/^([+-]) /, '$1')
}

/** A point or a comma is the decimal mark. Returns null unless the whole of `text` is one number. */
export function parseTypedNumber(text) {
  const numberText = normalizeNumberText(text)
  return DECIMAL_PATTERN.test(numberText) ? Number(numberText.replace(',', '.')) : null
}

/**
 * For quantities in whole units, where '2,400', '2.400' and '2 400' all mean 2400. A fraction such
 * as '12,5' is kept, for the caller to round or refuse. Returns null for anything else.
 */
export function parseGroupedNumber(text) {
  const numberText = normalizeNumberText(text)
  const groupSeparator = numberText.match(GROUPED_PATTERN)?.[1]
  return parseTypedNumber(groupSeparator ? numberText.replaceAll(groupSeparator, '') : numberText)
}
