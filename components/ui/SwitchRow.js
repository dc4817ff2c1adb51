import { Switch, View } from 'react-native'
import { colors } from '../theme'
import { AppText } from './AppText'

export function SwitchRow({ label, hint, value, onChange, isDisabled = false }) {
  return (
    <View className='min-h-12 flex-row items-center gap-3 px-4 py-2.5'>
      <View className='flex-1'>
        <AppText color={isDisabled ? colors.textSecondary : colors.text}>{label}</AppText>
        {hint ? <AppText variant='hint'>{hint}</AppText> : null}
      </View>
      <Switch
        // Switch, unlike View and Text, does not translate aria-label for the phone.
        accessibilityLabel={label}
        value={value}
        disabled={isDisabled}
        onValueChange={onChange}
        hitSlop={12}
        trackColor={{ false: colors.selection, true: colors.accent }}
        thumbColor={colors.text}
        activeThumbColor={colors.text}
        ios_backgroundColor={colors.selection}
      />
    </View>
  )
}
