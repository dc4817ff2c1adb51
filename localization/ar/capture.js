import { PLACE } from './placeholders'

export default {
  title: 'اللقطة',
  description: 'لقطة للسماء والقمر على ارتفاع {{altitude}} وسمت {{azimuth}}',
  missing: 'لم تعد هذه الصورة على الهاتف',
  missingHint: 'ربما فُقدت عند استعادة الهاتف أو تنظيف ذاكرته.',
  saveToPhotos: 'حفظ في الصور',
  savedToPhotos: 'حُفظت في الصور',
  photosDenied: 'ليس لدى Moonrim إذن بالإضافة إلى صورك. اسمح له من الإعدادات، أو استخدم المشاركة.',
  photosFailed: 'تعذّر الحفظ في الصور. تأكد من وجود مساحة كافية على الهاتف.',
  cameraFailed: 'تعذّر التقاط الصورة. أعد المحاولة.',
  writeFailed: 'تعذّر حفظ اللقطة. تأكد من وجود مساحة كافية على الهاتف.',
  caption: {
    previewTitle: `${PLACE} · معاينة`,
    category: 'الفئة {{category}}: {{verdict}}',
    previewNote: 'التُقطت يوم {{dateTime}}',
    magneticDial: 'يبيّن القرص الاتجاهات المغناطيسية',
  },
}
