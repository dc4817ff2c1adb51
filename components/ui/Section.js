import { Children } from 'react'
import { View } from 'react-native'
import { AppText } from './AppText'
import { Panel } from './Panel'

/** A card of rows with a line between each two, under an optional `title` and over a `hint`. */
export function Section({ title, hint, children }) {
  return (
    <View className='gap-2'>
      {title && (
        <AppText variant='label' role='heading' className='px-1 pt-3'>
          {title}
        </AppText>
      )}
      <Panel className='overflow-hidden'>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} className={index === 0 ? '' : 'border-t border-control'}>
            {child}
          </View>
        ))}
      </Panel>
      {hint && (
        <AppText variant='hint' className='px-1'>
          {hint}
        </AppText>
      )}
    </View>
  )
}
