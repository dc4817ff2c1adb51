import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet, Text, View } from 'react-native'
import { useStore } from 'zustand'

import { createEmitter } from './emitter'

const PIN_SIZE = 16

/** The whole world in an equirectangular projection, with no tiles: a tap moves the pin. */
export function createFakeMap(device) {
  const pinDrops = createEmitter()

  function MapView({ pin, onPinChange, onTilesLoaded, style }) {
    if (!device.getState().hasMapApiKey) {
      throw new Error('MapView mounted while hasApiKey is false, which crashes on Android')
    }
    const [size, setSize] = useState(null)
    const canLoadTiles = useStore(device, (state) => state.isOnline && !state.areMapTilesFailing)

    const reportTilesLoaded = useEffectEvent(() => onTilesLoaded?.())
    useEffect(() => {
      if (canLoadTiles) reportTilesLoaded()
    }, [canLoadTiles])
    useEffect(() => pinDrops.addListener(onPinChange), [onPinChange])

    function handleRelease({ nativeEvent: { locationX, locationY } }) {
      onPinChange({
        lat: 90 - (180 * locationY) / size.height,
        lon: (360 * locationX) / size.width - 180,
      })
    }

    return (
      <View
        testID='map-view'
        style={[styles.map, style]}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        onStartShouldSetResponder={() => true}
        onResponderRelease={handleRelease}
      >
        {canLoadTiles && <Text style={styles.caption}>Simulated map</Text>}
        {pin && <View testID='map-pin' style={[styles.pin, computePinPosition(pin)]} />}
      </View>
    )
  }

  return {
    get hasApiKey() {
      return device.getState().hasMapApiKey
    },
    MapView,
    /** Drops the pin of the mounted MapView at `{ lat, lon }`. */
    simulatePinDrop: pinDrops.emit,
  }
}

function computePinPosition({ lat, lon }) {
  return { left: `${(100 * (lon + 180)) / 360}%`, top: `${(100 * (90 - lat)) / 180}%` }
}

const styles = StyleSheet.create({
  map: { alignItems: 'center', justifyContent: 'center', backgroundColor: '#0e1626' },
  caption: { color: '#a1a1aa', fontSize: 13, pointerEvents: 'none' },
  pin: {
    position: 'absolute',
    width: PIN_SIZE,
    height: PIN_SIZE,
    margin: -PIN_SIZE / 2,
    borderRadius: PIN_SIZE / 2,
    borderWidth: 2,
    borderColor: '#fafafa',
    backgroundColor: '#10b981',
    pointerEvents: 'none',
  },
})
