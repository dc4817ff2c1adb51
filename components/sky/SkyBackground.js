import { LinearGradient } from 'expo-linear-gradient'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServices } from '../../hooks/useServices'
import { applyOpacity, colors } from '../theme'
import { SKY_BACKGROUND_COLORS } from './skyTheme'

/** Keeps the light status bar legible over a bright camera image. */
const SCRIM_COLORS = [colors.toolbar, applyOpacity(colors.background, 0)]

/** `camera` is the result of `useSkyCamera`. The gradient covers it until it has a picture. */
export function SkyBackground({ camera }) {
  const { Preview } = useServices().camera
  const insets = useSafeAreaInsets()
  return (
    <View className='absolute inset-0'>
      {camera.isMounted && <Preview style={StyleSheet.absoluteFill} {...camera.previewProps} />}
      {camera.isReady ? (
        <LinearGradient colors={SCRIM_COLORS} style={{ height: 2 * insets.top }} />
      ) : (
        <LinearGradient testID='sky-gradient' colors={SKY_BACKGROUND_COLORS} style={{ flex: 1 }} />
      )}
    </View>
  )
}
