/** A record refers only to the collections before its own. */
export const COLLECTIONS = ['places', 'captures', 'logs', 'reminders']
export const SINGLETONS = ['appState', 'tuning']

export const DEFAULT_APP_STATE = {
  onboarded: false,
  activePlaceId: null,
  planDate: null,
  lastUsedAt: null,
  hijriAdjust: 0,
  use24h: null,
  language: null,
  angleUnit: 'decimal',
  elevationUnit: 'm',
  observerName: '',
  remindEveryCrescent: false,
  updatedAt: 0,
}

export const DEFAULT_TUNING = {
  azOffsetDeg: 0,
  pitchOffsetDeg: 0,
  fovDeg: 60,
  cameraOn: false,
  updatedAt: 0,
}

export function createInitialState() {
  return {
    appState: DEFAULT_APP_STATE,
    tuning: DEFAULT_TUNING,
    places: {},
    captures: {},
    logs: {},
    reminders: {},
    unreadableKeys: [],
    writeError: null,
  }
}
