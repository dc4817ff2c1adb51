export default {
  title: 'Evening details',
  subtitle: '{{date}} · {{hijriDate}} · {{utcOffset}}',
  namedValue: '{{name}} {{value}}',
  horizon: 'Horizon',
  events: {
    sunset: 'Sunset',
    bestTime: 'Best time',
    moonset: 'Moonset',
    sunrise: 'Sunrise',
  },
  atEvent: {
    sunset: 'At sunset, {{time}}',
    bestTime: 'At best time, {{time}}',
    evening: 'At {{time}}',
  },
  bodies: { sun: 'Sun', moon: 'Moon' },
  frames: {
    geocentric: 'geocentric',
    topocentric: 'topocentric',
    explanation:
      'Geocentric is as seen from the Earth’s centre, topocentric from where you stand. These figures leave out the air’s bending of light.',
  },
  scale: {
    value: 'q = {{q}}',
    above: 'Yallop’s q is {{margin}} above category {{category}}.',
    short: 'Yallop’s q is {{margin}} short of category {{category}}.',
    picture: 'Yallop’s scale from F to A. This evening’s q is {{q}}, in category {{category}}.',
  },
  noCriteria: 'Yallop’s q and the other criteria are given on new crescent evenings only.',
  steps: {
    title: 'Where to look',
    hint: 'Left and right are from the point where the Sun set, at {{azimuth}} ({{compassPoint}}). A fist at arm’s length covers about 10°.',
    picture: 'The Moon’s path above the horizon from {{startTime}} to {{endTime}}.',
    sunsetPoint: 'Sunset point',
    time: 'Time',
    direction: 'Direction',
    bearing: 'bearing {{azimuth}}',
    left: '{{offset}} left',
    right: '{{offset}} right',
    above: 'In line',
  },
  criteria: {
    title: 'Other criteria',
    hint: 'Moonrim reports what each rule gives. It does not announce the start of a month: that is for your committee or authority.',
    rules: {
      odeh: {
        name: 'Odeh',
        basis: '2006. The score V, from topocentric ARCV and width at best time.',
      },
      mabims: {
        name: 'MABIMS',
        basis: '2021. At sunset: topocentric altitude, geocentric elongation.',
      },
      istanbul: {
        name: 'Istanbul',
        basis: '2016. Measured as MABIMS, but it counts if met anywhere on Earth.',
      },
      umm_al_qura: {
        name: 'Umm al-Qura',
        basis: 'A calendar rule at Makkah’s sunset, not a test of visibility.',
      },
    },
    results: {
      local: {
        met: 'Met',
        not_met: 'Not met',
        naked_eye: 'By eye',
        optics_perhaps_eye: 'Optics, perhaps eye',
        optics_only: 'Optics only',
        not_visible: 'Not visible',
      },
      global: { met: 'Met here', not_met: 'Not met here' },
      makkah: { met: 'Met at Makkah', not_met: 'Not met at Makkah' },
    },
    margins: {
      v: {
        short: 'V is {{margin}} short of “{{target}}”',
        over: 'V is {{margin}} over the limit',
        justShort: 'V is just short of “{{target}}”',
        justOver: 'V is just over the limit',
      },
      altitudeDeg: {
        short: 'Altitude {{margin}} short',
        over: 'Altitude {{margin}} over',
        justShort: 'Altitude just short',
        justOver: 'Altitude just over',
      },
      elongationDeg: {
        short: 'Elongation {{margin}} short',
        over: 'Elongation {{margin}} over',
        justShort: 'Elongation just short',
        justOver: 'Elongation just over',
      },
      ageHours: {
        short: 'New moon {{margin}} after sunset',
        over: 'New moon {{margin}} before sunset',
        justShort: 'New moon just after sunset',
        justOver: 'New moon just before sunset',
      },
      lagMin: {
        short: 'Moonset {{margin}} before sunset',
        over: 'Moonset {{margin}} after sunset',
        justShort: 'Moonset just before sunset',
        justOver: 'Moonset just after sunset',
      },
    },
    limit: '{{value}}, needs {{limit}}',
  },
  positions: {
    title: 'Sun and Moon',
    hint: 'Topocentric: as seen from where you stand, with the air’s bending of light. Altitude is the height of the centre above the horizon. Azimuth is the bearing from true north.',
    picture: 'The altitudes of the Sun and the Moon from {{startTime}} to {{endTime}}.',
    altitude: 'Altitude',
    azimuth: 'Azimuth',
  },
  figures: {
    title: 'Figures · {{instant}}',
    picture:
      'The Moon is {{arcl}} from the Sun: {{arcv}} in altitude and {{daz}} in azimuth, geocentric.',
    symbols: { arcl: 'ARCL', arcv: 'ARCV', daz: 'DAZ' },
    arcl: { name: 'Elongation (ARCL)', explanation: 'The angle between the Moon and the Sun.' },
    arcv: {
      name: 'Arc of vision (ARCV)',
      explanation: 'How much higher the Moon is than the Sun.',
    },
    daz: {
      name: 'Azimuth difference (DAZ)',
      explanation: 'How far the Moon is left of the Sun. Negative is to the right.',
    },
    width: {
      name: 'Width (W)',
      explanation:
        'The lit crescent at its thickest, in arcminutes. The whole Moon is about 30′ across.',
    },
    q: {
      name: 'Yallop’s q',
      explanation:
        'How much higher the Moon is than a crescent this wide needs to be, in tens of degrees. It uses the geocentric ARCV and the topocentric width.',
    },
  },
}
