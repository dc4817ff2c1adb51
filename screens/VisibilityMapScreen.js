import { useMemo, useState } from 'react'
import { ShareImageButton } from '../components/drawing/ShareImageButton'
import { AppText } from '../components/ui/AppText'
import { Button } from '../components/ui/Button'
import { IconButton } from '../components/ui/IconButton'
import { StackScreen } from '../components/ui/StackScreen'
import { BandMap } from '../components/visibilityMap/BandMap'
import { EveningSelector } from '../components/visibilityMap/EveningSelector'
import { MapLegend } from '../components/visibilityMap/MapLegend'
import { PointCard } from '../components/visibilityMap/PointCard'
import { renderMapImage } from '../components/visibilityMap/renderMapImage'
import { useActivePlace, useSetting } from '../hooks/useAppStore'
import { useCreatePinDraft } from '../hooks/useCreatePinDraft'
import { useFormatters } from '../hooks/useFormatters'
import { useOpenPlan } from '../hooks/useOpenPlan'
import { useVisibilityBands } from '../hooks/useVisibilityBands'
import { isSupportedDate } from '../utils/dates'
import { computeMapEvening, findMapEvenings } from '../utils/visibilityMap/mapEvenings'

function VisibilityMap({ place, planDate }) {
  const { t, formatDate } = useFormatters()
  const hijriAdjust = useSetting('hijriAdjust')
  const createPinDraft = useCreatePinDraft()
  const openPlan = useOpenPlan()
  const lunation = useMemo(
    () => findMapEvenings(place, planDate, hijriAdjust),
    [place, planDate, hijriAdjust]
  )
  const [mapDate, setMapDate] = useState(lunation.initialMapDate)
  const [tappedPlace, setTappedPlace] = useState(null)
  const { bands, isFinal } = useVisibilityBands(lunation.mapDates, mapDate, place)
  const pointPlace = tappedPlace ?? place
  const point = useMemo(
    () => ({ place: pointPlace, evening: computeMapEvening(pointPlace, mapDate) }),
    [pointPlace, mapDate]
  )
  const { date } = point.evening
  const canPlanEvening = tappedPlace === null && date !== planDate && isSupportedDate(date)

  return (
    <StackScreen
      title={t('map.title')}
      action={
        <ShareImageButton
          label={t('map.share')}
          fileName={`moonrim-map-${mapDate}.jpg`}
          renderJpeg={(context) => renderMapImage({ lunation, mapDate, bands, point }, context)}
          isDisabled={!isFinal}
        />
      }
    >
      <EveningSelector
        lunation={lunation}
        timeZone={place.timeZone}
        mapDate={mapDate}
        onChange={setMapDate}
      />
      <BandMap
        bands={bands}
        mapDate={mapDate}
        place={place}
        tappedPlace={tappedPlace}
        onPress={(position) => setTappedPlace(createPinDraft(position))}
      />
      <AppText variant='hint' className='text-center'>
        {t('map.tapHint')}
      </AppText>
      <PointCard point={point} mapDate={mapDate}>
        {tappedPlace && (
          <IconButton
            icon='close'
            label={t('map.backToPlace', { name: place.name })}
            onPress={() => setTappedPlace(null)}
          />
        )}
      </PointCard>
      {canPlanEvening && (
        <Button
          title={t('map.planEvening', { date: formatDate(date) })}
          onPress={() => openPlan(date)}
        />
      )}
      <MapLegend />
    </StackScreen>
  )
}

/** The key resets the chosen evening and the bands if the plan changes while the map is open. */
export function VisibilityMapScreen() {
  const place = useActivePlace()
  const planDate = useSetting('planDate')
  return <VisibilityMap key={`${place.id} ${planDate}`} place={place} planDate={planDate} />
}
