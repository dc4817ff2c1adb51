import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useFormatters } from '../../hooks/useFormatters'
import { formatPreciseCoordinates } from '../../localization/placeText'
import { SCREEN_MARGIN } from '../theme'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Row } from '../ui/Row'
import { Section } from '../ui/Section'

/** The country, with coordinates when another result has the same name and country. */
function formatCityHint(city, cities, { t, formatCoordinates }) {
  const hasNamesake = cities.some(
    (other) => other !== city && other.name === city.name && other.country === city.country
  )
  if (!hasNamesake) return city.country
  return t('places.search.cityWithCoordinates', {
    country: city.country,
    coordinates: formatCoordinates(city, 1),
  })
}

function NoResults({ coordinates, onClose }) {
  const { t } = useFormatters()
  const textProps = coordinates
    ? {
        icon: 'keypad-outline',
        title: t('places.search.notCoordinatesTitle'),
        message: t(`places.coordinates.errors.${coordinates.error}`, {
          unknownText: coordinates.unknownText,
        }),
      }
    : {
        icon: 'search-outline',
        title: t('places.search.noMatchTitle'),
        message: t('places.search.noMatch'),
      }
  return (
    <EmptyState {...textProps}>
      <Button
        variant='secondary'
        icon='map-outline'
        title={t('places.search.showMap')}
        onPress={onClose}
      />
    </EmptyState>
  )
}

/** Lists the `results` of `searchPlaces`. */
export function SearchResults({ results, onSelectPosition, onSelectPlace, onSelectCity, onClose }) {
  const formatters = useFormatters()
  const { t, formatCoordinates } = formatters
  const insets = useSafeAreaInsets()
  const { coordinates, savedPlaces, cities } = results
  const position = coordinates?.position
  const isEmpty = !position && savedPlaces.length === 0 && cities.length === 0

  return (
    <KeyboardAwareScrollView
      keyboardShouldPersistTaps='handled'
      keyboardDismissMode='on-drag'
      indicatorStyle='white'
      contentContainerStyle={{
        paddingHorizontal: SCREEN_MARGIN,
        paddingBottom: insets.bottom + SCREEN_MARGIN,
      }}
    >
      {isEmpty && <NoResults coordinates={coordinates} onClose={onClose} />}
      {position && (
        <Section title={t('places.coordinates.title')}>
          <Row
            icon='location-outline'
            label={formatPreciseCoordinates(position, formatters)}
            hint={t('places.search.placePin')}
            onPress={() => onSelectPosition(position)}
          />
        </Section>
      )}
      {savedPlaces.length > 0 && (
        <Section title={t('places.savedPlaces')}>
          {savedPlaces.map((place) => (
            <Row
              key={place.id}
              icon='bookmark-outline'
              label={place.name}
              hint={formatCoordinates(place)}
              trailingIcon={null}
              onPress={() => onSelectPlace(place)}
            />
          ))}
        </Section>
      )}
      {cities.length > 0 && (
        <Section title={t('places.search.cities')}>
          {/* Keyed by rank, so that a keystroke updates the rows instead of mounting new ones. */}
          {cities.map((city, rank) => (
            <Row
              key={rank}
              icon='location-outline'
              label={city.name}
              hint={formatCityHint(city, cities, formatters)}
              trailingIcon={null}
              onPress={() => onSelectCity(city)}
            />
          ))}
        </Section>
      )}
    </KeyboardAwareScrollView>
  )
}
