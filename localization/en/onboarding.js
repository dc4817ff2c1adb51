export default {
  tagline: 'Know when and where to look for the new crescent.',
  offline: 'Works offline. No account.',
  useMyLocation: 'Use my location',
  pickOnMap: 'Pick on map',
  moonDescription: 'A thin crescent Moon, its dark side lit by earthshine.',
}
