import { Skia } from '@shopify/react-native-skia'
import { drawMoonPhase } from './drawMoonPhase'

const RADIUS = 50
const LIT_THRESHOLD = 230

/** Whether the pixel at `offset` from the centre of the disc is lit. */
function isPixelLit(phase, offset) {
  const surface = Skia.Surface.Make(2 * RADIUS, 2 * RADIUS)
  surface.getCanvas().clear(Skia.Color('black'))
  drawMoonPhase(surface.getCanvas(), { x: RADIUS, y: RADIUS, radius: RADIUS, ...phase })
  const pixels = surface.makeImageSnapshot().readPixels()
  return pixels[4 * ((RADIUS + offset.y) * 2 * RADIUS + RADIUS + offset.x)] > LIT_THRESHOLD
}

test.each([
  [0, { x: 0, y: -46 }],
  [90, { x: 46, y: 0 }],
  [180, { x: 0, y: 46 }],
])('a thin crescent with brightLimbDeg %i is lit at %j', (brightLimbDeg, offset) => {
  expect(isPixelLit({ illumPct: 1, brightLimbDeg }, offset)).toBe(true)
})

test.each([
  [25, false],
  [75, true],
])('at illumPct %i, the centre is lit: %s', (illumPct, expected) => {
  expect(isPixelLit({ illumPct, brightLimbDeg: 0 }, { x: 0, y: 0 })).toBe(expected)
})
