import { View } from 'react-native'
import { useChangeAnnouncement } from '../../hooks/useAnnouncement'
import { useFormatters } from '../../hooks/useFormatters'
import { describePoint } from '../../localization/mapText'
import { EveningBadge } from '../evening/EveningBadge'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Panel } from '../ui/Panel'

/** The result at `point`, a `{ place, evening }`. Children are a control at the end of the card. */
export function PointCard({ point, mapDate, children }) {
  const { headline, utcOffset, lines } = describePoint(point, mapDate, useFormatters())
  useChangeAnnouncement([point.place.name, headline, ...lines].join('. '))
  return (
    <Panel className='flex-row items-center gap-2 px-4 py-3'>
      <View accessible testID='map-point' className='flex-1 flex-row items-center gap-3'>
        <EveningBadge evening={point.evening} size={40} />
        <View className='flex-1'>
          <View className='flex-row flex-wrap items-baseline gap-x-2'>
            <AppText weight='semibold' className='max-w-full'>
              {point.place.name}
            </AppText>
            <AppText variant='hint'>{utcOffset}</AppText>
          </View>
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
