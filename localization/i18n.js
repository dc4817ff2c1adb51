// Hermes has no Intl.PluralRules, without which i18next would give Arabic only two plural forms.
import 'intl-pluralrules'
import { createInstance } from 'i18next'
import ar from './ar'
import en from './en'
import fr from './fr'
import id from './id'
import { DEFAULT_LANGUAGE } from './languages'

export const resources = {
  en: { translation: en },
  ar: { translation: ar },
  id: { translation: id },
  fr: { translation: fr },
}

export function createI18n(language) {
  const i18n = createInstance({
    resources,
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  i18n.init()
  return i18n
}
