export default {
  title: 'الإعدادات',
  display: 'العرض',
  language: 'اللغة',
  deviceLanguage: 'لغة الهاتف',
  timeFormat: 'نظام الوقت',
  use24h: '24 ساعة',
  use12h: '12 ساعة',
  angleUnit: 'وحدة الزوايا',
  angleUnits: { decimal: 'درجات عشرية', minutes: 'درجات ودقائق' },
  elevationUnit: 'وحدة ارتفاع المكان',
  elevationUnits: { m: 'أمتار', ft: 'أقدام' },
  elevationSymbols: { m: 'متر', ft: 'قدم' },
  calendar: 'التقويم',
  hijriAdjust: 'تعديل التاريخ الهجري',
  hijriToday: 'اليوم {{date}}',
  permissions: {
    title: 'الأذونات',
    location: 'الموقع',
    camera: 'الكاميرا',
    notifications: 'الإشعارات',
    photos: 'الصور',
    granted: 'مسموح',
    denied: 'مرفوض · فتح الإعدادات',
    undetermined: 'لم يُطلب بعد',
  },
  criterion: {
    title: 'معيار الرؤية',
    name: 'يالوب',
    introduction:
      'يصنّف Moonrim كل مساء بالمعيار الذي استخلصه برنارد يالوب من 295 رصدًا موثقًا للهلال.',
    method: 'كيف يعمل',
    bestTimeTitle: 'متى تتحرّى',
    bestTime:
      'بعد الغروب تُظلم السماء، لكن القمر يهبط. يأتي أفضل وقت بعد مضيّ أربعة أتساع المدة بين غروب الشمس وغروب القمر.',
    heightTitle: 'الارتفاع والسُّمك',
    height:
      'كلما علا القمر عن الشمس كانت السماء خلفه أشد ظلمة، وكلما زاد سُمك الهلال كان أسطع. وقيمة q ليالوب توازن بين الأمرين في أفضل وقت.',
    limitsTitle: 'ما لا يعرفه المعيار',
    limits:
      'يفترض سماءً صافية وأفقًا مستويًا، وللغيوم والغبار والتلال وحدّة البصر أثرها. يعرض Moonrim نتيجة المعيار، ولا يعلن دخول الشهر أبدًا.',
    categories: 'الفئات',
  },
  about: {
    title: 'حول Moonrim',
    version: 'الإصدار {{version}}',
    privacy: 'الخصوصية',
    privacyDataTitle: 'بياناتك تبقى معك',
    privacyData:
      'لا حساب ولا خادم. تبقى أماكنك وأرصادك ولقطاتك على هذا الهاتف حتى تشاركها أو تنسخها احتياطيًا. قد تشمل نسخة iPhone الاحتياطية لقطاتك.',
    privacyMapTitle: 'الخريطة عبر الإنترنت',
    privacyMap:
      'عند اتصالك بالإنترنت، تأتي خريطة «تغيير الموقع» من Google، فتعرف المنطقة التي تتصفحها.',
    privacySensorsTitle: 'ما تطلبه فقط',
    privacySensors:
      'يُقرأ موقعك مرة واحدة عند طلبك. لا تعمل الكاميرا ومستشعرات الحركة إلا في شاشة السماء. يستطيع Moonrim الإضافة إلى صورك، ولا يستطيع الاطلاع عليها.',
    credits: 'المصادر',
    sources: {
      yallop: {
        name: 'برنارد يالوب، مكتب التقويم البحري البريطاني',
        use: 'معيار الرؤية (NAO Technical Note 69)',
      },
      ephemeris: {
        name: 'J. Meeus; P. Bretagnon & G. Francou; E. M. Standish',
        use: 'متسلسلات حساب القمر والشمس والكواكب',
      },
      geonames: { name: 'GeoNames', use: 'المدن، بترخيص CC BY 4.0' },
      nasa: {
        name: 'مستكشف القمر المداري التابع لناسا',
        use: 'خريطة القمر',
      },
      naturalEarth: { name: 'Natural Earth', use: 'حدود اليابسة' },
      magneticModel: {
        name: 'النموذج المغناطيسي العالمي',
        use: 'الشمال الحقيقي، من NOAA وهيئة المسح الجيولوجي البريطانية',
      },
    },
  },
}
