import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useIsRtl } from '../../hooks/useIsRtl'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { colors } from '../theme'
import { AppText } from '../ui/AppText'
import { Icon } from '../ui/Icon'
import { createMapScene } from '../worldMap/mapScene'
import { WORLD_VIEWPORT } from '../worldMap/viewport'
import { WorldMap } from '../worldMap/WorldMap'
import { createCitySymbols, createPinSymbol } from './outlineSymbols'

const FOCUS_ZOOM = 16

/** The bundled land outline, which stands in for the tiles. It zooms to each new `focusPosition`. */
export function OutlineMap({ width, height, place, focusPosition, onPinChange }) {
  const { t, i18n } = useTranslation()
  const { language } = i18n
  const isRtl = useIsRtl()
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
      {/* Opposite the zoom buttons, which stay on the left in either reading direction. */}
      <View
        pointerEvents='none'
        className={`absolute bottom-1.5 ${isRtl ? 'end-28 start-1.5 items-start' : 'end-1.5 start-28 items-end'}`}
      >
        <View className='max-w-full flex-row items-center gap-1.5 rounded-button bg-toolbar px-2.5 py-1'>
          <Icon name='cloud-offline-outline' size={14} color={colors.textSoft} />
          <AppText variant='hint' color={colors.textSoft} className='shrink'>
            {t('places.map.unavailable')}
          </AppText>
        </View>
      </View>
    </View>
  )
}
