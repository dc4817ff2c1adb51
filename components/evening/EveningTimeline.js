import { LinearGradient } from 'expo-linear-gradient'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { useIsRtl } from '../../hooks/useIsRtl'
import { applyOpacity, colors } from '../theme'
import { AppText } from '../ui/AppText'
import { LargeTime } from '../ui/LargeTime'

const EVENT_COLORS = {
  sunset: colors.sun,
  bestTime: colors.accent,
  moonset: colors.textSecondary,
  moonrise: colors.moonLit,
}

function EventDot({ name }) {
  if (name !== 'bestTime') {
    return (
      <View className='h-2.5 w-2.5 rounded-full' style={{ backgroundColor: EVENT_COLORS[name] }} />
    )
  }
  return (
    <View
      className='rounded-full p-1'
      style={{ backgroundColor: applyOpacity(colors.accent, 0.45) }}
    >
      <View className='h-2.5 w-2.5 rounded-full bg-text' />
    </View>
  )
}

function TimelineBar({ events }) {
  const stops = events.map(({ name }) =>
    applyOpacity(EVENT_COLORS[name], name === 'moonset' ? 0.3 : 0.9)
  )
  const [startX, endX] = useIsRtl() ? [1, 0] : [0, 1]
  return (
    <View className='h-5 justify-center'>
      <LinearGradient
        colors={stops}
        start={{ x: startX, y: 0 }}
        end={{ x: endX, y: 0 }}
        style={{ height: 4, marginHorizontal: 5 }}
      />
      <View className='absolute inset-0 flex-row items-center justify-between'>
        {events.map(({ name }) => (
          <EventDot key={name} name={name} />
        ))}
      </View>
    </View>
  )
}

// React Native has no 'end' text alignment, and mirrors 'right' in a right-to-left layout.
const ALIGNMENTS = {
  start: { cellClass: 'items-start', labelClass: '' },
  center: { cellClass: 'items-center', labelClass: 'text-center' },
  end: { cellClass: 'items-end', labelClass: 'text-right' },
}

function getAlignment(index, eventCount) {
  if (eventCount === 1) return ALIGNMENTS.center
  if (index === 0) return ALIGNMENTS.start
  return index === eventCount - 1 ? ALIGNMENTS.end : ALIGNMENTS.center
}

/** The `events` of `listEveningEvents` along a bar, or one under another with large text. */
export function EveningTimeline({ events, date, timeZone }) {
  const { t, formatDayShift } = useFormatters()
  const isStacked = useIsNarrow()
  const dayShifts = events.map(({ timeMs }) => formatDayShift(timeMs, timeZone, date))
  // Columns align at the bottom, since labels wrap unequally, so each needs the same last line.
  const blankDayShift = !isStacked && dayShifts.some(Boolean) ? '\u00a0' : null

  return (
    <View className='gap-1'>
      {!isStacked && events.length > 1 && <TimelineBar events={events} />}
      <View className={isStacked ? 'gap-2' : 'flex-row'}>
        {events.map(({ name, timeMs }, index) => {
          const dayShift = dayShifts[index] ?? blankDayShift
          const { cellClass, labelClass } = isStacked
            ? ALIGNMENTS.start
            : getAlignment(index, events.length)
          return (
            <View
              key={name}
              accessible
              className={isStacked ? cellClass : `flex-1 justify-end ${cellClass}`}
            >
              <AppText
                variant='label'
                color={name === 'bestTime' ? colors.accentText : undefined}
                className={labelClass}
              >
                {t(`evening.${name}`)}
              </AppText>
              <LargeTime timeMs={timeMs} timeZone={timeZone} />
              {dayShift && <AppText variant='hint'>{dayShift}</AppText>}
            </View>
          )
        })}
      </View>
    </View>
  )
}
