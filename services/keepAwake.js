import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

export const keepAwake = {
  activate: () => activateKeepAwakeAsync(),
  // Android rejects once the activity is destroyed, which has already released the screen.
  deactivate: () => deactivateKeepAwake().catch(() => {}),
}
