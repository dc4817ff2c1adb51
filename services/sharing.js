import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

/** Both resolve when the user cancels, too. */
export const sharing = {
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async shareText(text) {
    await Share.share({ message: text })
  },
}
