import * as MediaLibrary from 'expo-media-library'

import { createPermission } from './permission'

// Without it, the request is for read access to the whole library.
const IS_WRITE_ONLY = true

export const photos = {
  ...createPermission(
    () => MediaLibrary.getPermissionsAsync(IS_WRITE_ONLY),
    () => MediaLibrary.requestPermissionsAsync(IS_WRITE_ONLY)
  ),
  async saveImage(uri) {
    await MediaLibrary.Asset.create(uri)
  },
}
