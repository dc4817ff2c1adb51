import { PLACE } from './placeholders'

export default {
  title: 'التذكيرات',
  new: 'تذكير جديد',
  edit: 'تعديل التذكير',
  fireTime: 'موعد التذكير',
  noSunset: 'لا غروب',
  date: 'التاريخ',
  offset: 'قبل الغروب',
  offsetName: 'المدة قبل الغروب',
  note: 'ملاحظة (اختيارية)',
  notePlaceholder: 'أحضر المنظار',
  duplicate: 'لديك تذكير لهذا المساء، الساعة {{time}}.',
  saved: 'ضُبط التذكير ليوم {{dateTime}}',
  savedWithoutPermission: 'حُفظ التذكير، لكنه لن يصلك حتى تسمح بإشعارات Moonrim.',
  scheduleFailed: 'تعذّرت جدولة التذكير على الهاتف، فقد لا يصلك. يعيد Moonrim المحاولة كلما فتحته.',
  errors: {
    timePassed: 'فات الوقت',
    timePassedHint: 'اختر تاريخًا لاحقًا، أو مدة أقصر قبل الغروب.',
    noSunset: 'لا غروب للشمس هنا في هذا التاريخ. اختر تاريخًا آخر.',
    offsetOutOfRange: 'اختر وقتًا يسبق الغروب بمدة لا تزيد على {{maxOffset}}.',
    noteTooLong: 'اختصر الملاحظة. أقصى عدد للأحرف {{limit}}.',
  },
  deletion: {
    action: 'حذف التذكير',
    title: 'هل تريد حذف هذا التذكير؟',
    done: 'حُذف التذكير',
  },
  permission: {
    message: 'إشعارات Moonrim متوقفة. لن تصلك التذكيرات حتى تسمح بها.',
    allow: 'السماح بالإشعارات',
  },
  exactAlarms: {
    action: 'السماح بالتذكير في موعده',
    explanation:
      'قد يؤخّر أندرويد التذكير حتى ساعة، ما لم تفعّل «المنبّهات والتذكيرات» لتطبيق Moonrim.',
  },
  monthly: {
    label: 'عند كل هلال جديد',
    hint: `قبل الغروب بـ\u00a0{{offset}} في ${PLACE}`,
  },
  list: {
    add: 'إضافة تذكير',
    past: 'مضى',
    missingPlace: 'تعذّرت قراءة مكانه. احفظه من جديد لاستخدام مكانك الحالي.',
    clear: 'مسح التذكيرات السابقة',
    clearTitle_zero: 'لا تذكيرات سابقة',
    clearTitle_one: 'هل تريد حذف تذكير سابق واحد؟',
    clearTitle_two: 'هل تريد حذف تذكيرين سابقين؟',
    clearTitle_few: 'هل تريد حذف {{count}} تذكيرات سابقة؟',
    clearTitle_many: 'هل تريد حذف {{count}} تذكيرًا سابقًا؟',
    clearTitle_other: 'هل تريد حذف {{count}} تذكير سابق؟',
  },
  notification: {
    title: `القمر الليلة في ${PLACE}`,
    crescentTitle: `{{crescentName}} الليلة في ${PLACE}`,
    verdict: '{{headline}} (الفئة {{category}})',
    bestTime: 'أفضل وقت {{time}} · {{direction}}',
    sunset: 'غروب الشمس {{time}}',
  },
}
