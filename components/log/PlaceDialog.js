import { useShallow } from 'zustand/react/shallow'
import { useAppStore } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { formatPlaceName } from '../../localization/logText'
import { selectActivePlace, selectSavedPlaces } from '../../store/selectors'
import { colors } from '../theme'
import { ChoiceDialog } from './ChoiceDialog'

/** Offers the active place, the saved ones, and `originalPlaceId` even if it is neither. */
export function PlaceDialog({ selectedPlaceId, originalPlaceId, onSelect, onCancel }) {
  const formatters = useFormatters()
  const places = useAppStore(
    useShallow((state) => {
      const originalPlace = state.places[originalPlaceId]
      const candidates = [originalPlace, selectActivePlace(state), ...selectSavedPlaces(state)]
      return [...new Set(candidates.filter(Boolean))]
    })
  )

  function createChoice(place) {
    const isSelected = place.id === selectedPlaceId
    return {
      key: place.id,
      role: 'radio',
      'aria-checked': isSelected,
      label: formatPlaceName(place, formatters),
      labelColor: isSelected ? colors.accentText : undefined,
      hint: place.isMissing ? undefined : formatters.formatCoordinates(place),
      icon: isSelected ? 'radio-button-on' : 'radio-button-off',
      trailingIcon: null,
      onPress: () => onSelect(place),
    }
  }

  return (
    <ChoiceDialog
      title={formatters.t('log.fields.place')}
      choices={places.map(createChoice)}
      onCancel={onCancel}
    />
  )
}
