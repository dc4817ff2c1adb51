import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'

import { sharing } from './sharing'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

test('shareFile opens the share sheet with the MIME type', async () => {
  await sharing.shareFile('file:///cache/logs.csv', 'text/csv')

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/logs.csv', { mimeType: 'text/csv' })
})

test('shareText shares a message, not a file', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })

  await sharing.shareText('Seen by eye')

  expect(Share.share).toHaveBeenCalledWith({ message: 'Seen by eye' })
})
