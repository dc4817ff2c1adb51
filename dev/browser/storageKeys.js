/** localStorage key of the device state: JSON with any of the fields of dev/fakes/device.js. */
export const DEVICE_STATE_KEY = 'moonrim:device'

/** The app's storage key `log:1` is the localStorage key `moonrim:storage:log:1`. */
export const STORAGE_KEY_PREFIX = 'moonrim:storage:'
