import { useWindowDimensions, View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { SCREEN_MARGIN } from '../theme'
import { AppText } from '../ui/AppText'
import { LeftToRight } from '../ui/LeftToRight'
import { Panel } from '../ui/Panel'
import { StatStrip } from '../ui/StatStrip'
import { AltitudeCurve } from './AltitudeCurve'

const CURVE_INSET = 8

/** The day's altitude curve, over its moonrise, transit and moonset in the order that they occur. */
export function MoonDayPanel({ place, moonDay, moonState }) {
  const { t, formatList, formatTime } = useFormatters()
  const curveWidth = useWindowDimensions().width - 2 * (SCREEN_MARGIN + CURVE_INSET)
  // Side by side, the events are in the order of the curve's time axis.
  const EventsView = useIsNarrow() ? View : LeftToRight
  const { events, horizonStatus } = moonDay
  const formatTimes = (timesMs) =>
    formatList(timesMs.map((timeMs) => formatTime(timeMs, place.timeZone)))
  const stats = events.map(({ name, timesMs }) => ({
    label: t(`moon.events.${name}`),
    value: timesMs.length === 0 ? t('moon.noEvent') : formatTimes(timesMs),
  }))

  return (
    <Panel className='gap-1.5 pb-2.5 pt-2'>
      <View className='items-center'>
        <AltitudeCurve place={place} moonDay={moonDay} moonState={moonState} width={curveWidth} />
      </View>
      <View className='mx-3 gap-2.5 border-t border-hairline pt-2.5'>
        <EventsView>
          <StatStrip stats={stats} />
        </EventsView>
        {horizonStatus !== 'crosses_horizon' && (
          <AppText variant='hint' className='text-center'>
            {t(`moon.horizonNotes.${horizonStatus}`)}
          </AppText>
        )}
      </View>
    </Panel>
  )
}
