import { NAME } from './placeholders'

export default {
  title: 'خريطة الرؤية',
  evenings: 'المساء',
  newMoon: 'الاقتران {{dateTime}}',
  share: 'مشاركة الخريطة',
  computing: 'جارٍ حساب الخريطة',
  picture: 'خريطة العالم لإمكانية رؤية الهلال مساء {{date}}. فيها الفئات {{categories}}.',
  emptyPicture: 'خريطة العالم لمساء {{date}}، ولا تظهر عليها أي فئة.',
  tapHint: 'المس الخريطة لمعرفة حال أي مكان.',
  stripes: 'خطوط مائلة',
  backToPlace: `العودة إلى ${NAME}`,
  planEvening: 'تحرّي مساء {{date}}',
  bestTime: 'أفضل وقت {{time}} · المكث {{lag}}',
  localDate: 'يوافق هنا مساء {{date}}.',
  beyondBands: 'خارج النطاقات، فهي تنتهي عند خط العرض {{latitude}}.',
  legendHint:
    'فئات يالوب في أفضل وقت لكل مكان، بافتراض سماء صافية وأفق مستوٍ. تمتد النطاقات من {{latitude}} جنوبًا إلى {{latitude}} شمالًا.',
  image: {
    title: '{{crescentName}} · {{date}}',
    place: `${NAME} ({{utcOffset}}): {{verdict}}`,
    basis: 'الاقتران {{dateTime}} ({{utcOffset}}) · فئات يالوب في أفضل وقت لكل مكان',
  },
}
