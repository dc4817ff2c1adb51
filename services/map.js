import Constants from 'expo-constants'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { Platform } from 'react-native'
import GoogleMapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps'
import { useReducedMotion } from 'react-native-reanimated'

const WORLD_REGION = { latitude: 20, longitude: 20, latitudeDelta: 100, longitudeDelta: 160 }
const PIN_REGION_SPAN = { latitudeDelta: 1, longitudeDelta: 1 }
const PIN_COLOR = '#10b981'

function convertToCoordinate({ lat, lon }) {
  return { latitude: lat, longitude: lon }
}

function isInsideRegion({ lat, lon }, region) {
  const lonDifferenceDeg = Math.abs(((lon - region.longitude + 540) % 360) - 180)
  return (
    Math.abs(lat - region.latitude) <= region.latitudeDelta / 2 &&
    lonDifferenceDeg <= region.longitudeDelta / 2
  )
}

/** Mount it only when `hasApiKey` is true: without a key, Android crashes in native code. */
function MapView({ pin, onPinChange, onTilesLoaded, style }) {
  const [initialRegion] = useState(
    pin ? { ...convertToCoordinate(pin), ...PIN_REGION_SPAN } : WORLD_REGION
  )
  const [isReady, setIsReady] = useState(false)
  const isMotionReduced = useReducedMotion()
  const mapRef = useRef(null)
  const visibleRegionRef = useRef(initialRegion)

  const revealPin = useEffectEvent(() => {
    if (!pin || isInsideRegion(pin, visibleRegionRef.current)) return
    const camera = { center: convertToCoordinate(pin) }
    if (isMotionReduced) mapRef.current.setCamera(camera)
    else mapRef.current.animateCamera(camera)
  })
  useEffect(() => {
    if (isReady) revealPin()
  }, [isReady, pin?.lat, pin?.lon])

  function handlePinEvent({ nativeEvent: { coordinate } }) {
    onPinChange({ lat: coordinate.latitude, lon: coordinate.longitude })
  }

  return (
    <GoogleMapView
      ref={mapRef}
      style={style}
      provider={PROVIDER_GOOGLE}
      userInterfaceStyle='dark'
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onMapLoaded={onTilesLoaded}
      onRegionChangeComplete={(region) => (visibleRegionRef.current = region)}
      onPress={handlePinEvent}
      // A tap on the label of a point of interest does not reach onPress.
      onPoiClick={handlePinEvent}
    >
      {pin && (
        <Marker
          coordinate={convertToCoordinate(pin)}
          pinColor={PIN_COLOR}
          draggable
          onDragEnd={handlePinEvent}
        />
      )}
    </GoogleMapView>
  )
}

export const map = {
  hasApiKey: Constants.expoConfig.extra.hasMapApiKey[Platform.OS],
  MapView,
}
