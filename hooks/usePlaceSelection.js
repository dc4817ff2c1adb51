import { useState } from 'react'
import { useActivePlace, useAppStore } from './useAppStore'

/**
 * The place under the picker's pin: a stored place, a draft, or null before the first choice. It
 * starts as the active place, and returns to it when the selected place is deleted.
 */
export function usePlaceSelection() {
  const places = useAppStore((state) => state.places)
  const activePlace = useActivePlace()
  const [selection, setSelection] = useState(null)

  /** A draft at the very position of a saved place selects that place, so it is not saved twice. */
  function selectPlace(place) {
    const isSamePosition = ({ isSaved, lat, lon }) =>
      isSaved && lat === place.lat && lon === place.lon
    setSelection(place.id ? place : (Object.values(places).find(isSamePosition) ?? place))
  }

  const currentSelection = selection?.id ? places[selection.id] : selection
  return { selectedPlace: currentSelection ?? activePlace, selectPlace }
}
