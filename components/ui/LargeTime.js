import { useFormatters } from '../../hooks/useFormatters'
import { AppText } from './AppText'

/** The time of an event in the large light type, with am or pm set small beside it. */
export function LargeTime({ timeMs, timeZone, className }) {
  const { digits, period } = useFormatters().formatTimeParts(timeMs, timeZone)
  return (
    <AppText variant='time' isTabular className={className}>
      {digits}
      {period && <AppText variant='hint'> {period}</AppText>}
    </AppText>
  )
}
