import { View } from 'react-native'
import { useShallow } from 'zustand/react/shallow'
import { useAppStore } from '../../hooks/useAppStore'
import { useFormatters } from '../../hooks/useFormatters'
import { formatPlaceHint, formatPlaceName } from '../../localization/logText'
import { selectAssignablePlaces } from '../../store/selectors'
import { Button } from '../ui/Button'
import { ChoiceRow } from '../ui/ChoiceRow'
import { Dialog } from '../ui/Dialog'

/** Offers the active place, the saved ones, and `originalPlaceId` even if it is neither. */
export function PlaceChoiceDialog({ selectedPlaceId, originalPlaceId, onSelect, onCancel }) {
  const formatters = useFormatters()
  const { t } = formatters
  const places = useAppStore(
    useShallow((state) => {
      const candidates = [state.places[originalPlaceId], ...selectAssignablePlaces(state)]
      return [...new Set(candidates.filter(Boolean))]
    })
  )

  return (
    <Dialog
      title={t('log.fields.place')}
      message={places.length === 1 && t('log.onlyPlace')}
      actions={<Button variant='secondary' title={t('common.cancel')} onPress={onCancel} />}
      onClose={onCancel}
    >
      <View role='radiogroup'>
        {places.map((place) => (
          <ChoiceRow
            key={place.id}
            label={formatPlaceName(place, formatters)}
            hint={formatPlaceHint(place, formatters)}
            isSelected={place.id === selectedPlaceId}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
    </Dialog>
  )
}
