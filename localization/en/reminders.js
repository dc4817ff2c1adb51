export default {
  title: 'Reminders',
  new: 'New reminder',
  edit: 'Edit reminder',
  fireTime: 'Reminder at',
  noSunset: 'No sunset',
  date: 'Date',
  offset: 'Before sunset',
  offsetName: 'the time before sunset',
  note: 'Note (optional)',
  notePlaceholder: 'Bring binoculars',
  duplicate: 'You already have a reminder for this evening, at {{time}}.',
  saved: 'Reminder set for {{dateTime}}',
  savedWithoutPermission:
    'The reminder is saved, but it will not arrive until you allow notifications for Moonrim.',
  scheduleFailed:
    'The phone could not schedule a reminder, so it may not arrive. Moonrim tries again each time you open it.',
  errors: {
    timePassed: 'Time has passed',
    timePassedHint: 'Choose a later date, or less time before sunset.',
    noSunset: 'There is no sunset here on this date. Choose another date.',
    offsetOutOfRange: 'Choose a time up to {{maxOffset}} before sunset.',
    noteTooLong: 'Shorten the note to {{limit}} characters.',
  },
  deletion: {
    action: 'Delete reminder',
    title: 'Delete this reminder?',
    done: 'Reminder deleted',
  },
  permission: {
    message: 'Notifications are off for Moonrim. Reminders will not arrive until you allow them.',
    allow: 'Allow notifications',
  },
  exactAlarms: {
    action: 'Allow on-time reminders',
    explanation:
      'Android can deliver a reminder up to an hour late, unless “Alarms & reminders” is on for Moonrim.',
  },
  monthly: {
    label: 'Every new crescent',
    hint: '{{offset}} before sunset in {{place}}',
  },
  list: {
    add: 'Add a reminder',
    past: 'Past',
    missingPlace: 'Its place could not be read. Save it again to use your current place.',
    clear: 'Clear past reminders',
    clearTitle_one: 'Delete {{count}} past reminder?',
    clearTitle_other: 'Delete {{count}} past reminders?',
  },
  notification: {
    title: 'The Moon tonight in {{place}}',
    crescentTitle: '{{crescentName}} tonight in {{place}}',
    verdict: '{{headline}} (category {{category}})',
    bestTime: 'Best time {{time}} · {{direction}}',
    sunset: 'Sunset {{time}}',
  },
}
