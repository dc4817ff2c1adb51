// The sentences of the visibility map and of its shared image.
import { MAX_LATITUDE_DEG } from '../astronomy/visibilityGrid'
import { YALLOP_CATEGORIES } from '../astronomy/yallop'
import { getVisibleBestTime } from '../utils/evening'
import { describeEvening, formatCrescentName } from './eveningText'

/** `[{ category, text }]` from A to F, then 'none'. */
export function listLegendEntries({ t }) {
  return [
    ...YALLOP_CATEGORIES.map(({ category }) => ({
      category,
      text: t(`evening.categories.${category}`),
    })),
    { category: 'none', text: t('evening.notInSky') },
  ]
}

/** What a screen reader says for the map of `mapDate`. `bands` may be null. */
export function describeBands(bands, mapDate, { t, formatDate, formatList }) {
  const date = formatDate(mapDate, { isLong: true })
  const categories = [...new Set(bands?.letters.map(({ category }) => category))].sort()
  return categories.length === 0
    ? t('map.emptyPicture', { date })
    : t('map.picture', { date, categories: formatList(categories) })
}

/** The verdict at a `point` of the map, and lines with its times in the point's own zone. */
export function describePoint({ place, evening }, mapDate, formatters) {
  const { t, formatEveningTime, formatUtcOffset, formatDuration, formatDate } = formatters
  const { headline, detail } = describeEvening(place, evening, formatters)
  const bestTime = getVisibleBestTime(evening)
  const lines = [
    bestTime !== null
      ? t('map.bestTime', {
          time: formatEveningTime(bestTime, place.timeZone, evening.date),
          lag: formatDuration(evening.lagMin),
        })
      : detail,
    evening.date !== mapDate && t('map.localDate', { date: formatDate(evening.date) }),
    Math.abs(place.lat) > MAX_LATITUDE_DEG &&
      t('map.beyondBands', { latitude: formatters.formatDegrees(MAX_LATITUDE_DEG) }),
  ]
  const utcOffset = formatUtcOffset(evening.sunset ?? evening.transit, place.timeZone)
  return { headline, utcOffset, lines: lines.filter(Boolean) }
}

/** The texts above and below the shared image. `lunation` is a result of `findMapEvenings`. */
export function describeMapImage({ lunation, mapDate, point }, formatters) {
  const { t, formatDate, formatDateTime, formatUtcOffset } = formatters
  const { name, timeZone } = point.place
  const { headline, utcOffset, lines } = describePoint(point, mapDate, formatters)
  return {
    title: t('map.image.place', { name, utcOffset, verdict: headline }),
    lines,
    heading: t('map.image.title', {
      crescentName: formatCrescentName(lunation, formatters),
      date: formatDate(mapDate, { isLong: true, hasYear: true }),
    }),
    subheading: t('map.image.basis', {
      dateTime: formatDateTime(lunation.conjunction, timeZone),
      utcOffset: formatUtcOffset(lunation.conjunction, timeZone),
    }),
  }
}
