import { View } from 'react-native'
import { AppText } from '../ui/AppText'
import { Touchable } from '../ui/Touchable'

/** A month or a year in a grid of `columnCount` columns. */
export function PickerOption({ title, columnCount, height, isSelected, ...props }) {
  return (
    <Touchable
      aria-label={title}
      aria-selected={isSelected}
      style={{ width: `${100 / columnCount}%`, height }}
      className='min-h-12 grow p-0.5'
      {...props}
    >
      <View
        className={`grow justify-center rounded-chip px-1 py-1 ${isSelected ? 'bg-primary' : 'bg-control'}`}
      >
        <AppText weight={isSelected ? 'semibold' : 'regular'} className='text-center'>
          {title}
        </AppText>
      </View>
    </Touchable>
  )
}
