import { appendRecord, throwIfFailing } from './device'
import { readAllBytes } from './files'
import { createFakePermission, throwUnlessGranted } from './permission'

export function createFakePhotos(device, files) {
  return {
    ...createFakePermission(device, 'photos'),
    async saveImage(uri) {
      throwUnlessGranted(device, 'photos')
      throwIfFailing(device, 'isPhotoSaveFailing')
      appendRecord(device, 'savedPhotos', { uri, bytes: readAllBytes(files, uri) })
    },
  }
}
