import { Pressable } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated'

const SPRING_CONFIG = { stiffness: 520, damping: 32, mass: 0.6 }
const DISABLED_OPACITY = 0.4
const PRESSED_OPACITY = 0.75

/**
 * A control that scales down and dims while it is pressed. `style` positions it in its parent, while
 * `className` and `surfaceStyle` give its own look and layout.
 */
export function Touchable({
  style,
  surfaceStyle,
  pressedScale = 0.97,
  isDisabled = false,
  ...props
}) {
  const pressProgress = useSharedValue(0)
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_OPACITY]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, pressedScale]) }],
  }))

  return (
    <Animated.View style={[style, pressStyle]}>
      <Pressable
        role='button'
        disabled={isDisabled}
        style={[surfaceStyle, isDisabled && { opacity: DISABLED_OPACITY }]}
        onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
        onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
        {...props}
      />
    </Animated.View>
  )
}
