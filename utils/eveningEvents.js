import { getVisibleBestTime } from './evening'

/**
 * The times that the visibility card shows, in order, each `{ name, timeMs }`. `name` is 'sunset',
 * 'bestTime', 'moonset' or 'moonrise'. An evening without a sunset has none.
 */
export function listEveningEvents(evening) {
  const timesByName = {
    sunset: evening.sunset,
    bestTime: getVisibleBestTime(evening),
    moonset: evening.moonset,
    moonrise: evening.visibilityStatus === 'moonrise_after_sunset' ? evening.moonrise : null,
  }
  return Object.entries(timesByName)
    .filter(([, timeMs]) => timeMs !== null)
    .map(([name, timeMs]) => ({ name, timeMs }))
    .sort((first, second) => first.timeMs - second.timeMs)
}
