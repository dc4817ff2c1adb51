import { View } from 'react-native'
import { colors } from '../theme'
import { AppText } from './AppText'
import { Icon } from './Icon'

/** Says why there is nothing to show. `illustration` replaces `icon`; children are the next action. */
export function EmptyState({ icon, illustration, title, message, children }) {
  return (
    <View className='grow items-center justify-center gap-2 px-4 py-8'>
      {illustration ?? (
        <View className='h-20 w-20 items-center justify-center rounded-full border border-hairline bg-panel'>
          <Icon name={icon} size={34} color={colors.textSecondary} />
        </View>
      )}
      <AppText variant='heading' role='heading' className='pt-3 text-center'>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} className='max-w-80 text-center'>
        {message}
      </AppText>
      {children && <View className='max-w-full pt-4'>{children}</View>}
    </View>
  )
}
