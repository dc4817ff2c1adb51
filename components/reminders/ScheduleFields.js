import { useState } from 'react'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { useIsNarrow } from '../../hooks/useIsNarrow'
import { MAX_OFFSET_MIN } from '../../store/forms/reminderSchema'
import { EveningDateDialog } from '../evening/EveningDateDialog'
import { AppSlider } from '../ui/AppSlider'
import { AppText } from '../ui/AppText'
import { FieldError } from '../ui/FieldError'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { Stepper } from '../ui/Stepper'

function DateField({ date, timeZone, error, onChange }) {
  const { t, formatDate } = useFormatters()
  const [isPicking, setIsPicking] = useState(false)

  return (
    <>
      <Row
        label={t('reminders.date')}
        value={formatDate(date, { hasYear: true })}
        onPress={() => setIsPicking(true)}
      />
      <FieldError message={error} className='px-4 pb-3' />
      {isPicking && (
        <EveningDateDialog
          date={date}
          timeZone={timeZone}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  )
}

function OffsetField({ offsetMin, error, onChange }) {
  const { t, formatNumber } = useFormatters()
  const isStacked = useIsNarrow()
  const controlProps = {
    value: offsetMin,
    valueText: t('format.minutes', { value: formatNumber(offsetMin) }),
    min: 0,
    max: MAX_OFFSET_MIN,
    onChange,
  }

  // The slider must not move under the finger: nothing above it wraps with the value.
  return (
    <View className='px-4 pt-2'>
      <View className={isStacked ? 'gap-1' : 'flex-row items-center gap-3'}>
        <AppText className={isStacked ? '' : 'flex-1'}>{t('reminders.offset')}</AppText>
        <Stepper label={t('reminders.offsetName')} {...controlProps} />
      </View>
      <AppSlider label={t('reminders.offset')} {...controlProps} />
      {error && (
        <View className='pb-3'>
          <FieldError message={error} />
          <AppText variant='hint'>{t('reminders.errors.timePassedHint')}</AppText>
        </View>
      )}
    </View>
  )
}

/** The date and the offset of `form`, a result of `useReminderForm`. */
export function ScheduleFields({ form: { draft, place, fireAt, errors, updateDraft } }) {
  const { t } = useFormatters()
  const error = errors.fireAt && t(errors.fireAt)
  const hasSunset = fireAt !== null

  return (
    <Section>
      <DateField
        date={draft.date}
        timeZone={place.timeZone}
        error={hasSunset ? null : error}
        onChange={(date) => updateDraft({ date })}
      />
      <OffsetField
        offsetMin={draft.offsetMin}
        error={hasSunset ? error : null}
        onChange={(offsetMin) => updateDraft({ offsetMin })}
      />
    </Section>
  )
}
