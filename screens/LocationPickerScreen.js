import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, ScrollView } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useShallow } from 'zustand/react/shallow'
import { CoordinatesDialog } from '../components/places/CoordinatesDialog'
import { PickerMap } from '../components/places/PickerMap'
import { PlaceDialog } from '../components/places/PlaceDialog'
import { PlaceSearch } from '../components/places/PlaceSearch'
import { PositionButtons } from '../components/places/PositionButtons'
import { SavedPlaces } from '../components/places/SavedPlaces'
import { SelectedPlaceCard } from '../components/places/SelectedPlaceCard'
import { useCurrentLocation } from '../components/places/useCurrentLocation'
import { Button } from '../components/ui/Button'
import { ButtonRow } from '../components/ui/ButtonRow'
import { StackScreen } from '../components/ui/StackScreen'
import { showToast } from '../components/ui/Toast'
import { useAppStore, useSetting, useStoreApi } from '../hooks/useAppStore'
import { useCreatePinDraft } from '../hooks/useCreatePinDraft'
import { useOpenPlan } from '../hooks/useOpenPlan'
import { usePlaceSelection } from '../hooks/usePlaceSelection'
import { selectSavedPlaces } from '../store/selectors'

export function LocationPickerScreen() {
  const { t } = useTranslation()
  const { activatePlace, savePlace, updatePlace } = useStoreApi().getState()
  const savedPlaces = useAppStore(useShallow(selectSavedPlaces))
  const isOnboarded = useSetting('onboarded')
  const openPlan = useOpenPlan()
  const createPinDraft = useCreatePinDraft()
  const currentLocation = useCurrentLocation()
  const { selectedPlace, selectPlace } = usePlaceSelection()
  const [focusPosition, setFocusPosition] = useState(null)
  const [query, setQuery] = useState('')
  const [isEnteringCoordinates, setIsEnteringCoordinates] = useState(false)
  const [placeDialog, setPlaceDialog] = useState(null)
  const isMotionReduced = useReducedMotion()
  const scrollRef = useRef(null)

  function movePin(position) {
    currentLocation.cancel()
    selectPlace(createPinDraft(position))
  }

  /** Selects a place that did not come from the map, and brings it into view. */
  function revealPlace(place) {
    currentLocation.cancel()
    selectPlace(place)
    setFocusPosition({ lat: place.lat, lon: place.lon })
    setQuery('')
    setIsEnteringCoordinates(false)
    Keyboard.dismiss()
    scrollRef.current.scrollTo({ y: 0, animated: !isMotionReduced })
  }

  async function selectCurrentLocation() {
    const { draft } = await currentLocation.locate()
    if (draft) revealPlace(draft)
  }

  function openPlaceDialog(mode, place = selectedPlace) {
    currentLocation.cancel()
    setPlaceDialog({ mode, place })
  }

  async function submitPlaceDialog(changes) {
    const { mode, place } = placeDialog
    setPlaceDialog(null)
    if (mode === 'save') {
      showToast(t('places.placeSaved', { name: changes.name }), 'success')
      selectPlace(await savePlace({ ...place, ...changes }))
    } else if (place.id) {
      updatePlace(place.id, changes)
    } else {
      selectPlace({ ...place, ...changes })
    }
  }

  function activateSelectedPlace() {
    activatePlace(selectedPlace)
    // The first place completes onboarding, which replaces this screen with Plan.
    if (isOnboarded) openPlan()
  }

  const isSaved = selectedPlace?.isSaved
  const footer = (
    <ButtonRow>
      <Button
        variant='secondary'
        icon={isSaved ? 'create-outline' : 'bookmark-outline'}
        title={t(isSaved ? 'places.editPlace' : 'places.savePlace')}
        isDisabled={!selectedPlace}
        onPress={() => openPlaceDialog(isSaved ? 'edit' : 'save')}
      />
      <Button
        icon='checkmark'
        title={t('places.use')}
        isDisabled={!selectedPlace}
        onPress={activateSelectedPlace}
      />
    </ButtonRow>
  )

  return (
    <StackScreen
      title={t('places.title')}
      isScrollable={false}
      footer={query.trim() === '' ? footer : null}
    >
      <PlaceSearch
        query={query}
        savedPlaces={savedPlaces}
        onQueryChange={setQuery}
        onSelect={revealPlace}
      >
        <ScrollView
          ref={scrollRef}
          indicatorStyle='white'
          contentContainerClassName='gap-2.5 px-4 pb-4'
        >
          <PickerMap place={selectedPlace} focusPosition={focusPosition} onPinChange={movePin} />
          <SelectedPlaceCard
            place={selectedPlace}
            onEditTimeZone={() => openPlaceDialog('timeZone')}
            onEditElevation={() => openPlaceDialog('details')}
          />
          <PositionButtons
            blocker={currentLocation.blocker}
            isLocating={currentLocation.isLocating}
            onLocate={selectCurrentLocation}
            onEnterCoordinates={() => setIsEnteringCoordinates(true)}
          />
          <SavedPlaces
            places={savedPlaces}
            selectedId={selectedPlace?.id}
            onSelect={revealPlace}
            onEdit={(place) => openPlaceDialog('edit', place)}
          />
        </ScrollView>
      </PlaceSearch>
      {isEnteringCoordinates && (
        <CoordinatesDialog
          position={selectedPlace}
          onSubmit={(position) => revealPlace(createPinDraft(position))}
          onClose={() => setIsEnteringCoordinates(false)}
        />
      )}
      {placeDialog && (
        <PlaceDialog
          {...placeDialog}
          onSubmit={submitPlaceDialog}
          onClose={() => setPlaceDialog(null)}
        />
      )}
    </StackScreen>
  )
}
