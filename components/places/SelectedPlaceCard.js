import { View } from 'react-native'
import { useChangeAnnouncement } from '../../hooks/useAnnouncement'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import { formatPreciseCoordinates, formatTimeZone } from '../../localization/placeText'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'

function CardHeading({ icon, title, subtitle }) {
  useChangeAnnouncement([title, subtitle].join('. '))
  return (
    <View accessible className='flex-row items-center gap-3 px-4 py-3'>
      <Icon name={icon} size={22} color={colors.accentText} />
      <View className='flex-1'>
        <AppText variant='heading'>{title}</AppText>
        <AppText variant='hint' isTabular>
          {subtitle}
        </AppText>
      </View>
    </View>
  )
}

/** The place under the pin, or an invitation while `place` is null. */
export function SelectedPlaceCard({ place, onEditTimeZone, onEditElevation }) {
  const formatters = useFormatters()
  const { t, formatElevation, isNamedByCoordinates } = formatters
  const nowMs = useNow()

  if (!place) {
    return (
      <Section>
        <CardHeading
          icon='location-outline'
          title={t('places.noSelectionTitle')}
          subtitle={t('places.noSelection')}
        />
      </Section>
    )
  }
  const coordinates = formatPreciseCoordinates(place, formatters)
  const isUnnamed = isNamedByCoordinates(place)
  return (
    <Section>
      <CardHeading
        icon={place.isCurrent ? 'navigate' : 'location'}
        title={isUnnamed ? coordinates : place.name}
        subtitle={isUnnamed ? t('places.noNearbyCity') : coordinates}
      />
      <Row
        label={t('places.timeZone')}
        value={formatTimeZone(place.timeZone, nowMs, formatters)}
        onPress={onEditTimeZone}
      />
      <Row
        label={t('places.elevation')}
        value={formatElevation(place.elevationM)}
        onPress={onEditElevation}
      />
    </Section>
  )
}
