import { StyleSheet, View } from 'react-native'
import { useMapTiles } from '../../hooks/useMapTiles'
import { useServices } from '../../hooks/useServices'
import { Panel } from '../ui/Panel'
import { usePanelWidth } from '../ui/usePanelWidth'
import { computeMapHeight } from '../worldMap/viewport'
import { OutlineMap } from './OutlineMap'

/** Google's map, or the land outline while its tiles are unavailable. `place` may be null. */
export function PickerMap({ place, focusPosition, onPinChange }) {
  const { MapView } = useServices().map
  const { canLoadTiles, isUnavailable, reportTilesLoaded } = useMapTiles()
  const width = usePanelWidth()
  const height = computeMapHeight(width)

  return (
    <Panel className='overflow-hidden'>
      <View style={{ minHeight: height }}>
        {/* After a timeout it stays mounted under the outline, since its tiles may still arrive. */}
        {canLoadTiles && (
          <View aria-hidden={isUnavailable} collapsable={false} className='absolute inset-0'>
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
