import { useIsFocused } from '@react-navigation/native'
import { useWindowDimensions, View } from 'react-native'
import { useChangeAnnouncement } from '../../hooks/useAnnouncement'
import { useFormatters } from '../../hooks/useFormatters'
import { describeMoonImage } from '../../localization/moonText'
import { addDays, isSupportedDate } from '../../utils/dates'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { IconButton } from '../ui/IconButton'
import { ShadedMoon } from './ShadedMoon'

// The largest share of the window that leaves room for the figures under the image.
const MAX_WIDTH_FRACTION = 0.72
const MAX_HEIGHT_FRACTION = 0.3

/** The Moon's image over its illumination, phase and age, between buttons that step the `date`. */
export function PhaseSummary({ place, date, moonState, onDateChange }) {
  const formatters = useFormatters()
  const { t, formatIllumination, formatAge, formatDate } = formatters
  const { width, height } = useWindowDimensions()
  const size = Math.round(Math.min(MAX_WIDTH_FRACTION * width, MAX_HEIGHT_FRACTION * height))
  const illumination = formatIllumination(moonState.illumPct)
  const previousDate = addDays(date, -1)
  const nextDate = addDays(date, 1)
  const phase = t(`moon.phases.${moonState.phaseName}`)
  useChangeAnnouncement([formatDate(date, { isLong: true }), phase].join('. '), useIsFocused())

  return (
    <View className='items-center'>
      <ShadedMoon
        size={size}
        appearance={moonState}
        label={describeMoonImage(place, moonState, formatters)}
      />
      <View className='flex-row items-center self-stretch pt-1.5'>
        <IconButton
          icon='chevron-back'
          label={t('moon.previousDay')}
          isDisabled={!isSupportedDate(previousDate)}
          onPress={() => onDateChange(previousDate)}
        />
        <AppText
          variant='display'
          isTabular
          aria-label={t('moon.illuminationLabel', { illumination })}
          className='flex-1 text-center'
        >
          {illumination}
        </AppText>
        <IconButton
          icon='chevron-forward'
          label={t('moon.nextDay')}
          isDisabled={!isSupportedDate(nextDate)}
          onPress={() => onDateChange(nextDate)}
        />
      </View>
      <AppText color={colors.textSecondary} className='text-center'>
        {t('moon.phaseAndAge', {
          phase,
          age: formatAge(moonState.ageHours),
        })}
      </AppText>
    </View>
  )
}
