import { act, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import GoogleMapView, { Marker } from 'react-native-maps'

import { map } from './map'

const mockAnimateCamera = jest.fn()

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { hasMapApiKey: { ios: true, android: false } } },
}))
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: class extends require('react').Component {
    animateCamera = mockAnimateCamera
    render = () => this.props.children
  },
  Marker: () => null,
  PROVIDER_GOOGLE: 'google',
}))

const MAKKAH = { lat: 21.4, lon: 39.8 }
const COORDINATE_EVENT = { nativeEvent: { coordinate: { latitude: -6.2, longitude: 106.8 } } }

const getMapProps = () => screen.UNSAFE_getByType(GoogleMapView).props

function renderReadyMap(props) {
  render(<map.MapView pin={MAKKAH} {...props} />)
  act(() => getMapProps().onMapReady())
}

beforeEach(() => jest.clearAllMocks())

test('hasApiKey reads the flag of the running platform', () => {
  expect(map.hasApiKey).toBe(Platform.OS === 'ios')
})

test('MapView is a dark Google map', () => {
  renderReadyMap()

  expect(getMapProps()).toMatchObject({ provider: 'google', userInterfaceStyle: 'dark' })
})

test('a tap on the map moves the pin', () => {
  const onPinChange = jest.fn()
  renderReadyMap({ pin: null, onPinChange })

  getMapProps().onPress(COORDINATE_EVENT)

  expect(onPinChange).toHaveBeenCalledWith({ lat: -6.2, lon: 106.8 })
})

test('dragging the marker moves the pin', () => {
  const onPinChange = jest.fn()
  renderReadyMap({ onPinChange })

  screen.UNSAFE_getByType(Marker).props.onDragEnd(COORDINATE_EVENT)

  expect(onPinChange).toHaveBeenCalledWith({ lat: -6.2, lon: 106.8 })
})

test('onTilesLoaded follows the loaded event, not the ready event', () => {
  const onTilesLoaded = jest.fn()
  renderReadyMap({ onTilesLoaded })

  getMapProps().onMapLoaded()

  expect(onTilesLoaded).toHaveBeenCalledTimes(1)
})

test('the map moves to a pin outside its view', () => {
  renderReadyMap()

  screen.rerender(<map.MapView pin={{ lat: 51.5, lon: -0.1 }} />)

  expect(mockAnimateCamera.mock.calls).toEqual([[{ center: { latitude: 51.5, longitude: -0.1 } }]])
})

test('the map stays still for a visible pin across the antimeridian', () => {
  renderReadyMap()
  const region = { latitude: -17, longitude: 179, latitudeDelta: 6, longitudeDelta: 6 }
  getMapProps().onRegionChangeComplete(region)

  screen.rerender(<map.MapView pin={{ lat: -17, lon: -179 }} />)

  expect(mockAnimateCamera).not.toHaveBeenCalled()
})
