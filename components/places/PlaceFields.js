import { Platform, View } from 'react-native'
import { useSetting } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import { formatTimeZone } from '../../localization/placeText'
import {
  MAX_ELEVATION_M,
  MAX_PLACE_NAME_LENGTH,
  MIN_ELEVATION_M,
} from '../../store/forms/placeForm'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { TextField } from '../ui/TextField'
import { Touchable } from '../ui/Touchable'

// The iOS number pads have no minus key, which a place below sea level needs.
const SIGNED_NUMBER_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  default: 'numeric',
})

function TimeZoneField({ timeZone, onPress }) {
  const formatters = useFormatters()
  const label = formatters.t('places.timeZone')
  const value = formatTimeZone(timeZone, useNow(), formatters)
  return (
    <View className='gap-1.5'>
      <AppText variant='hint' aria-hidden>
        {label}
      </AppText>
      <Touchable
        aria-label={formatters.formatList([label, value])}
        pressedScale={0.99}
        className='flex-row items-center gap-2 rounded-button border border-control bg-control p-3'
        onPress={onPress}
      >
        <AppText className='flex-1'>{value}</AppText>
        <Icon name='chevron-forward' size={17} color={colors.textSecondary} />
      </Touchable>
    </View>
  )
}

/** The fields of `createPlaceValues`. `errors` holds a translation key for each invalid one. */
export function PlaceFields({ values, errors, hasName, onChange, onEditTimeZone }) {
  const { t, formatElevation, formatNumber } = useFormatters()
  const elevationUnit = useSetting('elevationUnit')
  const limits = {
    maxNameLength: formatNumber(MAX_PLACE_NAME_LENGTH),
    minElevation: formatElevation(MIN_ELEVATION_M),
    maxElevation: formatElevation(MAX_ELEVATION_M),
  }

  return (
    <>
      {hasName && (
        <TextField
          selectTextOnFocus
          autoCapitalize='words'
          label={t('places.name')}
          value={values.name}
          characterLimit={MAX_PLACE_NAME_LENGTH}
          error={errors.name && t(errors.name, limits)}
          onChangeText={(name) => onChange({ name })}
        />
      )}
      <TimeZoneField timeZone={values.timeZone} onPress={onEditTimeZone} />
      <TextField
        selectTextOnFocus
        keyboardType={SIGNED_NUMBER_KEYBOARD}
        label={t(`places.elevationField.${elevationUnit}`)}
        value={values.elevationText}
        error={errors.elevationText && t(errors.elevationText, limits)}
        onChangeText={(elevationText) => onChange({ elevationText })}
      />
    </>
  )
}
