import { useState } from 'react'
import { useFormatters } from '../../hooks/useFormatters'
import { useToday } from '../../hooks/useNow'
import { formatPlaceHint, formatPlaceName } from '../../localization/logText'
import { changeObservedTime, changePlace } from '../../store/forms/logDraft'
import { getLocalDate } from '../../utils/localTime'
import { colors } from '../theme'
import { DateDialog } from '../ui/DateDialog'
import { FieldError } from '../ui/FieldError'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { CategoryRow } from './CategoryRow'
import { ClockTimeDialog } from './ClockTimeDialog'
import { PlaceChoiceDialog } from './PlaceChoiceDialog'

/** A row that leads with its `value`. The icon stands for `label`, which screen readers say. */
function FieldRow({ label, value, hint, error, ...props }) {
  const { formatList } = useFormatters()
  return (
    <>
      <Row
        aria-label={formatList([label, value, hint])}
        label={value}
        labelColor={error && colors.danger}
        hint={hint}
        {...props}
      />
      <FieldError message={error} className='px-4 pb-3' />
    </>
  )
}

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
        <FieldRow
          icon='calendar-outline'
          label={t('log.fields.date')}
          value={formatDate(date, { hasYear: true })}
          hint={formatHijriDate(date, { hasYear: true })}
          onPress={() => setDialogName('date')}
        />
        <FieldRow
          icon='time-outline'
          label={t('log.fields.time')}
          value={formatClockTime(draft.observedAt, timeZone)}
          hint={t('log.localTime', { utcOffset: formatUtcOffset(draft.observedAt, timeZone) })}
          error={errors.observedAt && t(errors.observedAt)}
          onPress={() => setDialogName('time')}
        />
        <FieldRow
          icon='location-outline'
          label={t('log.fields.place')}
          value={formatPlaceName(place, formatters)}
          hint={formatPlaceHint(place, formatters)}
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
        <PlaceChoiceDialog
          selectedPlaceId={place.id}
          originalPlaceId={originalPlaceId}
          onSelect={(newPlace) => confirmDraft(changePlace(draft, place, newPlace))}
          onCancel={closeDialog}
        />
      )}
    </>
  )
}
