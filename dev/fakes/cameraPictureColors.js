/** No part of the app draws in these colours, so a pixel test can tell the picture from overlays. */
export const CAMERA_PICTURE_COLORS = {
  zenith: '#06323d',
  horizon: '#2a8c96',
  skyline: '#2b0a33',
  window: '#ff3df0',
}
