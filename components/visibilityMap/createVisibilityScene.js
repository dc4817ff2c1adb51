import { drawLabel } from '../drawing/labels'
import { createStrokePaint } from '../drawing/paints'
import { LATIN_FAMILIES } from '../fonts'
import { colors } from '../theme'
import { createMapScene, drawMarker } from '../worldMap/mapScene'
import { drawBands } from './drawBands'

const LETTER_SIZE = 12
const RING_RADIUS = 8

function drawRing(canvas) {
  canvas.drawCircle(0, 0, RING_RADIUS, createStrokePaint(colors.background, 5))
  canvas.drawCircle(0, 0, RING_RADIUS, createStrokePaint(colors.text, 2))
}

function listLetterSymbols(letters, scale, createLabel) {
  const labels = {}
  return letters
    .filter(({ minScale }) => minScale <= scale)
    .map(({ category, lat, lon }) => {
      labels[category] ??= createLabel(category, {
        size: LETTER_SIZE,
        fontFamily: LATIN_FAMILIES.semibold,
        hasShadow: true,
      })
      return { lat, lon, draw: (canvas) => drawLabel(canvas, labels[category], 0, 0, 0.5, 0.5) }
    })
}

/**
 * The scene of the screen and of the shared image, for `scale` points to a degree of longitude.
 * `place` gets a dot and `tappedPlace` a ring. `paths` and `tappedPlace` may be null.
 */
export function createVisibilityScene({ paths, place, tappedPlace, scale, createLabel }) {
  return createMapScene({
    drawOverlay: paths && ((canvas) => drawBands(canvas, paths, scale)),
    symbols: [
      ...listLetterSymbols(paths?.letters ?? [], scale, createLabel),
      { ...place, draw: drawMarker },
      ...(tappedPlace ? [{ ...tappedPlace, draw: drawRing }] : []),
    ],
  })
}
