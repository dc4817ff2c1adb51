import { ClipOp, createPicture, Skia } from '@shopify/react-native-skia'
import { createFillPaint } from '../drawing/paints'
import { colors } from '../theme'
import { computeScale, isInsideFrame, projectPosition } from './viewport'

const SEA_COLOR = '#0a0e16'
const LAND_COLOR = '#3f3f46'
const MARKER_RADIUS = 4.5
const MARKER_OUTLINE_WIDTH = 2

const WORLD_BOUNDS = { x: -180, y: -90, width: 360, height: 180 }
const SYMBOL_BOUNDS = { x: -200, y: -100, width: 400, height: 200 }

let landPath = null

function drawLand(canvas) {
  // Required on first use, to keep it out of start-up.
  const { path, unitsPerDegree } = require('../../assets/geodata/land.json')
  landPath ??= Skia.Path.MakeFromSVGString(path)
  canvas.save()
  canvas.scale(1 / unitsPerDegree, 1 / unitsPerDegree)
  canvas.drawPath(landPath, createFillPaint(LAND_COLOR))
  canvas.restore()
}

/** A symbol's `draw` for a place: an outlined dot. */
export function drawMarker(canvas, color = colors.text) {
  canvas.drawCircle(0, 0, MARKER_RADIUS + MARKER_OUTLINE_WIDTH, createFillPaint(colors.background))
  canvas.drawCircle(0, 0, MARKER_RADIUS, createFillPaint(color))
}

/**
 * Records what a map shows. `drawOverlay(canvas)` paints over the land in degrees, with x = lon and
 * y = −lat. Each symbol is `{ lat, lon, draw }`, where `draw(canvas)` paints in points around the
 * origin; a symbol keeps its size at every zoom.
 */
export function createMapScene({ drawOverlay, symbols = [] }) {
  const basePicture = createPicture((canvas) => {
    drawLand(canvas)
    drawOverlay?.(canvas)
  }, WORLD_BOUNDS)
  return {
    basePicture,
    symbols: symbols.map(({ lat, lon, draw }) => ({
      lat,
      lon,
      picture: createPicture(draw, SYMBOL_BOUNDS),
    })),
  }
}

/** Paints `scene` from the origin to the size of `frame`, on screen or for `renderImage`. */
export function drawMapScene(canvas, scene, frame, viewport) {
  'worklet'
  const frameRect = Skia.XYWHRect(0, 0, frame.width, frame.height)
  const origin = projectPosition(frame, viewport, { lat: 0, lon: 0 })
  const scale = computeScale(frame, viewport.zoom)
  canvas.save()
  canvas.clipRect(frameRect, ClipOp.Intersect, false)
  canvas.drawRect(frameRect, createFillPaint(SEA_COLOR))

  canvas.save()
  canvas.translate(origin.x, origin.y)
  canvas.scale(scale.x, scale.y)
  canvas.drawPicture(scene.basePicture)
  canvas.restore()

  for (const symbol of scene.symbols) {
    const point = projectPosition(frame, viewport, symbol)
    if (!isInsideFrame(frame, point)) continue
    canvas.save()
    canvas.translate(point.x, point.y)
    canvas.drawPicture(symbol.picture)
    canvas.restore()
  }
  canvas.restore()
}
