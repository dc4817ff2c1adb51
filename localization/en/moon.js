export default {
  title: 'Moon',
  calendar: 'Calendar',
  subtitles: {
    now: '{{date}} · {{hijriDate}} · now',
    sunset: '{{date}} · {{hijriDate}} · at sunset',
    no_sunset: '{{date}} · {{hijriDate}} · at {{time}}, as there is no sunset',
  },
  previousDay: 'Previous day',
  nextDay: 'Next day',
  phases: {
    new_moon: 'New moon',
    waxing_crescent: 'Waxing crescent',
    first_quarter: 'First quarter',
    waxing_gibbous: 'Waxing gibbous',
    full_moon: 'Full moon',
    waning_gibbous: 'Waning gibbous',
    last_quarter: 'Last quarter',
    waning_crescent: 'Waning crescent',
  },
  phaseAndAge: '{{phase}} · {{age}} old',
  illuminationLabel: '{{illumination}} lit',
  imageLabel: 'The Moon from {{place}}: {{phase}}, {{illumination}} lit.',
  tiltedImageLabel:
    'The Moon from {{place}}: {{phase}}, {{illumination}} lit, with its bright edge at {{hour}} o’clock.',
  curveLabels: {
    above: 'The Moon’s altitude through the day. At {{time}} it is {{altitude}} above the horizon.',
    below: 'The Moon’s altitude through the day. At {{time}} it is {{altitude}} below the horizon.',
  },
  events: { moonrise: 'Moonrise', transit: 'Transit', moonset: 'Moonset' },
  noEvent: 'None this day',
  horizonNotes: {
    always_up: 'The Moon stays above the horizon all day.',
    always_down: 'The Moon stays below the horizon all day.',
  },
  nextPhases: { new_moon: 'Next new moon', full_moon: 'Next full moon' },
  distance: 'Distance',
  footnote: 'As seen from {{place}}. Times are {{utcOffset}}.',
}
