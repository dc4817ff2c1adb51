import { getCalendars } from 'expo-localization'

export const clock = {
  now: () => Date.now(),
  // Read from the system on each call, since the zone changes when the user travels.
  getTimeZone: () => getCalendars()[0].timeZone,
}
