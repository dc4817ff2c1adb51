const LEFT_TO_RIGHT_ISOLATE = '\u2066'
const FIRST_STRONG_ISOLATE = '\u2068'
const POP_DIRECTIONAL_ISOLATE = '\u2069'

/** Keeps the signs, digits and unit marks of `text` in order inside right-to-left text. */
export function isolateLeftToRight(text) {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
}

/** Gives `text` the direction of its first letter, without effect on the text around it. */
export function isolateFirstStrong(text) {
  return FIRST_STRONG_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
}
