import { Pressable, View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { describeEvening, listEveningStats } from '../../localization/eveningText'
import { listEveningEvents } from '../../utils/eveningEvents'
import { EveningTimeline } from '../evening/EveningTimeline'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { CategoryBadge } from '../ui/CategoryBadge'
import { IconButton } from '../ui/IconButton'
import { PANEL_CLASS } from '../ui/Panel'
import { StatStrip } from '../ui/StatStrip'

const NO_CATEGORY_ICONS = { polar_day: 'sunny-outline', moon_circumpolar: 'sync-outline' }

function Verdict({ place, evening, crescentName, onOpenDetails }) {
  const formatters = useFormatters()
  const { t } = formatters
  const isStacked = useIsNarrow()
  const { headline, detail } = describeEvening(place, evening, formatters)

  const text = (
    <View accessible className={isStacked ? '' : 'flex-1 ps-3'}>
      {crescentName && (
        <AppText variant='label' color={colors.accentText}>
          {t('plan.firstCrescent', { crescentName })}
        </AppText>
      )}
      <AppText variant='heading'>{headline}</AppText>
      <AppText variant='hint'>{detail}</AppText>
    </View>
  )

  return (
    <View className='gap-2'>
      <View className='flex-row items-center justify-between'>
        <CategoryBadge
          category={evening.category}
          size={44}
          noneIcon={NO_CATEGORY_ICONS[evening.visibilityStatus] ?? 'moon-outline'}
        />
        {!isStacked && text}
        <IconButton
          variant='plain'
          icon='chevron-forward'
          color={colors.textSecondary}
          label={t('plan.details')}
          style={{ marginEnd: -14, marginStart: -8 }}
          onPress={onOpenDetails}
        />
      </View>
      {isStacked && text}
    </View>
  )
}

/** `crescentName` is set when `evening` is a first crescent. */
export function VisibilityCard({ place, evening, crescentName, onOpenDetails }) {
  const formatters = useFormatters()
  const events = listEveningEvents(evening)

  // The whole card takes a tap, while a screen reader reads its parts and finds the chevron.
  return (
    <Pressable
      testID='visibility-card'
      accessible={false}
      tabIndex={-1}
      className={`${PANEL_CLASS} gap-2.5 px-4 py-3.5`}
      onPress={onOpenDetails}
    >
      <Verdict
        place={place}
        evening={evening}
        crescentName={crescentName}
        onOpenDetails={onOpenDetails}
      />
      {events.length > 0 && (
        <EveningTimeline events={events} date={evening.date} timeZone={place.timeZone} />
      )}
      <View className='border-t border-hairline pt-2.5'>
        <StatStrip stats={listEveningStats(evening, formatters)} />
      </View>
    </Pressable>
  )
}
