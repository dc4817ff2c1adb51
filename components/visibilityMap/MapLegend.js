import { View } from 'react-native'
import { MAX_LATITUDE_DEG } from '../../astronomy/visibilityGrid'
import { useFormatters } from '../../hooks/useFormatters'
import { listLegendEntries } from '../../localization/mapText'
import { Drawing } from '../drawing/Drawing'
import { AppText } from '../ui/AppText'
import { CategoryBadge } from '../ui/CategoryBadge'
import { Section } from '../ui/Section'
import { drawNoneSwatch } from './drawNoneSwatch'

const KEY_SIZE = 22

function drawKey(canvas) {
  drawNoneSwatch(canvas, { x: 0, y: 0, size: KEY_SIZE })
}

export function MapLegend() {
  const formatters = useFormatters()
  const { t, formatDegrees } = formatters
  return (
    <Section hint={t('map.legendHint', { latitude: formatDegrees(MAX_LATITUDE_DEG) })}>
      <View className='gap-1.5 px-4 py-3'>
        {listLegendEntries(formatters).map(({ category, text }) => (
          <View key={category} accessible className='flex-row items-center gap-3'>
            {category === 'none' ? (
              <Drawing width={KEY_SIZE} height={KEY_SIZE} draw={drawKey} label={t('map.stripes')} />
            ) : (
              <CategoryBadge category={category} size={KEY_SIZE} />
            )}
            <AppText className='flex-1'>{text}</AppText>
          </View>
        ))}
      </View>
    </Section>
  )
}
