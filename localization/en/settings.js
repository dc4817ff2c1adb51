export default {
  title: 'Settings',
  display: 'Display',
  language: 'Language',
  deviceLanguage: 'Same as the phone',
  timeFormat: 'Time format',
  use24h: '24 h',
  use12h: '12 h',
  angleUnit: 'Altitude unit',
  angleUnits: { decimal: 'Decimal degrees', minutes: 'Degrees and minutes' },
  elevationUnit: 'Elevation unit',
  elevationUnits: { m: 'Metres', ft: 'Feet' },
  elevationSymbols: { m: 'm', ft: 'ft' },
  calendar: 'Calendar',
  hijriAdjust: 'Islamic day adjustment',
  hijriToday: 'Today is {{date}}',
  permissions: {
    title: 'Permissions',
    location: 'Location',
    camera: 'Camera',
    notifications: 'Notifications',
    photos: 'Photos',
    granted: 'Allowed',
    denied: 'Denied · Open settings',
    undetermined: 'Not asked yet',
  },
  criterion: {
    title: 'Visibility criterion',
    name: 'Yallop',
    introduction:
      'Moonrim grades each evening with the test that Bernard Yallop fitted to 295 recorded searches for the crescent.',
    method: 'How it works',
    bestTimeTitle: 'When to look',
    bestTime:
      'After sunset the sky darkens, but the Moon sinks. The best moment comes four ninths of the way from sunset to moonset.',
    heightTitle: 'How high and how wide',
    height:
      'The higher the Moon stands above the Sun, the darker the sky behind it. The wider the crescent, the brighter it is. Yallop’s number q weighs the two at the best time.',
    limitsTitle: 'What it cannot know',
    limits:
      'It assumes a clear sky and a flat horizon. Cloud, haze, hills and eyesight all matter. Moonrim reports what the rule gives, and never announces the start of a month.',
    categories: 'Categories',
  },
  about: {
    title: 'About Moonrim',
    version: 'Version {{version}}',
    privacy: 'Privacy',
    privacyDataTitle: 'Your data stays with you',
    privacyData:
      'There is no account and no server. Your places, logs and captures stay on this phone until you share or back them up. An iPhone’s own backup may include your captures.',
    privacyMapTitle: 'The online map',
    privacyMap:
      'When you are online, the map in Change location comes from Google, which sees the area that you look at.',
    privacySensorsTitle: 'Only what you ask for',
    privacySensors:
      'Location is read once, when you ask. The camera and motion sensors run only in Sky. Moonrim can add to your photos, but cannot read them.',
    credits: 'Credits',
    sources: {
      yallop: {
        name: 'B. D. Yallop, HM Nautical Almanac Office',
        use: 'The visibility criterion (NAO Technical Note 69)',
      },
      ephemeris: {
        name: 'J. Meeus; P. Bretagnon and G. Francou; E. M. Standish',
        use: 'The series for the Moon, the Sun and the planets',
      },
      geonames: { name: 'GeoNames', use: 'Cities, under the CC BY 4.0 licence' },
      nasa: {
        name: 'NASA Lunar Reconnaissance Orbiter',
        use: 'The map of the Moon',
      },
      naturalEarth: { name: 'Natural Earth', use: 'The land outline' },
      magneticModel: {
        name: 'World Magnetic Model',
        use: 'True north, by NOAA and the British Geological Survey',
      },
    },
  },
}
