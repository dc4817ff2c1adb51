// The Yallop bands of one evening over the world, as polygons traced on the visibility grid.
import { contours } from 'd3-contour'
import { createVisibilityGrid } from '../../astronomy/visibilityGrid'
import { classifyYallop, YALLOP_CATEGORIES } from '../../astronomy/yallop'
import { generateBandLetters } from './bandLetters'

/** The grid that the map shows first, and the one that replaces it. */
export const PREVIEW_STEP_DEG = 6
export const FINAL_STEP_DEG = 2

/**
 * The closed rings of `[lon, lat]` around the cells where `values` reach `threshold`, to be filled
 * by the even-odd rule. A ring that meets the edge of the grid extends half a step beyond it, so
 * that no band has a gap or an outline along the date line.
 */
function traceRings({ latitudes, longitudes, stepDeg }, values, threshold) {
  const { coordinates } = contours()
    .size([longitudes.length, latitudes.length])
    .contour(values, threshold)
  // d3-contour puts the first sample at (0.5, 0.5).
  const convertToDegrees = ([x, y]) => [
    longitudes[0] + (x - 0.5) * stepDeg,
    latitudes[0] + (y - 0.5) * stepDeg,
  ]
  return coordinates.flat().map((ring) => ring.map(convertToDegrees))
}

/**
 * Yields after each short unit of work, for `runInSlices`, and returns:
 * - `regions`: `[{ category, rings }]` from A to F, each covering that category and all better ones.
 * - `masks`: two sets of rings. The category is 'none' outside either, whatever the regions say.
 * - `letters`: see `generateBandLetters`. None is put on `markedPoint`, a `{ lat, lon }`.
 * - `stepDeg`: the spacing of the grid.
 */
export function* generateVisibilityBands(date, stepDeg, markedPoint) {
  const { latitudes, longitudes, computeRow } = createVisibilityGrid(date, stepDeg)
  const grid = { latitudes, longitudes, stepDeg }
  const qValues = []
  const horizonMarginsDeg = []
  const conjunctionMarginsDeg = []
  const categories = []
  for (const latitude of latitudes) {
    yield
    const row = computeRow(latitude)
    qValues.push(...row.extendedQValues)
    horizonMarginsDeg.push(...row.horizonMarginsDeg)
    conjunctionMarginsDeg.push(...row.conjunctionMarginsDeg)
    categories.push(row.qValues.map((q) => (Number.isNaN(q) ? 'none' : classifyYallop(q))))
  }

  const masks = []
  for (const marginsDeg of [horizonMarginsDeg, conjunctionMarginsDeg]) {
    yield
    masks.push(traceRings(grid, marginsDeg, 0))
  }
  const regions = []
  for (const { category, minQ } of YALLOP_CATEGORIES) {
    yield
    regions.push({ category, rings: traceRings(grid, qValues, minQ) })
  }

  const letters = yield* generateBandLetters(grid, categories, markedPoint)
  return { regions, masks, letters, stepDeg }
}
