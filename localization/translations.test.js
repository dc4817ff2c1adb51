import { resources } from './i18n'
import { DEFAULT_LANGUAGE, LANGUAGES } from './languages'

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/

/** Flattens nested translations to a map from dotted key to text. */
function flattenTexts(value, key = '') {
  if (typeof value === 'string') return [[key, value]]
  return Object.entries(value).flatMap(([name, child]) =>
    flattenTexts(child, key ? `${key}.${name}` : name)
  )
}

function getTexts(code) {
  return new Map(flattenTexts(resources[code].translation))
}

function listPlaceholders(text) {
  return [...new Set(text.match(/{{\w+}}/g))].sort()
}

/** The keys of English, with each plural expanded to the forms of the language `code`. */
function listExpectedKeys(code) {
  const { pluralCategories } = new Intl.PluralRules(code).resolvedOptions()
  const keys = [...getTexts(DEFAULT_LANGUAGE).keys()].flatMap((key) =>
    PLURAL_SUFFIX_PATTERN.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`))
      : [key]
  )
  return [...new Set(keys)].sort()
}

/** Arabic has its own word for none, one and two of a thing, so those forms may omit the number. */
function listRequiredPlaceholders(key, englishText) {
  const canOmitNumber = /_(zero|one|two)$/.test(key)
  const isNumber = (placeholder) => /^{{(count|number|value)}}$/.test(placeholder)
  return listPlaceholders(englishText).filter(
    (placeholder) => !(canOmitNumber && isNumber(placeholder))
  )
}

describe.each(LANGUAGES)('$name', ({ code }) => {
  const englishTexts = getTexts(DEFAULT_LANGUAGE)
  const texts = getTexts(code)
  const getEnglishText = (key) => englishTexts.get(key.replace(PLURAL_SUFFIX_PATTERN, '_other'))

  function listKeysWhere(predicate) {
    return [...texts].filter(([key, text]) => predicate(key, text)).map(([key]) => key)
  }

  test('has exactly the keys of English, in all of its plural forms', () => {
    expect([...texts.keys()].sort()).toEqual(listExpectedKeys(code))
  })

  test('has every placeholder of English', () => {
    const lacksPlaceholder = (key, text) =>
      listRequiredPlaceholders(key, getEnglishText(key)).some(
        (placeholder) => !text.includes(placeholder)
      )

    expect(listKeysWhere(lacksPlaceholder)).toEqual([])
  })

  test('has no placeholder that English lacks', () => {
    const hasExtraPlaceholder = (key, text) =>
      listPlaceholders(text).some((placeholder) => !getEnglishText(key).includes(placeholder))

    expect(listKeysWhere(hasExtraPlaceholder)).toEqual([])
  })

  test('has no empty text', () => {
    expect(listKeysWhere((key, text) => text === '')).toEqual([])
  })
})
