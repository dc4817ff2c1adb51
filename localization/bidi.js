const LEFT_TO_RIGHT_ISOLATE = '\u2066'
const FIRST_STRONG_ISOLATE = '\u2068'
const POP_DIRECTIONAL_ISOLATE = '\u2069'
const RIGHT_TO_LEFT_MARK = '\u200f'

const ARABIC_LETTER_PATTERN = /[\u0620-\u064a]/
// Android skips an isolate when it looks for the first letter, so one counts as Latin here.
const LATIN_FIRST_PATTERN = /^[^\u0620-\u064a]*[a-z\u2068]/i

export function hasArabicLetter(text) {
  return ARABIC_LETTER_PATTERN.test(text)
}

/** Keeps the signs, digits and unit marks of `text` in order inside right-to-left text. */
export function isolateLeftToRight(text) {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
}

/** Gives `text` the direction of its first letter, without effect on the text around it. */
export function isolateFirstStrong(text) {
  // An isolate ends with its line, so each line gets its own.
  return text.replace(/.+/g, (line) => FIRST_STRONG_ISOLATE + line + POP_DIRECTIONAL_ISOLATE)
}

/**
 * Prepares a whole text of the right-to-left interface. Android takes a paragraph's direction from
 * its first letter and iOS from the style, so without marks they disagree when that letter is
 * Latin. Text with any Arabic then runs right to left, and other text, such as a name, left to right.
 */
export function markTextDirection(text) {
  if (!LATIN_FIRST_PATTERN.test(text)) return text
  return hasArabicLetter(text) ? RIGHT_TO_LEFT_MARK + text : isolateLeftToRight(text)
}
