// The map's projection and its visible part. A frame is `{ width, height }` in points, with a
// `maxZoom` if it can zoom. A viewport is the position at the centre of the frame and a
// magnification, `{ lat, lon, zoom }`; at zoom 1 the world fits the frame's width.
import { clamp } from '../../utils/clamp'

/** Equirectangular, true to shape at 37.5° of latitude: 1 / cos 37.5°. */
const LATITUDE_STRETCH = 1.26

export const MIN_ZOOM = 1
export const WORLD_VIEWPORT = { lat: 0, lon: 0, zoom: MIN_ZOOM }

/** The height at which the whole world fills `width`. */
export function computeMapHeight(width) {
  return Math.round((width * LATITUDE_STRETCH) / 2)
}

/** Points per degree of longitude (`x`) and of latitude (`y`). */
export function computeScale(frame, zoom) {
  'worklet'
  const x = (zoom * frame.width) / 360
  return { x, y: x * LATITUDE_STRETCH }
}

export function projectPosition(frame, viewport, { lat, lon }) {
  'worklet'
  const scale = computeScale(frame, viewport.zoom)
  return {
    x: frame.width / 2 + (lon - viewport.lon) * scale.x,
    y: frame.height / 2 - (lat - viewport.lat) * scale.y,
  }
}

/** Inverse of `projectPosition`. A point beyond the map gives the nearest position on it. */
export function unprojectPoint(frame, viewport, { x, y }) {
  'worklet'
  const scale = computeScale(frame, viewport.zoom)
  return {
    lat: clamp(viewport.lat - (y - frame.height / 2) / scale.y, -90, 90),
    lon: clamp(viewport.lon + (x - frame.width / 2) / scale.x, -180, 180),
  }
}

export function isInsideFrame(frame, { x, y }) {
  'worklet'
  return x >= 0 && x <= frame.width && y >= 0 && y <= frame.height
}

/** The nearest viewport that keeps the map's edges outside the frame, or else the map centred. */
export function clampViewport(frame, viewport) {
  'worklet'
  const zoom = clamp(viewport.zoom, MIN_ZOOM, frame.maxZoom)
  const scale = computeScale(frame, zoom)
  const maxLat = Math.max(0, 90 - frame.height / 2 / scale.y)
  const maxLon = Math.max(0, 180 - frame.width / 2 / scale.x)
  return {
    lat: clamp(viewport.lat, -maxLat, maxLat),
    lon: clamp(viewport.lon, -maxLon, maxLon),
    zoom,
  }
}

/** Moves the map by `changeX` and `changeY` points. */
export function panViewport(frame, viewport, changeX, changeY) {
  'worklet'
  const scale = computeScale(frame, viewport.zoom)
  return clampViewport(frame, {
    lat: viewport.lat + changeY / scale.y,
    lon: viewport.lon - changeX / scale.x,
    zoom: viewport.zoom,
  })
}

/** Magnifies by `factor`, keeping the position under `focalPoint` where it is. */
export function zoomViewport(frame, viewport, factor, focalPoint) {
  'worklet'
  const zoomed = { ...viewport, zoom: clamp(viewport.zoom * factor, MIN_ZOOM, frame.maxZoom) }
  const movedPoint = projectPosition(frame, zoomed, unprojectPoint(frame, viewport, focalPoint))
  return panViewport(frame, zoomed, focalPoint.x - movedPoint.x, focalPoint.y - movedPoint.y)
}
