import { DEFAULT_DEVICE_SETTINGS } from '../fakes/device'
import { DEVICE_STATE_KEY } from './storageKeys'

const CLOCK_TICK_MS = 250

const BROWSER_SETTINGS = { isClockRunning: true, safeAreaInsets: { top: 47, bottom: 34 } }
const TRANSIENT_SETTINGS = ['isForeground', 'pickedFile']
const PERSISTED_FIELDS = [
  ...Object.keys(DEFAULT_DEVICE_SETTINGS).filter((field) => !TRANSIENT_SETTINGS.includes(field)),
  ...Object.keys(BROWSER_SETTINGS),
  'lastTickMs',
  'isRtl',
  'scheduledNotifications',
  'deliveredNotifications',
  'coldStartNotification',
]

/** The saved device overrides. With none saved, the clock starts at the real time. */
export function loadDeviceState() {
  const savedState = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY))
  return { ...BROWSER_SETTINGS, nowMs: Date.now(), lastTickMs: Date.now(), ...savedState }
}

/** Saves every change except a clock tick: the first tick after a reload makes up the interval. */
export function persistDeviceState(device) {
  return device.subscribe((state, previousState) => {
    if (state.lastTickMs !== previousState.lastTickMs) return
    const entries = PERSISTED_FIELDS.map((field) => [field, device.getState()[field]])
    localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(Object.fromEntries(entries)))
  })
}

/** Advances `nowMs` by the real time that elapses while `isClockRunning` is true. */
export function startClock(device) {
  function advanceClock() {
    const realTimeMs = Date.now()
    device.setState(({ nowMs, lastTickMs, isClockRunning }) => ({
      nowMs: isClockRunning ? nowMs + realTimeMs - lastTickMs : nowMs,
      lastTickMs: realTimeMs,
    }))
  }

  advanceClock()
  setInterval(advanceClock, CLOCK_TICK_MS)
}
