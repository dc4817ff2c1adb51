import { readFileSync } from 'node:fs'
import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'
import { cosDeg, sinDeg } from '../../astronomy/angles'
import { computeMoonAppearance } from '../../astronomy/moonAppearance'
import { CAPE_TOWN, LONDON } from '../../tests/records'
import { drawShadedMoon } from './drawShadedMoon'

const SIZE = 120
const MIN_LIT_LEVEL = 100
const MAX_NIGHT_LEVEL = 50

const FULL_MOON = {
  illumPct: 100,
  phaseAngleDeg: 0,
  brightLimbDeg: 0,
  northPoleDeg: 0,
  librationLonDeg: 0,
  librationLatDeg: 0,
}

// Selenographic positions from the IAU Gazetteer, projected on a disc with north up.
const projectOnDisc = (latDeg, lonDeg) => ({
  x: cosDeg(latDeg) * sinDeg(lonDeg),
  y: sinDeg(latDeg),
})
const MARE_CRISIUM = projectOnDisc(16.2, 59.1)
const TYCHO = projectOnDisc(-43.3, -11.2)

const albedoBytes = readFileSync(require.resolve('../../assets/moon-albedo.jpg'))
const albedoMap = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(albedoBytes))

/** Returns the grey `level` and the `alpha` at `x`, `y`, in disc radii with y up. */
function renderPixel(appearance, { x, y }) {
  const surface = Skia.Surface.Make(1, 1)
  const canvas = surface.getCanvas()
  canvas.translate(-Math.floor((SIZE * (1 + x)) / 2), -Math.floor((SIZE * (1 - y)) / 2))
  drawShadedMoon(canvas, { albedoMap, appearance, size: SIZE, pixelRatio: 1 })
  const format = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  }
  const [, level, , alpha] = surface.makeImageSnapshot().readPixels(0, 0, format)
  return { level, alpha }
}

function getLimbPoint(clockHour) {
  return { x: 0.97 * sinDeg(30 * clockHour), y: 0.97 * cosDeg(30 * clockHour) }
}

test.each([
  [CAPE_TOWN.name, 8, CAPE_TOWN, '2027-02-08T18:05Z'],
  [LONDON.name, 5, LONDON, '2027-02-08T18:05Z'],
])('a young crescent from %s is lit at %i o’clock', (_, clockHour, place, time) => {
  const appearance = computeMoonAppearance(place, Date.parse(time))

  expect(renderPixel(appearance, getLimbPoint(clockHour)).level).toBeGreaterThan(MIN_LIT_LEVEL)
  expect(renderPixel(appearance, getLimbPoint(clockHour + 6)).level).toBeLessThan(MAX_NIGHT_LEVEL)
})

test('Mare Crisium is dark and Tycho is bright', () => {
  expect(renderPixel(FULL_MOON, MARE_CRISIUM).level).toBeLessThan(140)
  expect(renderPixel(FULL_MOON, TYCHO).level).toBeGreaterThan(200)
})

test('the surface turns clockwise with the north pole', () => {
  const turnedTycho = { x: TYCHO.y, y: -TYCHO.x }

  expect(renderPixel({ ...FULL_MOON, northPoleDeg: 90 }, turnedTycho).level).toBeGreaterThan(200)
})

test('the libration is the selenographic position of the centre', () => {
  const appearance = { ...FULL_MOON, librationLatDeg: -43.3, librationLonDeg: -11.2 }

  expect(renderPixel(appearance, { x: 0, y: 0 }).level).toBeGreaterThan(200)
})

test('a crescent far thinner than a pixel is still drawn', () => {
  const appearance = { ...FULL_MOON, illumPct: 0.3, phaseAngleDeg: 173.7, brightLimbDeg: 90 }

  expect(renderPixel(appearance, getLimbPoint(3)).level).toBeGreaterThan(MIN_LIT_LEVEL)
})

test('the disc is opaque and its surround is transparent', () => {
  expect(renderPixel(FULL_MOON, { x: 0, y: 0 }).alpha).toBe(255)
  expect(renderPixel(FULL_MOON, { x: 0.8, y: 0.8 }).alpha).toBe(0)
})
