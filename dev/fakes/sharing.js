import { appendRecord, throwIfFailing } from './device'
import { readAllBytes } from './files'

export function createFakeSharing(device, files) {
  return {
    async shareFile(uri, mimeType) {
      throwIfFailing(device, 'isSharingFailing')
      appendRecord(device, 'sharedItems', { uri, mimeType, bytes: readAllBytes(files, uri) })
    },
    async shareText(text) {
      throwIfFailing(device, 'isSharingFailing')
      appendRecord(device, 'sharedItems', { text })
    },
  }
}
