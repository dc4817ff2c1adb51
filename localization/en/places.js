export default {
  map: {
    zoomIn: 'Zoom in',
    zoomOut: 'Zoom out',
  },
  currentLocation: {
    action: 'Current location',
    denied: 'Location access is off for Moonrim. Pick your place on the map instead.',
    unavailable: 'Location is turned off on this phone. Pick your place on the map instead.',
    timeout: 'Your location was not found in time. Try again outdoors, or pick it on the map.',
    failed: 'Your location could not be found. Try again, or pick it on the map.',
  },
}
