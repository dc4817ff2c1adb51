import { View } from 'react-native'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { applyOpacity, colors } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'
import { Touchable } from './Touchable'

export const TONES = {
  info: { color: colors.textSoft, icon: 'information-circle-outline' },
  success: { color: colors.accentText, icon: 'checkmark-circle-outline' },
  warning: { color: colors.warning, icon: 'warning-outline' },
  error: { color: colors.danger, icon: 'alert-circle-outline' },
}

/**
 * A tinted message that does not block, with an optional action. `isAnnounced` is for one that
 * appears in response to the user's input.
 */
export function Notice({
  message,
  tone = 'warning',
  icon,
  isAnnounced = tone === 'error' || tone === 'success',
  actionTitle,
  onAction,
}) {
  const { color, icon: toneIcon } = TONES[tone]
  useAnnouncement(isAnnounced ? message : null)
  return (
    <View
      className='rounded-button border px-3'
      style={{ backgroundColor: applyOpacity(color, 0.1), borderColor: applyOpacity(color, 0.3) }}
    >
      <View className={`flex-row gap-2.5 pt-2.5 ${actionTitle ? '' : 'pb-2.5'}`}>
        <Icon name={icon ?? toneIcon} size={17} color={color} />
        <AppText variant='hint' role='alert' color={colors.text} className='flex-1'>
          {message}
        </AppText>
      </View>
      {actionTitle && (
        <Touchable className='min-h-11 justify-center ps-7' onPress={onAction}>
          <AppText variant='hint' weight='semibold' color={color}>
            {actionTitle}
          </AppText>
        </Touchable>
      )}
    </View>
  )
}
