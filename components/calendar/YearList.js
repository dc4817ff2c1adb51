import { FlatList } from 'react-native'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useServices } from '../../hooks/useServices'
import { PickerOption } from './PickerOption'

const ROW_HEIGHT = 48
const VISIBLE_ROW_COUNT = 6.5
const LEADING_ROW_COUNT = 3

/** Every year from `minYear` to `maxYear`, scrolled to `selectedYear`. */
export function YearList({ minYear, maxYear, selectedYear, onSelect }) {
  const columnCount = useIsNarrow() ? 2 : 4
  const rowHeight = ROW_HEIGHT * Math.max(1, useServices().accessibility.getFontScale())
  const years = Array.from({ length: maxYear - minYear + 1 }, (_, index) => minYear + index)
  const selectedRowIndex = Math.floor((selectedYear - minYear) / columnCount)

  return (
    <FlatList
      key={columnCount}
      data={years}
      numColumns={columnCount}
      keyExtractor={String}
      initialScrollIndex={Math.max(0, selectedRowIndex - LEADING_ROW_COUNT)}
      getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
      windowSize={3}
      indicatorStyle='white'
      style={{ height: VISIBLE_ROW_COUNT * rowHeight, flexGrow: 0 }}
      renderItem={({ item: year }) => (
        <PickerOption
          title={String(year)}
          columnCount={columnCount}
          height={rowHeight}
          isSelected={year === selectedYear}
          onPress={() => onSelect(year)}
        />
      )}
    />
  )
}
