import { View } from 'react-native'
import { useChangeAnnouncement } from '../../hooks/useAnnouncement'
import { useFormatters } from '../../hooks/useFormatters'
import { TUNING_RANGES } from '../../store/forms/tuningForm'
import { colors } from '../theme'
import { AppSlider } from '../ui/AppSlider'
import { AppText } from '../ui/AppText'
import { IconButton } from '../ui/IconButton'
import { LeftToRight } from '../ui/LeftToRight'

/**
 * One angle of `TUNING_RANGES`. The slider counts steps, which its float32 holds exactly, and the
 * buttons give single steps, which are too fine for a thumb.
 */
export function TuningSlider({ field, valueDeg, onChange }) {
  const { t, formatDegrees, formatSignedNumber } = useFormatters()
  const { min, max, step } = TUNING_RANGES[field]
  const label = t(`sky.tuning.${field}`)
  const valueText =
    min < 0
      ? formatSignedNumber(valueDeg, Number.isInteger(valueDeg) ? 0 : 1, '°')
      : formatDegrees(valueDeg)
  const stepCount = (max - min) / step
  const stepIndex = Math.round((valueDeg - min) / step)
  const selectStep = (index) => onChange(min + Math.round(index) * step)
  useChangeAnnouncement(valueText)

  return (
    <View>
      <View className='flex-row flex-wrap justify-between gap-x-3 px-4'>
        <AppText variant='hint' color={colors.textSoft}>
          {label}
        </AppText>
        <AppText variant='hint' weight='semibold' color={colors.text} isTabular>
          {valueText}
        </AppText>
      </View>
      <LeftToRight className='flex-row items-center px-1'>
        <IconButton
          icon='remove'
          variant='plain'
          label={t('common.decrease', { name: label })}
          isDisabled={stepIndex <= 0}
          onPress={() => selectStep(stepIndex - 1)}
        />
        <View className='flex-1'>
          <AppSlider
            label={label}
            valueText={valueText}
            min={0}
            max={stepCount}
            value={stepIndex}
            onChange={selectStep}
          />
        </View>
        <IconButton
          icon='add'
          variant='plain'
          label={t('common.increase', { name: label })}
          isDisabled={stepIndex >= stepCount}
          onPress={() => selectStep(stepIndex + 1)}
        />
      </LeftToRight>
    </View>
  )
}
