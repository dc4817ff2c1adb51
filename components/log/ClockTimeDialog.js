import { getLocalTime } from '../../utils/localTime'
import { DateTimeDialog } from '../ui/DateTimeDialog'

/** Asks for a time of day in `timeZone`, and passes `{ hour, minute }` to `onConfirm`. */
export function ClockTimeDialog({ timeZone, onConfirm, ...props }) {
  function confirmTime(timeMs) {
    const { hour, minute } = getLocalTime(timeMs, timeZone)
    onConfirm({ hour, minute })
  }
  return <DateTimeDialog mode='time' timeZone={timeZone} onConfirm={confirmTime} {...props} />
}
