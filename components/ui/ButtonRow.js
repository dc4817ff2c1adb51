import { Children } from 'react'
import { View } from 'react-native'

/** Buttons that share a row, and move to rows of their own when their titles do not fit. */
export function ButtonRow({ children }) {
  return (
    <View className='flex-row flex-wrap gap-2.5'>
      {Children.toArray(children).map((child) => (
        <View key={child.key} className='min-w-[36%] max-w-full grow'>
          {child}
        </View>
      ))}
    </View>
  )
}
