import { useState } from 'react'
import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { changeSightingTime } from '../../store/forms/logDraft'
import { MAX_WITNESS_COUNT } from '../../store/forms/logSchema'
import { SIGHTING_TIME_FIELDS } from '../../utils/log/logs'
import { colors } from '../theme'
import { FieldError } from '../ui/FieldError'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'
import { TextField } from '../ui/TextField'
import { ClockTimeDialog } from './ClockTimeDialog'

export const REPORT_DETAIL_FIELDS = [...SIGHTING_TIME_FIELDS, 'witnessText']

function SightingTimeRow({ field, form: { draft, place, errors, setDraft, updateDraft } }) {
  const { t, formatClockTime } = useFormatters()
  const [isChoosing, setIsChoosing] = useState(false)
  const label = t(`log.fields.${field}`)
  const timeMs = draft[field]
  const isSet = timeMs !== null

  function confirmTime(localTime) {
    setIsChoosing(false)
    setDraft(changeSightingTime(draft, field, localTime, place.timeZone))
  }

  return (
    <>
      <View className='flex-row items-center'>
        <View className='flex-1'>
          <Row
            label={label}
            value={isSet ? formatClockTime(timeMs, place.timeZone) : t('log.details.addTime')}
            valueColor={isSet ? errors[field] && colors.danger : colors.accentText}
            trailingIcon={null}
            onPress={() => setIsChoosing(true)}
          />
        </View>
        {isSet && (
          <IconButton
            variant='plain'
            icon='close-circle'
            color={colors.textSecondary}
            label={t('log.details.clearTime', { name: label })}
            onPress={() => updateDraft({ [field]: null })}
          />
        )}
      </View>
      <FieldError message={errors[field] && t(errors[field])} className='px-4 pb-3' />
      {isChoosing && (
        <ClockTimeDialog
          title={label}
          valueMs={timeMs ?? draft.observedAt}
          timeZone={place.timeZone}
          onConfirm={confirmTime}
          onCancel={() => setIsChoosing(false)}
        />
      )}
    </>
  )
}

/** The optional fields of a report, collapsed until `isExpanded`. */
export function ReportDetailsSection({ form, isExpanded, onToggle }) {
  const { t, formatNumber } = useFormatters()
  const { draft, errors, updateDraft } = form
  const witnessError =
    errors.witnessText && t(errors.witnessText, { limit: formatNumber(MAX_WITNESS_COUNT) })

  return (
    <Section>
      <Row
        icon='stopwatch-outline'
        label={t('log.details.title')}
        hint={t('log.details.hint')}
        aria-expanded={isExpanded}
        trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
        onPress={onToggle}
      />
      {isExpanded &&
        SIGHTING_TIME_FIELDS.map((field) => (
          <SightingTimeRow key={field} field={field} form={form} />
        ))}
      {isExpanded && (
        <TextField
          className='p-4'
          label={t('log.fields.witnessCount')}
          inputMode='numeric'
          value={draft.witnessText}
          error={witnessError}
          onChangeText={(witnessText) => updateDraft({ witnessText })}
        />
      )}
    </Section>
  )
}
