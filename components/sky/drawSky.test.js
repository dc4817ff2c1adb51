import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia'
import { createTestFormatters } from '../../tests/createTestFormatters'
import { MAKKAH } from '../../tests/records'
import { computeAim } from '../../utils/sky/alignment'
import { computeEvening } from '../../utils/evening'
import { computeSkyScene } from '../../utils/sky/skyScene'
import { createLabelFactory } from '../drawing/labels'
import { loadFontProvider } from '../drawing/loadFontProvider'
import { recordSkyFrame } from './drawSky'
import { createSkyLabels, createSkyOverlay, createSkyPaints } from './skyOverlay'

const VIEWPORT = { width: 200, height: 400, fovDeg: 40, topInset: 0, bottomInset: 0 }
const NO_OFFSETS = { azOffsetDeg: 0, pitchOffsetDeg: 0 }

// The limb of a first-quarter Moon is wide enough to find in single pixels.
const EVENING = computeEvening(MAKKAH, '2027-02-14')
const SCENE = computeSkyScene(MAKKAH, EVENING, EVENING.bestTime)

async function createOverlay(isOverCamera) {
  const labels = createSkyLabels(
    createLabelFactory(await loadFontProvider(), false),
    createTestFormatters()
  )
  return createSkyOverlay({
    scene: SCENE,
    viewport: VIEWPORT,
    isOverCamera,
    labels,
    paints: createSkyPaints(),
  })
}

/** Draws the frame aimed at the Moon, and returns `getPixel(dx, dy)`, relative to the crosshair. */
async function renderFrame({ isOverCamera = false, rollDeg = 0, brightLimbDeg = 0 }) {
  const overlay = await createOverlay(isOverCamera)
  const scene = { ...SCENE, moon: { ...SCENE.moon, brightLimbDeg } }
  const aim = computeAim({ ...SCENE.moon, rollDeg }, NO_OFFSETS, SCENE.moon)
  const canvas = Skia.Surface.Make(VIEWPORT.width, VIEWPORT.height).getCanvas()
  canvas.drawPicture(recordSkyFrame(aim, { ...overlay, scene }))
  const imageInfo = {
    width: 1,
    height: 1,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Premul,
  }
  return (dx, dy) => {
    const [red, , , alpha] = canvas.readPixels(
      VIEWPORT.width / 2 + dx,
      VIEWPORT.height / 2 + dy,
      imageInfo
    )
    return { isLit: red > 220, isClear: alpha === 0, isDark: red < 20 && alpha > 128 }
  }
}

/** The paths of what `value` holds that the UI runtime could not run or copy. */
function findUnserializablePaths(value, path) {
  if (value === Skia || value?.__typename__ || value?.ref) return []
  if (typeof value === 'function') {
    return value.__workletHash ? findUnserializablePaths(value.__closure, path) : [path]
  }
  if (typeof value !== 'object' || value === null) return []
  if (!Array.isArray(value) && Object.getPrototypeOf(value) !== Object.prototype) return [path]
  return Object.entries(value).flatMap(([key, child]) =>
    child === undefined ? [`${path}.${key}`] : findUnserializablePaths(child, `${path}.${key}`)
  )
}

test('the lit limb of the Moon faces its bright limb angle', async () => {
  const getPixel = await renderFrame({ brightLimbDeg: 90 })

  expect([getPixel(10, 0).isLit, getPixel(-10, 0).isLit]).toEqual([true, false])
})

test('the overlay rolls against the phone', async () => {
  const getPixel = await renderFrame({ brightLimbDeg: 0, rollDeg: 90 })

  expect([getPixel(-10, 0).isLit, getPixel(10, 0).isLit]).toEqual([true, false])
})

test('over the camera image nothing is painted where the real Moon is', async () => {
  const getPixel = await renderFrame({ isOverCamera: true })

  const pixels = [-6, 0, 6].flatMap((dx) => [-6, 0, 6].map((dy) => getPixel(dx, dy)))
  expect(pixels.every((pixel) => pixel.isClear)).toBe(true)
})

test('over the camera image the label of the Moon has a dark backdrop', async () => {
  const getPixel = await renderFrame({ isOverCamera: true })

  // In this narrow viewport the label is on the left, and ends 66 points from the Moon.
  expect(getPixel(-65, 0).isDark).toBe(true)
})

// A browser runs any function in a worklet, so only a phone would show these faults.
describe('on the UI thread', () => {
  test('every function that a frame calls is a worklet, and captures only copyable values', () => {
    expect(findUnserializablePaths(recordSkyFrame, 'recordSkyFrame')).toEqual([])
  })

  test('the overlay holds only plain data and Skia objects', async () => {
    expect(findUnserializablePaths(await createOverlay(false), 'overlay')).toEqual([])
  })

  test('the check finds a plain function that a worklet calls', () => {
    const getOne = () => 1
    function callPlainFunction() {
      'worklet'
      return getOne()
    }

    expect(findUnserializablePaths(callPlainFunction, 'worklet')).toEqual(['worklet.getOne'])
  })
})
