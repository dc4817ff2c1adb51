import { useMemo } from 'react'
import { LinearGradient } from 'expo-linear-gradient'
import { View } from 'react-native'
import { computeMoonAppearance } from '../../astronomy/moonAppearance'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { getViewingTime } from '../../utils/evening'
import { listEveningEvents } from '../../utils/eveningEvents'
import { computeSkyColors } from '../drawing/skyColors'
import { EveningBadge } from '../evening/EveningBadge'
import { EveningTimeline } from '../evening/EveningTimeline'
import { EveningVerdict } from '../evening/EveningVerdict'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { Panel } from '../ui/Panel'
import { PhaseGlyph } from '../ui/PhaseGlyph'

const DUSK_SUN_ALTITUDE_DEG = -5
const POLAR_SUN_ALTITUDES_DEG = { polar_day: 6, polar_night: -18 }
/** The sky is split at this stop, so that text of any size stays on its dark part. */
const AFTERGLOW_STOP_INDEX = 2
const AFTERGLOW_STOP_POSITIONS = [0, 0.48, 0.82, 1]
const AFTERGLOW_HEIGHT = 36
const MOON_SIZE = 56
/** On a narrower screen the timeline would push the form's fields out of view. */
const MIN_TIMELINE_WIDTH = 340

function FireTime({ place, date, fireAt }) {
  const { t, formatTimeParts, formatDayShift } = useFormatters()
  if (fireAt === null) return <AppText variant='title'>{t('reminders.noSunset')}</AppText>

  const { digits, period } = formatTimeParts(fireAt, place.timeZone)
  const suffix = [period, formatDayShift(fireAt, place.timeZone, date)].filter(Boolean).join(' ')
  return (
    <>
      <View className='flex-row items-center gap-1.5'>
        <Icon name='notifications' size={13} color={colors.accentText} />
        <AppText variant='label' color={colors.accentText} className='shrink'>
          {t('reminders.fireTime')}
        </AppText>
      </View>
      <AppText variant='display' isTabular>
        {digits}
        {suffix ? <AppText color={colors.textSoft}> {suffix}</AppText> : null}
      </AppText>
    </>
  )
}

function EveningMoon({ place, evening }) {
  const { illumPct, brightLimbDeg } = useMemo(
    () => computeMoonAppearance(place, getViewingTime(evening)),
    [place, evening]
  )
  return <PhaseGlyph illumPct={illumPct} brightLimbDeg={brightLimbDeg} size={MOON_SIZE} />
}

/** When the reminder fires, over the verdict and the times of its evening. */
export function ReminderSummary({ place, evening, fireAt }) {
  const formatters = useFormatters()
  const isStacked = useIsNarrow()
  const events = useIsNarrow(MIN_TIMELINE_WIDTH) ? [] : listEveningEvents(evening)
  const skyColors = computeSkyColors(
    POLAR_SUN_ALTITUDES_DEG[evening.visibilityStatus] ?? DUSK_SUN_ALTITUDE_DEG
  )
  const utcOffset = formatters.formatUtcOffset(fireAt ?? evening.transit, place.timeZone)

  return (
    <Panel className='overflow-hidden'>
      <LinearGradient colors={skyColors.slice(0, AFTERGLOW_STOP_INDEX + 1)}>
        <View className='flex-row items-center gap-3 pe-6 ps-4 pt-4'>
          <View accessible className='flex-1'>
            <FireTime place={place} date={evening.date} fireAt={fireAt} />
            <AppText variant='hint' color={colors.textSoft}>
              {[place.name, utcOffset].join(' · ')}
            </AppText>
          </View>
          {!isStacked && evening.category !== 'none' && (
            <EveningMoon place={place} evening={evening} />
          )}
        </View>
      </LinearGradient>
      <LinearGradient
        colors={skyColors.slice(AFTERGLOW_STOP_INDEX)}
        locations={AFTERGLOW_STOP_POSITIONS}
        style={{ height: AFTERGLOW_HEIGHT }}
      />
      <View className='gap-2.5 px-4 py-3.5'>
        <View accessible className={isStacked ? 'gap-2' : 'flex-row items-center gap-3'}>
          <EveningBadge evening={evening} />
          <EveningVerdict place={place} evening={evening} className='shrink' />
        </View>
        {events.length > 0 && (
          <EveningTimeline events={events} date={evening.date} timeZone={place.timeZone} />
        )}
      </View>
    </Panel>
  )
}
