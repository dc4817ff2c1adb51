/** The app draws nothing like `hills` below the horizon, so a pixel test can identify the picture. */
export const CAMERA_PICTURE_COLORS = {
  sky: ['#0a1c33', '#16385a', '#38637f', '#8b9591', '#d9a56e', '#e8834a'],
  cloud: '#4a3f5699',
  distantHills: '#6b5160',
  hills: '#452b3d',
  town: '#0d0b13',
  window: '#ffcf87',
}
