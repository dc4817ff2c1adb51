import { isolateLeftToRight } from './bidi'
import { createDateFormatters } from './dateFormatters'
import { isRtlLanguage } from './languages'
import { createNumberFormatters } from './numberFormatters'

/**
 * Every value that the user reads passes through these. `settings` holds `use24h`, `angleUnit`,
 * `elevationUnit` and `hijriAdjust`. The result carries `t`, so that a function which writes a
 * sentence needs only this one argument.
 */
export function createFormatters(i18n, settings) {
  const t = i18n.getFixedT(i18n.language)
  const keepOrder = isRtlLanguage(i18n.language) ? isolateLeftToRight : (text) => text
  const context = { ...settings, t, keepOrder }
  return {
    t,
    keepOrder,
    use24h: settings.use24h,
    ...createNumberFormatters(context),
    ...createDateFormatters(context),
  }
}
