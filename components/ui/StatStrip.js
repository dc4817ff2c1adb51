import { View } from 'react-native'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { AppText } from './AppText'

const STACKED_CELL_CLASS = 'flex-row flex-wrap items-center justify-between gap-x-3'

/** A cell shrinks only if one of its `texts` can wrap, since it would otherwise split a word. */
function getCellClass(texts) {
  const canWrap = texts.some((text) => text?.includes(' '))
  return `grow items-center gap-0.5 px-1 ${canWrap ? 'shrink' : ''}`
}

/** Figures side by side, each `{ label, value }` and an optional `hint`. Large text stacks them. */
export function StatStrip({ stats }) {
  const isStacked = useIsNarrow()

  return (
    <View className={isStacked ? 'gap-2' : 'flex-row'}>
      {stats.map(({ label, value, hint }, index) => (
        <View
          key={label}
          accessible
          className={`${isStacked ? STACKED_CELL_CLASS : getCellClass([label, value, hint])} ${index > 0 && !isStacked ? 'border-s border-hairline' : ''}`}
        >
          <AppText variant='label' className='max-w-full text-center'>
            {label}
          </AppText>
          <AppText weight='semibold' className='max-w-full text-center'>
            {value}
          </AppText>
          {hint ? (
            <AppText variant='hint' className='max-w-full text-center'>
              {hint}
            </AppText>
          ) : null}
        </View>
      ))}
    </View>
  )
}
