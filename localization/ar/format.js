import { isolateLeftToRight } from '../bidi'

// Arabic does not abbreviate the names of days and months.
const WEEKDAYS = ['الأحد', 'الاثنين', 'الثلاثاء', 'الأربعاء', 'الخميس', 'الجمعة', 'السبت']
const MONTHS = [
  'يناير',
  'فبراير',
  'مارس',
  'أبريل',
  'مايو',
  'يونيو',
  'يوليو',
  'أغسطس',
  'سبتمبر',
  'أكتوبر',
  'نوفمبر',
  'ديسمبر',
]

const HIJRI_MONTHS = [
  'محرم',
  'صفر',
  'ربيع الأول',
  'ربيع الآخر',
  'جمادى الأولى',
  'جمادى الآخرة',
  'رجب',
  'شعبان',
  'رمضان',
  'شوال',
  'ذو القعدة',
  'ذو الحجة',
]

export default {
  decimalSeparator: '.',
  groupSeparator: ',',
  listSeparator: '، ',
  am: 'ص',
  pm: 'م',
  dateTime: '{{date}}، {{time}}',
  nextDay: 'في اليوم التالي',
  previousDay: 'في اليوم السابق',
  percent: isolateLeftToRight('{{value}}%'),
  minutes: '{{value}}\u00a0د',
  hours: '{{value}}\u00a0ساعة',
  hoursMinutes: '{{hours}}\u00a0س {{minutes}}\u00a0د',
  days: '{{value}}\u00a0يوم',
  kilometres: '{{value}}\u00a0كم',
  elevation: { m: '{{value}}\u00a0م', ft: '{{value}}\u00a0قدم' },
  weekdays: WEEKDAYS,
  weekdaysShort: WEEKDAYS,
  months: MONTHS,
  monthsShort: MONTHS,
  hijriMonths: HIJRI_MONTHS,
  hijriMonthsGenitive: [...HIJRI_MONTHS.slice(0, -2), 'ذي القعدة', 'ذي الحجة'],
  // Whole words, because north and east have the same initial.
  hemispheres: { north: 'شمالًا', south: 'جنوبًا', east: 'شرقًا', west: 'غربًا' },
  compassPoints: ['شمال', 'شمال شرق', 'شرق', 'جنوب شرق', 'جنوب', 'جنوب غرب', 'غرب', 'شمال غرب'],
  compassPointNames: [
    'الشمال',
    'الشمال الشرقي',
    'الشرق',
    'الجنوب الشرقي',
    'الجنوب',
    'الجنوب الغربي',
    'الغرب',
    'الشمال الغربي',
  ],
}
