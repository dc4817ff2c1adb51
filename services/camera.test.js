import { render, screen } from '@testing-library/react-native'
import { CameraView } from 'expo-camera'
import { createRef } from 'react'

import { camera } from './camera'

const mockTakePictureAsync = jest.fn(async () => ({ uri: 'file:///cache/still.jpg' }))
const mockCachedFile = { bytes: jest.fn(async () => Uint8Array.of(0xff, 0xd8)), delete: jest.fn() }

jest.mock('expo-camera', () => ({
  Camera: {},
  CameraView: class extends require('react').Component {
    takePictureAsync = mockTakePictureAsync
    render = () => null
  },
}))
jest.mock('expo-file-system', () => ({ File: jest.fn(() => mockCachedFile) }))

function renderPreview(props) {
  const ref = createRef()
  render(<camera.Preview ref={ref} {...props} />)
  return { preview: ref.current, viewProps: screen.UNSAFE_getByType(CameraView).props }
}

beforeEach(() => jest.clearAllMocks())

test('takePicture resolves to the bytes of the still', async () => {
  expect(await renderPreview().preview.takePicture()).toEqual(Uint8Array.of(0xff, 0xd8))
})

test('takePicture is silent and lets the library rotate the pixels', async () => {
  await renderPreview().preview.takePicture()

  expect(mockTakePictureAsync).toHaveBeenCalledWith({ quality: 0.8, shutterSound: false })
})

test('takePicture deletes the cached still even when reading it fails', async () => {
  mockCachedFile.bytes.mockRejectedValueOnce(new Error('read failed'))

  await expect(renderPreview().preview.takePicture()).rejects.toThrow('read failed')

  expect(mockCachedFile.delete).toHaveBeenCalledTimes(1)
})

test('Preview shows the rear camera without a shutter flash', () => {
  expect(renderPreview().viewProps).toMatchObject({ facing: 'back', animateShutter: false })
})

test('Preview reports that the camera is ready', () => {
  const onReady = jest.fn()

  renderPreview({ onReady }).viewProps.onCameraReady()

  expect(onReady).toHaveBeenCalledTimes(1)
})

test('Preview reports a mount error as an Error', () => {
  const onError = jest.fn()

  renderPreview({ onError }).viewProps.onMountError({ message: 'Camera in use' })

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'))
})
