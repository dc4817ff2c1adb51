import { View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { describeSightingConflict, describeSkyCondition } from '../../localization/logText'
import { MAX_NOTES_LENGTH } from '../../store/forms/logSchema'
import { LOG_OPTICS, LOG_RESULTS } from '../../store/recordShapes'
import { findSightingConflict } from '../../utils/log/logs'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Notice } from '../ui/Notice'
import { Section } from '../ui/Section'
import { SegmentedControl } from '../ui/SegmentedControl'
import { TextField } from '../ui/TextField'
import { PickerField } from './PickerField'

const SKY_CONDITIONS = [1, 2, 3, 4, 5]

function SkyConditionField({ value, onChange }) {
  const formatters = useFormatters()
  const label = formatters.t('log.fields.skyCondition')
  return (
    <View className='gap-1.5'>
      <View className='flex-row flex-wrap justify-between gap-x-3'>
        <AppText variant='hint'>{label}</AppText>
        <AppText variant='hint' color={colors.textSoft} className='shrink'>
          {describeSkyCondition(value, formatters)}
        </AppText>
      </View>
      <SegmentedControl
        label={label}
        options={SKY_CONDITIONS.map((skyCondition) => ({
          value: skyCondition,
          label: formatters.formatNumber(skyCondition),
          spokenLabel: describeSkyCondition(skyCondition, formatters),
        }))}
        value={value}
        onChange={onChange}
      />
    </View>
  )
}

export function ObservationSection({ form: { draft, place, errors, updateDraft } }) {
  const formatters = useFormatters()
  const { t, formatNumber } = formatters
  const conflict = findSightingConflict(draft, place)

  return (
    <Section title={t('log.sections.observation')}>
      <View className='gap-3.5 p-4'>
        <PickerField
          label={t('log.fields.result')}
          placeholder={t('log.chooseResult')}
          options={LOG_RESULTS.map((value) => ({ value, label: t(`log.results.${value}`) }))}
          value={draft.result}
          error={errors.result && t(errors.result)}
          onChange={(result) => updateDraft({ result })}
        />
        {conflict && (
          <Notice
            isAnnounced
            message={t('log.conflictWarning', {
              conflict: describeSightingConflict(conflict, place.timeZone, formatters),
            })}
          />
        )}
        <PickerField
          label={t('log.fields.optics')}
          options={LOG_OPTICS.map((value) => ({ value, label: t(`log.optics.${value}`) }))}
          value={draft.optics}
          error={errors.optics && t(errors.optics)}
          onChange={(optics) => updateDraft({ optics })}
        />
        <SkyConditionField
          value={draft.skyCondition}
          onChange={(skyCondition) => updateDraft({ skyCondition })}
        />
        <TextField
          multiline
          scrollEnabled={false}
          label={t('log.fields.notes')}
          placeholder={t('log.notesPlaceholder')}
          characterLimit={MAX_NOTES_LENGTH}
          value={draft.notes}
          error={errors.notes && t(errors.notes, { limit: formatNumber(MAX_NOTES_LENGTH) })}
          onChangeText={(notes) => updateDraft({ notes })}
        />
      </View>
    </Section>
  )
}
