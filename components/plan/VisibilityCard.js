import { useIsFocused } from '@react-navigation/native'
import { Pressable, View } from 'react-native'
import { useChangeAnnouncement } from '../../hooks/useAnnouncement'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { describeEvening, listEveningStats } from '../../localization/eveningText'
import { listEveningEvents } from '../../utils/eveningEvents'
import { EveningBadge } from '../evening/EveningBadge'
import { EveningTimeline } from '../evening/EveningTimeline'
import { EveningVerdict } from '../evening/EveningVerdict'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { IconButton } from '../ui/IconButton'
import { PANEL_CLASS } from '../ui/Panel'
import { StatStrip } from '../ui/StatStrip'

function CardHeader({ place, evening, crescentName, onOpenDetails }) {
  const { t } = useFormatters()
  const isStacked = useIsNarrow()

  const text = (
    <EveningVerdict
      accessible
      place={place}
      evening={evening}
      className={isStacked ? '' : 'flex-1 ps-3'}
    >
      {crescentName && (
        <AppText variant='label' color={colors.accentText}>
          {t('plan.firstCrescent', { crescentName })}
        </AppText>
      )}
    </EveningVerdict>
  )

  return (
    <View className='gap-2'>
      <View className='flex-row items-center justify-between'>
        <View accessible>
          <EveningBadge evening={evening} />
        </View>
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
  const date = formatters.formatDate(evening.date, { isLong: true })
  const { headline } = describeEvening(place, evening, formatters)
  useChangeAnnouncement([date, headline].join('. '), useIsFocused())

  // The whole card takes a tap, while a screen reader reads its parts and finds the chevron.
  return (
    <Pressable
      testID='visibility-card'
      accessible={false}
      tabIndex={-1}
      className={`${PANEL_CLASS} gap-2.5 px-4 py-3.5`}
      onPress={onOpenDetails}
    >
      <CardHeader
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
