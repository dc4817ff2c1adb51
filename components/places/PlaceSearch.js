import { useEffect, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useCreatePinDraft } from '../../hooks/useCreatePinDraft'
import { getCityTable } from '../../utils/places/cities'
import { createCityDraft } from '../../utils/places/placeDrafts'
import { searchPlaces } from '../../utils/places/placeSearch'
import { SearchField } from './SearchField'
import { SearchResults } from './SearchResults'

/** The search field over `children`, which stay mounted under the results so that the map keeps its state. */
export function PlaceSearch({ query, savedPlaces, onQueryChange, onSelect, children }) {
  const { t, i18n } = useTranslation()
  const { language } = i18n
  const createPinDraft = useCreatePinDraft()
  const results = useMemo(
    () => (query.trim() === '' ? null : searchPlaces(query, savedPlaces, language)),
    [language, query, savedPlaces]
  )

  // Loads the city list now, so that the first keystroke does not wait for it.
  useEffect(() => {
    getCityTable()
  }, [])

  const selectPosition = (position) => onSelect(createPinDraft(position))
  const selectCity = (city) => onSelect(createCityDraft(city))

  function selectFirstResult() {
    if (!results) return
    if (results.coordinates?.position) selectPosition(results.coordinates.position)
    else if (results.savedPlaces.length > 0) onSelect(results.savedPlaces[0])
    else if (results.cities.length > 0) selectCity(results.cities[0])
  }

  return (
    <>
      <SearchField
        className='px-4 pb-2.5 pt-1'
        label={t('places.search.label')}
        placeholder={t('places.search.placeholder')}
        value={query}
        onChangeText={onQueryChange}
        onSubmitEditing={selectFirstResult}
      />
      <View className='flex-1'>
        {/* A view that is flattened only while it is not hidden would re-attach the native map. */}
        <View aria-hidden={results !== null} collapsable={false} className='flex-1'>
          {children}
        </View>
        {results && (
          <View className='absolute inset-0 bg-background'>
            <SearchResults
              results={results}
              onSelectPosition={selectPosition}
              onSelectPlace={onSelect}
              onSelectCity={selectCity}
              onClose={() => onQueryChange('')}
            />
          </View>
        )}
      </View>
    </>
  )
}
