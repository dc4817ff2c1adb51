import { useState } from 'react'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useNow'
import { formatPlaceName } from '../../localization/logText'
import { changeObservedTime, changePlace } from '../../store/forms/logDraft'
import { getLocalDate } from '../../utils/localTime'
import { colors } from '../theme'
import { DateDialog } from '../ui/DateDialog'
import { FieldError } from '../ui/FieldError'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { CategoryRow } from './CategoryRow'
import { ClockTimeDialog } from './ClockTimeDialog'
import { PlaceDialog } from './PlaceDialog'

export function WhenAndWhereSection({ form: { draft, place, errors, setDraft } }) {
  const formatters = useFormatters()
  const { t, formatClockTime, formatDate, formatHijriDate, formatUtcOffset } = formatters
  const { timeZone } = place
  const today = useToday(timeZone)
  const [originalPlaceId] = useState(place.id)
  const [dialogName, setDialogName] = useState(null)
  const date = getLocalDate(draft.observedAt, timeZone)
  const closeDialog = () => setDialogName(null)

  function confirmDraft(changedDraft) {
    closeDialog()
    setDraft(changedDraft)
  }

  return (
    <>
      <Section title={t('log.sections.whenAndWhere')}>
        <Row
          label={t('log.fields.date')}
          hint={formatHijriDate(date, { hasYear: true })}
          value={formatDate(date, { hasYear: true })}
          onPress={() => setDialogName('date')}
        />
        <View>
          <Row
            label={t('log.fields.time')}
            hint={t('log.localTime', { utcOffset: formatUtcOffset(draft.observedAt, timeZone) })}
            value={formatClockTime(draft.observedAt, timeZone)}
            valueColor={errors.observedAt && colors.danger}
            onPress={() => setDialogName('time')}
          />
          <FieldError message={errors.observedAt && t(errors.observedAt)} className='px-4 pb-3' />
        </View>
        <Row
          label={t('log.fields.place')}
          value={formatPlaceName(place, formatters)}
          onPress={() => setDialogName('place')}
        />
        {!place.isMissing && <CategoryRow draft={draft} place={place} />}
      </Section>

      {dialogName === 'date' && (
        <DateDialog
          title={t('log.fields.date')}
          date={date < today ? date : today}
          maxDate={today}
          timeZone={timeZone}
          onConfirm={(newDate) =>
            confirmDraft(changeObservedTime(draft, { date: newDate }, timeZone))
          }
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'time' && (
        <ClockTimeDialog
          title={t('log.fields.time')}
          valueMs={draft.observedAt}
          timeZone={timeZone}
          onConfirm={(localTime) => confirmDraft(changeObservedTime(draft, localTime, timeZone))}
          onCancel={closeDialog}
        />
      )}
      {dialogName === 'place' && (
        <PlaceDialog
          selectedPlaceId={place.id}
          originalPlaceId={originalPlaceId}
          onSelect={(newPlace) => confirmDraft(changePlace(draft, place, newPlace))}
          onCancel={closeDialog}
        />
      )}
    </>
  )
}
