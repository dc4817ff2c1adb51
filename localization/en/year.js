export default {
  title: 'Year ahead',
  introduction:
    'The first evening each new crescent can be seen from {{place}}. Tap one to plan it.',
  newMoon: 'New moon {{dateTime}}',
  noCrescent: 'No crescent evening here reaches A–C',
  easierEvening: 'Easier on {{date}}',
  endOfRange: 'Moonrim calculates up to the end of 2100.',
}
