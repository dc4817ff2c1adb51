import { useEffect } from 'react'
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'

const TIMING_CONFIG = { duration: 380, easing: Easing.out(Easing.quad) }
const STAGGER_MS = 60
const RISE_DISTANCE = 14

/**
 * Fades and raises its children on mount, `sequenceIndex` steps after the first panel of the screen.
 * Reanimated skips the animation under Reduce Motion.
 */
export function FadeIn({ sequenceIndex = 0, style, children }) {
  const opacity = useSharedValue(0)

  useEffect(() => {
    opacity.set(withDelay(sequenceIndex * STAGGER_MS, withTiming(1, TIMING_CONFIG)))
  }, [opacity, sequenceIndex])

  const fadeStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ translateY: RISE_DISTANCE - RISE_DISTANCE * opacity.get() }],
  }))

  return <Animated.View style={[style, fadeStyle]}>{children}</Animated.View>
}
