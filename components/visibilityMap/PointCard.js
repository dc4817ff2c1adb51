import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { describePoint } from '../../localization/mapText'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { CategoryBadge } from '../ui/CategoryBadge'
import { Panel } from '../ui/Panel'

/** The result at `point`, a `{ place, evening }`. Children are a control at the end of the card. */
export function PointCard({ point, mapDate, children }) {
  const { headline, lines } = describePoint(point, mapDate, useFormatters())
  return (
    <Panel className='flex-row items-center gap-2 px-4 py-3'>
      <View
        accessible
        aria-live='polite'
        testID='map-point'
        className='flex-1 flex-row items-center gap-3'
      >
        <CategoryBadge category={point.evening.category} size={40} />
        <View className='flex-1'>
          <AppText weight='semibold'>{point.place.name}</AppText>
          <AppText variant='hint' color={colors.text}>
            {headline}
          </AppText>
          {lines.map((line) => (
            <AppText key={line} variant='hint'>
              {line}
            </AppText>
          ))}
        </View>
      </View>
      {children}
    </Panel>
  )
}
