import { useState } from 'react'
import { View } from 'react-native'
import { useTranslation } from 'react-i18next'
import { useFormatters } from '../../hooks/useFormatters'
import { useNow } from '../../hooks/useNow'
import { useServices } from '../../hooks/useServices'
import { formatTimeZone } from '../../localization/placeText'
import { lookUpTimeZone, resolveTimeZone } from '../../utils/timeZones'
import { searchTimeZones } from '../../utils/places/timeZoneSearch'
import { AppText } from '../ui/AppText'
import { ChoiceRow } from '../ui/ChoiceRow'
import { SearchField } from './SearchField'

function listSuggestions(timeZone, position, deviceTimeZone) {
  const timeZones = [
    timeZone,
    lookUpTimeZone(position),
    resolveTimeZone(deviceTimeZone, position.lon),
    'UTC',
  ]
  return [...new Set(timeZones)].map((suggestion) => ({ timeZone: suggestion }))
}

/** Offers the present `timeZone`, that of `position`, the phone's and UTC, or what the user searches. */
export function TimeZoneSearch({ timeZone, position, onSelect }) {
  const { t, i18n } = useTranslation()
  const formatters = useFormatters()
  const { clock } = useServices()
  const nowMs = useNow()
  const [query, setQuery] = useState('')
  const matches =
    query.trim() === ''
      ? listSuggestions(timeZone, position, clock.getTimeZone())
      : searchTimeZones(query, i18n.language)

  return (
    <>
      <SearchField
        label={t('places.timeZoneSearch.label')}
        placeholder={t('places.timeZoneSearch.placeholder')}
        value={query}
        onChangeText={setQuery}
      />
      {matches.length === 0 ? (
        <AppText variant='hint'>{t('places.timeZoneSearch.noMatch')}</AppText>
      ) : (
        <View role='radiogroup'>
          {matches.map((match) => (
            <ChoiceRow
              key={match.timeZone}
              label={formatTimeZone(match.timeZone, nowMs, formatters)}
              hint={match.cityName}
              isSelected={match.timeZone === timeZone}
              onPress={() => onSelect(match.timeZone)}
            />
          ))}
        </View>
      )}
    </>
  )
}
