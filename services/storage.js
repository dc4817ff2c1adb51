import AsyncStorage from '@react-native-async-storage/async-storage'

// AsyncStorage.multiGet removes duplicate keys in quadratic time. Batches keep a load linear.
const READ_BATCH_SIZE = 250

export const storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async multiGet(keys) {
    const entries = []
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      // Sequential, because AsyncStorage merges concurrent calls into one request.
      entries.push(...(await AsyncStorage.multiGet(keys.slice(start, start + READ_BATCH_SIZE))))
    }
    return entries
  },
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  async multiSet(entries) {
    // AsyncStorage.multiSet throws on an empty array.
    if (entries.length > 0) await AsyncStorage.multiSet(entries)
  },
  removeItem: (key) => AsyncStorage.removeItem(key),
}
