import { View } from 'react-native'
import { colors } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

/** One option of a radio group in a dialog. */
export function ChoiceRow({ label, hint, isSelected, onPress }) {
  return (
    <Touchable
      role='radio'
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isSelected}
      pressedScale={0.99}
      className='min-h-12 flex-row items-center gap-3 py-2'
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={22}
        color={isSelected ? colors.accentText : colors.textSecondary}
      />
      <View className='flex-1'>
        <AppText>{label}</AppText>
        {hint ? <AppText variant='hint'>{hint}</AppText> : null}
      </View>
    </Touchable>
  )
}
