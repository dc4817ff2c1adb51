const LEFT_TO_RIGHT_ISOLATE = '\u2066'
const POP_DIRECTIONAL_ISOLATE = '\u2069'

/** Keeps the signs, digits and unit marks of `text` in order inside right-to-left text. */
export function isolateLeftToRight(text) {
  return LEFT_TO_RIGHT_ISOLATE + text + POP_DIRECTIONAL_ISOLATE
}
