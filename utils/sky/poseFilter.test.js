import { computeSeparationDeg, normalizeSignedDeg } from '../../astronomy/angles'
import { convertAimToRotation } from '../../dev/fakes/rotation'
import { createPoseFilter } from './poseFilter'

const WEST = { azimuthDeg: 270, altitudeDeg: 5, rollDeg: 0 }

/** Returns `sendAim(aim)`, which feeds one sample and returns the pose that Sky would show. */
function createSensor(platform, samplesPerSecond = 60) {
  const filterRotation = createPoseFilter(platform, 0)
  let sampleCount = 0
  let pose = null
  function sendRotation(rotation) {
    sampleCount += 1
    pose =
      filterRotation(rotation && { ...rotation, timestamp: sampleCount / samplesPerSecond }) ?? pose
    return pose
  }
  return { sendRotation, sendAim: (aim) => sendRotation(convertAimToRotation(aim, platform)) }
}

describe.each(['ios', 'android'])('on %s', (platform) => {
  test.each([0, 15])('a sweep from −10° to +20° with %i° of roll stays steady', (rollDeg) => {
    const { sendAim } = createSensor(platform)

    for (let tenths = -100; tenths <= 200; tenths++) {
      const pose = sendAim({ azimuthDeg: 262, altitudeDeg: tenths / 10, rollDeg })

      expect(pose.azimuthDeg).toBeCloseTo(262, 1)
      expect(pose.rollDeg).toBeCloseTo(rollDeg, 1)
      expect(Math.abs(pose.altitudeDeg - tenths / 10)).toBeLessThan(0.7)
    }
  })

  test('missing and NaN samples leave the filter working', () => {
    const { sendAim, sendRotation } = createSensor(platform)
    sendRotation(undefined)
    sendAim(WEST)
    sendRotation({ alpha: NaN, beta: NaN, gamma: NaN })

    const poses = Array.from({ length: 60 }, () => sendAim({ ...WEST, azimuthDeg: 275 }))

    expect(poses.at(-1).azimuthDeg).toBeCloseTo(275, 1)
  })
})

test('a turn across north does not swing through south', () => {
  const { sendAim } = createSensor('ios')
  sendAim({ ...WEST, azimuthDeg: 358 })

  const pose = sendAim({ ...WEST, azimuthDeg: 2 })

  expect(Math.abs(normalizeSignedDeg(pose.azimuthDeg))).toBeLessThan(2)
})

test('a tremor of 1° is damped to under 0.2°', () => {
  const { sendAim } = createSensor('ios')
  sendAim(WEST)

  const poses = Array.from({ length: 60 }, (_, index) =>
    sendAim({ ...WEST, azimuthDeg: 270 + (-1) ** index })
  )

  expect(Math.max(...poses.map((pose) => computeSeparationDeg(pose, WEST)))).toBeLessThan(0.2)
})

test('a sensor of 5 Hz is followed within 0.4 s', () => {
  const { sendAim } = createSensor('android', 5)
  sendAim(WEST)
  sendAim({ ...WEST, azimuthDeg: 280 })

  expect(sendAim({ ...WEST, azimuthDeg: 280 }).azimuthDeg).toBeCloseTo(280, 0)
})

test('a jump to the opposite direction is taken at once', () => {
  const { sendAim } = createSensor('ios')
  sendAim(WEST)

  expect(sendAim({ azimuthDeg: 90, altitudeDeg: -5, rollDeg: 0 }).azimuthDeg).toBeCloseTo(90)
})

test('a phone that does not move reports no new pose', () => {
  const filterRotation = createPoseFilter('ios', 0)
  const rotation = convertAimToRotation(WEST, 'ios')
  filterRotation({ ...rotation, timestamp: 1 })

  expect(filterRotation({ ...rotation, timestamp: 2 })).toBeNull()
})
