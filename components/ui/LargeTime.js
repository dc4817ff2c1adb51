import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { AppText } from './AppText'

/** Below this width, three times with their periods fit a row only in a smaller size. */
const MIN_WIDTH_WITH_PERIOD = 360

/** The time of an event in the large light type, with am or pm set small beside it. */
export function LargeTime({ timeMs, timeZone, className }) {
  const { digits, period } = useFormatters().formatTimeParts(timeMs, timeZone)
  const isNarrow = useIsNarrow(MIN_WIDTH_WITH_PERIOD)
  return (
    <AppText
      variant={period && isNarrow ? 'title' : 'time'}
      weight='light'
      isTabular
      className={className}
    >
      {digits}
      {period && <AppText variant='hint'> {period}</AppText>}
    </AppText>
  )
}
