import { createStore } from 'zustand/vanilla'
import { createCaptureActions } from './actions/captureActions'
import { createLogActions } from './actions/logActions'
import { createNotificationActions } from './actions/notificationActions'
import { createPermissionActions } from './actions/permissionActions'
import { createPlaceActions } from './actions/placeActions'
import { createReminderActions } from './actions/reminderActions'
import { createRestoreActions } from './actions/restoreActions'
import { createSettingsActions } from './actions/settingsActions'
import { createInitialState } from './initialState'
import { createPersistence } from './persistence/createPersistence'
import { reviseRecord } from './records'

/**
 * An action changes the state at once and resolves when the write has ended.
 * A failed write does not reject: it sets `writeError`, and is repeated with the next change.
 */
export function createAppStore(services) {
  return createStore((set, get) => {
    const { load, flushWrites, commit } = createPersistence({ services, set, get })
    const revise = (kind, record, changes) =>
      reviseRecord(kind, record, changes, services.clock.now())
    const context = { services, get, set, commit, revise }

    return {
      ...createInitialState(),
      load,
      flushWrites,
      ...createSettingsActions(context),
      ...createPlaceActions(context),
      ...createCaptureActions(context),
      ...createLogActions(context),
      ...createReminderActions(context),
      ...createNotificationActions(context),
      ...createPermissionActions(context),
      ...createRestoreActions(context),
    }
  })
}
