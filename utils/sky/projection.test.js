import * as fc from 'fast-check'
import { cosDeg, sinDeg } from '../../astronomy/angles'
import { convertAimToRotation } from '../../dev/fakes/rotation'
import { computeCameraBasis } from '../attitude'
import { convertToScreenAxes, createProjection, projectPosition } from './projection'

const VIEWPORT = { width: 400, height: 800, fovDeg: 60 }
const LEVEL_WEST = { azimuthDeg: 270, altitudeDeg: 0, rollDeg: 0 }

function projectToScreen(pose, azimuthDeg, altitudeDeg) {
  const projection = createProjection(pose, VIEWPORT)
  const point = projectPosition(projection, azimuthDeg, altitudeDeg)
  return point && convertToScreenAxes(projection, point)
}

test('the field of view is vertical', () => {
  expect(projectToScreen(LEVEL_WEST, 270, 30).y).toBeCloseTo(-400)
})

test('a position behind the camera has no point', () => {
  expect(projectToScreen(LEVEL_WEST, 90, 0)).toBeNull()
})

test('with the top edge to the right, what is above appears on the left', () => {
  expect(projectToScreen({ ...LEVEL_WEST, rollDeg: 90 }, 270, 30)).toEqual({
    x: expect.closeTo(-400),
    y: expect.closeTo(0),
  })
})

test('the projection equals that of a pinhole camera with the basis of the phone', () => {
  const createAngle = (min, max) => fc.integer({ min, max })
  const poses = fc.record({
    azimuthDeg: createAngle(0, 359),
    altitudeDeg: createAngle(-60, 89),
    rollDeg: createAngle(-180, 180),
  })

  fc.assert(
    fc.property(poses, createAngle(-30, 30), createAngle(-25, 0), (pose, rightDeg, upDeg) => {
      const azimuthDeg = pose.azimuthDeg + rightDeg
      const altitudeDeg = pose.altitudeDeg + upDeg
      const direction = [
        cosDeg(altitudeDeg) * sinDeg(azimuthDeg),
        cosDeg(altitudeDeg) * cosDeg(azimuthDeg),
        sinDeg(altitudeDeg),
      ]
      const getComponent = (axis) =>
        axis.reduce((sum, value, index) => sum + value * direction[index], 0)
      const { forward, up, right } = computeCameraBasis(convertAimToRotation(pose, 'ios'), 'ios', 0)
      const scale = (400 * Math.sqrt(3)) / getComponent(forward)

      expect(projectToScreen(pose, azimuthDeg, altitudeDeg)).toEqual({
        x: expect.closeTo(scale * getComponent(right)),
        y: expect.closeTo(-scale * getComponent(up)),
      })
    }),
    { seed: 3 }
  )
})
