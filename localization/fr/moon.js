export default {
  title: 'Lune',
  calendar: 'Calendrier',
  subtitles: {
    now: '{{date}} · {{hijriDate}} · maintenant',
    sunset: '{{date}} · {{hijriDate}} · au coucher du Soleil',
    no_sunset: '{{date}} · {{hijriDate}} · à {{time}}, faute de coucher du Soleil',
  },
  previousDay: 'Jour précédent',
  nextDay: 'Jour suivant',
  phases: {
    new_moon: 'Nouvelle lune',
    waxing_crescent: 'Premier croissant',
    first_quarter: 'Premier quartier',
    waxing_gibbous: 'Gibbeuse croissante',
    full_moon: 'Pleine lune',
    waning_gibbous: 'Gibbeuse décroissante',
    last_quarter: 'Dernier quartier',
    waning_crescent: 'Dernier croissant',
  },
  phaseAndAge: '{{phase}} · {{age}}',
  illuminationLabel: 'Éclairée à {{illumination}}',
  imageLabel: '{{place}}, aspect de la Lune\u00a0: {{phase}}, éclairée à {{illumination}}.',
  tiltedImageLabel:
    '{{place}}, aspect de la Lune\u00a0: {{phase}}, éclairée à {{illumination}}, bord lumineux à {{hour}}\u00a0h sur un cadran.',
  curveLabels: {
    above:
      'Hauteur de la Lune au fil du jour. À {{time}}, elle est à {{altitude}} au-dessus de l’horizon.',
    below: 'Hauteur de la Lune au fil du jour. À {{time}}, elle est à {{altitude}} sous l’horizon.',
  },
  events: { moonrise: 'Lever', transit: 'Méridien', moonset: 'Coucher' },
  noEvent: 'Pas ce jour',
  horizonNotes: {
    always_up: 'La Lune reste au-dessus de l’horizon toute la journée.',
    always_down: 'La Lune reste sous l’horizon toute la journée.',
  },
  nextPhases: { new_moon: 'Nouvelle lune', full_moon: 'Pleine lune' },
  distance: 'Distance',
  footnote: 'Lieu\u00a0: {{place}}. Heures en {{utcOffset}}.',
}
