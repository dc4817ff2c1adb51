import { useNavigation } from '@react-navigation/native'
import { useAppStore } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { isSameYear } from '../../utils/dates'
import { getLocalDate } from '../../utils/localTime'
import { hasFired } from '../../utils/reminders'
import { colors } from '../theme'
import { Row } from '../ui/Row'

export function ReminderRow({ reminder, nowMs }) {
  const { t, formatDate, formatDateTime, isolateUserText } = useFormatters()
  const navigation = useNavigation()
  const place = useAppStore((state) => state.places[reminder.placeId])
  const openEditor = () => navigation.navigate('ReminderEditor', { reminderId: reminder.id })

  if (place.isMissing) {
    return (
      <Row
        label={formatDate(reminder.date, { hasYear: true })}
        hint={t('reminders.list.missingPlace')}
        onPress={openEditor}
      />
    )
  }

  const isPast = hasFired(reminder, nowMs)
  const today = getLocalDate(nowMs, place.timeZone)
  const hasYear = !isSameYear(reminder.date, today)
  const details = [isPast && t('reminders.list.past'), place.name, reminder.note]
  return (
    <Row
      label={formatDateTime(reminder.fireAt, place.timeZone, { hasYear })}
      labelColor={isPast ? colors.textSecondary : undefined}
      hint={details.filter(Boolean).map(isolateUserText).join(' · ')}
      onPress={openEditor}
    />
  )
}
