export default {
  title: 'Bulan',
  calendar: 'Kalender',
  subtitles: {
    now: '{{date}} · {{hijriDate}} · sekarang',
    sunset: '{{date}} · {{hijriDate}} · saat Matahari terbenam',
    no_sunset: '{{date}} · {{hijriDate}} · pukul {{time}}, karena tidak ada Matahari terbenam',
  },
  previousDay: 'Hari sebelumnya',
  nextDay: 'Hari berikutnya',
  phases: {
    new_moon: 'Bulan baru',
    waxing_crescent: 'Sabit awal',
    first_quarter: 'Perbani awal',
    waxing_gibbous: 'Cembung awal',
    full_moon: 'Purnama',
    waning_gibbous: 'Cembung akhir',
    last_quarter: 'Perbani akhir',
    waning_crescent: 'Sabit akhir',
  },
  phaseAndAge: '{{phase}} · umur {{age}}',
  illuminationLabel: 'Iluminasi {{illumination}}',
  imageLabel: 'Bulan dari {{place}}: {{phase}}, iluminasi {{illumination}}.',
  tiltedImageLabel:
    'Bulan dari {{place}}: {{phase}}, iluminasi {{illumination}}, tepi terangnya di arah jam {{hour}}.',
  curveLabels: {
    above: 'Tinggi Bulan sepanjang hari. Pukul {{time}}, Bulan {{altitude}} di atas ufuk.',
    below: 'Tinggi Bulan sepanjang hari. Pukul {{time}}, Bulan {{altitude}} di bawah ufuk.',
  },
  events: { moonrise: 'Terbit', transit: 'Kulminasi', moonset: 'Terbenam' },
  noEvent: 'Tidak ada',
  horizonNotes: {
    always_up: 'Bulan di atas ufuk sepanjang hari.',
    always_down: 'Bulan di bawah ufuk sepanjang hari.',
  },
  nextPhases: { new_moon: 'Ijtimak berikutnya', full_moon: 'Purnama berikutnya' },
  distance: 'Jarak',
  footnote: 'Dilihat dari {{place}}. Waktu dalam {{utcOffset}}.',
}
