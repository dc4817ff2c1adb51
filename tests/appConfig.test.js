// Checks the native configuration that results once every config plugin has run.
import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import path from 'node:path'

const PROJECT_ROOT = path.resolve(__dirname, '..')

function introspectConfig(environment) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...environment },
    }
  )
  const config = JSON.parse(output)
  return { config, ...config._internal.modResults }
}

const { config, ios, android } = introspectConfig({
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-test-key',
  GOOGLE_MAPS_IOS_API_KEY: '',
})
const { manifest } = android.manifest
const [application] = manifest.application

// The development client adds this one, and removes it from release builds.
const usageKeys = Object.keys(ios.infoPlist)
  .filter((key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
  .sort()

function listAndroidPermissions({ isRemoved }) {
  return manifest['uses-permission']
    .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
    .sort()
}

test('iOS declares no microphone or background location use', () => {
  expect(usageKeys).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])
})

test('iOS has no push entitlement or background mode', () => {
  expect([ios.entitlements, ios.infoPlist.UIBackgroundModes]).toEqual([{}, undefined])
})

test.each(['en', 'ar', 'id', 'fr'])('every iOS permission text exists in %s', (language) => {
  const texts = JSON.parse(readFileSync(path.join(PROJECT_ROOT, config.locales[language]))).ios

  expect(Object.keys(texts).sort()).toEqual(usageKeys)
})

test('Android requests only the permissions that the app uses', () => {
  expect(listAndroidPermissions({ isRemoved: false })).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'HIGH_SAMPLING_RATE_SENSORS',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ])
})

test('Android removes the microphone, activity and photo reading permissions of libraries', () => {
  expect(listAndroidPermissions({ isRemoved: true })).toEqual(
    expect.arrayContaining([
      'RECORD_AUDIO',
      'ACTIVITY_RECOGNITION',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ])
  )
})

test('Android does not back the data up to the cloud', () => {
  expect(application.$['android:allowBackup']).toBe('false')
})

test("Android's storage limit holds 10,000 logs of one SQLite page each, twice over", () => {
  const { value } = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB')

  expect(Number(value) * 2 ** 20).toBeGreaterThan(2 * 10_000 * 4096)
})

test('a Maps key from the environment reaches the Android manifest', () => {
  expect(application['meta-data']).toContainEqual({
    $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-test-key' },
  })
})

test('hasMapApiKey is true only for the platform that has a key', () => {
  expect(config.extra.hasMapApiKey).toEqual({ android: true, ios: false })
})

test('Android allows a right-to-left layout', () => {
  expect(application.$['android:supportsRtl']).toBe('true')
})

test('expo-localization does not override the layout direction', () => {
  expect(JSON.stringify([ios.infoPlist, android.strings])).not.toContain('ExpoLocalization_')
})
