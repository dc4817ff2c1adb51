import { PLACE } from './placeholders'

export default {
  title: 'الأهلّة القادمة',
  introduction: `أول مساء تمكن فيه رؤية كل هلال من ${PLACE}. المس هلالًا لتخطط لتحرّيه.`,
  newMoon: 'الاقتران: {{dateTime}}',
  noCrescent: 'لا يبلغ الهلال هنا الفئات A–C في أي مساء',
  easierEvening: 'أسهل يوم {{date}}',
  endOfRange: 'يحسب Moonrim حتى نهاية عام 2100.',
}
