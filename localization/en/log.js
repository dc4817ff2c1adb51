export default {
  new: 'New log',
  timeAndPlace: '{{time}} · {{place}}',
  results: {
    naked_eye: 'Seen by eye',
    optics: 'Seen with optics',
    not_seen: 'Not seen',
    clouded: 'Clouded out',
  },
  attach: {
    action: 'Attach to log',
    message: 'Add this capture to a log of that evening, or start a new one.',
  },
  export: {
    title: 'Export',
    action: 'Export logs as CSV',
    hint_one: '{{number}} log, for a spreadsheet',
    hint_other: '{{number}} logs, for a spreadsheet',
    empty: 'There are no logs to export yet',
  },
}
