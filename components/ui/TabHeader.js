import { View } from 'react-native'
import { AppText } from './AppText'

const MAX_LARGE_TITLE_LENGTH = 20

/** The large title of a tab, with an optional `subtitle` under it and an `action` beside it. */
export function TabHeader({ title, subtitle, subtitleColor, action }) {
  return (
    <View className='flex-row items-start gap-3 px-4 pt-1.5'>
      <View className='min-h-11 flex-1 justify-center ps-1'>
        <AppText
          variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
          role='heading'
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant='hint' color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {action && <View className='max-w-[60%]'>{action}</View>}
    </View>
  )
}
