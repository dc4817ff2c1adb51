/** Each language is named in itself, so that a user can find it whatever the app shows. */
export const LANGUAGES = [
  { code: 'en', name: 'English' },
  { code: 'ar', name: 'العربية', isRtl: true },
  { code: 'id', name: 'Bahasa Indonesia' },
  { code: 'fr', name: 'Français' },
]

export const DEFAULT_LANGUAGE = 'en'

function findLanguage(code) {
  return LANGUAGES.find((language) => language.code === code)
}

/** The `selectedCode` of Settings, else the first supported of `deviceCodes`, else English. */
export function resolveLanguage(selectedCode, deviceCodes) {
  return [selectedCode, ...deviceCodes].find(findLanguage) ?? DEFAULT_LANGUAGE
}

export function isRtlLanguage(code) {
  return findLanguage(code).isRtl === true
}
