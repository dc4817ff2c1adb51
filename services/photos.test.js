import * as MediaLibrary from 'expo-media-library'

import { photos } from './photos'

jest.mock('expo-media-library', () => ({
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  requestPermissionsAsync: jest.fn(async () => ({ status: 'granted' })),
  Asset: { create: jest.fn() },
}))

test('getPermissionStatus reads the add-only permission', async () => {
  await photos.getPermissionStatus()

  expect(MediaLibrary.getPermissionsAsync).toHaveBeenCalledWith(true)
})

test('requestPermission asks for add-only access', async () => {
  await photos.requestPermission()

  expect(MediaLibrary.requestPermissionsAsync).toHaveBeenCalledWith(true)
})

test('saveImage creates an asset in no album', async () => {
  await photos.saveImage('file:///documents/captures/1.jpg')

  expect(MediaLibrary.Asset.create).toHaveBeenCalledWith('file:///documents/captures/1.jpg')
})
