import { useEffect, useMemo } from 'react'
import { Canvas, createPicture, Picture } from '@shopify/react-native-skia'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useDerivedValue } from 'react-native-reanimated'
import { useIsRtl } from '../../hooks/useIsRtl'
import { IconButton } from '../ui/IconButton'
import { drawMapScene } from './mapScene'
import { useMapViewport } from './useMapViewport'
import { MIN_ZOOM } from './viewport'

const ZOOM_STEP = 2
const DEFAULT_MAX_ZOOM = 64

/**
 * Shows a `scene` of `createMapScene`, the whole world at first, and moves to the viewport `focus`
 * when that changes. `onPress` receives a position, and `onViewportChange` each viewport at rest.
 * The zoom buttons centre on the position `zoomAnchor`. `label` is for screen readers.
 */
export function WorldMap({
  scene,
  width,
  height,
  maxZoom = DEFAULT_MAX_ZOOM,
  focus,
  zoomAnchor,
  label,
  onPress,
  onViewportChange,
}) {
  const { t } = useTranslation()
  const isRtl = useIsRtl()
  const frame = useMemo(() => ({ width, height, maxZoom }), [width, height, maxZoom])
  const { viewport, settledViewport, gesture, zoomBy } = useMapViewport({ frame, focus, onPress })

  const picture = useDerivedValue(() => {
    const currentViewport = viewport.get()
    return createPicture((canvas) => drawMapScene(canvas, scene, frame, currentViewport))
  }, [scene, frame])

  useEffect(() => {
    onViewportChange?.(settledViewport)
  }, [onViewportChange, settledViewport])

  return (
    <View style={{ width, height }}>
      <GestureDetector gesture={gesture}>
        <View accessible role='img' aria-label={label} collapsable={false}>
          <Canvas style={{ width, height }}>
            <Picture picture={picture} />
          </Canvas>
        </View>
      </GestureDetector>
      {/* The map is never mirrored, so the buttons stay over the empty South Pacific. */}
      <View className={`absolute bottom-1.5 flex-row gap-1.5 ${isRtl ? 'end-1.5' : 'start-1.5'}`}>
        <IconButton
          variant='toolbar'
          icon='add'
          label={t('places.map.zoomIn')}
          isDisabled={settledViewport.zoom >= maxZoom}
          onPress={() => zoomBy(ZOOM_STEP, zoomAnchor)}
        />
        <IconButton
          variant='toolbar'
          icon='remove'
          label={t('places.map.zoomOut')}
          isDisabled={settledViewport.zoom <= MIN_ZOOM}
          onPress={() => zoomBy(1 / ZOOM_STEP, zoomAnchor)}
        />
      </View>
    </View>
  )
}
