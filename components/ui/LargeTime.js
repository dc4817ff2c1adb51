import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { AppText } from './AppText'

/** Below these widths, three times fit a row only in a smaller size. */
const MIN_WIDTH_WITH_PERIOD = 390
const MIN_WIDTH_WITHOUT_PERIOD = 340

/** The time of an event in the large light type, with am or pm set small beside it. */
export function LargeTime({ timeMs, timeZone, className }) {
  const { digits, period } = useFormatters().formatTimeParts(timeMs, timeZone)
  const isNarrow = useIsNarrow(period ? MIN_WIDTH_WITH_PERIOD : MIN_WIDTH_WITHOUT_PERIOD)
  // On the smallest phones, '10:41 pm' fits a third of a card only in proportional digits.
  const isCondensed = useIsNarrow(MIN_WIDTH_WITHOUT_PERIOD) && Boolean(period)
  return (
    <AppText
      variant={isNarrow ? 'title' : 'time'}
      weight='light'
      isTabular={!isCondensed}
      className={className}
    >
      {digits}
      {period && <AppText variant={isCondensed ? 'caption' : 'hint'}> {period}</AppText>}
    </AppText>
  )
}
