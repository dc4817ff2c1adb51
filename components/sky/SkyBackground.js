import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet } from 'react-native'
import { useServices } from '../../hooks/useServices'
import { SKY_BACKGROUND_COLORS } from './skyTheme'

/** `camera` is the result of `useSkyCamera`. The gradient covers it until it has a picture. */
export function SkyBackground({ camera }) {
  const { Preview } = useServices().camera
  return (
    <>
      {camera.isMounted && <Preview style={StyleSheet.absoluteFill} {...camera.previewProps} />}
      {!camera.isReady && (
        <LinearGradient
          testID='sky-gradient'
          colors={SKY_BACKGROUND_COLORS}
          style={StyleSheet.absoluteFill}
        />
      )}
    </>
  )
}
