import { createFormatters } from '../localization/formatters'
import { createI18n } from '../localization/i18n'

const DEFAULT_SETTINGS = { use24h: true, angleUnit: 'decimal', elevationUnit: 'm', hijriAdjust: 0 }

export function createTestFormatters({ language = 'en', ...settings } = {}) {
  return createFormatters(createI18n(language), { ...DEFAULT_SETTINGS, ...settings })
}
