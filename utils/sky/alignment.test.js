import { classifyOffset, computeAim } from './alignment'

const NO_OFFSETS = { azOffsetDeg: 0, pitchOffsetDeg: 0 }
const createPose = (azimuthDeg, altitudeDeg) => ({ azimuthDeg, altitudeDeg, rollDeg: 0 })

test.each([
  [2, 'aligned'],
  [2.01, 'close'],
  [10, 'close'],
  [10.01, 'far'],
])('an offset of %d° is %s', (offsetDeg, status) => {
  expect(classifyOffset(offsetDeg)).toBe(status)
})

test('the offset is the great-circle angle, not the difference of azimuths', () => {
  const aim = computeAim(createPose(180, 60), NO_OFFSETS, createPose(183, 60))

  expect(aim).toMatchObject({ status: 'aligned', offsetDeg: expect.closeTo(1.5) })
})

test('the turn takes the shorter way across north', () => {
  expect(computeAim(createPose(10, 8), NO_OFFSETS, createPose(350, 5))).toMatchObject({
    rightDeg: -20,
    upDeg: -3,
  })
})

test('the tuning offsets are added to the pose', () => {
  const { pose } = computeAim(
    createPose(358, 4),
    { azOffsetDeg: 5, pitchOffsetDeg: -2 },
    createPose(0, 0)
  )

  expect(pose).toEqual(createPose(3, 2))
})
