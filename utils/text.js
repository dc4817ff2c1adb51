const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g

/** Counts Unicode code points, so that an emoji is one character and not two. */
export function countCharacters(text) {
  return Array.from(text).length
}

/** Removes the direction marks and zero-width characters that pasted text contains. */
export function removeInvisibleMarks(text) {
  return text.replace(INVISIBLE_MARKS, '')
}
