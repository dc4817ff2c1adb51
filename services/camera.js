import { Camera, CameraView } from 'expo-camera'
import { File } from 'expo-file-system'
import { useImperativeHandle, useRef } from 'react'

import { createPermission } from './permission'

// `exif` and `skipProcessing` stay unset: on Android either one skips the pixel rotation.
const PICTURE_OPTIONS = { quality: 0.8, shutterSound: false }

async function takePicture(cameraView) {
  const { uri } = await cameraView.takePictureAsync(PICTURE_OPTIONS)
  const cachedFile = new File(uri)
  try {
    return await cachedFile.bytes()
  } finally {
    cachedFile.delete()
  }
}

/** Call `ref.current.takePicture()` only after `onReady`, and one call at a time. */
function Preview({ ref, style, onReady, onError }) {
  const cameraViewRef = useRef(null)
  useImperativeHandle(ref, () => ({ takePicture: () => takePicture(cameraViewRef.current) }), [])

  return (
    <CameraView
      ref={cameraViewRef}
      style={style}
      facing='back'
      // On Android the shutter animation flashes the whole window white.
      animateShutter={false}
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
    />
  )
}

export const camera = {
  ...createPermission(Camera.getCameraPermissionsAsync, Camera.requestCameraPermissionsAsync),
  Preview,
}
