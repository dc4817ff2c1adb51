import { createStore } from 'zustand/vanilla'

/** What a test or the control panel sets. The default is Makkah, 74 minutes before sunset. */
export const DEFAULT_DEVICE_SETTINGS = {
  platform: 'ios',
  nowMs: Date.parse('2027-02-07T17:00:00+03:00'),
  timeZone: 'Asia/Riyadh',
  isForeground: true,
  isOnline: true,

  permissions: {
    location: 'undetermined',
    camera: 'undetermined',
    photos: 'undetermined',
    notifications: 'undetermined',
  },
  // The user's answer to each system prompt.
  permissionAnswers: {
    location: 'granted',
    camera: 'granted',
    photos: 'granted',
    notifications: 'granted',
  },

  position: { lat: 21.4225, lon: 39.8262 },
  isLocationAvailable: true,
  isLocationHanging: false,

  // Direction of the rear camera; azimuthDeg is magnetic.
  aim: { azimuthDeg: 245, altitudeDeg: 5, rollDeg: 0 },
  isMotionAvailable: true,
  isMotionSilent: false,

  hasMapApiKey: false,
  areMapTilesFailing: false,
  isCameraMountFailing: false,
  isCameraCaptureFailing: false,
  isStorageFailing: false,
  isStorageReadFailing: false,
  isFileWriteFailing: false,
  isPhotoSaveFailing: false,
  isSharingFailing: false,

  // `{ name, bytes }` that the user chooses in the file picker; null cancels it.
  pickedFile: null,

  languageCodes: ['en'],
  uses24HourClock: true,
  firstWeekday: 1,
  fontScale: 1,
}

/** What the fakes record about the app's calls. */
const INITIAL_DEVICE_RECORDS = {
  permissionPrompts: [],
  scheduledNotifications: [],
  deliveredNotifications: [],
  coldStartNotification: null,
  notificationChannelName: null,
  sharedItems: [],
  savedPhotos: [],
  announcements: [],
  openedSettings: [],
  hapticTapCount: 0,
  motionListenerCount: 0,
  isKeepAwakeActive: false,
  isRtl: false,
  reloadCount: 0,
  isSplashScreenVisible: true,
}

/** The simulated phone. `permissions`, `permissionAnswers` and `aim` may be partial. */
export function createDevice(overrides = {}) {
  const { permissions, permissionAnswers, aim } = DEFAULT_DEVICE_SETTINGS
  return createStore(() => ({
    ...DEFAULT_DEVICE_SETTINGS,
    ...INITIAL_DEVICE_RECORDS,
    ...overrides,
    permissions: { ...permissions, ...overrides.permissions },
    permissionAnswers: { ...permissionAnswers, ...overrides.permissionAnswers },
    aim: { ...aim, ...overrides.aim },
  }))
}

export function appendRecord(device, field, record) {
  device.setState((state) => ({ [field]: [...state[field], record] }))
}

/** Calls `listener` with each new value of `field`. Returns the unsubscribe function. */
export function subscribeToField(device, field, listener) {
  return device.subscribe((state, previousState) => {
    if (state[field] !== previousState[field]) listener(state[field])
  })
}

export function throwIfFailing(device, failureField) {
  if (device.getState()[failureField]) {
    throw new Error(`Simulated failure: device.${failureField} is true`)
  }
}
