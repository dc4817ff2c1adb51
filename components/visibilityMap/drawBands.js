// The bands over the land, in the map's coordinates: x = lon and y = −lat.
import { ClipOp, FillType, Skia, TileMode } from '@shopify/react-native-skia'
import { MAX_LATITUDE_DEG } from '../../astronomy/visibilityGrid'
import { createFillPaint, createShaderPaint, createStrokePaint } from '../drawing/paints'
import { applyOpacity, categoryColors, colors } from '../theme'

const GRID_BOUNDS = { x: -180, y: -MAX_LATITUDE_DEG, width: 360, height: 2 * MAX_LATITUDE_DEG }

/** The land shows through the bands, and white letters keep their contrast on them. */
const BAND_OPACITY = 0.42
const F_FILL_COLOR = '#52525b'

// In points on screen.
const OUTLINE_WIDTH = 0.9
const STRIPE_SPACING = 4
const LIMIT_DASH_INTERVALS = [2, 4]

function createRingsPath(rings) {
  const builder = Skia.PathBuilder.Make().setFillType(FillType.EvenOdd)
  for (const ring of rings) {
    builder.addPoly(
      ring.map(([lon, lat]) => ({ x: lon, y: -lat })),
      true
    )
  }
  return builder.build()
}

/** A result of `generateVisibilityBands` with Skia paths for its rings, and its regions F to A. */
export function createBandPaths({ masks, regions, letters }) {
  return {
    letters,
    masks: masks.map(createRingsPath),
    regions: regions
      .map(({ category, rings }) => ({ category, path: createRingsPath(rings) }))
      .reverse(),
  }
}

/** The diagonal stripes of the category 'none', on a canvas with `scale` points to its unit. */
export function createStripePaint(scale) {
  const stripeColor = Skia.Color(applyOpacity(categoryColors.none, 0.6))
  const gapColor = Skia.Color(applyOpacity(categoryColors.none, 0))
  const shader = Skia.Shader.MakeLinearGradient(
    Skia.Point(0, 0),
    Skia.Point(STRIPE_SPACING / scale, STRIPE_SPACING / scale),
    [gapColor, stripeColor, gapColor],
    [0.35, 0.5, 0.65],
    TileMode.Repeat
  )
  return createShaderPaint(shader)
}

function clipToMasks(canvas, masks) {
  for (const mask of masks) canvas.clipPath(mask, ClipOp.Intersect, true)
}

/** Each region hides the stripes and the worse regions below it, and the layer is blended once. */
function drawFills(canvas, { masks, regions }, scale) {
  const layerPaint = Skia.Paint()
  layerPaint.setAlphaf(BAND_OPACITY)
  canvas.saveLayer(layerPaint)
  canvas.drawRect(GRID_BOUNDS, createStripePaint(scale))
  clipToMasks(canvas, masks)
  for (const { category, path } of regions) {
    canvas.drawPath(
      path,
      createFillPaint(category === 'F' ? F_FILL_COLOR : categoryColors[category])
    )
  }
  canvas.restore()
}

function drawOutlines(canvas, { masks, regions }, scale) {
  canvas.save()
  clipToMasks(canvas, masks)
  for (const { category, path } of regions) {
    const color = applyOpacity(categoryColors[category], 0.85)
    canvas.drawPath(path, createStrokePaint(color, OUTLINE_WIDTH / scale))
  }
  canvas.restore()
}

function drawGridLimits(canvas, scale) {
  const dashIntervals = LIMIT_DASH_INTERVALS.map((length) => length / scale)
  const paint = createStrokePaint(colors.textSecondary, OUTLINE_WIDTH / scale, dashIntervals)
  for (const y of [-MAX_LATITUDE_DEG, MAX_LATITUDE_DEG]) canvas.drawLine(-180, y, 180, y, paint)
}

/** `paths` is a result of `createBandPaths`, and `scale` the points to a degree of longitude. */
export function drawBands(canvas, paths, scale) {
  canvas.save()
  canvas.clipRect(GRID_BOUNDS, ClipOp.Intersect, true)
  drawFills(canvas, paths, scale)
  drawOutlines(canvas, paths, scale)
  canvas.restore()
  drawGridLimits(canvas, scale)
}
