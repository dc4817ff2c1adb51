// scripts/geodata/ runs this file in Node without a bundler, so its import has an extension.
import { removeInvisibleMarks } from '../text.js'

const COMBINING_MARKS = /[\u0300-\u036f\u0610-\u061a\u0640\u064b-\u065f\u0670]/g
const APOSTROPHES = /['`.\u02bb-\u02bf\u2018\u2019]/g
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
  return removeInvisibleMarks(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(APOSTROPHES, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter])
    .replace(SEPARATORS, ' ')
    .trim()
}
