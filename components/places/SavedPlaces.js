import { View } from 'react-native'
import { useSetting } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { IconButton } from '../ui/IconButton'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'

function SavedPlaceRow({ place, isSelected, onSelect, onEdit }) {
  const { t, formatCoordinates } = useFormatters()
  const isActive = useSetting('activePlaceId') === place.id
  return (
    <View className='flex-row items-center pe-1.5'>
      <Row
        label={place.name}
        hint={formatCoordinates(place)}
        value={isActive ? t('places.inUse') : undefined}
        valueColor={colors.accentText}
        leading={
          <Icon
            name={isSelected ? 'bookmark' : 'bookmark-outline'}
            color={isSelected ? colors.accentText : colors.textSecondary}
          />
        }
        trailingIcon={null}
        aria-selected={isSelected}
        style={{ flex: 1 }}
        onPress={() => onSelect(place)}
      />
      <IconButton
        variant='plain'
        icon='create-outline'
        color={colors.textSecondary}
        label={t('places.editNamedPlace', { name: place.name })}
        onPress={() => onEdit(place)}
      />
    </View>
  )
}

export function SavedPlaces({ places, selectedId, onSelect, onEdit }) {
  const { t } = useFormatters()
  return (
    <Section title={t('places.savedPlaces')}>
      {places.length === 0 && (
        <AppText variant='hint' className='px-4 py-3.5'>
          {t('places.noSavedPlaces')}
        </AppText>
      )}
      {places.map((place) => (
        <SavedPlaceRow
          key={place.id}
          place={place}
          isSelected={place.id === selectedId}
          onSelect={onSelect}
          onEdit={onEdit}
        />
      ))}
    </Section>
  )
}
