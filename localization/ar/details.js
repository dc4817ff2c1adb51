export default {
  title: 'تفاصيل المساء',
  subtitle: '{{date}} · {{hijriDate}} · {{utcOffset}}',
  namedValue: '{{name}} {{value}}',
  horizon: 'الأفق',
  events: {
    sunset: 'غروب الشمس',
    bestTime: 'أفضل وقت',
    moonset: 'غروب القمر',
    sunrise: 'شروق الشمس',
  },
  atEvent: {
    sunset: 'عند الغروب، {{time}}',
    bestTime: 'في أفضل وقت، {{time}}',
    evening: 'الساعة {{time}}',
  },
  bodies: { sun: 'الشمس', moon: 'القمر' },
  frames: {
    geocentric: 'مركزي',
    topocentric: 'سطحي',
    explanation:
      'المركزي كما يُرى من مركز الأرض، والسطحي كما يُرى من موقعك. لا تشمل هذه القيم الانكسار الجوي.',
  },
  scale: {
    value: 'q = {{q}}',
    above: 'قيمة q ليالوب أعلى من الفئة {{category}} بمقدار {{margin}}.',
    short: 'قيمة q ليالوب دون الفئة {{category}} بمقدار {{margin}}.',
    picture: 'مقياس يالوب من F إلى A. قيمة q هذا المساء {{q}}، في الفئة {{category}}.',
  },
  noCriteria: 'لا تُحسب قيمة q ليالوب والمعايير الأخرى إلا في أمسيات الهلال الجديد.',
  steps: {
    title: 'أين تنظر',
    hint: 'اليمين واليسار بالنسبة إلى مغرب الشمس، وسمته {{azimuth}} ({{compassPoint}}). قبضة اليد والذراع ممدودة تغطي نحو 10 درجات.',
    picture: 'مسار القمر فوق الأفق من {{startTime}} إلى {{endTime}}.',
    sunsetPoint: 'مغرب الشمس',
    time: 'الوقت',
    direction: 'الاتجاه',
    bearing: 'السمت {{azimuth}}',
    left: '{{offset}} يسارًا',
    right: '{{offset}} يمينًا',
    above: 'فوقه تمامًا',
  },
  criteria: {
    title: 'معايير أخرى',
    hint: 'يعرض Moonrim نتيجة كل معيار، ولا يعلن دخول الشهر، فذلك شأن لجنة التحرّي أو الجهة المختصة.',
    rules: {
      odeh: {
        name: 'معيار عودة',
        basis: 'عام 2006. القيمة V، من قوس الرؤية وسُمك الهلال السطحيين في أفضل وقت.',
      },
      mabims: {
        name: 'معيار مابيمس',
        basis: 'عام 2021. الارتفاع السطحي والاستطالة المركزية عند الغروب.',
      },
      istanbul: {
        name: 'معيار إسطنبول',
        basis: 'عام 2016. يُقاس كمعيار مابيمس، ويكفي تحققه في أي مكان على الأرض.',
      },
      umm_al_qura: {
        name: 'أم القرى',
        basis: 'قاعدة للتقويم عند غروب الشمس في مكة، وليست معيارًا للرؤية.',
      },
    },
    results: {
      local: {
        met: 'متحقق',
        not_met: 'غير متحقق',
        naked_eye: 'بالعين المجردة',
        optics_perhaps_eye: 'بالمنظار، وربما بالعين',
        optics_only: 'بالمنظار فقط',
        not_visible: 'لا يُرى',
      },
      global: { met: 'متحقق هنا', not_met: 'غير متحقق هنا' },
      makkah: { met: 'متحقق في مكة', not_met: 'غير متحقق في مكة' },
    },
    margins: {
      v: {
        short: 'قيمة V دون حد «{{target}}» بمقدار {{margin}}',
        over: 'قيمة V فوق الحد بمقدار {{margin}}',
        justShort: 'قيمة V دون حد «{{target}}» بقليل',
        justOver: 'قيمة V فوق الحد بقليل',
      },
      altitudeDeg: {
        short: 'الارتفاع دون الحد بمقدار {{margin}}',
        over: 'الارتفاع فوق الحد بمقدار {{margin}}',
        justShort: 'الارتفاع دون الحد بقليل',
        justOver: 'الارتفاع فوق الحد بقليل',
      },
      elongationDeg: {
        short: 'الاستطالة دون الحد بمقدار {{margin}}',
        over: 'الاستطالة فوق الحد بمقدار {{margin}}',
        justShort: 'الاستطالة دون الحد بقليل',
        justOver: 'الاستطالة فوق الحد بقليل',
      },
      ageHours: {
        short: 'الاقتران بعد الغروب بـ\u00a0{{margin}}',
        over: 'الاقتران قبل الغروب بـ\u00a0{{margin}}',
        justShort: 'الاقتران بُعيد الغروب',
        justOver: 'الاقتران قُبيل الغروب',
      },
      lagMin: {
        short: 'يغرب القمر قبل الشمس بـ\u00a0{{margin}}',
        over: 'يغرب القمر بعد الشمس بـ\u00a0{{margin}}',
        justShort: 'يغرب القمر قُبيل الشمس',
        justOver: 'يغرب القمر بُعيد الشمس',
      },
    },
    limit: '{{value}}، والحد\u00a0{{limit}}',
  },
  positions: {
    title: 'الشمس والقمر',
    hint: 'قيم سطحية كما تُرى من موقعك، وتشمل الانكسار الجوي. الارتفاع هو علوّ مركز القرص فوق الأفق، والسمت هو الاتجاه من الشمال الحقيقي.',
    picture: 'ارتفاع الشمس والقمر من {{startTime}} إلى {{endTime}}.',
    altitude: 'الارتفاع',
    azimuth: 'السمت',
  },
  figures: {
    title: 'القيم · {{instant}}',
    picture:
      'يبعد القمر عن الشمس {{arcl}}: {{arcv}} في الارتفاع و{{daz}} في السمت، بالقيم المركزية.',
    symbols: { arcl: 'ARCL', arcv: 'ARCV', daz: 'DAZ' },
    arcl: { name: 'الاستطالة (ARCL)', explanation: 'الزاوية بين القمر والشمس.' },
    arcv: {
      name: 'قوس الرؤية (ARCV)',
      explanation: 'مقدار ارتفاع القمر عن الشمس.',
    },
    daz: {
      name: 'فرق السمت (DAZ)',
      explanation: 'بُعد القمر إلى يسار الشمس. القيمة السالبة تعني أنه إلى يمينها.',
    },
    width: {
      name: 'سُمك الهلال (W)',
      explanation: 'أعرض جزء مضيء من الهلال، بالدقائق القوسية. قطر القمر كله نحو 30 دقيقة قوسية.',
    },
    q: {
      name: 'قيمة q ليالوب',
      explanation:
        'زيادة ارتفاع القمر على ما يحتاجه هلال بهذا السُّمك، بعشرات الدرجات. تُحسب من قوس الرؤية المركزي والسُّمك السطحي.',
    },
  },
}
