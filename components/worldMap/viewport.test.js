import { drawMapScene } from './mapScene'
import {
  clampViewport,
  panViewport,
  projectPosition,
  unprojectPoint,
  WORLD_VIEWPORT,
  zoomViewport,
} from './viewport'

const FRAME = { width: 360, height: 226, maxZoom: 64 }
const ARABIA_VIEWPORT = { lat: 21, lon: 40, zoom: 8 }

test('east is right and north is up', () => {
  const point = projectPosition(FRAME, WORLD_VIEWPORT, { lat: 50, lon: 90 })

  expect(point).toEqual({ x: 270, y: 50 })
})

test('a point beyond the map gives the nearest position on it', () => {
  expect(unprojectPoint(FRAME, WORLD_VIEWPORT, { x: 400, y: -20 })).toEqual({ lat: 90, lon: 180 })
})

test('a zoom keeps the position under the fingers', () => {
  const focalPoint = { x: 60, y: 200 }
  const { lat, lon } = unprojectPoint(FRAME, ARABIA_VIEWPORT, focalPoint)

  const zoomed = zoomViewport(FRAME, ARABIA_VIEWPORT, 2.5, focalPoint)

  expect(unprojectPoint(FRAME, zoomed, focalPoint)).toEqual({
    lat: expect.closeTo(lat),
    lon: expect.closeTo(lon),
  })
})

test('a pan stops at the edge of the map', () => {
  const panned = panViewport(FRAME, ARABIA_VIEWPORT, -10_000, 0)

  expect(projectPosition(FRAME, panned, { lat: 0, lon: 180 }).x).toBeCloseTo(FRAME.width)
})

test('the zoom stops at the limit of the frame', () => {
  expect(clampViewport(FRAME, { ...ARABIA_VIEWPORT, zoom: 500 }).zoom).toBe(64)
})

test('the functions that run on the UI thread, and all that they call, are worklets', () => {
  const listFunctions = (worklet) => [
    worklet,
    ...Object.values(worklet.__closure ?? {})
      .filter((value) => typeof value === 'function')
      .flatMap(listFunctions),
  ]

  const functions = [panViewport, zoomViewport, drawMapScene].flatMap(listFunctions)

  expect(functions.filter((candidate) => !candidate.__workletHash)).toEqual([])
})
