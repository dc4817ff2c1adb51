import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

function isOnlineState({ isConnected, isInternetReachable }) {
  return isConnected === true && isInternetReachable !== false
}

export const network = {
  isOnline: async () => isOnlineState(await getNetworkStateAsync()),
  addListener(listener) {
    const subscription = addNetworkStateListener((state) => listener(isOnlineState(state)))
    return () => subscription.remove()
  },
}
