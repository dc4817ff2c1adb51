// scripts/geodata/ also runs this file, so it imports nothing.

const COMBINING_MARKS = /[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670]/g
const APOSTROPHES = /['`.\u02bb-\u02bf\u2018\u2019]/g
const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
const SEPARATORS = /[\s!-/:-@[-_{-~\u060c\u061b\u2010-\u2015]+/g

// Letters that Unicode does not decompose, and Arabic letters that people type for one another.
const LETTER_FOLDS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ł: 'l',
  ħ: 'h',
  ı: 'i',
  ə: 'e',
  ٱ: 'ا',
  ة: 'ه',
  ہ: 'ه',
  ھ: 'ه',
  ى: 'ي',
  ی: 'ي',
  ک: 'ك',
}
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g')

/** Lower-case words without diacritics or punctuation, separated by single spaces. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(INVISIBLE_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter])
    .replace(SEPARATORS, ' ')
    .trim()
}
