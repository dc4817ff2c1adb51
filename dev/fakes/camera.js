import { useEffect, useEffectEvent, useImperativeHandle } from 'react'
import { Image, StyleSheet, View } from 'react-native'

import { getCameraPicture } from './cameraPicture'
import { throwIfFailing } from './device'
import { createFakePermission, isPermissionGranted } from './permission'

export function createFakeCamera(device) {
  async function takePicture() {
    throwIfFailing(device, 'isCameraCaptureFailing')
    return getCameraPicture().bytes
  }

  function Preview({ ref, style, onReady, onError }) {
    useImperativeHandle(ref, () => ({ takePicture }), [])

    const reportMountResult = useEffectEvent(() => {
      if (device.getState().isCameraMountFailing || !isPermissionGranted(device, 'camera')) {
        onError?.(new Error('Camera session failed to start'))
      } else {
        onReady?.()
      }
    })
    useEffect(() => reportMountResult(), [])

    return (
      <View testID='camera-preview' style={style}>
        <Image source={{ uri: getCameraPicture().dataUri }} style={StyleSheet.absoluteFill} />
      </View>
    )
  }

  return { ...createFakePermission(device, 'camera'), Preview }
}
