import { MAX_DATE, MIN_DATE } from '../../utils/dates'
import { getLocalDate, getLocalNoonMs } from '../../utils/localTime'
import { DateTimeDialog } from './DateTimeDialog'

/** Asks for a supported `YYYY-MM-DD` date in `timeZone`. */
export function DateDialog({ date, timeZone, maxDate = MAX_DATE, onConfirm, ...props }) {
  return (
    <DateTimeDialog
      mode='date'
      timeZone={timeZone}
      valueMs={getLocalNoonMs(date, timeZone)}
      minimumMs={getLocalNoonMs(MIN_DATE, timeZone)}
      maximumMs={getLocalNoonMs(maxDate, timeZone)}
      onConfirm={(timeMs) => onConfirm(getLocalDate(timeMs, timeZone))}
      {...props}
    />
  )
}
