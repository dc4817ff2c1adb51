import Slider from '@react-native-community/slider'
import { colors, TOUCH_TARGET_SIZE } from '../theme'

/** The slider library in the app's theme. `valueText` is the value as a screen reader says it. */
export function AppSlider({ label, valueText, min, max, step = 1, onChange, ...props }) {
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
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
  )
}
