import Slider from '@react-native-community/slider'
import { Platform, View } from 'react-native'
import { colors, TOUCH_TARGET_SIZE } from '../theme'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** The library's iOS view hides its control from VoiceOver, so a view around it takes the swipes. */
function buildVoiceOverProps({ valueText, value, min, max, step, onChange }) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityValue: { text: valueText },
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const nextValue = actionName === 'increment' ? value + step : value - step
      onChange(Math.min(max, Math.max(min, nextValue)))
    },
  }
}

/** The slider library in the app's theme. `valueText` is the value as a screen reader says it. */
export function AppSlider({ label, valueText, value, min, max, step = 1, onChange, ...props }) {
  const voiceOverProps =
    Platform.OS === 'ios' && buildVoiceOverProps({ valueText, value, min, max, step, onChange })

  return (
    <View {...voiceOverProps}>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.selection}
        thumbTintColor={colors.text}
        style={{ height: TOUCH_TARGET_SIZE }}
        {...props}
      />
    </View>
  )
}
