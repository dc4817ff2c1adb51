import Slider from '@react-native-community/slider'
import { I18nManager, Platform } from 'react-native'
import { useServices } from '../../hooks/useServices'
import { isRtlLanguage, resolveLanguage } from '../../localization/languages'
import { colors, TOUCH_TARGET_SIZE } from '../theme'
import { LeftToRight } from './LeftToRight'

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

/**
 * The native control ignores the direction of its parent: Android's follows I18nManager, and iOS's
 * the language that the system chose for the app.
 */
function useIsNativeControlMirrored() {
  const { locale } = useServices()
  return Platform.select({
    android: I18nManager.isRTL,
    ios: isRtlLanguage(resolveLanguage(null, locale.getLanguageCodes())),
  })
}

/**
 * The slider library in the app's theme. It grows to the right in every language. `valueText` is
 * the value as a screen reader says it.
 */
export function AppSlider({ label, valueText, value, min, max, step = 1, onChange, ...props }) {
  const isNativeControlMirrored = useIsNativeControlMirrored()
  const voiceOverProps =
    Platform.OS === 'ios' && buildVoiceOverProps({ valueText, value, min, max, step, onChange })

  return (
    <LeftToRight {...voiceOverProps}>
      <Slider
        accessibilityLabel={label}
        accessibilityValue={{ text: valueText }}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        inverted={isNativeControlMirrored}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.selection}
        thumbTintColor={colors.text}
        style={{ height: TOUCH_TARGET_SIZE }}
        {...props}
      />
    </LeftToRight>
  )
}
