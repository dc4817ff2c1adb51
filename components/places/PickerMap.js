import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useMapTiles } from '../../hooks/useMapTiles'
import { useServices } from '../../hooks/useServices'
import { SCREEN_MARGIN } from '../theme'
import { Panel } from '../ui/Panel'
import { computeMapHeight } from '../worldMap/viewport'
import { OutlineMap } from './OutlineMap'

const PANEL_BORDER_WIDTH = 1

/** Google's map, or the land outline while its tiles are unavailable. `place` may be null. */
export function PickerMap({ place, focusPosition, onPinChange }) {
  const { MapView } = useServices().map
  const { canLoadTiles, isUnavailable, reportTilesLoaded } = useMapTiles()
  const width = useWindowDimensions().width - 2 * (SCREEN_MARGIN + PANEL_BORDER_WIDTH)
  const height = computeMapHeight(width)

  return (
    <Panel className='overflow-hidden'>
      <View style={{ minHeight: height }}>
        {/* After a timeout it stays mounted under the outline, since its tiles may still arrive. */}
        {canLoadTiles && (
          <View aria-hidden={isUnavailable} className='absolute inset-0'>
            <MapView
              pin={place}
              style={StyleSheet.absoluteFill}
              onPinChange={onPinChange}
              onTilesLoaded={reportTilesLoaded}
            />
          </View>
        )}
        {isUnavailable && (
          <OutlineMap
            width={width}
            height={height}
            place={place}
            focusPosition={focusPosition}
            onPinChange={onPinChange}
          />
        )}
      </View>
    </Panel>
  )
}
