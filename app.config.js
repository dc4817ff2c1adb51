const { ios: permissionTexts } = require('./assets/permissions/en.json')
const { version } = require('./package.json')

const APP_ID = 'app.moonrim'
const BACKGROUND_COLOR = '#000000'
const ACCENT_COLOR = '#10b981'
const LANGUAGES = ['en', 'ar', 'id', 'fr']

// A log with 1,000 Arabic characters of notes is 2.5 kB and fills a 4 kB SQLite page, so 10,000
// of them take 41 MB. The rest is for wider scripts, captures, places and the index.
const ANDROID_STORAGE_SIZE_MB = 128

const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY
const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY

function qualifyPermissions(names) {
  return names.map((name) => `android.permission.${name}`)
}

module.exports = {
  name: 'Moonrim',
  slug: 'moonrim',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: ACCENT_COLOR,
  icon: './assets/icons/icon.png',
  locales: Object.fromEntries(
    LANGUAGES.map((language) => [language, `./assets/permissions/${language}.json`])
  ),
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    // Automatic backup would upload logs and positions to Google Drive.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      backgroundImage: './assets/icons/adaptive-background.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
    },
    // Without these, Android 12 and later give 5 motion samples a second, and reminders up to an
    // hour late.
    permissions: qualifyPermissions(['HIGH_SAMPLING_RATE_SENSORS', 'SCHEDULE_EXACT_ALARM']),
    blockedPermissions: qualifyPermissions([
      'ACTIVITY_RECOGNITION',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_VISUAL_USER_SELECTED',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VIDEO',
      'READ_MEDIA_AUDIO',
    ]),
  },
  extra: {
    hasMapApiKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
  },
  // expo-localization gets no RTL option: at each launch it would overwrite the direction that
  // services/locale.js stores for the app's own language.
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/icons/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: permissionTexts.NSMotionUsageDescription,
      },
    ],
    // The app prompts for neither motion nor photo reading, but the App Store requires a text for
    // each API that is linked.
    ['expo-sensors', { motionPermission: permissionTexts.NSMotionUsageDescription }],
    [
      'expo-media-library',
      {
        savePhotosPermission: permissionTexts.NSPhotoLibraryAddUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        granularPermissions: [],
      },
    ],
    './plugins/withoutPushEntitlement',
    ['expo-notifications', { icon: './assets/icons/notification.png', color: ACCENT_COLOR }],
    ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ['./plugins/withAsyncStorageSize', { sizeMb: ANDROID_STORAGE_SIZE_MB }],
    './plugins/withAndroidAccent',
  ],
}
