import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { createMapScene } from '../worldMap/mapScene'
import { WORLD_VIEWPORT } from '../worldMap/viewport'
import { WorldMap } from '../worldMap/WorldMap'
import { createCitySymbols, createPinSymbol } from './outlineSymbols'

const FOCUS_ZOOM = 16

/** The bundled land outline, the fallback for the tiles. It zooms to each new `focusPosition`. */
export function OutlineMap({ width, height, place, focusPosition, onPinChange }) {
  const { t, i18n } = useTranslation()
  const { language } = i18n
  const createLabel = useCreateLabel()
  const [viewport, setViewport] = useState(WORLD_VIEWPORT)

  const scene = useMemo(() => {
    const citySymbols = createCitySymbols({
      frame: { width, height },
      viewport,
      language,
      createLabel,
    })
    return createMapScene({
      symbols: place ? [...citySymbols, createPinSymbol(place)] : citySymbols,
    })
  }, [createLabel, height, language, place, viewport, width])
  const focus = useMemo(
    () => focusPosition && { lat: focusPosition.lat, lon: focusPosition.lon, zoom: FOCUS_ZOOM },
    [focusPosition]
  )

  return (
    <View>
      <View className='flex-row items-center justify-center gap-1.5 bg-panel px-3 py-1.5'>
        <Icon name='cloud-offline-outline' size={14} color={colors.textSecondary} />
        <AppText variant='hint' className='shrink'>
          {t('places.map.unavailable')}
        </AppText>
      </View>
      <WorldMap
        scene={scene}
        width={width}
        height={height}
        focus={focus}
        zoomAnchor={place}
        label={place ? t('places.map.labelWithPin', { name: place.name }) : t('places.map.label')}
        onPress={onPinChange}
        onViewportChange={setViewport}
      />
    </View>
  )
}
