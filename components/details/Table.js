import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { AppText } from '../ui/AppText'

/** `title`, and the titles of `columns` unless large text makes each row name its own values. */
export function TableHeader({ title, columns }) {
  const isStacked = useIsNarrow()
  return (
    <View className='flex-row items-end gap-1 px-4 pb-1 pt-2'>
      <AppText variant='label' className='flex-1'>
        {title}
      </AppText>
      {!isStacked &&
        columns.map((column) => (
          <View key={column.title} aria-hidden className={`items-end ${column.widthClass}`}>
            <AppText variant='label'>{column.title}</AppText>
          </View>
        ))}
    </View>
  )
}

/**
 * `leading`, then one of `cells`, each `{ value, note }`, under each of `columns`, which are
 * `{ title, widthClass }`. Large text stacks them. `name` is `leading` as a screen reader says it.
 */
export function TableRow({ leading, columns, cells, name, color, surfaceColor }) {
  const { t, formatList } = useFormatters()
  const isStacked = useIsNarrow()
  const spokenCells = cells.flatMap(({ value, note }, index) => [
    t('details.namedValue', { name: columns[index].title, value }),
    note,
  ])
  return (
    <View
      accessible
      aria-label={formatList([name, ...spokenCells])}
      className={`px-4 py-1.5 ${isStacked ? '' : 'flex-row gap-1'}`}
      style={{ backgroundColor: surfaceColor }}
    >
      <View className={isStacked ? '' : 'flex-1'}>{leading}</View>
      {columns.map(({ title, widthClass }, index) => (
        <View
          key={title}
          className={isStacked ? 'flex-row flex-wrap items-baseline gap-x-3' : widthClass}
        >
          {isStacked && <AppText variant='hint'>{title}</AppText>}
          <View className={`max-w-full items-end ${isStacked ? 'grow' : ''}`}>
            <AppText isTabular color={color}>
              {cells[index].value}
            </AppText>
            {cells[index].note && <AppText variant='hint'>{cells[index].note}</AppText>}
          </View>
        </View>
      ))}
    </View>
  )
}
