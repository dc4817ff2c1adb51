import { useState } from 'react'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { MAX_OFFSET_MIN } from '../../store/forms/reminderSchema'
import { AppSlider } from '../ui/AppSlider'
import { AppText } from '../ui/AppText'
import { DateDialog } from '../ui/DateDialog'
import { FieldError } from '../ui/FieldError'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { Stepper } from '../ui/Stepper'

function DateField({ date, timeZone, error, onChange }) {
  const { t, formatDate } = useFormatters()
  const [isPicking, setIsPicking] = useState(false)

  function confirmDate(pickedDate) {
    setIsPicking(false)
    onChange(pickedDate)
  }

  return (
    <>
      <Row
        label={t('reminders.date')}
        value={formatDate(date, { hasYear: true })}
        onPress={() => setIsPicking(true)}
      />
      <FieldError message={error} className='px-4 pb-3' />
      {isPicking && (
        <DateDialog
          title={t('plan.chooseDate')}
          date={date}
          timeZone={timeZone}
          onConfirm={confirmDate}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  )
}

function OffsetField({ offsetMin, error, onChange }) {
  const { t, formatNumber } = useFormatters()
  const controlProps = {
    value: offsetMin,
    valueText: t('format.minutes', { value: formatNumber(offsetMin) }),
    min: 0,
    max: MAX_OFFSET_MIN,
    onChange,
  }

  // The error comes last, so that the slider does not move under the finger when it appears.
  return (
    <View className='pt-1'>
      <Row label={t('reminders.offset')}>
        <Stepper label={t('reminders.offsetName')} {...controlProps} />
      </Row>
      <View className='px-4'>
        <AppSlider label={t('reminders.offset')} {...controlProps} />
        {error && (
          <View className='pb-3'>
            <FieldError message={error} />
            <AppText variant='hint'>{t('reminders.errors.timePassedHint')}</AppText>
          </View>
        )}
      </View>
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
