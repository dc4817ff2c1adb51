import { useMemo, useState } from 'react'
import { ActivityIndicator, useWindowDimensions, View } from 'react-native'
import { useFormatters } from '../../hooks/useFormatters'
import { describeBands } from '../../localization/mapText'
import { useCreateLabel } from '../drawing/useCreateLabel'
import { colors } from '../theme'
import { computeMapHeight, computeScale, WORLD_VIEWPORT } from '../worldMap/viewport'
import { WorldMap } from '../worldMap/WorldMap'
import { createVisibilityScene } from './createVisibilityScene'
import { createBandPaths } from './drawBands'

/** Above this zoom, the straight segments of the contours show. */
const MAX_ZOOM = 16

/** The world with the `bands` of `mapDate`, which are null while they are being computed. */
export function BandMap({ bands, mapDate, place, tappedPlace, onPress }) {
  const formatters = useFormatters()
  const createLabel = useCreateLabel()
  const { width } = useWindowDimensions()
  const [viewport, setViewport] = useState(WORLD_VIEWPORT)
  const scale = computeScale({ width }, viewport.zoom).x
  const paths = useMemo(() => bands && createBandPaths(bands), [bands])
  const scene = useMemo(
    () => createVisibilityScene({ paths, place, tappedPlace, scale, createLabel }),
    [paths, place, tappedPlace, scale, createLabel]
  )

  return (
    <View testID='band-map' className='-mx-4'>
      <WorldMap
        scene={scene}
        width={width}
        height={computeMapHeight(width)}
        maxZoom={MAX_ZOOM}
        zoomAnchor={tappedPlace ?? place}
        label={describeBands(bands, mapDate, formatters)}
        onPress={onPress}
        onViewportChange={setViewport}
      />
      {bands === null && (
        <View className='absolute end-3 top-3'>
          <ActivityIndicator color={colors.text} aria-label={formatters.t('map.computing')} />
        </View>
      )}
    </View>
  )
}
