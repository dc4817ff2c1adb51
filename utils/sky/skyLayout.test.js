import * as fc from 'fast-check'
import { computeAim } from './alignment'
import { layoutSky } from './skyLayout'

const createLabel = (text) => ({ text, width: 7 * text.length, height: 15 })
const LABELS = {
  ...Object.fromEntries(
    ['moon', 'sun', 'sunset', 'venus'].map((name) => [name, createLabel(name)])
  ),
  compass: Array.from({ length: 72 }, (_, index) => createLabel(`${5 * index}°`)),
}
const SCENE = {
  moon: { azimuthDeg: 260, altitudeDeg: 5, brightLimbDeg: 180 },
  sun: { azimuthDeg: 257, altitudeDeg: -5, isUp: false },
  sunsetPoint: { azimuthDeg: 255, altitudeDeg: 0 },
  planets: [],
  track: [],
}
const VIEWPORT = { width: 390, height: 760, fovDeg: 60, topInset: 120, bottomInset: 200 }

function layoutPose(pose, { scene, pitchOffsetDeg = 0, isOverCamera = false } = {}) {
  const fullScene = { ...SCENE, ...scene }
  const fullPose = { azimuthDeg: 260, altitudeDeg: 5, rollDeg: 0, ...pose }
  const aim = computeAim(fullPose, { azOffsetDeg: 0, pitchOffsetDeg }, fullScene.moon)
  return layoutSky(aim, { scene: fullScene, viewport: VIEWPORT, labels: LABELS, isOverCamera })
}

const listLabelTexts = ({ labelBoxes }) => labelBoxes.map((box) => box.label.text)

test('a Moon under the crosshair is at the origin and needs no arrow', () => {
  expect(layoutPose({}).markers).toMatchObject({
    moon: { x: expect.closeTo(0), y: expect.closeTo(0) },
    arrow: null,
  })
})

test("the label of an aligned Moon starts outside the crosshair's ring", () => {
  const { markers, crosshairRadius } = layoutPose({ azimuthDeg: 261.5 })

  expect(markers.moon.labelBox.x).toBeGreaterThan(crosshairRadius)
})

test.each([
  ['beyond the right edge', { azimuthDeg: 230 }, 90],
  ['behind, nearer by the right', { azimuthDeg: 90 }, 90],
  ['behind, nearer by the left', { azimuthDeg: 70 }, -90],
  ['above the view', { altitudeDeg: -40 }, 0],
  ['under the toolbar', { altitudeDeg: 27 }, 180],
])('the arrow points to a Moon %s', (_, pose, bearingDeg) => {
  expect(layoutPose(pose).markers.arrow.bearingDeg).toBeCloseTo(bearingDeg)
})

test('a phone held sideways sees a Moon that an upright one misses', () => {
  expect(layoutPose({ azimuthDeg: 240, rollDeg: 90 }).markers.arrow).toBeNull()
})

test('over the camera image the phase is beside the ring, not in it', () => {
  const { moon } = layoutPose({}, { isOverCamera: true }).markers

  expect(moon.phaseX - moon.x).toBeGreaterThan(28)
})

test('the sunset label hides the compass label under it', () => {
  expect(listLabelTexts(layoutPose({})).sort()).toEqual([
    '245°',
    '250°',
    '260°',
    '265°',
    '270°',
    '275°',
    'moon',
    'sunset',
  ])
})

test('the label of a planet gives way to that of the Moon', () => {
  const planets = [{ planet: 'venus', azimuthDeg: 261.5, altitudeDeg: 5 }]

  expect(listLabelTexts(layoutPose({}, { scene: { planets } }))).not.toContain('venus')
})

test('compass labels continue across north', () => {
  expect(listLabelTexts(layoutPose({ azimuthDeg: 0 }))).toEqual(
    expect.arrayContaining(['355°', '0°', '5°'])
  )
})

test('every number of the layout is finite at any pose, past the zenith too', () => {
  const createAngle = (min, max) =>
    fc.oneof(fc.constantFrom(min, 0, max), fc.double({ min, max, noNaN: true }))
  const poses = fc.record({
    azimuthDeg: createAngle(0, 360),
    altitudeDeg: createAngle(-90, 90),
    rollDeg: createAngle(-180, 180),
  })

  fc.assert(
    fc.property(poses, createAngle(-15, 15), (pose, pitchOffsetDeg) => {
      const layout = layoutPose(pose, { pitchOffsetDeg })

      const text = JSON.stringify(layout, (_, value) =>
        typeof value === 'number' ? String(value) : value
      )
      expect(text).not.toMatch(/NaN|Infinity/)
    }),
    { seed: 3, numRuns: 500 }
  )
})
