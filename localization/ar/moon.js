import { PLACE } from './placeholders'

export default {
  title: 'القمر',
  calendar: 'التقويم',
  subtitles: {
    now: '{{date}} · {{hijriDate}} · الآن',
    sunset: '{{date}} · {{hijriDate}} · عند الغروب',
    no_sunset: '{{date}} · {{hijriDate}} · الساعة {{time}}، إذ لا غروب للشمس',
  },
  previousDay: 'اليوم السابق',
  nextDay: 'اليوم التالي',
  phases: {
    new_moon: 'محاق',
    waxing_crescent: 'هلال متزايد',
    first_quarter: 'التربيع الأول',
    waxing_gibbous: 'أحدب متزايد',
    full_moon: 'بدر',
    waning_gibbous: 'أحدب متناقص',
    last_quarter: 'التربيع الأخير',
    waning_crescent: 'هلال متناقص',
  },
  phaseAndAge: '{{phase}} · عمره {{age}}',
  illuminationLabel: 'الإضاءة {{illumination}}',
  imageLabel: `القمر من ${PLACE}: {{phase}}، إضاءته {{illumination}}.`,
  tiltedImageLabel: `القمر من ${PLACE}: {{phase}}، إضاءته {{illumination}}، وحافته المضيئة باتجاه الساعة {{hour}}.`,
  curveLabels: {
    above: 'ارتفاع القمر على مدار اليوم. عند الساعة {{time}} يكون {{altitude}} فوق الأفق.',
    below: 'ارتفاع القمر على مدار اليوم. عند الساعة {{time}} يكون {{altitude}} تحت الأفق.',
  },
  events: { moonrise: 'الشروق', transit: 'العبور', moonset: 'الغروب' },
  noEvent: 'لا يحدث اليوم',
  horizonNotes: {
    always_up: 'يبقى القمر فوق الأفق طوال اليوم.',
    always_down: 'يبقى القمر تحت الأفق طوال اليوم.',
  },
  nextPhases: { new_moon: 'الاقتران القادم', full_moon: 'البدر القادم' },
  distance: 'البُعد',
  footnote: `كما يُرى من ${PLACE}. الأوقات بتوقيت {{utcOffset}}.`,
}
