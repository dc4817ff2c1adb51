/**
 * Reduces Expo's permission responses to 'granted', 'denied' or 'undetermined' (a request can
 * still prompt). Expo's `status` alone does not say that: on Android 13 and later it is 'denied'
 * for notifications before the first prompt.
 */
export function createPermission(getResponse, requestResponse) {
  return {
    async getPermissionStatus() {
      const { status, canAskAgain } = await getResponse()
      if (status === 'granted') return 'granted'
      return canAskAgain ? 'undetermined' : 'denied'
    },
    /** Resolves to the user's answer: 'denied' even if Android would prompt a second time. */
    async requestPermission() {
      const { status } = await requestResponse()
      return status === 'granted' ? 'granted' : 'denied'
    },
  }
}
