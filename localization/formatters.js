import { isolateFirstStrong, isolateLeftToRight } from './bidi'
import { createDateFormatters } from './dateFormatters'
import { DEFAULT_LANGUAGE, isRtlLanguage } from './languages'
import { createNumberFormatters } from './numberFormatters'

const returnUnchanged = (text) => text

/**
 * A place far from any city is named by its coordinates. The name is stored and exported, so it
 * has no direction marks; Arabic coordinates need them, and are written as in English instead.
 */
function createPlaceNameFormatters(i18n, settings) {
  const t = i18n.getFixedT(isRtlLanguage(i18n.language) ? DEFAULT_LANGUAGE : i18n.language)
  const { formatCoordinates } = createNumberFormatters({
    ...settings,
    t,
    keepOrder: returnUnchanged,
  })
  return {
    formatCoordinatesName: formatCoordinates,
    isNamedByCoordinates: (place) => place.name === formatCoordinates(place),
  }
}

/**
 * Every value that the user reads passes through these. `settings` holds `use24h`, `angleUnit`,
 * `elevationUnit` and `hijriAdjust`. The result carries `t`, so that a function which writes a
 * sentence needs only this one argument.
 */
export function createFormatters(i18n, settings) {
  const t = i18n.getFixedT(i18n.language)
  const isRtl = isRtlLanguage(i18n.language)
  const keepOrder = isRtl ? isolateLeftToRight : returnUnchanged
  const context = { ...settings, t, keepOrder }
  return {
    t,
    keepOrder,
    isolateUserText: isRtl ? isolateFirstStrong : returnUnchanged,
    use24h: settings.use24h,
    /** Joins the truthy `items` with the language's comma. */
    formatList: (items) => items.filter(Boolean).join(t('format.listSeparator')),
    ...createNumberFormatters(context),
    ...createDateFormatters(context),
    ...createPlaceNameFormatters(i18n, settings),
  }
}
